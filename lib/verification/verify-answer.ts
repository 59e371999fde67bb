import type { LabeledPassage } from '@/lib/answer-text/labeled-passage';
import type { AnswerSentence, SentenceCitation } from '@/lib/answer-text/text-block';
import type { AppContext } from '@/lib/runtime/app-context';
import { shiftSpan } from '@/lib/text/text-span';

import { loadVocabulary } from './alignment/vocabulary';
import { checkClaims, type CheckedClaim } from './check-claims';
import { isSupported } from './check-sentence';
import { formatEvidence } from './format-evidence';
import { isSentenceBlock, listClaims, type OtherBlock } from './list-claims';
import { parseSentence } from './parsing/parse-sentence';
import { isHeading, removeUnsupportedHeadings } from './remove-unsupported-headings';
import { requestVerdicts, type VerdictResult } from './request-verdicts';
import type { SentenceCheck, VerificationStatus } from './sentence-check';

// Below this, a sentence shares too little with its source for a small model's verdict to be trusted.
const MIN_COVERAGE_FOR_VERDICT = 0.5;
const FAILED_CHECK: SentenceCheck = { status: 'notChecked', reason: 'modelFailed' };

export interface VerificationRequest<Block> {
  /** The last line is the current question, after any that it follows up. Empty for a summary. */
  question: string;
  blocks: Block[];
  passages: LabeledPassage[];
  signal?: AbortSignal;
}

export interface VerifiedAnswer<Block> {
  blocks: Block[];
  status: VerificationStatus;
}

/** The model may overrule `lowCoverage` alone. Every other finding is final. */
function needsVerdict({ isCheckable, findings, coverage }: CheckedClaim): boolean {
  return (
    isCheckable &&
    coverage >= MIN_COVERAGE_FOR_VERDICT &&
    findings.every(({ reason }) => reason === 'lowCoverage')
  );
}

function decideCheck(
  { findings }: CheckedClaim,
  verdict: VerdictResult | undefined,
): SentenceCheck {
  if (verdict?.kind === 'failure') return { status: 'notChecked', reason: verdict.reason };
  if (verdict?.value === 'supported') return { status: 'supported' };
  if (findings.length > 0) return { status: 'unsupported', findings };
  if (!verdict) return { status: 'notChecked', reason: 'unsupportedLanguage' };
  const reason = verdict.value === 'unrelated' ? 'questionMismatch' : 'modelRejected';
  return { status: 'unsupported', findings: [{ reason, excerpt: null }] };
}

function createCitations(claim: CheckedClaim, check: SentenceCheck): SentenceCitation[] {
  const evidence = isSupported(claim) || check.status === 'supported' ? claim.evidence : [];
  const labels =
    claim.labels.length > 0
      ? claim.labels
      : evidence.slice(0, 1).map(({ passage }) => passage.label);
  return labels.map((label) => {
    const statement = evidence.find(({ passage }) => passage.label === label);
    const hasSupport = statement !== undefined && check.status !== 'unsupported';
    return {
      label,
      supportSpan: hasSupport ? shiftSpan(statement.span, statement.passage.startOffset) : null,
    };
  });
}

function mapSentences<Block extends OtherBlock>(
  blocks: Block[],
  mapSentence: (sentence: AnswerSentence) => AnswerSentence,
): Block[] {
  return blocks.map((block) =>
    isSentenceBlock(block) ? { ...block, sentences: block.sentences.map(mapSentence) } : block,
  );
}

function getStatus(blocks: OtherBlock[]): VerificationStatus {
  const statuses = blocks
    .filter(isSentenceBlock)
    .flatMap((block) => block.sentences.map(({ check }) => check?.status));
  if (statuses.includes('unsupported')) return 'unverified';
  return statuses.length > 0 && statuses.every((status) => status === 'supported')
    ? 'verified'
    : 'notChecked';
}

async function checkBlocks<Block extends OtherBlock>(
  context: AppContext,
  request: VerificationRequest<Block>,
): Promise<Block[]> {
  const { question, blocks, passages, signal } = request;
  const currentQuestion = question.trim().split('\n').pop() ?? '';
  const claims = listClaims(blocks);
  const texts = [
    currentQuestion,
    ...claims.map(({ text }) => text),
    ...blocks.flatMap((block) => (isHeading(block) ? block.text : [])),
  ];
  const vocabulary = await loadVocabulary(
    context.lexicon,
    texts.flatMap((text) => parseSentence(text).terms),
  );
  const checkedClaims = await checkClaims(claims, currentQuestion, { passages, vocabulary });

  const pendingClaims = checkedClaims.filter(needsVerdict);
  const verdicts = await requestVerdicts(
    { localModel: context.services.localModel, question, signal },
    pendingClaims.map(({ text, evidence }) => ({
      claim: text,
      evidence: formatEvidence(evidence),
    })),
  );

  const results = new Map<AnswerSentence, Pick<AnswerSentence, 'check' | 'citations'>>();
  for (const claim of checkedClaims) {
    const check = decideCheck(claim, verdicts[pendingClaims.indexOf(claim)]);
    const result = { check, citations: createCitations(claim, check) };
    results.set(claim.sentence, result);
    // An introduction is part of each item's claim, so one supported item supports it.
    if (claim.introduction && results.get(claim.introduction)?.check?.status !== 'supported') {
      results.set(claim.introduction, result);
    }
  }
  return mapSentences(removeUnsupportedHeadings(blocks, checkedClaims, vocabulary), (sentence) => ({
    ...sentence,
    ...(results.get(sentence) ?? {
      check: { status: 'unsupported', findings: [{ reason: 'noEvidence', excerpt: null }] },
    }),
  }));
}

/**
 * Checks every model-written sentence, attaches a label to an uncited one that a passage supports,
 * and fills in the supporting spans. Other blocks are returned unchanged. It never rejects: an
 * answer whose verification throws is Not Checked.
 */
export async function verifyAnswer<Block extends OtherBlock>(
  context: AppContext,
  request: VerificationRequest<Block>,
): Promise<VerifiedAnswer<Block>> {
  const blocks = await checkBlocks(context, request).catch(() =>
    mapSentences(request.blocks, (sentence) => ({ ...sentence, check: FAILED_CHECK })),
  );
  return { blocks, status: getStatus(blocks) };
}
