import { findHighlightBoxes } from '@/lib/viewing/find-highlight-boxes';

const HORIZONTAL_BOX = { x: 0.25, y: 0.5, width: 0.5, height: 0.02 };
const SECOND_HALF = { startOffset: 104, endOffset: 108 };

function createPage(text: string, box = HORIZONTAL_BOX) {
  const boxes = [{ ...box, startOffset: 0, endOffset: text.length }];
  return { pageIndex: 1, pageNumber: 2, startOffset: 100, text, lines: [], boxes, aspectRatio: 1 };
}

test('narrows a run to the cited characters', () => {
  expect(findHighlightBoxes(createPage('aaaabbbb'), SECOND_HALF)).toEqual([
    { ...HORIZONTAL_BOX, x: 0.5, width: 0.25 },
  ]);
});

test('returns no box for a span on another page', () => {
  expect(findHighlightBoxes(createPage('aaaabbbb'), { startOffset: 0, endOffset: 100 })).toEqual(
    [],
  );
});

test('keeps a sideways run whole', () => {
  const sidewaysBox = { x: 0.25, y: 0.1, width: 0.02, height: 0.5 };

  expect(findHighlightBoxes(createPage('aaaabbbb', sidewaysBox), SECOND_HALF)).toEqual([
    sidewaysBox,
  ]);
});

test('keeps a right-to-left run whole', () => {
  expect(findHighlightBoxes(createPage('مرحبا بك'), SECOND_HALF)).toEqual([HORIZONTAL_BOX]);
});
