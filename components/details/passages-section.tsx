import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SourceRow } from '@/components/sources/source-row';
import { createSourceTarget, findSupportSpan } from '@/components/sources/source-targets';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Meter } from '@/components/ui/meter';
import { Section } from '@/components/ui/section';
import { StyledSpans } from '@/components/ui/styled-spans';
import { SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import { useOpenSources } from '@/hooks/use-open-sources';
import type { AnswerWithDetail } from '@/hooks/use-run-detail';
import { shiftSpan, type TextSpan } from '@/lib/text/text-span';
import type { RetrievedSource } from '@/lib/threads/message';

export function PassagesSection({ answer, detail }: AnswerWithDetail): ReactElement | null {
  const openSources = useOpenSources();
  if (detail.passages.length === 0) return null;

  function openPassage(passage: RetrievedSource): void {
    const targets = detail.passages.flatMap(({ label, source }) =>
      source ? [createSourceTarget(source, label, findSupportSpan(answer, label))] : [],
    );
    openSources(targets, detail.passages.filter(({ source }) => source).indexOf(passage));
  }

  return (
    <Section label={`Passages · ${detail.passages.length}`}>
      {detail.passages.map((passage, index) => (
        <Card key={index} style={styles.card}>
          <SourceRow
            label={passage.label}
            source={passage.source}
            onPress={() => openPassage(passage)}
          />
          {passage.source && (
            <Snippet source={passage.source} supportSpan={findSupportSpan(answer, passage.label)} />
          )}
          {detail.isRankedByScore && (
            <Meter
              label={`Score ${passage.score.toFixed(2)}`}
              valueText={`Words ${passage.keywordScore.toFixed(2)} · Meaning ${passage.semanticScore.toFixed(2)}`}
              fraction={passage.score}
              color="citation"
            />
          )}
        </Card>
      ))}
    </Section>
  );
}

interface SnippetProps {
  source: NonNullable<RetrievedSource['source']>;
  supportSpan: TextSpan | null;
}

/** The passage from its supporting sentence on, or from its start when it supports none. */
function Snippet({ source, supportSpan }: SnippetProps): ReactElement {
  const colors = useColors();
  const startOffset = Math.max(source.startOffset, supportSpan?.startOffset ?? 0);
  const text = source.text.slice(startOffset - source.startOffset).replaceAll('\n', ' ');
  const spans = supportSpan
    ? [{ ...shiftSpan(supportSpan, -startOffset), style: { backgroundColor: colors.highlight } }]
    : [];
  return (
    <AppText variant="caption" numberOfLines={4} style={styles.snippet}>
      {startOffset > source.startOffset && '…'}
      <StyledSpans text={text} spans={spans} />
    </AppText>
  );
}

const styles = StyleSheet.create({
  // The source row's touch area supplies the space above and below it.
  card: { paddingTop: 0 },
  snippet: { marginTop: -SPACING.sm },
});
