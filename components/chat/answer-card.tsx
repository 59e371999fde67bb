import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  QUOTED_BADGE,
  ROUTE_BADGES,
  VERIFICATION_BADGES,
} from '@/components/answers/answer-badges';
import { AnswerBlocks } from '@/components/answers/answer-blocks';
import {
  CoverageNotice,
  VerificationNotice,
  WarningNotices,
} from '@/components/answers/answer-notices';
import { SourceList } from '@/components/sources/source-list';
import { findSupportSpan } from '@/components/sources/source-targets';
import { useOpenCitation } from '@/components/sources/use-open-citation';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { Divider, layoutStyles } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { SectionLabel } from '@/components/ui/section';
import { SPACING } from '@/constants/theme';
import { useServices } from '@/contexts/services-context';
import { showToast } from '@/hooks/show-toast';
import { useAction } from '@/hooks/use-action';
import { useRetryAnswer } from '@/hooks/use-retry-answer';
import { formatAnswerWithSources } from '@/lib/threads/format-markdown';
import type { AnswerMessage } from '@/lib/threads/message';

import { AnswerFooter } from './answer-footer';

interface AnswerProps {
  answer: AnswerMessage;
}

export function AnswerCard({ answer }: AnswerProps): ReactElement {
  const openCitation = useOpenCitation(answer);
  const isQuoted = answer.route === 'none' && answer.blocks.some((block) => block.kind === 'quote');

  function openSource(citationIndex: number): void {
    const { label } = answer.citations[citationIndex];
    openCitation({ label, supportSpan: findSupportSpan(answer, label) });
  }

  return (
    <View>
      <Card
        role="article"
        accent={answer.verification === 'unverified' ? 'warning' : 'brand'}
        style={styles.card}
      >
        {isQuoted && (
          <SectionLabel>{answer.coverage ? 'Key passages' : 'Closest passages'}</SectionLabel>
        )}
        <AnswerBlocks
          blocks={answer.blocks}
          citations={answer.citations}
          onOpenCitation={openCitation}
        />
        {answer.status === 'cancelled' && (
          <Notice icon="stop-circle" message="You stopped this answer, so it may be incomplete." />
        )}
        <VerificationNotice answer={answer} />
        <WarningNotices answer={answer} />
        {answer.coverage && <CoverageNotice coverage={answer.coverage} />}
        <SourceList citations={answer.citations} onOpen={openSource} />
        <Divider />
        <AnswerFooter messageId={answer.id}>
          <Badge {...VERIFICATION_BADGES[answer.verification]} />
          <Badge {...(isQuoted ? QUOTED_BADGE : ROUTE_BADGES[answer.route])} />
        </AnswerFooter>
      </Card>
      <AnswerActions answer={answer} />
    </View>
  );
}

function AnswerActions({ answer }: AnswerProps): ReactElement {
  const { shareSheet } = useServices();
  const retryAnswer = useRetryAnswer(answer);
  const shareAction = useAction(
    () => shareSheet.shareText(formatAnswerWithSources(answer)),
    'The answer wasn’t shared',
  );
  const copyAction = useAction(async () => {
    await setStringAsync(formatAnswerWithSources(answer));
    showToast({ icon: 'content-copy', title: 'Copied, with its sources' });
  }, 'The answer wasn’t copied');

  const iconProps = { color: 'textMuted', iconSize: 20 } as const;
  return (
    <View style={[layoutStyles.row, styles.actions]}>
      <IconButton {...iconProps} icon="content-copy" label="Copy answer" onPress={copyAction.run} />
      <IconButton {...iconProps} icon="ios-share" label="Share answer" onPress={shareAction.run} />
      <IconButton {...iconProps} icon="refresh" label="Retry" onPress={retryAnswer} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 14 },
  actions: { marginTop: SPACING.xs, marginLeft: -SPACING.sm, marginBottom: -SPACING.sm },
});
