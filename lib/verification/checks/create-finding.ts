import type { ParsedSentence, Term } from '@/lib/verification/parsing/statement';
import type { Finding, UnsupportedReason } from '@/lib/verification/sentence-check';

/** Returns a finding that quotes `claim` from the first to the last of `terms`, or null without terms. */
export function createFinding(
  reason: UnsupportedReason,
  claim: ParsedSentence,
  terms: Term | Term[] | undefined,
): Finding | null {
  const termList = [terms ?? []].flat();
  if (termList.length === 0) return null;
  const startOffset = Math.min(...termList.map((term) => term.startOffset));
  const endOffset = Math.max(...termList.map((term) => term.endOffset));
  return { reason, excerpt: claim.text.slice(startOffset, endOffset) };
}

/** Keeps the first finding of each reason. */
export function deduplicateFindings(findings: Finding[]): Finding[] {
  return findings.filter(
    (finding, index) => findings.findIndex(({ reason }) => reason === finding.reason) === index,
  );
}
