import type { TextBlock } from '@/lib/answer-text/text-block';

import { alignClaim } from './alignment/align-claim';
import type { Vocabulary } from './alignment/vocabulary';
import type { CheckedClaim } from './check-claims';
import { runChecks } from './checks/run-checks';
import { isEnglishText } from './is-english';
import { isSentenceBlock, type OtherBlock } from './list-claims';
import { parseSentence } from './parsing/parse-sentence';
import { mentionsKey, type Statement } from './parsing/statement';

const NEUTRAL_HEADING_PATTERN =
  /^(?:summary|overview|details|conclusion|(?:key|main) (?:points|facts|terms)):?$/i;

export function isHeading(block: OtherBlock): block is Extract<TextBlock, { kind: 'heading' }> {
  return block.kind === 'heading';
}

function isHeadingSupported(text: string, evidence: Statement[], vocabulary: Vocabulary): boolean {
  if (NEUTRAL_HEADING_PATTERN.test(text)) return true;
  if (evidence.length === 0) return false;
  if (evidence.every(({ passage }) => text === passage.fileName || text === passage.heading))
    return true;
  const heading = parseSentence(text);
  return (
    evidence.every((statement) => isEnglishText(statement.text)) &&
    heading.terms.every(({ key }) => evidence.some((statement) => mentionsKey(statement, key))) &&
    runChecks(alignClaim(heading, evidence, vocabulary)).length === 0
  );
}

/**
 * A heading has no citation, so it stays only when the evidence of its own section supports it. One
 * failure removes every heading, or the previous one would appear to head the orphaned section.
 */
export function removeUnsupportedHeadings<Block extends OtherBlock>(
  blocks: Block[],
  claims: CheckedClaim[],
  vocabulary: Vocabulary,
): Block[] {
  const sections: { text: string; evidence: Statement[] }[] = [];
  for (const block of blocks) {
    if (isHeading(block)) sections.push({ text: block.text, evidence: [] });
    if (!isSentenceBlock(block)) continue;
    const blockClaims = claims.filter(({ sentence }) => block.sentences.includes(sentence));
    sections[sections.length - 1]?.evidence.push(...blockClaims.flatMap((claim) => claim.evidence));
  }
  const areSupported = sections.every(({ text, evidence }) =>
    isHeadingSupported(text, evidence, vocabulary),
  );
  return areSupported ? blocks : blocks.filter((block) => !isHeading(block));
}
