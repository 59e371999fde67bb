import type { AnswerSentence, TextBlock } from './text-block';

function formatSentence({ text, citations }: AnswerSentence): string {
  const labels = citations.map(({ label }) => `[${label}]`).join('');
  return labels ? `${text} ${labels}` : text;
}

function formatBlock(block: TextBlock): string {
  if (block.kind === 'heading') return block.text;
  const text = block.sentences.map(formatSentence).join(' ');
  return block.kind === 'listItem' ? `${block.marker} ${text}` : text;
}

/** Returns the text with `[S1]` labels. A blank line separates blocks, except within a list. */
export function formatPlainText(blocks: TextBlock[]): string {
  return blocks
    .map((block, index) => {
      if (index === 0) return formatBlock(block);
      const continuesList = block.kind === 'listItem' && blocks[index - 1].kind === 'listItem';
      return (continuesList ? '\n' : '\n\n') + formatBlock(block);
    })
    .join('');
}
