import { normalizeText } from '@/lib/indexing/tokenize';
import { getMatchSpan, type TextSpan } from '@/lib/text/text-span';
import { findValues } from '@/lib/text/values/find-values';
import type { Value } from '@/lib/text/values/value';

import { BOUNDS_BY_PHRASE, ROLES_BY_PHRASE, WORDS_BY_IDIOM, type WordRole } from './function-words';

export interface Token extends TextSpan {
  /** A normalized word, phrase or punctuation mark. Empty for a value. */
  word: string;
  role: WordRole | null;
  value: Value | null;
  isName: boolean;
}

const LETTER = 'A-Za-z\\dµ¼-¾À-ÖØ-öø-\\u1fff\\u3040-\\ud7ff';
const TOKEN_PATTERN = new RegExp(
  [
    String.raw`\((?:[a-z]|[ivx]+)\)`, // Enumerator
    String.raw`(?:[A-Za-z]\.){2,}`, // Dotted abbreviation
    String.raw`[A-Z][A-Z\d]*-\d\w*|[A-Za-z]*\d+(?:\.\d+)+`, // Model, version or section number
    `(?:[Nn]on-|[Ii]n-|[Oo]ut-of-|[Oo]n-|[Oo]ff-)?[${LETTER}]+(?:-(?:in|out)(?![\\w-])|['’][a-z]+)?`,
    '[,;:()—|<>≤≥]|\\.(?= )',
  ].join('|'),
  'g',
);
const ENUMERATOR_PATTERN = /^\(.+\)$|^[ei]\.[ge]\.$/;
const NAME_PATTERN = /[\d¼-¾]|.[A-Z]/;
const NEGATED_WORD_PATTERN = /^(can)not$|^(\w+)n['’]t$/;
// These words mean "when" only at the start of a statement with a second clause.
const OPENING_CONDITION_PATTERN =
  /^(?:Should|Where|Once(?! (?:a|per|every|\w+ly)\b)) [^?,]+,[^?]+$/;
// Inside a sentence or alone in a cell, these are names: "Plan A", "the US", "the Plus plan".
const FUNCTION_WORD_NAMES = ['A', 'US', 'U.S.', 'IT', 'Plus'];
const LIST_START_PATTERN = /: |\([ai]\)/;
const IRREGULAR_CONTRACTIONS = new Map(Object.entries({ ca: 'can', wo: 'will', sha: 'shall' }));

const PHRASES = new Set(
  [ROLES_BY_PHRASE, BOUNDS_BY_PHRASE, WORDS_BY_IDIOM].flatMap((table) => [...table.keys()]),
);
const PHRASE_PREFIXES = new Set(
  [...PHRASES].flatMap((phrase) =>
    phrase.split(' ').map((_, index, words) => words.slice(0, index + 1).join(' ')),
  ),
);

function createToken(
  word: string,
  span: TextSpan,
  isName = false,
  value: Value | null = null,
): Token {
  const role = ROLES_BY_PHRASE.get(word) ?? null;
  return { word, role, value, isName, startOffset: span.startOffset, endOffset: span.endOffset };
}

function readWord(match: RegExpExecArray, previousToken: Token | undefined): Token[] {
  const [text] = match;
  const span = getMatchSpan(match);
  if (ROLES_BY_PHRASE.has(text)) return [createToken(text, span)];
  if (ENUMERATOR_PATTERN.test(text)) return [];

  const word = normalizeText(text);
  const negatedWord = NEGATED_WORD_PATTERN.exec(word);
  if (negatedWord) {
    const verb = negatedWord[1] ?? negatedWord[2];
    return [createToken(IRREGULAR_CONTRACTIONS.get(verb) ?? verb, span), createToken('not', span)];
  }
  const isInitial = !previousToken || previousToken.word === ':' || previousToken.word === '.';
  const isName = NAME_PATTERN.test(text) || (!isInitial && text[0] !== text[0].toLowerCase());
  const token = createToken(word.replace(/['’].*|-|\.(?!\d)/g, ''), span, isName);
  if (FUNCTION_WORD_NAMES.includes(text) && (isName || text === match.input)) token.role = null;
  return [token];
}

/** Replaces the longest run of tokens that forms a listed phrase by one token. */
function mergePhrases(tokens: Token[]): Token[] {
  const mergedTokens: Token[] = [];
  for (let index = 0; index < tokens.length; index++) {
    let token = tokens[index];
    let phrase = token.word;
    for (
      let endIndex = index + 1;
      endIndex < tokens.length && PHRASE_PREFIXES.has(phrase);
      endIndex++
    ) {
      phrase += ` ${tokens[endIndex].word}`;
      // "or more than 5" is a conjunction and a bound.
      if (!PHRASES.has(phrase) || tokens[endIndex + 1]?.word === 'than') continue;
      const span = { startOffset: token.startOffset, endOffset: tokens[endIndex].endOffset };
      token = createToken(WORDS_BY_IDIOM.get(phrase) ?? phrase, span);
      index = endIndex;
    }
    mergedTokens.push(token);
  }
  return mergedTokens;
}

/** In "shall not: smoke; keep pets", a semicolon separates items, so the negation applies to each. */
function markNegatedList(tokens: Token[], text: string): Token[] {
  const listOffset = text.search(LIST_START_PATTERN);
  const isNegated = tokens.some(
    ({ role, startOffset }) =>
      startOffset < listOffset && (role === 'negation' || role === 'prohibition'),
  );
  // A second colon or a capitalized word starts a statement of its own.
  if (!isNegated || text.includes(': ', listOffset + 1)) return tokens;
  return tokens.map((token, index) => {
    const separatesItems =
      token.word === ';' && token.startOffset > listOffset && !tokens[index + 1]?.isName;
    return separatesItems ? createToken(',', token) : token;
  });
}

export function readTokens(text: string): Token[] {
  const values = findValues(text);
  const tokens: Token[] = [];
  let valueIndex = 0;
  let valueEndOffset = 0;
  for (const match of text.matchAll(TOKEN_PATTERN)) {
    while (values[valueIndex]?.startOffset < match.index + match[0].length) {
      const value = values[valueIndex++];
      tokens.push(createToken('', value, false, value));
      valueEndOffset = value.endOffset;
    }
    if (match.index >= valueEndOffset) tokens.push(...readWord(match, tokens[tokens.length - 1]));
  }
  if (OPENING_CONDITION_PATTERN.test(text)) tokens[0] = createToken('when', tokens[0]);
  return markNegatedList(mergePhrases(tokens), text);
}
