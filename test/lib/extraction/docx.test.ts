import {
  createCell,
  createDocx,
  createParagraph,
  createRow,
  createRun,
} from '@/test/fixtures/create-docx';

import { extractLines, extractTexts } from './extract-test-file';

const numbering = `<w:numbering>
  <w:abstractNum w:abstractNumId="0">
    <w:lvl w:ilvl="0"><w:start w:val="1"/><w:numFmt w:val="decimal"/><w:lvlText w:val="%1."/></w:lvl>
    <w:lvl w:ilvl="1"><w:start w:val="1"/><w:numFmt w:val="lowerLetter"/><w:lvlText w:val="%1(%2)"/></w:lvl>
  </w:abstractNum>
  <w:num w:numId="1"><w:abstractNumId w:val="0"/></w:num>
  <w:num w:numId="2"><w:abstractNumId w:val="0"/>
    <w:lvlOverride w:ilvl="0"><w:startOverride w:val="7"/></w:lvlOverride>
  </w:num>
</w:numbering>`;

function createListItem(text: string, listId: number, levelIndex: number) {
  return createParagraph(
    text,
    `<w:numPr><w:ilvl w:val="${levelIndex}"/><w:numId w:val="${listId}"/></w:numPr>`,
  );
}

function extractParagraph(...runs: string[]) {
  return extractTexts('a.docx', createDocx([`<w:p>${runs.join('')}</w:p>`]));
}

describe('numbering', () => {
  test('restarts a level after its parent advances', async () => {
    const items = [0, 1, 1, 0, 1].map((levelIndex) => createListItem('x', 1, levelIndex));
    expect(await extractTexts('a.docx', createDocx(items, { numbering }))).toEqual([
      '1. x',
      '1(a) x',
      '1(b) x',
      '2. x',
      '2(a) x',
    ]);
  });

  test('applies a start override once', async () => {
    const items = [1, 2, 2].map((listId) => createListItem('x', listId, 0));
    expect(await extractTexts('a.docx', createDocx(items, { numbering }))).toEqual([
      '1. x',
      '7. x',
      '8. x',
    ]);
  });

  test('inherits the list and the heading kind from a base style', async () => {
    const styles = `<w:styles>
      <w:style w:styleId="Titre1"><w:name w:val="heading 1"/><w:pPr><w:numPr><w:numId w:val="1"/></w:numPr></w:pPr></w:style>
      <w:style w:styleId="Clause"><w:basedOn w:val="Titre1"/></w:style>
    </w:styles>`;
    const docx = createDocx([createParagraph('Term', '<w:pStyle w:val="Clause"/>')], {
      numbering,
      styles,
    });
    expect(await extractLines('a.docx', docx)).toEqual([['heading', '1. Term']]);
  });
});

describe('runs', () => {
  test('accepts tracked changes', async () => {
    const texts = await extractParagraph(
      '<w:del><w:r><w:delText>30</w:delText></w:r></w:del>',
      `<w:moveFrom>${createRun('moved')}</w:moveFrom>`,
      `<w:ins>${createRun('60')}</w:ins>`,
      createRun(' days'),
    );
    expect(texts).toEqual(['60 days']);
  });

  test.each([
    ['hidden text', createRun('hidden', '<w:vanish/>')],
    ['a field instruction', '<w:r><w:instrText>HYPERLINK "x"</w:instrText></w:r>'],
    [
      'a placeholder',
      `<w:sdt><w:sdtPr><w:showingPlcHdr/></w:sdtPr>${createRun('Click here')}</w:sdt>`,
    ],
  ])('omits %s', async (_, run) => {
    expect(await extractParagraph(run, createRun('Shown'))).toEqual(['Shown']);
  });

  test('separates an exponent from its base', async () => {
    expect(
      await extractParagraph(createRun('10'), createRun('6', '<w:vertAlign w:val="superscript"/>')),
    ).toEqual(['10^6']);
  });

  test('maps a character of the Symbol font', async () => {
    const symbol = '<w:r><w:sym w:font="Symbol" w:char="F06D"/></w:r>';
    expect(await extractParagraph(createRun('25 '), symbol, createRun('A'))).toEqual(['25 µA']);
  });

  test('reads a text box once', async () => {
    const box = `<w:txbxContent>${createParagraph('In a box')}</w:txbxContent>`;
    const drawing = `<mc:AlternateContent><mc:Choice>${box}</mc:Choice><mc:Fallback>${box}</mc:Fallback></mc:AlternateContent>`;
    expect(await extractParagraph(`<w:r>${drawing}</w:r>`, createRun('Body'))).toEqual([
      'Body',
      'In a box',
    ]);
  });
});

describe('tables', () => {
  test('keeps merged cells in their columns', async () => {
    const table = `<w:tbl>${createRow(['Plan', 'Term', 'Fee'])}
      <w:tr>${createCell('Pro', '<w:vMerge w:val="restart"/>')}${createCell('Month')}${createCell('$5')}</w:tr>
      <w:tr>${createCell('', '<w:vMerge/>')}${createCell('Year')}${createCell('$50')}</w:tr>
      <w:tr>${createCell('Total', '<w:gridSpan w:val="2"/>')}${createCell('$55')}</w:tr></w:tbl>`;
    expect(await extractTexts('a.docx', createDocx([table]), 'tableRow')).toEqual([
      'Pro | Month | $5',
      'Pro | Year | $50',
      'Total |  | $55',
    ]);
  });

  test('marks no header in a form of labels and values', async () => {
    const rows = [
      ['Tenant', 'Ana Ruiz'],
      ['Landlord', 'Maple Court'],
    ].map(createRow);
    const docx = createDocx([`<w:tbl>${rows.join('')}</w:tbl>`]);
    expect(await extractTexts('a.docx', docx, 'tableRow')).toHaveLength(2);
  });

  test('omits a row that is tracked as deleted', async () => {
    const table = `<w:tbl>${createRow(['Kept'])}<w:tr><w:trPr><w:del/></w:trPr>${createCell('Old')}</w:tr></w:tbl>`;
    expect(await extractTexts('a.docx', createDocx([table]))).toEqual(['Kept']);
  });
});

test('puts a footnote after the paragraph that refers to it', async () => {
  const footnotes = `<w:footnotes><w:footnote w:id="2">${createParagraph('Before tax.')}</w:footnote></w:footnotes>`;
  const paragraph = `<w:p>${createRun('Pay $5.')}<w:r><w:footnoteReference w:id="2"/></w:r></w:p>`;
  const docx = createDocx([paragraph, createParagraph('Next.')], { footnotes });
  expect(await extractTexts('a.docx', docx)).toEqual(['Pay $5.', 'Footnote: Before tax.', 'Next.']);
});

test('keeps a repeated header once and drops page numbers', async () => {
  const header = `<w:hdr>${createParagraph('Policy HM-4471')}</w:hdr>`;
  const footer = `<w:ftr>${createParagraph('Page 1 of 3')}</w:ftr>`;
  const docx = createDocx([createParagraph('Body')], { header1: header, header2: header, footer });
  expect(await extractTexts('a.docx', docx)).toEqual(['Policy HM-4471', 'Body']);
});
