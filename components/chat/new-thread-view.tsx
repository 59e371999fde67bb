import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Hero } from '@/components/ui/hero';
import { Icon } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { layoutStyles, Row } from '@/components/ui/layout';
import { ScreenBody } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import type { IconName } from '@/constants/icons';
import { SPACING } from '@/constants/theme';
import type { QuestionHandler } from '@/hooks/use-ask-question';
import { useLiveQuery } from '@/hooks/use-live-query';
import { suggestQuestions } from '@/lib/answering/suggest-questions';
import type { LibraryDocument } from '@/lib/documents/document';
import {
  formatSourceSelection,
  formatSummaryRequest,
} from '@/lib/formatting/format-summary-request';

import { SourcesSheet, type SourceSelection } from './sources-sheet';

interface NewThreadViewProps {
  libraryId: string;
  /** The library's searchable documents. Never empty. */
  documents: LibraryDocument[];
  documentIds: string[] | null;
  onAsk: QuestionHandler;
}

export function NewThreadView(props: NewThreadViewProps): ReactElement {
  const { documents, documentIds, onAsk } = props;
  const [openSheet, setOpenSheet] = useState<'summary' | 'comparison' | null>(null);

  function requestSummary(selectedIds: string[] | null): void {
    void onAsk({
      question: formatSummaryRequest(selectDocuments(documents, selectedIds)),
      documentIds: selectedIds,
    });
  }

  function requestComparison(selection: SourceSelection): void {
    void onAsk({
      question: `Compare ${selection.topic || 'these documents'}`,
      documentIds: selection.documentIds,
    });
  }

  function startSummary(): void {
    if ((documentIds ?? documents).length === 1) requestSummary(documentIds);
    else setOpenSheet('summary');
  }

  return (
    <ScreenBody>
      <Hero
        title="What do you need to know?"
        message={`Answers come only from ${formatSourceSelection(selectDocuments(documents, documentIds))}.`}
      />
      <Row gap="lg" style={styles.tiles}>
        <ActionTile
          icon="summarize"
          title="Summarize"
          subtitle="A file or the library"
          onPress={startSummary}
        />
        {documents.length > 1 && (
          <ActionTile
            icon="compare-arrows"
            title="Compare"
            subtitle="Two or more files"
            onPress={() => setOpenSheet('comparison')}
          />
        )}
      </Row>
      <SuggestedQuestions {...props} />
      {openSheet && (
        <SourcesSheet
          purpose={openSheet}
          documents={documents}
          initialDocumentIds={documentIds ?? []}
          onConfirm={
            openSheet === 'summary'
              ? (selection) => requestSummary(selection.documentIds)
              : requestComparison
          }
          onClose={() => setOpenSheet(null)}
        />
      )}
    </ScreenBody>
  );
}

/** Returns null for a whole library of several documents. */
function selectDocuments(
  documents: LibraryDocument[],
  documentIds: string[] | null,
): LibraryDocument[] | null {
  if (documentIds) return documents.filter(({ id }) => documentIds.includes(id));
  return documents.length === 1 ? documents : null;
}

interface ActionTileProps {
  icon: IconName;
  title: string;
  subtitle: string;
  onPress: () => void;
}

function ActionTile({ icon, title, subtitle, onPress }: ActionTileProps): ReactElement {
  return (
    <View style={styles.tile}>
      <Card accent="brand" aria-label={title} onPress={onPress}>
        <IconTile icon={icon} />
        <View>
          <AppText variant="title">{title}</AppText>
          <AppText variant="caption" color="textMuted">
            {subtitle}
          </AppText>
        </View>
      </Card>
    </View>
  );
}

function SuggestedQuestions({
  libraryId,
  documents,
  documentIds,
  onAsk,
}: NewThreadViewProps): ReactElement | null {
  const questions = useLiveQuery({
    // Keyed by the document count, since `documents` events fire at every step of an import.
    key: ['suggestedQuestions', libraryId, documentIds, documents.length],
    topics: [],
    load: (runtime) => suggestQuestions(runtime, { libraryId, documentIds }),
  }).data;
  if (!questions?.length) return null;

  return (
    <Section label="From your files">
      {questions.map((question) => (
        <Card key={question} onPress={() => onAsk({ question })}>
          <Row>
            <AppText style={layoutStyles.fill}>{question}</AppText>
            <Icon name="north-east" size={18} color="primary" />
          </Row>
        </Card>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  tiles: { flexWrap: 'wrap', marginBottom: SPACING.sm },
  tile: { flexGrow: 1, minWidth: '46%' },
});
