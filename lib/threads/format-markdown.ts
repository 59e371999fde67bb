import { formatCount, formatNumber } from '@/lib/formatting/format-quantity';

import { listSentences } from './answer-blocks';
import { DELETED_SOURCE_TEXT, formatBlock } from './format-answer-text';
import { formatLocation } from './format-location';
import type { AnswerBlock, AnswerMessage, Citation, Message } from './message';
import type { Thread } from './thread';

const VERIFICATION_NAMES = {
  verified: 'Verified',
  unverified: 'Unverified',
  notChecked: 'Not Checked',
};

// Emphasis, code, HTML, the target of a link or image, and a heading or quote at a line's start.
const MARKDOWN_SYNTAX = /[\\*_`<~]|(?<=\])[(:]|^[#>]/gm;

/** Plain text for Copy and Share: the answer, its caveats, and each source's file and location. */
export function formatAnswerWithSources(answer: AnswerMessage): string {
  const sourceLines = answer.citations.map(formatSourceLine);
  const sourceList = sourceLines.length > 0 ? ['Sources', ...sourceLines].join('\n') : '';
  return joinParagraphs([answer.text, ...listCaveats(answer), sourceList]);
}

export function formatThreadMarkdown(thread: Thread, messages: Message[]): string {
  const sections = messages.map((message) =>
    message.role === 'user'
      ? `## ${escapeMarkdown(message.text.replace(/\s+/g, ' '))}`
      : formatAnswerMarkdown(message),
  );
  return `${joinParagraphs([`# ${escapeMarkdown(thread.title)}`, ...sections])}\n`;
}

function formatAnswerMarkdown(answer: AnswerMessage): string {
  if (answer.abstention) return answer.text;
  if (answer.blocks.length === 0) return '_No answer was written._';
  return joinParagraphs([
    ...answer.blocks.map(formatBlockMarkdown),
    `_${VERIFICATION_NAMES[answer.verification]}_`,
    ...listCaveats(answer).map(escapeMarkdown),
    answer.citations.map((entry) => `- ${escapeMarkdown(formatSourceLine(entry))}`).join('\n'),
  ]);
}

function formatBlockMarkdown(block: AnswerBlock): string {
  const text = escapeMarkdown(formatBlock(block));
  switch (block.kind) {
    case 'heading':
    case 'rangeHeading':
    case 'documentHeading':
      return `### ${text}`;
    case 'quote':
      return text.replace(/^/gm, '> ');
    default:
      return text.replace(/^•/, '-');
  }
}

/** What the screen shows beside an answer, and a reader of the text alone would miss. */
function listCaveats({ blocks, coverage, status }: AnswerMessage): string[] {
  const caveats = listSentences(blocks)
    .filter(({ check }) => check?.status === 'unsupported')
    .map(({ text }) => `Not backed by its source: ${text}`);
  if (coverage && !coverage.isComplete) {
    const total = formatCount(coverage.totalCount, coverage.unit);
    caveats.push(`Based on text from ${formatNumber(coverage.readCount)} of ${total}.`);
  }
  if (status === 'cancelled') caveats.push('This answer was stopped before its end.');
  return caveats;
}

function formatSourceLine({ label, source }: Citation): string {
  const parts = source ? [source.fileName, formatLocation(source)] : [DELETED_SOURCE_TEXT];
  return `[${label}] ${parts.filter(Boolean).join(', ')}`;
}

function escapeMarkdown(text: string): string {
  return text.replace(MARKDOWN_SYNTAX, '\\$&');
}

function joinParagraphs(paragraphs: string[]): string {
  return paragraphs.filter(Boolean).join('\n\n');
}
