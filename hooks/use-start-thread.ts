import { StackActions } from '@react-navigation/native';

import type { RootStackParamList } from '@/constants/routes';
import { useRuntime } from '@/contexts/runtime-context';
import { askQuestion } from '@/lib/answering/ask-question';
import { selectThreadMode } from '@/stores/thread-mode-store';

import { useDefaultMode } from './use-answer-mode';
import { useAnswerRunner } from './use-answer-runner';
import { useAppNavigation } from './use-app-navigation';

interface ThreadStart {
  libraryId: string;
  documentIds?: string[] | null;
  /** Sent at once. */
  question?: string;
  /** A link can come from any app, so its question runs in Standard and never uses the cloud. */
  isFromLink?: boolean;
}

/** Returns a function that opens Chat on a new thread. */
export function useStartThread(): (start: ThreadStart) => void {
  const runtime = useRuntime();
  const navigation = useAppNavigation();
  const runAnswer = useAnswerRunner();
  const defaultMode = useDefaultMode();

  return ({ libraryId, documentIds, question, isFromLink }) => {
    // The first tap of a double tap has already moved the focus to Chat.
    if (!isFromLink && !navigation.isFocused()) return;

    const threadId = runtime.services.createUuid();
    const params: RootStackParamList['Chat'] = { libraryId, threadId, documentIds };
    navigation.dispatch(StackActions.push('Chat', params));
    if (question === undefined) return;

    const mode = isFromLink ? 'standard' : defaultMode;
    selectThreadMode(threadId, mode);
    void runAnswer(threadId, (options) =>
      askQuestion(
        runtime,
        { ...params, question, mode },
        isFromLink ? { ...options, requestCloudConsent: undefined } : options,
      ),
    );
  };
}
