import type { ReactElement } from 'react';

import { findSupportSpan } from '@/components/sources/source-targets';
import { useOpenCitation } from '@/components/sources/use-open-citation';
import { Notice } from '@/components/ui/notice';
import { formatCount, formatNumber } from '@/lib/formatting/format-quantity';
import { listSentences } from '@/lib/threads/answer-blocks';
import type { AnswerMessage, SummaryCoverage } from '@/lib/threads/message';

import { describeFinding, NOT_CHECKED_MESSAGES } from './describe-check';
import { describeWarning } from './describe-warning';

interface AnswerProps {
  answer: AnswerMessage;
}

/** Explains an Unverified or Not Checked badge. A Verified or quoted answer gets no notice. */
export function VerificationNotice({ answer }: AnswerProps): ReactElement | null {
  const checks = listSentences(answer.blocks).map((sentence) => sentence.check);
  const causes = checks.flatMap((check) =>
    check?.status === 'unsupported' ? [describeFinding(check.findings[0])] : [],
  );
  if (causes.length > 0) {
    const introduction =
      causes.length === 1
        ? 'The marked sentence isn’t backed by its source'
        : 'The marked sentences aren’t backed by their sources';
    return (
      <Notice
        tone="warning"
        icon="warning-amber"
        message={`${introduction}: ${[...new Set(causes)].join('; ')}.`}
      />
    );
  }

  const skipReason = checks
    .flatMap((check) => (check?.status === 'notChecked' ? [check.reason] : []))
    .find((reason) => reason !== 'quoted');
  if (!skipReason || answer.status !== 'complete') return null;
  return (
    <Notice
      icon="remove-moderator"
      message={`${NOT_CHECKED_MESSAGES[skipReason]} Read the source before you rely on this.`}
    />
  );
}

export function WarningNotices({ answer }: AnswerProps): ReactElement[] {
  const openCitation = useOpenCitation(answer);
  return answer.warnings.map((warning, index) => (
    <Notice
      key={index}
      {...describeWarning(warning)}
      onPress={
        warning.kind === 'lowOcrConfidence'
          ? () =>
              openCitation({
                label: warning.label,
                supportSpan: findSupportSpan(answer, warning.label),
              })
          : undefined
      }
    />
  ));
}

export function CoverageNotice({ coverage }: { coverage: SummaryCoverage }): ReactElement {
  return (
    <Notice icon={coverage.isComplete ? 'done-all' : 'rule'} message={describeCoverage(coverage)} />
  );
}

function describeCoverage({ unit, readCount, totalCount, isComplete }: SummaryCoverage): string {
  const total = formatCount(totalCount, unit);
  if (isComplete) return totalCount === 1 ? 'Based on the whole file.' : `Based on all ${total}.`;
  const share = `${formatNumber(readCount)} of ${total}`;
  return unit === 'passage' ? `Based on ${share}.` : `Based on passages from ${share}.`;
}
