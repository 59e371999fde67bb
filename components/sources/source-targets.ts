import type { SourceTarget } from '@/constants/routes';
import type { SentenceCitation } from '@/lib/answer-text/text-block';
import type { DocumentSpan } from '@/lib/documents/document';
import { listSentences } from '@/lib/threads/answer-blocks';
import type { AnswerMessage } from '@/lib/threads/message';
import type { TextSpan } from '@/lib/text/text-span';

export function createSourceTarget(
  passage: DocumentSpan,
  label: string | null = null,
  supportSpan: TextSpan | null = null,
): SourceTarget {
  const { documentId, sha256, startOffset, endOffset } = passage;
  return { documentId, sha256, label, passageSpan: { startOffset, endOffset }, supportSpan };
}

/** Returns the span behind the first sentence that cites `label`. */
export function findSupportSpan(answer: AnswerMessage, label: string | null): TextSpan | null {
  const citations = listSentences(answer.blocks).flatMap((sentence) => sentence.citations);
  return (
    citations.find((citation) => citation.label === label && citation.supportSpan)?.supportSpan ??
    null
  );
}

/** One target per source that still exists. `pressedCitation` selects its own sentence's support. */
export function listAnswerTargets(
  answer: AnswerMessage,
  pressedCitation: SentenceCitation,
): SourceTarget[] {
  return answer.citations.flatMap(({ label, source }) => {
    const supportSpan =
      label === pressedCitation.label
        ? pressedCitation.supportSpan
        : findSupportSpan(answer, label);
    return source ? [createSourceTarget(source, label, supportSpan)] : [];
  });
}
