import { createPptx, createShape, createTextBody } from '@/test/fixtures/create-pptx';

import { extractLines, extractTestPages, extractTexts } from './extract-test-file';

function createPoints(values: unknown[]) {
  return values.map((value, index) => `<c:pt idx="${index}"><c:v>${value}</c:v></c:pt>`).join('');
}

test('numbers slides in presentation order, including empty ones', async () => {
  const pptx = createPptx([
    { shapes: [createShape('One')] },
    { shapes: [] },
    { shapes: [createShape('Three')] },
  ]);
  expect(await extractTestPages('a.pptx', pptx)).toMatchObject([
    { pageNumber: 1, text: 'One' },
    { pageNumber: 2, text: '' },
    { pageNumber: 3, text: 'Three' },
  ]);
});

test('puts the title first and marks the slide number as a running header', async () => {
  const shapes = [
    `<p:grpSp>${createShape('Body')}</p:grpSp>`,
    createShape('7', 'sldNum'),
    createShape('Fees', 'title'),
  ];
  expect(await extractLines('a.pptx', createPptx([{ shapes }]))).toEqual([
    ['heading', 'Fees'],
    ['paragraph', 'Body'],
    ['runningHeader', '7'],
  ]);
});

test('adds speaker notes to their slide', async () => {
  const notesSlide = `<p:notes>${createShape('Pause here.')}${createShape('1', 'sldNum')}</p:notes>`;
  const pptx = createPptx([{ shapes: [createShape('Body')], relatedParts: { notesSlide } }]);
  expect(await extractTexts('a.pptx', pptx)).toEqual(['Body', 'Speaker notes: Pause here.']);
});

test('numbers automatic lists', async () => {
  const body = createTextBody(['Sign', 'Pay'], '<a:buAutoNum type="alphaLcParenR" startAt="2"/>');
  expect(await extractTexts('a.pptx', createPptx([{ shapes: [`<p:sp>${body}</p:sp>`] }]))).toEqual([
    'b) Sign',
    'c) Pay',
  ]);
});

test('reads a table row by row', async () => {
  const cells = ['Rent', '$5'].map((text) => `<a:tc>${createTextBody([text])}</a:tc>`);
  const pptx = createPptx([{ shapes: [`<a:tbl><a:tr>${cells.join('')}</a:tr></a:tbl>`] }]);
  expect(await extractLines('a.pptx', pptx)).toEqual([['tableRow', 'Rent | $5']]);
});

test('reads the values of a chart as a table', async () => {
  const chart = `<c:chart><c:ser><c:tx>${createPoints(['Share'])}</c:tx><c:cat>${createPoints(['North', 'South'])}</c:cat>
    <c:val><c:formatCode>0%</c:formatCode>${createPoints([0.25, 0.75])}</c:val></c:ser></c:chart>`;
  const pptx = createPptx([{ shapes: ['<c:chart r:id="chart"/>'], relatedParts: { chart } }]);
  expect(await extractTexts('a.pptx', pptx)).toEqual([' | Share', 'North | 25%', 'South | 75%']);
});
