import type { NoticeProps } from '@/components/ui/notice';
import { formatNameList } from '@/lib/formatting/format-name-list';
import type { AnswerWarning } from '@/lib/threads/message';

type WarningReason<Kind> = Extract<AnswerWarning, { kind: Kind; reason: string }>['reason'];

const MODEL_FAILURE_MESSAGES: Record<WarningReason<'modelFailed'>, string> = {
  overflow: 'This was more than the model can read at once. Try a shorter question.',
  refused: 'The model wouldn’t write about this.',
  rateLimited: 'The phone has paused the model for now. Keep Ibid open and retry in a minute.',
  unavailable: 'The model wasn’t available. Keep Ibid open and retry.',
  unsupportedLanguage: 'The model doesn’t write in this language.',
  timeout: 'The model took too long. You can retry.',
  cancelled: 'The model was interrupted. You can retry.',
  emptyOutput: 'The model wrote nothing. You can retry.',
  unknown: 'The model couldn’t write an answer. You can retry.',
};

const CLOUD_FALLBACK_CAUSES: Record<WarningReason<'cloudNotUsed'>, string> = {
  declined: 'You chose not to use the private cloud',
  offline: 'You’re offline',
  timeout: 'The private cloud took too long',
  unreachable: 'The private cloud couldn’t be reached',
  refused: 'The private cloud refused the request',
  quotaReached: 'Today’s private cloud allowance is used up',
  cancelled: 'The private cloud was interrupted',
};

export function describeWarning(warning: AnswerWarning): NoticeProps {
  switch (warning.kind) {
    case 'weakSupport':
      return {
        tone: 'warning',
        icon: 'signal-cellular-alt-2-bar',
        message: 'Weak support: your files only loosely match this question. Check the source.',
      };
    case 'lowOcrConfidence':
      return {
        tone: 'warning',
        icon: 'document-scanner',
        message: `${warning.label} is from a scan that was hard to read. Compare it with the scan.`,
      };
    case 'documentsImporting':
      return {
        icon: 'hourglass-empty',
        message: `Not searchable yet, because Ibid is still reading: ${formatNameList(warning.fileNames)}.`,
      };
    case 'documentsFailed':
      return {
        icon: 'error-outline',
        message: `Not searched, because the import failed: ${formatNameList(warning.fileNames)}.`,
      };
    case 'modelFailed':
      return { tone: 'warning', icon: 'memory', message: MODEL_FAILURE_MESSAGES[warning.reason] };
    case 'cloudNotUsed':
      return {
        icon: 'cloud-off',
        message: `${CLOUD_FALLBACK_CAUSES[warning.reason]}, so this phone answered with fewer passages.`,
      };
    case 'fewerPassages':
      return {
        icon: 'filter-list',
        message: `Written from the ${warning.usedCount} most relevant of ${warning.retrievedCount} passages.`,
      };
  }
}
