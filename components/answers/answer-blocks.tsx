import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Column, Divider, layoutStyles, Row } from '@/components/ui/layout';
import { SectionLabel } from '@/components/ui/section';
import { FORMAT_APPEARANCE } from '@/constants/file-formats';
import { SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import type { AnswerSentence } from '@/lib/answer-text/text-block';
import { DELETED_SOURCE_TEXT, formatBlock, formatRowCount } from '@/lib/threads/format-answer-text';
import type { AnswerBlock } from '@/lib/threads/message';

import { SentenceText, type CitationProps } from './sentence-text';

type BlockOfKind<Kind> = Extract<AnswerBlock, { kind: Kind }>;

type SentencesProps = CitationProps & { sentences: AnswerSentence[] };

export function AnswerBlocks({
  blocks,
  ...citationProps
}: CitationProps & { blocks: AnswerBlock[] }): ReactElement {
  return (
    <Column gap="sm">
      {blocks.map((block, index) => (
        <Fragment key={index}>
          {index > 0 && block.kind === 'documentHeading' && <Divider />}
          <BlockView block={block} {...citationProps} />
        </Fragment>
      ))}
    </Column>
  );
}

function BlockView({
  block,
  ...citationProps
}: CitationProps & { block: AnswerBlock }): ReactElement {
  switch (block.kind) {
    case 'paragraph':
      return <Paragraph sentences={block.sentences} {...citationProps} />;
    case 'listItem':
      return (
        <Row style={styles.listItem}>
          <AppText variant="reading">{block.marker}</AppText>
          <Paragraph sentences={block.sentences} {...citationProps} />
        </Row>
      );
    case 'quote':
      return <Quote sentences={block.sentences} {...citationProps} />;
    case 'rowCount':
      return <Paragraph sentences={[createRowCountSentence(block)]} {...citationProps} />;
    case 'heading':
      return (
        <AppText role="heading" variant="bodyStrong" style={styles.heading}>
          {block.text}
        </AppText>
      );
    case 'rangeHeading':
      return (
        <View style={styles.heading}>
          <SectionLabel>{formatBlock(block)}</SectionLabel>
        </View>
      );
    case 'documentHeading':
      return <DocumentHeading {...block} />;
    case 'noEvidence':
      return (
        <AppText variant="reading" color="textMuted">
          {formatBlock(block)}
        </AppText>
      );
  }
}

function Paragraph({ sentences, ...citationProps }: SentencesProps): ReactElement {
  return (
    <AppText variant="reading" style={layoutStyles.shrink}>
      {sentences.map((sentence, index) => (
        <Fragment key={index}>
          {index > 0 && ' '}
          <SentenceText sentence={sentence} {...citationProps} />
        </Fragment>
      ))}
    </AppText>
  );
}

function Quote({ sentences, ...citationProps }: SentencesProps): ReactElement {
  const colors = useColors();
  const quotedSentences = sentences.map((sentence) => ({
    ...sentence,
    text: sentence.text === '' ? 'This quote was erased with its document.' : `“${sentence.text}”`,
    emphasisSpans: [],
  }));
  return (
    <View style={[styles.quote, { borderLeftColor: colors.citation }]}>
      <Paragraph sentences={quotedSentences} {...citationProps} />
    </View>
  );
}

function DocumentHeading({ document }: BlockOfKind<'documentHeading'>): ReactElement {
  return (
    <Row style={styles.heading}>
      <Icon
        name={document ? FORMAT_APPEARANCE[document.format].icon : 'delete-outline'}
        size={18}
        color="primary"
      />
      <AppText role="heading" variant="captionStrong" style={layoutStyles.fill}>
        {document?.fileName ?? DELETED_SOURCE_TEXT}
      </AppText>
    </Row>
  );
}

function createRowCountSentence({ rowCount, label }: BlockOfKind<'rowCount'>): AnswerSentence {
  return {
    text: formatRowCount(rowCount),
    emphasisSpans: [],
    citations: [{ label, supportSpan: null }],
    check: null,
  };
}

const styles = StyleSheet.create({
  heading: { marginTop: 2, marginBottom: -SPACING.xs },
  listItem: { alignItems: 'flex-start' },
  quote: { borderLeftWidth: 4, paddingLeft: SPACING.md },
});
