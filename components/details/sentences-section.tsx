import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeFinding, NOT_CHECKED_MESSAGES } from '@/components/answers/describe-check';
import { SentenceText } from '@/components/answers/sentence-text';
import { useOpenCitation } from '@/components/sources/use-open-citation';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Column, Divider, layoutStyles, Row } from '@/components/ui/layout';
import { Section } from '@/components/ui/section';
import type { AnswerSentence } from '@/lib/answer-text/text-block';
import { listSentences } from '@/lib/threads/answer-blocks';
import type { AnswerMessage } from '@/lib/threads/message';

const CHECK_APPEARANCE = {
  supported: { label: 'Supported', icon: 'check-circle', color: 'successText' },
  unsupported: { label: 'Not supported', icon: 'warning', color: 'warningText' },
  notChecked: { label: 'Not checked', icon: 'remove-circle-outline', color: 'textMuted' },
} as const;

export function SentencesSection({ answer }: { answer: AnswerMessage }): ReactElement | null {
  const sentences = listSentences(answer.blocks).filter((sentence) => sentence.text !== '');
  if (sentences.length === 0) return null;
  return (
    <Section label="Sentence by sentence">
      <Card>
        {sentences.map((sentence, index) => (
          <Fragment key={index}>
            {index > 0 && <Divider />}
            <SentenceResult answer={answer} sentence={sentence} />
          </Fragment>
        ))}
      </Card>
    </Section>
  );
}

function SentenceResult({
  answer,
  sentence,
}: {
  answer: AnswerMessage;
  sentence: AnswerSentence;
}): ReactElement {
  const openCitation = useOpenCitation(answer);
  const { check } = sentence;
  const { label, icon, color } = CHECK_APPEARANCE[check?.status ?? 'notChecked'];
  return (
    <Row style={styles.row}>
      <View accessible role="img" aria-label={label}>
        <Icon name={icon} size={22} color={color} />
      </View>
      <Column gap="xs" style={layoutStyles.fill}>
        <AppText variant="caption" style={styles.sentence}>
          <SentenceText
            sentence={sentence}
            citations={answer.citations}
            onOpenCitation={openCitation}
          />
        </AppText>
        {check?.status === 'unsupported' && (
          <AppText variant="captionStrong" color={color}>
            {label}: {[...new Set(check.findings.map(describeFinding))].join('; ')}.
          </AppText>
        )}
        {check?.status === 'notChecked' && (
          <AppText variant="caption" color={color}>
            {NOT_CHECKED_MESSAGES[check.reason]}
          </AppText>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  sentence: { lineHeight: 22 },
});
