import type { LabeledPassage } from '@/lib/answer-text/labeled-passage';
import { LIST_MARKER_PATTERN } from '@/lib/text/split-lines';

import { alignClaim } from './alignment/align-claim';
import type { Vocabulary } from './alignment/vocabulary';
import { runChecks } from './checks/run-checks';
import { findExactCopy } from './find-exact-copy';
import { isEnglishSentence, isEnglishStatement, isEnglishText } from './is-english';
import { parsePassage } from './parsing/parse-passage';
import { parseSentence } from './parsing/parse-sentence';
import type { Statement } from './parsing/statement';
import type { Finding } from './sentence-check';
import { splitAttributions, type AttributedText } from './split-attributions';
import { splitOpeningAnswer } from './split-opening-answer';

/** What the deterministic checks know about one answer. */
export interface CheckScope {
  /** Every passage of the prompt, cited or not. */
  passages: LabeledPassage[];
  vocabulary: Vocabulary;
}

export interface SentenceResult {
  /** False when the sentence or its source is in a language that the checks do not cover. */
  isCheckable: boolean;
  findings: Finding[];
  coverage: number;
  evidence: Statement[];
}

function checkPart(
  { text, passages, attribution }: AttributedText,
  vocabulary: Vocabulary,
): SentenceResult {
  if (passages.length === 0) {
    const finding: Finding = {
      reason: attribution ? 'sourceMismatch' : 'noEvidence',
      excerpt: attribution,
    };
    return { isCheckable: true, findings: [finding], coverage: 0, evidence: [] };
  }
  const statements = passages.flatMap(parsePassage);
  const original = findExactCopy(text, statements);
  if (original) return { isCheckable: true, findings: [], coverage: 1, evidence: [original] };

  const claim = parseSentence(text.replace(LIST_MARKER_PATTERN, ''));
  const alignment = alignClaim(claim, statements, vocabulary);
  const { coverage, evidence } = alignment;
  const isEnglishSource =
    evidence.length > 0
      ? isEnglishStatement(evidence[0])
      : passages.every((passage) => isEnglishText(passage.text));
  const isCheckable = isEnglishSource && isEnglishSentence(claim, vocabulary);
  return { isCheckable, findings: isCheckable ? runChecks(alignment) : [], coverage, evidence };
}

/** Runs the deterministic checks on one answer sentence. An opening "Yes" or "No" is left out. */
export function checkSentence(
  text: string,
  citedPassages: LabeledPassage[],
  scope: CheckScope,
): SentenceResult {
  const parts = splitAttributions(
    splitOpeningAnswer(text).remainingText,
    citedPassages,
    scope.passages,
  );
  const results = parts.map((part) => checkPart(part, scope.vocabulary));
  return {
    isCheckable: results.every((result) => result.isCheckable),
    findings: results.flatMap((result) => result.findings),
    coverage: Math.min(...results.map((result) => result.coverage)),
    evidence: results.flatMap((result) => result.evidence),
  };
}

export function isSupported({ isCheckable, findings }: SentenceResult): boolean {
  return isCheckable && findings.length === 0;
}
