import { Lexer, type MarkedToken, type Token, type Tokens } from 'marked';

import { convertHtml } from '@/lib/extraction/html/read-html-lines';
import { BULLET } from '@/lib/extraction/lists/list-counter';
import {
  createLine,
  createTableLine,
  prefixFirstLine,
  type LineDraft,
} from '@/lib/extraction/page-builder';
import { joinSoftLineBreaks } from '@/lib/extraction/text/join-wrapped-lines';

import { renderInlineText } from './render-inline-text';

const HARD_LINE_BREAK = /(?: {2}|\\)\n/;
const UNESCAPED_PIPE = /(?<!\\)\|/;
const ITEM_NUMBER = /\d+[.)]/;

function convertParagraph(source: string): LineDraft[] {
  return source
    .split(HARD_LINE_BREAK)
    .flatMap((part) => joinSoftLineBreaks(part.split('\n').map((line) => line.trim())))
    .map((text) => createLine('paragraph', renderInlineText(text)));
}

/** Reads the source rows, because the lexer drops cells beyond the header's column count. */
function convertTable(table: Tokens.Table): LineDraft[] {
  const [header, , ...rows] = table.raw
    .trim()
    .split('\n')
    .map((row) => row.trim().replace(/^\|/, '').split(UNESCAPED_PIPE).map(renderInlineText));
  return [
    createTableLine('tableHeader', header),
    ...rows.map((cells) => createTableLine('tableRow', cells)),
  ];
}

/** Numbers stay as written, unless all are equal, which asks the viewer to count. */
function listItemMarkers({ items, ordered, start }: Tokens.List): string[] {
  if (!ordered) return items.map(() => BULLET);
  const markers = items.map((item) => ITEM_NUMBER.exec(item.raw)?.[0] ?? '');
  const isCounted = markers.length > 1 && markers.every((marker) => marker === markers[0]);
  return isCounted ? markers.map((_, index) => `${Number(start) + index}.`) : markers;
}

function convertList(list: Tokens.List): LineDraft[] {
  const markers = listItemMarkers(list);
  return list.items.flatMap((item, index) => {
    const checkbox = item.checked ? '☑' : '☐';
    const marker = item.task ? `${markers[index]} ${checkbox}` : markers[index];
    const lines = convertTokens(item.tokens);
    return lines.length > 0 ? prefixFirstLine(marker, lines) : [createLine('paragraph', marker)];
  });
}

function convertToken(token: MarkedToken): LineDraft[] {
  switch (token.type) {
    case 'heading':
      return [createLine('heading', renderInlineText(token.text))];
    case 'paragraph':
    case 'text':
      return convertParagraph(token.text);
    case 'code':
      return token.text.split('\n').map((text) => createLine('code', text));
    case 'table':
      return convertTable(token);
    case 'list':
      return convertList(token);
    case 'blockquote':
      return convertTokens(token.tokens);
    case 'html':
      return convertHtml(token.raw);
    case 'def':
      return [createLine('paragraph', token.raw)];
    default:
      return [];
  }
}

function convertTokens(tokens: Token[]): LineDraft[] {
  return (tokens as MarkedToken[]).flatMap(convertToken);
}

/** Runs the block lexer only: most text has no inline markup and skips the slower inline lexer. */
export function convertMarkdown(source: string): LineDraft[] {
  return convertTokens(new Lexer().blockTokens(source));
}
