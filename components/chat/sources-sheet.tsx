import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { formatDocumentLength } from '@/components/documents/document-text';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Column, layoutStyles, Row } from '@/components/ui/layout';
import { LinkButton } from '@/components/ui/link-button';
import { OptionRow } from '@/components/ui/option-row';
import { RowSeparator } from '@/components/ui/screen-list';
import { SheetFrame, sheetStyles, SheetTitle } from '@/components/ui/sheet';
import { TextField } from '@/components/ui/text-field';
import { FORMAT_APPEARANCE } from '@/constants/file-formats';
import { SPACING } from '@/constants/theme';
import type { LibraryDocument } from '@/lib/documents/document';
import { formatCount } from '@/lib/formatting/format-quantity';

const PURPOSES = {
  scope: {
    title: 'Sources',
    hint: 'This thread answers from the files you tick.',
    verb: 'Use',
    minCount: 1,
  },
  summary: {
    title: 'Summarize',
    hint: 'Tick one file, several or all of them.',
    verb: 'Summarize',
    minCount: 1,
  },
  comparison: { title: 'Compare', hint: 'Tick two or more files.', verb: 'Compare', minCount: 2 },
};

export type SourcesPurpose = keyof typeof PURPOSES;

export interface SourceSelection {
  /** Null when every document is selected, so that later imports are included. */
  documentIds: string[] | null;
  /** What to compare. Empty for the other purposes. */
  topic: string;
}

interface SourcesSheetProps {
  purpose: SourcesPurpose;
  documents: LibraryDocument[];
  initialDocumentIds: string[] | null;
  onConfirm: (selection: SourceSelection) => void;
  onClose: () => void;
}

export function SourcesSheet(props: SourcesSheetProps): ReactElement {
  return (
    <SheetFrame height="76%" onClose={props.onClose}>
      <SourcesForm {...props} />
    </SheetFrame>
  );
}

function SourcesForm({
  purpose,
  documents,
  initialDocumentIds,
  onConfirm,
  onClose,
}: SourcesSheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { title, hint, verb, minCount } = PURPOSES[purpose];
  const allIds = documents.map((document) => document.id);
  const [selectedIds, setSelectedIds] = useState(() =>
    allIds.filter((id) => initialDocumentIds?.includes(id) ?? true),
  );
  const [topic, setTopic] = useState('');
  const isAllSelected = selectedIds.length === allIds.length;
  const hasEnough = selectedIds.length >= minCount;

  function toggleDocument(id: string): void {
    setSelectedIds((ids) =>
      ids.includes(id) ? ids.filter((otherId) => otherId !== id) : [...ids, id],
    );
  }

  function confirmSelection(): void {
    onClose();
    onConfirm({ documentIds: isAllSelected ? null : selectedIds, topic: topic.trim() });
  }

  return (
    <Column
      style={[
        layoutStyles.fill,
        sheetStyles.content,
        { paddingBottom: insets.bottom + SPACING.lg },
      ]}
    >
      <BottomSheetFlatList
        data={documents}
        extraData={selectedIds}
        keyboardShouldPersistTaps="handled"
        keyExtractor={(document: LibraryDocument) => document.id}
        ItemSeparatorComponent={RowSeparator}
        ListHeaderComponent={
          <Column gap="sm" style={styles.header}>
            <Row style={layoutStyles.spaceBetween}>
              <SheetTitle>{title}</SheetTitle>
              <LinkButton
                label={isAllSelected ? 'Select none' : 'Select all'}
                onPress={() => setSelectedIds(isAllSelected ? [] : allIds)}
              />
            </Row>
            {purpose === 'comparison' && (
              <TextField
                label="What to compare"
                placeholder="What to compare (optional)"
                returnKeyType="done"
                value={topic}
                onChangeText={setTopic}
              />
            )}
            <AppText color="textMuted">{hint}</AppText>
          </Column>
        }
        renderItem={({ item }: { item: LibraryDocument }) => (
          <OptionRow
            role="checkbox"
            icon={FORMAT_APPEARANCE[item.format].icon}
            title={item.fileName}
            maxTitleLines={2}
            subtitle={formatDocumentLength(item) ?? FORMAT_APPEARANCE[item.format].label}
            isSelected={selectedIds.includes(item.id)}
            onPress={() => toggleDocument(item.id)}
          />
        )}
      />
      <Button
        label={
          hasEnough
            ? `${verb} ${formatCount(selectedIds.length, 'document')}`
            : `Tick at least ${formatCount(minCount, 'file')}`
        }
        isDisabled={!hasEnough}
        onPress={confirmSelection}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACING.md },
});
