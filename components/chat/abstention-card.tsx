import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { WarningNotices } from '@/components/answers/answer-notices';
import { SourceRow } from '@/components/sources/source-row';
import { createSourceTarget } from '@/components/sources/source-targets';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Divider, layoutStyles, Row } from '@/components/ui/layout';
import { LinkButton } from '@/components/ui/link-button';
import { SPACING } from '@/constants/theme';
import { useOpenSources } from '@/hooks/use-open-sources';
import { useRunDetail } from '@/hooks/use-run-detail';
import { formatCount } from '@/lib/formatting/format-quantity';
import type { AnswerMessage, Source } from '@/lib/threads/message';

import { AnswerFooter } from './answer-footer';

const CLOSEST_PASSAGE_COUNT = 3;

type Abstention = NonNullable<AnswerMessage['abstention']>;

interface ClosestPassagesProps {
  answer: AnswerMessage;
  onAskAboutPassage: (passage: Source) => void;
}

export function AbstentionCard({
  abstention,
  ...props
}: ClosestPassagesProps & { abstention: Abstention }): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const hasSearched = abstention.reason === 'noMatch' || abstention.reason === 'modelDeclined';
  return (
    <Card role="article">
      <Row>
        <Icon name={abstention.reason === 'noQuestion' ? 'chat' : 'search-off'} size={26} />
        <AppText role="heading" variant="title" style={layoutStyles.fill}>
          {props.answer.text}
        </AppText>
      </Row>
      <AppText variant="caption" color="textMuted">
        {describeAbstention(abstention)}
      </AppText>
      <WarningNotices answer={props.answer} />
      <AnswerFooter messageId={props.answer.id}>
        {hasSearched && (
          <LinkButton
            label={isExpanded ? 'Hide passages' : 'Closest passages'}
            aria-expanded={isExpanded}
            style={styles.link}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
      </AnswerFooter>
      {isExpanded && <ClosestPassages {...props} />}
    </Card>
  );
}

function ClosestPassages({ answer, onAskAboutPassage }: ClosestPassagesProps): ReactElement | null {
  const openSources = useOpenSources();
  const detailQuery = useRunDetail(answer.id);
  if (detailQuery.isPending) return null;

  const passages = detailQuery.data?.detail.passages ?? [];
  const sources = passages.flatMap(({ source }) => source ?? []).slice(0, CLOSEST_PASSAGE_COUNT);
  const targets = sources.map((source) => createSourceTarget(source));
  if (sources.length === 0) {
    return (
      <AppText variant="caption" color="textMuted">
        No passage comes close.
      </AppText>
    );
  }
  return (
    <View style={styles.passages}>
      {sources.map((source, index) => (
        <View key={index}>
          <Divider />
          <SourceRow label={null} source={source} onPress={() => openSources(targets, index)} />
          <AppText variant="caption" numberOfLines={3}>
            {source.text.replaceAll('\n', ' ')}
          </AppText>
          <LinkButton label="Ask about this passage" onPress={() => onAskAboutPassage(source)} />
        </View>
      ))}
    </View>
  );
}

function describeAbstention({ reason, searchedDocumentCount }: Abstention): string {
  const advice = 'Try other words, or import a file that covers it.';
  switch (reason) {
    case 'noMatch':
      return `Ibid searched ${formatCount(searchedDocumentCount, 'document')} and won’t guess. ${advice}`;
    case 'modelDeclined':
      return `Ibid read the closest passages, and none of them answers this. ${advice}`;
    case 'noQuestion':
      return 'Ibid answers from your files only. Ask for a fact, a summary or a comparison.';
    case 'noDocuments':
      return 'There is no document to search here yet. Import a file, or choose other sources.';
    case 'locationNotFound':
      return 'There is no text at that page, slide or time. Check the number and ask again.';
  }
}

const styles = StyleSheet.create({
  link: { marginVertical: -SPACING.sm },
  passages: { marginBottom: -SPACING.md },
});
