import { useRef, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { Column, layoutStyles, Row } from '@/components/ui/layout';
import { ScreenFooter } from '@/components/ui/screen';
import { TextField } from '@/components/ui/text-field';
import { useServices } from '@/contexts/services-context';
import type { QuestionHandler } from '@/hooks/use-ask-question';
import { useDictation } from '@/hooks/use-dictation';
import { stopAnswerRun, useIsAnswering } from '@/stores/answer-run-store';
import { getDraft, setDraft, useDraft } from '@/stores/draft-store';

import { ModeSelector } from './mode-selector';

// Stop replaces Send under the finger, so the second tap of a double tap must not cancel the run.
const DOUBLE_TAP_INTERVAL_MS = 400;

interface ComposerProps {
  libraryId: string;
  threadId: string;
  isNewThread: boolean;
  onAsk: QuestionHandler;
}

export function Composer({ libraryId, threadId, isNewThread, onAsk }: ComposerProps): ReactElement {
  const { clock } = useServices();
  // A thread without messages cannot be reopened, so its draft belongs to the library.
  const draftKey = isNewThread ? libraryId : threadId;
  const draft = useDraft(draftKey);
  const isAnswering = useIsAnswering(threadId);
  const dictation = useDictation();
  const sentAtMsRef = useRef(-Infinity);
  const placeholder = isNewThread ? 'Ask your files' : 'Ask a follow-up';

  async function sendDraft(): Promise<void> {
    if (dictation.isListening) return dictation.stopListening();
    const question = getDraft(draftKey);
    if (isAnswering || question.trim() === '') return;
    sentAtMsRef.current = clock.getMonotonicMs();
    setDraft(draftKey, '');
    Keyboard.dismiss();
    const isSaved = await onAsk({ question });
    if (!isSaved && getDraft(draftKey) === '') setDraft(draftKey, question);
  }

  function stopAnswer(): void {
    if (clock.getMonotonicMs() - sentAtMsRef.current > DOUBLE_TAP_INTERVAL_MS)
      stopAnswerRun(threadId);
  }

  const microphoneButton = dictation.isListening ? (
    <IconButton
      icon="graphic-eq"
      color="primary"
      label="Stop listening"
      onPress={dictation.stopListening}
    />
  ) : (
    <IconButton
      icon="mic-none"
      label="Ask by voice"
      onPress={() =>
        dictation.startListening((text) => setDraft(draftKey, `${draft} ${text}`.trim()))
      }
    />
  );

  return (
    <ScreenFooter hasDivider>
      <Column gap="sm">
        <ModeSelector threadId={threadId} />
        <Row style={styles.inputRow}>
          <View style={layoutStyles.fill}>
            <TextField
              multiline
              label="Question"
              placeholder={dictation.isListening ? 'Listening…' : placeholder}
              returnKeyType="send"
              blurOnSubmit
              value={draft}
              trailing={microphoneButton}
              onChangeText={(text) => setDraft(draftKey, text)}
              onSubmitEditing={sendDraft}
            />
          </View>
          {isAnswering ? (
            <IconButton variant="solid" icon="stop" label="Stop" onPress={stopAnswer} />
          ) : (
            <IconButton variant="solid" icon="arrow-upward" label="Send" onPress={sendDraft} />
          )}
        </Row>
      </Column>
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  inputRow: { alignItems: 'flex-end' },
});
