import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { AppText } from '@/components/ui/app-text';
import { ScreenList } from '@/components/ui/screen-list';
import { DURATION_MS, RADIUS, SPACING } from '@/constants/theme';
import type { QuestionHandler } from '@/hooks/use-ask-question';
import { useColors } from '@/hooks/use-colors';
import type { AnswerMessage, Message } from '@/lib/threads/message';

import { AbstentionCard } from './abstention-card';
import { AnswerCard } from './answer-card';
import { InterruptedCard } from './interrupted-card';
import { LiveAnswerCard } from './live-answer-card';
import { useAutoScroll } from './use-auto-scroll';

interface MessageListProps {
  messages: Message[];
  onAsk: QuestionHandler;
}

export function MessageList({ messages, onAsk }: MessageListProps): ReactElement {
  const scrollProps = useAutoScroll<Message>(messages.length);
  return (
    <ScreenList
      {...scrollProps}
      data={messages}
      // Corrects the offset as the rows above are measured for the first time.
      maintainVisibleContentPosition={{ disabled: false }}
      keyboardDismissMode="on-drag"
      keyExtractor={(message) => message.id}
      getItemType={(message) => message.role}
      renderItem={({ item, index }) =>
        item.role === 'user' ? (
          <QuestionBubble text={item.text} />
        ) : (
          // The key discards expanded sections when the list recycles the row.
          <AnswerRow
            key={item.id}
            answer={item}
            question={messages[index - 1].text}
            onAsk={onAsk}
          />
        )
      }
    />
  );
}

function QuestionBubble({ text }: { text: string }): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.bubble, { backgroundColor: colors.text }]}>
      <AppText selectable variant="bodyStrong" color="background">
        {text}
      </AppText>
    </View>
  );
}

interface AnswerRowProps {
  answer: AnswerMessage;
  question: string;
  onAsk: QuestionHandler;
}

function AnswerRow({ answer, question, onAsk }: AnswerRowProps): ReactElement {
  if (answer.status === 'pending') {
    return (
      <Animated.View entering={FadeIn.duration(DURATION_MS.enter)}>
        <LiveAnswerCard answer={answer} />
      </Animated.View>
    );
  }
  if (answer.abstention) {
    return (
      <AbstentionCard
        answer={answer}
        abstention={answer.abstention}
        onAskAboutPassage={(chosenPassage) => onAsk({ question, chosenPassage })}
      />
    );
  }
  return answer.blocks.length === 0 ? (
    <InterruptedCard answer={answer} />
  ) : (
    <AnswerCard answer={answer} />
  );
}

const styles = StyleSheet.create({
  bubble: {
    alignSelf: 'flex-end',
    maxWidth: '84%',
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm + 2,
    borderRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.badge,
  },
});
