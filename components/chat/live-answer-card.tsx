import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { AnswerBlocks } from '@/components/answers/answer-blocks';
import { SourceList } from '@/components/sources/source-list';
import { createSourceTarget } from '@/components/sources/source-targets';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { layoutStyles, Row } from '@/components/ui/layout';
import { useColors } from '@/hooks/use-colors';
import { useOpenSources } from '@/hooks/use-open-sources';
import { formatLabel } from '@/lib/threads/answer-blocks';
import type { AnswerMessage } from '@/lib/threads/message';
import { useAnswerRunStore } from '@/stores/answer-run-store';

import { describeStage } from './describe-stage';
import { ProgressSteps } from './progress-steps';

/** The only component that re-renders while an answer streams. */
export function LiveAnswerCard({ answer }: { answer: AnswerMessage }): ReactElement {
  const colors = useColors();
  const openSources = useOpenSources();
  const progress = useAnswerRunStore((runs) => runs[answer.threadId]?.progress);
  const hasText = progress?.blocks.some((block) => 'sentences' in block);

  if (progress && !hasText && answer.mode !== 'standard') {
    const citations = progress.sources.map((source, index) => ({
      label: formatLabel(index),
      source,
    }));
    const targets = citations.map(({ label, source }) => createSourceTarget(source, label));
    return (
      <Card aria-busy>
        <ProgressSteps mode={answer.mode} progress={progress} />
        <SourceList citations={citations} onOpen={(index) => openSources(targets, index)} />
      </Card>
    );
  }

  return (
    <Card aria-busy>
      {progress && hasText && <AnswerBlocks blocks={progress.blocks} />}
      <Row style={layoutStyles.spaceBetween}>
        <Badge {...describeStage(progress)} />
        <ActivityIndicator aria-hidden color={colors.brand} />
      </Row>
    </Card>
  );
}
