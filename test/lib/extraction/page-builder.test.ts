import { CELL_SEPARATOR } from '@/lib/documents/page';
import { buildPage, createLine, createTableLine } from '@/lib/extraction/page-builder';
import { sliceSpan } from '@/lib/text/text-span';

test('shifts box offsets from the line to the page', () => {
  const box = { startOffset: 4, endOffset: 7, x: 0, y: 0, width: 1, height: 1 };
  const page = buildPage([
    createLine('heading', 'Title'),
    { kind: 'paragraph', text: 'The fee', boxes: [box] },
  ]);
  expect(sliceSpan(page.text, page.boxes[0])).toBe('fee');
});

test('replaces NUL, newlines and lone surrogates without changing the length', () => {
  const page = buildPage([{ kind: 'paragraph', text: 'a\0b\nc\ud800d😀' }]);
  expect(page.text).toBe('a b c\ufffdd😀');
});

test('keeps blank lines only inside a code block', () => {
  const codeLines = ['', 'a', '', 'b', ''].map((text) => createLine('code', text));
  expect(buildPage([createLine('paragraph', ' '), ...codeLines]).text).toBe('a\n\nb');
});

test('removes soft hyphens and terminal color codes', () => {
  expect(createLine('paragraph', '\x1b[32mter\u00admi\u00adnate\x1b[0m').text).toBe('terminate');
});

test('keeps each cell in its column when cells are empty or contain the separator', () => {
  const { text } = createTableLine('tableRow', ['', 'a | b', '', 'c']);
  expect(text.split(CELL_SEPARATOR)).toEqual(['', 'a ¦ b', '', 'c']);
});
