import { COPULAS, type WordRole } from './function-words';
import { readTerms, startsSegment } from './read-terms';
import { readTokens, type Token } from './read-tokens';
import {
  collectKeys,
  type Clause,
  type Modality,
  type ParsedSentence,
  type Term,
} from './statement';

// Without a verb, a longer segment is more often a clause than an item of a list.
const MAX_LIST_ITEM_TERM_COUNT = 2;
const MAX_SUBJECT_TERM_COUNT = 2;

/** In order of precedence: "may be required" is no obligation. */
const MODAL_ROLES = ['optional', 'permitted', 'required', 'advised', 'possible'] as const;
const VERB_ROLES: (WordRole | null)[] = [
  ...MODAL_ROLES,
  'auxiliary',
  'requirement',
  'negation',
  'prohibition',
];
const CONJUNCTIONS = ['and', 'or', 'nor'];

/** The tokens between two separators, or several such runs that form one clause. */
interface Segment {
  opener: Token | null;
  tokens: Token[];
  terms: Term[];
}

/** Of consecutive separators, a conjunction outranks punctuation but not "if" or "except". */
function replacesOpener({ role, word }: Token, segment: Segment): boolean {
  return role !== 'listSeparator' || (CONJUNCTIONS.includes(word) && !isCondition(segment));
}

function splitSegments(tokens: Token[], terms: (Term | null)[]): Segment[] {
  const segments: Segment[] = [{ opener: null, tokens: [], terms: [] }];
  tokens.forEach((token, index) => {
    const segment = segments[segments.length - 1];
    const term = terms[index];
    if (!startsSegment(token)) segment.tokens.push(token);
    else if (segment.tokens.length > 0) segments.push({ opener: token, tokens: [], terms: [] });
    else if (replacesOpener(token, segment)) segment.opener = token;
    if (term) segment.terms.push(term);
  });
  return segments.filter((segment) => segment.tokens.length > 0);
}

function hasVerb(segment: Segment): boolean {
  return segment.tokens.some(
    ({ role }, index) => VERB_ROLES.includes(role) || (role === 'pronoun' && index === 0),
  );
}

function isCondition({ opener }: Segment): boolean {
  return opener?.role === 'condition' || opener?.role === 'exception';
}

/** True for "Dogs" and "cats" before "and birds are not allowed". */
function isSubjectOf(subject: Segment, segment: Segment): boolean {
  if (hasVerb(subject) || isCondition(subject)) return false;
  if (VERB_ROLES.includes(segment.tokens[0].role)) return /^[:)]$/.test(segment.opener?.word ?? '');
  return subject.terms.every(
    (term, index) =>
      subject.terms[index + MAX_SUBJECT_TERM_COUNT]?.segmentIndex !== term.segmentIndex,
  );
}

/** "is not transferable and expires" has two predicates, and the negation applies to the first. */
function startsPredicate(previous: Segment, segment: Segment): boolean {
  return (
    segment.opener?.word === 'and' &&
    previous.tokens.some(
      ({ word }, index) => word === 'not' && COPULAS.includes(previous.tokens[index - 1]?.word),
    )
  );
}

function continuesClause(previous: Segment, segment: Segment): boolean {
  if (segment.opener?.role !== 'listSeparator' || startsPredicate(previous, segment)) return false;
  // "Pets allowed: no" is one clause.
  if (segment.opener.word === ':' && segment.terms.length === 0) return true;
  if (hasVerb(segment)) return isSubjectOf(previous, segment);
  if (segment.opener.word === '(' || segment.opener.word === ')') return true;
  const hasInnerPreposition = segment.tokens.slice(1).some(({ role }) => role === 'preposition');
  return segment.terms.length <= MAX_LIST_ITEM_TERM_COUNT && !hasInnerPreposition;
}

