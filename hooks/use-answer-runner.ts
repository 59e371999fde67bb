import { useQueryClient } from '@tanstack/react-query';
import { AccessibilityInfo } from 'react-native';

import { VERIFICATION_LABELS } from '@/constants/answer-labels';
import { useServices } from '@/contexts/services-context';
import { MAX_QUESTION_LENGTH, type AskRejectionReason } from '@/lib/answering/question-request';
import { formatNumber } from '@/lib/formatting/format-quantity';
import type { AnswerMessage } from '@/lib/threads/message';
import { trackAnswerRun, type AnswerOperation } from '@/stores/answer-run-store';
import { refreshModelStatus } from '@/stores/model-status-store';

import { showFailureToast } from './show-failure-toast';
import { showToast, type ToastContent } from './show-toast';
import { useAppNavigation } from './use-app-navigation';
import { reloadTopics } from './use-live-query';

const REJECTION_TOASTS: Partial<Record<AskRejectionReason, ToastContent>> = {
  questionTooLong: {
    icon: 'short-text',
    title: 'That question is too long',
    message: `Shorten it to ${formatNumber(MAX_QUESTION_LENGTH)} characters, or import the text as a file.`,
  },
  threadBusy: {
    icon: 'hourglass-empty',
    title: 'Ibid is still answering',
    message: 'Wait for it to finish, or tap Stop.',
  },
  retryFailed: {
    icon: 'refresh',
    title: 'The retry didn’t finish',
    message: 'Your earlier answer was kept.',
  },
};

/** Resolves to false when no answer was saved. Never rejects. */
type AnswerRunner = (threadId: string, operation: AnswerOperation) => Promise<boolean>;

/** Runs a question or a retry with the screen kept on, and tells the user how it ended. */
export function useAnswerRunner(): AnswerRunner {
  const { localModel, wakeLock } = useServices();
  const queryClient = useQueryClient();
  const navigation = useAppNavigation();

  function reportRejection(reason: AskRejectionReason): void {
    if (reason === 'maximumLimitReached') navigation.navigate('Plans', { reason: 'maximumLimit' });
    const toast = REJECTION_TOASTS[reason];
    if (toast) showToast(toast);
  }

  return async (threadId, operation) => {
    const releaseLock = wakeLock.acquireLock();
    const result = await trackAnswerRun(threadId, (options) =>
      // The streamed text stays on screen until the saved answer has loaded.
      operation(options).finally(() => reloadTopics(queryClient, ['threads'])),
    ).catch((error: unknown) => showFailureToast('The answer wasn’t saved', error));
    releaseLock();
    void refreshModelStatus(localModel);

    if (result?.kind === 'rejected') reportRejection(result.reason);
    if (result?.kind === 'answered') announceAnswer(result.message);
    return result?.kind === 'answered';
  };
}

function announceAnswer(answer: AnswerMessage): void {
  if (answer.status !== 'complete') return;
  AccessibilityInfo.announceForAccessibility(
    answer.abstention ? answer.text : `${VERIFICATION_LABELS[answer.verification]}. ${answer.text}`,
  );
}
