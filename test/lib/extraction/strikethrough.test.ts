import { createDoc, DOC_PROPERTIES } from '@/test/fixtures/create-doc';
import { createDocx, createRun } from '@/test/fixtures/create-docx';
import { createOpenDocument } from '@/test/fixtures/create-open-document';
import { createPptx } from '@/test/fixtures/create-pptx';

import { extractTexts } from './extract-test-file';

const DOCX_RUNS = [
  createRun('Give'),
  createRun(' 3', '<w:strike/>'),
  createRun('0 ', '<w:strike/>'),
  createRun('days ', '<w:dstrike/>'),
  createRun('60 days', '<w:strike w:val="0"/>'),
];
const PPTX_RUNS = [
  '<a:r><a:rPr strike="noStrike"/><a:t>Give </a:t></a:r>',
  '<a:r><a:rPr strike="sngStrike"/><a:t>30 days</a:t></a:r>',
  '<a:r><a:t> 60 days</a:t></a:r>',
];

const FILES = {
  'a.docx': createDocx([`<w:p>${DOCX_RUNS.join('')}</w:p>`]),
  'a.doc': createDoc([
    { text: 'Give ' },
    { text: '30 days', characterProperties: DOC_PROPERTIES.strikethrough },
    { text: ' 60 days\r' },
  ]),
  'a.odt': createOpenDocument(
    'text',
    '<text:p>Give <text:span text:style-name="T1">30 <text:a>days</text:a></text:span> 60 days</text:p>',
    '<style:style style:name="T1"><style:text-properties style:text-line-through-style="solid"/></style:style>',
  ),
  'a.pptx': createPptx([
    { shapes: [`<p:sp><p:txBody><a:p>${PPTX_RUNS.join('')}</a:p></p:txBody></p:sp>`] },
  ]),
  'a.html': '<p>Give <del>30 <b>days</b></del> 60 days</p>',
};

test.each(Object.entries(FILES))('marks strikethrough text in %s', async (fileName, content) => {
  expect(await extractTexts(fileName, content)).toEqual(['Give ~~30 days~~ 60 days']);
});
