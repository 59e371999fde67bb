import { findValues } from '@/lib/text/values/find-values';

import { emphasizeValues } from './emphasize-values';
import { joinBareAnswers, mergeCitations } from './join-bare-answers';
import type { LabeledPassage } from './labeled-passage';
import { parseInline, type InlineText } from './parse-inline';
import { parseLines, type AnswerLine } from './parse-lines';
import { restoreValues } from './restore-values';
import { createScaffoldFilter } from './scaffold-filter';
import { splitAnswerSentences } from './split-answer-sentences';
import type { AnswerSentence, TextBlock } from './text-block';

export interface CleanupOptions {
  /** Instructions, passage headers and other prompt text that must never appear in the answer. */
  scaffoldTexts: string[];
  passages: LabeledPassage[];
  /** True while more text may follow. Text that may turn out to be markup or an echo is held back. */
  isStreaming: boolean;
}

const UNFINISHED_LABEL_PATTERN = /[[(【]+(?:S[a-z]{0,6}:?[S\d,;&\s-]*)?$/;
const UNFINISHED_MARKER_PATTERN = /(?:^|\n)[ \t]*(?:\d{1,2}[.)]?|[-+>~=]+|\|[^\n]*)$|[*_`#]+ ?$/;
const CONTENT_PATTERN = /[^\s.,;:!?*#_|()[\]-]/;

function trimUnfinishedMarkup(rawText: string): string {
  return rawText.replace(UNFINISHED_LABEL_PATTERN, '').replace(UNFINISHED_MARKER_PATTERN, '');
}

/** A heading with a citation, a value or final punctuation states something, so it is a sentence. */
function isTitle({ text, labelMarks }: InlineText, passages: LabeledPassage[]): boolean {
  if (passages.some(({ fileName, heading }) => text === fileName || text === heading)) return true;
  return labelMarks.length === 0 && !/[.!。！]$/.test(text) && findValues(text).length === 0;
}

function createBlock(line: AnswerLine, sentences: AnswerSentence[]): TextBlock {
  return line.kind === 'listItem'
    ? { kind: 'listItem', marker: line.marker, sentences }
    : { kind: 'paragraph', sentences };
}

/** Labels on a line of their own belong to the last sentence before them. */
function appendLabels(block: TextBlock | undefined, labels: string[]): void {
  if (!block || block.kind === 'heading') return;
  const sentence = block.sentences[block.sentences.length - 1];
  const citations = labels.map((label) => ({ label, supportSpan: null }));
  sentence.citations = mergeCitations(sentence.citations, citations);
}

/** Converts model output to blocks of cited sentences, without Markdown or prompt text. */
export function cleanAnswer(rawText: string, options: CleanupOptions): TextBlock[] {
  const { scaffoldTexts, passages, isStreaming } = options;
  const scaffoldFilter = createScaffoldFilter(scaffoldTexts, passages);

  const lines = parseLines(isStreaming ? trimUnfinishedMarkup(rawText) : rawText);
  const blocks: TextBlock[] = [];

  lines.forEach((line, lineIndex) => {
    const isLastLine = lineIndex === lines.length - 1;
    const inlineText = parseInline(
      scaffoldFilter.stripLine(line.text),
      passages,
      line.kind === 'code',
    );
    if (!CONTENT_PATTERN.test(inlineText.text)) {
      const labels = inlineText.labelMarks.flatMap((mark) => mark.labels);
      appendLabels(blocks[blocks.length - 1], labels);
      return;
    }

    const sentences = splitAnswerSentences(inlineText)
      .filter(({ text }, index, { length }) => {
        const isUnfinished = isStreaming && isLastLine && index === length - 1;
        return !scaffoldFilter.isEcho(text, isUnfinished);
      })
      .map((sentence) => emphasizeValues(restoreValues(sentence, passages)));
    if (sentences.length === 0) return;

    // A heading with nothing under it is the answer itself.
    const isHeading =
      line.kind === 'heading' && (isStreaming || !isLastLine) && isTitle(inlineText, passages);
    blocks.push(
      isHeading ? { kind: 'heading', text: inlineText.text } : createBlock(line, sentences),
    );
  });
  return joinBareAnswers(blocks);
}
