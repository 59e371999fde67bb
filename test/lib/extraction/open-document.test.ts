import {
  createOdfFrame,
  createOdfRow,
  createOpenDocument,
} from '@/test/fixtures/create-open-document';

import { extractTestPages, extractTexts } from './extract-test-file';

test('continues the numbers of an interrupted list', async () => {
  const style =
    '<text:list-style style:name="L"><text:list-level-style-number text:level="1" style:num-format="I" style:num-suffix="."/></text:list-style>';
  const list =
    '<text:list text:style-name="L" text:continue-numbering="true"><text:list-item><text:p>Item</text:p></text:list-item></text:list>';
  const odt = createOpenDocument('text', `${list}<text:p>Aside</text:p>${list}`, style);
  expect(await extractTexts('a.odt', odt)).toEqual(['I. Item', 'Aside', 'II. Item']);
});

test('omits tracked deletions', async () => {
  const changes =
    '<text:tracked-changes><text:deletion><text:p>30</text:p></text:deletion></text:tracked-changes>';
  const odt = createOpenDocument('text', `${changes}<text:p>60<text:s/>days</text:p>`);
  expect(await extractTexts('a.odt', odt)).toEqual(['60 days']);
});

test('keeps a footnote number out of the amount before it', async () => {
  const note =
    '<text:note><text:note-citation>1</text:note-citation><text:note-body><text:p>Net.</text:p></text:note-body></text:note>';
  const odt = createOpenDocument('text', `<text:p>Pay $5${note}</text:p>`);
  expect(await extractTexts('a.odt', odt)).toEqual(['Pay $5', 'Footnote: Net.']);
});

test('expands the repeated cells of a sheet', async () => {
  const row = `<table:table-row><table:table-cell><text:p>Fee</text:p></table:table-cell>
    <table:table-cell table:number-columns-repeated="2"/>
    <table:table-cell table:number-columns-repeated="2" office:value="5"><text:p>$5.00</text:p></table:table-cell></table:table-row>`;
  const ods = createOpenDocument(
    'spreadsheet',
    `<table:table table:name="Costs">${row}</table:table>`,
  );
  expect(await extractTexts('a.ods', ods)).toEqual(['Costs', 'Fee |  |  | $5.00 | $5.00']);
});

test('skips the billions of empty cells that a sheet declares', async () => {
  const emptyRows =
    '<table:table-row table:number-rows-repeated="1048575"><table:table-cell table:number-columns-repeated="16384"/></table:table-row>';
  const ods = createOpenDocument(
    'spreadsheet',
    `<table:table>${emptyRows}${createOdfRow(['Rent', '5'])}</table:table>`,
  );
  expect(await extractTexts('a.ods', ods)).toEqual(['Rent | 5']);
});

test('numbers slides and adds their notes', async () => {
  const notes = `<presentation:notes>${createOdfFrame('Pause.', 'notes')}</presentation:notes>`;
  const slides = `<draw:page/><draw:page>${createOdfFrame('Body')}${createOdfFrame('Fees', 'title')}${notes}</draw:page>`;
  expect(await extractTestPages('a.odp', createOpenDocument('presentation', slides))).toMatchObject(
    [
      { pageNumber: 1, text: '' },
      { pageNumber: 2, text: 'Fees\nBody\nSpeaker notes: Pause.' },
    ],
  );
});
