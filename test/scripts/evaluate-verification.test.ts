import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { evaluateVerification } from '@/scripts/evaluation/evaluate-verification';
import { createTemporaryDirectory } from '@/test/support/temporary-directory';
import { registerCleanup } from '@/test/support/test-cleanup';

const ROWS = [
  { id: 'right', sentence: 'Rent is $900.', expectedSupported: true },
  { id: 'wrong', sentence: 'Rent is $950.', expectedSupported: false },
  { id: 'mislabeled', sentence: 'Rent is $900.', expectedSupported: false },
].map((row) => JSON.stringify({ ...row, passages: ['The rent is $900.'] }));

async function evaluateLines(lines: string[], shouldPrintJson = false) {
  const filePath = path.join(createTemporaryDirectory(), 'rows.jsonl');
  writeFileSync(filePath, lines.join('\n'));
  const logSpy = jest.spyOn(console, 'log').mockImplementation();
  registerCleanup(() => logSpy.mockRestore());
  await evaluateVerification({ inputPaths: [filePath], shouldPrintJson });
  return logSpy.mock.calls.map(([line]) => line);
}

describe('evaluateVerification', () => {
  it('prints the balanced accuracy', async () => {
    expect(await evaluateLines(ROWS)).toContainEqual(
      expect.stringMatching(/Balanced accuracy: +75\.0%/),
    );
  });

  it('prints one verdict per row as JSON', async () => {
    expect(await evaluateLines(ROWS.slice(0, 2), true)).toEqual([
      '{"id":"right","supported":true}',
      '{"id":"wrong","supported":false}',
    ]);
  });

  it('names the line of an invalid row', async () => {
    await expect(evaluateLines([ROWS[0], '', '{'])).rejects.toThrow('line 3: invalid JSON');
  });
});
