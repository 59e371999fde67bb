import { AbortError } from '@/lib/async/abort';
import { MAX_SEGMENT_LENGTH } from '@/lib/extraction/build-segments';
import { FileReadError } from '@/lib/extraction/source-file';
import { createMemoryFileReader } from '@/scripts/hermes/extract-from-memory';
import { createFormatSamples, SAMPLE_SENTENCE } from '@/test/fixtures/create-format-samples';

import { extractSteps, extractTestPages, extractTexts } from './extract-test-file';

const SAMPLES = createFormatSamples();
const LONG_TEXT = Array.from({ length: 4_000 }, (_, index) => `Sentence ${index} ends.`).join(' ');

test.each(Object.keys(SAMPLES))('extracts the text of %s', async (fileName) => {
  expect((await extractTexts(fileName, SAMPLES[fileName])).join()).toContain(SAMPLE_SENTENCE);
});

test.each(Object.keys(SAMPLES))('yields no text for an empty %s', async (fileName) => {
  expect(await extractTexts(fileName, '')).toEqual([]);
});

test.each([
  ['sample.doc', 'renamed.docx'],
  ['sample.docx', 'renamed.doc'],
  ['sample.xlsx', 'renamed.csv'],
  ['sample.xls', 'download'],
])('reads %s under the name %s', async (sampleName, fileName) => {
  const bytes = SAMPLES[sampleName];
  expect(await extractTexts(fileName, bytes)).toEqual(await extractTexts(sampleName, bytes));
});

test('divides one long line into bounded segments without losing text', async () => {
  const texts = (await extractTestPages('long.txt', LONG_TEXT)).map(({ text }) => text);
  expect(Math.max(...texts.map((text) => text.length))).toBeLessThanOrEqual(MAX_SEGMENT_LENGTH);
  expect(texts.join(' ').replaceAll('\n', ' ')).toBe(LONG_TEXT);
});

test('does not divide a surrogate pair between segments', async () => {
  const text = `x${'😀'.repeat(MAX_SEGMENT_LENGTH)}`;
  expect((await extractTexts('emoji.txt', text)).join('')).toBe(text);
});

test('resumes at startPageIndex with the same pages', async () => {
  const pages = await extractTestPages('long.txt', LONG_TEXT);
  expect(await extractTestPages('long.txt', LONG_TEXT, { startPageIndex: 2 })).toEqual(
    pages.slice(2),
  );
});

test('reports progress that rises to 1', async () => {
  const values = (await extractSteps('long.txt', LONG_TEXT)).map(({ progress }) => progress);
  expect(values).toEqual([...values].sort());
  expect(values[0]).toBeLessThan(1);
  expect(values.at(-1)).toBe(1);
});

test('throws AbortError once the signal aborts', async () => {
  await expect(
    extractSteps('long.txt', LONG_TEXT, { signal: AbortSignal.abort() }),
  ).rejects.toThrow(AbortError);
});

test('does not report a failed read as a corrupted file', async () => {
  const fileStore = {
    ...createMemoryFileReader(Buffer.from('text')),
    readBytes: () => Promise.reject(new Error('EIO')),
  };
  await expect(extractSteps('a.txt', 'text', { services: { fileStore } })).rejects.toThrow(
    FileReadError,
  );
});