function mergeSegments(segments: Segment[]): Segment[] {
  const clauses: Segment[] = [];
  for (const segment of segments) {
    const previous: Segment | undefined = clauses[clauses.length - 1];
    const interrupted: Segment | undefined = clauses[clauses.length - 2];
    const followsComma = segment.opener?.word === ',';
    let target: Segment | null = null;
    // "shall not, without consent, sublet" resumes the clause that ends in a verb.
    if (
      followsComma &&
      interrupted &&
      VERB_ROLES.includes(interrupted.tokens[interrupted.tokens.length - 1].role)
    ) {
      target = interrupted;
    } else if (
      previous &&
      !(followsComma && clauses.every(isCondition)) &&
      continuesClause(previous, segment)
    ) {
      target = previous;
    }
    target?.tokens.push(...segment.tokens);
    target?.terms.push(...segment.terms);
    if (!target) clauses.push(segment);
  }
  return clauses;
}

function inheritSubject(previous: Segment | undefined, { tokens, opener }: Segment): Term[] {
  if (
    !previous ||
    opener?.word === ':' ||
    !VERB_ROLES.includes(tokens[0].role) ||
    tokens[0].role === 'negation'
  )
    return [];
  const verb = previous.tokens.find(({ role }) => VERB_ROLES.includes(role));
  return verb
    ? previous.terms.filter((term) => term.startOffset < verb.startOffset)
    : previous.terms.slice(0, 1);
}

function readClause(segment: Segment, subjectTerms: Term[]): Clause {
  const { opener, tokens, terms } = segment;
  const roles = tokens.map((token) => token.role);
  const conditionWord = opener && isCondition(segment) ? opener.word : null;
  const negations = tokens.filter(({ role }) => role === 'negation' || role === 'prohibition');
  // "neither" repeats an earlier negation instead of cancelling it.
  const negationCount =
    negations.filter(({ word }, index) => index === 0 || word !== 'neither').length +
    Number(opener?.role === 'exception' || opener?.word === 'nor');
  const isNegated = negationCount % 2 === 1;

  let modality: Modality | null = MODAL_ROLES.find((role) => roles.includes(role)) ?? null;
  if (modality === null && roles.includes('requirement')) {
    if (isNegated && !conditionWord)
      return {
        terms,
        subjectTerms,
        isNegated: false,
        negatedKey: null,
        modality: 'optional',
        conditionWord,
      };
    modality = 'required';
  }
  const negationOffset = (tokens.find(({ role }) => role === 'negation') ?? opener)?.endOffset ?? 0;
  const negatedTerm = isNegated
    ? terms.find((term) => term.startOffset >= negationOffset)
    : undefined;
  return {
    terms,
    subjectTerms,
    isNegated,
    negatedKey: negatedTerm?.key ?? null,
    modality,
    conditionWord,
  };
}

/** True for "or assign the lease to another person" after "shall not sublet". */
function sharesVerb(previous: Segment, segment: Segment): boolean {
  if (segment.opener?.role !== 'listSeparator' || hasVerb(segment)) return false;
  if (['or', 'nor', ':'].includes(segment.opener.word)) return true;
  const [{ role, isName, word }] = segment.tokens;
  if (segment.opener.word === ',' && role === null && word.endsWith('ing')) return false;
  const hasOwnSubject = segment.opener.word === 'and' && (role === 'determiner' || isName);
  return !hasOwnSubject && !isCondition(previous) && !startsPredicate(previous, segment);
}

/** Parses English text into terms, and clauses with their negation, modality and condition. */
export function parseSentence(text: string): ParsedSentence {
  const tokens = readTokens(text);
  const tokenTerms = readTerms(tokens);
  const segments = mergeSegments(splitSegments(tokens, tokenTerms));
  const clauses: Clause[] = [];
  segments.forEach((segment, index) => {
    const inherits = index > 0 && sharesVerb(segments[index - 1], segment);
    clauses.push(
      inherits
        ? { ...clauses[index - 1], terms: segment.terms }
        : readClause(segment, inheritSubject(segments[index - 1], segment)),
    );
  });
  const terms = tokenTerms.filter((term) => term !== null);
  return { text, tokens, terms, keys: collectKeys(terms), clauses };
}
