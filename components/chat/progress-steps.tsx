import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { layoutStyles, Row } from '@/components/ui/layout';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Section } from '@/components/ui/section';
import { ANSWER_MODE_TEXT } from '@/constants/answer-modes';
import { SPACING } from '@/constants/theme';
import type { AnswerProgress } from '@/lib/answering/question-request';
import { formatCount } from '@/lib/formatting/format-quantity';
import type { AnswerMode } from '@/lib/threads/message';

import { describeStage } from './describe-stage';

const STEP_ICON_SIZE = 22;

const STEP_APPEARANCE = {
  done: { icon: 'check-circle', iconColor: 'successText', variant: 'body', color: 'text' },
  active: { icon: 'timelapse', iconColor: 'primary', variant: 'bodyStrong', color: 'text' },
  waiting: {
    icon: 'radio-button-unchecked',
    iconColor: 'textMuted',
    variant: 'body',
    color: 'textMuted',
  },
} as const;

/** The steps of a Deep Think or Maximum run, until its first sentence arrives. */
export function ProgressSteps({
  mode,
  progress,
}: {
  mode: AnswerMode;
  progress: AnswerProgress;
}): ReactElement {
  const { subQuestions, sources, reading } = progress;
  const documentCount = new Set(sources.map((source) => source.documentId)).size;
  return (
    <Section label={ANSWER_MODE_TEXT[mode].label}>
      {subQuestions.length > 0 && (
        <>
          <Step state="done" text={`Split into ${formatCount(subQuestions.length, 'question')}`} />
          <AppText variant="caption" color="textMuted" style={styles.subQuestions}>
            {subQuestions.join('\n')}
          </AppText>
        </>
      )}
      {sources.length > 0 && (
        <Step
          state="done"
          text={`Found ${formatCount(sources.length, 'passage')} in ${formatCount(documentCount, 'document')}`}
        />
      )}
      <Step state="active" text={describeStage(progress).label} />
      {reading && (
        <ProgressBar
          label="Reading passages"
          fraction={reading.batchNumber / (reading.batchCount + 1)}
        />
      )}
      {progress.stage !== 'verifying' && <Step state="waiting" text="Check the answer" />}
    </Section>
  );
}

function Step({
  state,
  text,
}: {
  state: keyof typeof STEP_APPEARANCE;
  text: string;
}): ReactElement {
  const { icon, iconColor, ...textProps } = STEP_APPEARANCE[state];
  return (
    <Row accessible aria-label={`${text}, ${state}`}>
      <Icon name={icon} size={STEP_ICON_SIZE} color={iconColor} />
      <AppText {...textProps} style={layoutStyles.fill}>
        {text}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  subQuestions: { marginLeft: STEP_ICON_SIZE + SPACING.sm, marginTop: -SPACING.sm },
});
