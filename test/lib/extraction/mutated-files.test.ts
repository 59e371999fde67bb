import fc from 'fast-check';
import { unzipSync } from 'fflate';

import { detectFormat } from '@/lib/extraction/detect-format';
import { ExtractionError } from '@/lib/extraction/extraction-error';
import { sliceSpan } from '@/lib/text/text-span';
import { createFormatSamples } from '@/test/fixtures/create-format-samples';
import { createZip } from '@/test/fixtures/create-zip';

import { expectFailure, extractTestPages } from './extract-test-file';

const SAMPLES = createFormatSamples();
const ARCHIVE_NAMES = Object.keys(SAMPLES).filter((fileName) =>
  /\.(\w{3}x|od\w|epub)$/.test(fileName),
);
const RUN_OPTIONS = { seed: 8, numRuns: 150 };

/** Generates copies of `bytes` that are truncated or have some bytes overwritten. */
function generateMutations(bytes: Uint8Array) {
  const offset = fc.noBias(fc.nat(bytes.length - 1));
  const value = fc.oneof(fc.constantFrom(0, 0x7f, 0xff), fc.nat(0xff));
  const overwritten = fc.array(fc.tuple(offset, value), { minLength: 1 }).map((edits) => {
    const copy = Uint8Array.from(bytes);
    for (const [editOffset, editValue] of edits) copy[editOffset] = editValue;
    return copy;
  });
  const truncated = offset.map((length) => bytes.subarray(0, length));
  return fc.oneof({ arbitrary: overwritten, weight: 4 }, truncated);
}

async function expectValidPagesOrClearFailure(fileName: string, bytes: Uint8Array) {
  if (detectFormat(fileName, bytes).kind === 'refused') return;
  const pages = await extractTestPages(fileName, bytes).catch((error) => {
    expect(error).toBeInstanceOf(ExtractionError);
    return [];
  });
  for (const { text, lines } of pages) {
    expect(lines.map((line) => sliceSpan(text, line)).join('\n')).toBe(text);
    expect(text).not.toContain('\0');
  }
}

test.each(Object.keys(SAMPLES))(
  'a mutated %s gives valid pages or a clear failure',
  async (fileName) => {
    const property = fc.asyncProperty(generateMutations(SAMPLES[fileName]), (bytes) =>
      expectValidPagesOrClearFailure(fileName, bytes),
    );
    await fc.assert(property, RUN_OPTIONS);
  },
);

test.each(ARCHIVE_NAMES)(
  'a mutated entry of %s gives valid pages or a clear failure',
  async (fileName) => {
    const entries = unzipSync(SAMPLES[fileName]);
    const archives = Object.entries(entries).map(([name, content]) =>
      generateMutations(content).map((bytes) => createZip({ ...entries, [name]: bytes })),
    );
    const property = fc.asyncProperty(fc.oneof(...archives), (bytes) =>
      expectValidPagesOrClearFailure(fileName, bytes),
    );
    await fc.assert(property, RUN_OPTIONS);
  },
);

test.each([...ARCHIVE_NAMES, 'sample.doc', 'sample.xls'])(
  'fails the first half of %s as corrupted',
  async (fileName) => {
    const bytes = SAMPLES[fileName];
    await expectFailure(fileName, bytes.subarray(0, bytes.length / 2), 'corrupted');
  },
);
