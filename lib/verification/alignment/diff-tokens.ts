import type { Token } from '@/lib/verification/parsing/read-tokens';
import type { ParsedSentence, Term } from '@/lib/verification/parsing/statement';

// The share of a claim's words that must be in the source, in order, for its edits to be meaningful.
const MIN_COPIED_SHARE = 0.7;

export interface Word {
  token: Token;
  term: Term | null;
  /** Equal for words that are interchangeable, such as "shall" and "must". */
  key: string;
  /** True when a comma, "and" or "or" is next to the word. */
  isInList: boolean;
}

/** The words that a claim has where its source has others. Either side can be empty. */
export interface Edit {
  added: Word[];
  removed: Word[];
}

function listWords({ tokens, terms }: ParsedSentence): Word[] {
  const termsByOffset = new Map(terms.map((term) => [term.startOffset, term]));
  return tokens
    .filter(({ role }) => role !== 'determiner')
    .flatMap((token, index, keptTokens) => {
      if (token.role === 'listSeparator') return [];
      const term = termsByOffset.get(token.startOffset) ?? null;
      const isInList = [index - 1, index + 1].some(
        (other) => keptTokens[other]?.role === 'listSeparator',
      );
      const isInterchangeable = token.role === 'required' || token.role === 'negation';
      return {
        token,
        term,
        isInList,
        key: term?.key ?? (isInterchangeable ? `(${token.role})` : token.word),
      };
    });
}

/** Entry [i][j] is the length of the longest common subsequence from index i and index j on. */
function measureCommonLengths(claimWords: Word[], sourceWords: Word[]): Uint16Array[] {
  const lengths = Array.from(
    { length: claimWords.length + 1 },
    () => new Uint16Array(sourceWords.length + 1),
  );
  for (let claimIndex = claimWords.length - 1; claimIndex >= 0; claimIndex--) {
    const [row, nextRow] = [lengths[claimIndex], lengths[claimIndex + 1]];
    for (let index = sourceWords.length - 1; index >= 0; index--) {
      const isEqual = claimWords[claimIndex].key === sourceWords[index].key;
      row[index] = isEqual ? nextRow[index + 1] + 1 : Math.max(nextRow[index], row[index + 1]);
    }
  }
  return lengths;
}

/** Returns the edits that turn `source` into `claim`, or none when the claim is no near copy. */
export function diffTokens(claim: ParsedSentence, source: ParsedSentence): Edit[] {
  const claimWords = listWords(claim);
  const sourceWords = listWords(source);
  const lengths = measureCommonLengths(claimWords, sourceWords);
  if (lengths[0][0] < claimWords.length * MIN_COPIED_SHARE) return [];

  const edits: Edit[] = [{ added: [], removed: [] }];
  let claimIndex = 0;
  let sourceIndex = 0;
  while (lengths[claimIndex][sourceIndex] > 0) {
    const { added, removed } = edits[edits.length - 1];
    if (claimWords[claimIndex].key === sourceWords[sourceIndex].key) {
      edits.push({ added: [], removed: [] });
      claimIndex++;
      sourceIndex++;
    } else if (lengths[claimIndex + 1][sourceIndex] >= lengths[claimIndex][sourceIndex + 1]) {
      added.push(claimWords[claimIndex++]);
    } else {
      removed.push(sourceWords[sourceIndex++]);
    }
  }
  // A claim may stop early, so its last words replace only as many words of the source.
  const added = claimWords.slice(claimIndex);
  const endIndex = added.length > 0 ? sourceIndex + added.length : sourceWords.length;
  edits.push({ added, removed: sourceWords.slice(sourceIndex, endIndex) });
  return edits.filter(({ added, removed }) => added.length + removed.length > 0);
}
