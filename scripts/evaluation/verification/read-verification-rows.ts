import { readFile } from 'node:fs/promises';

import { z } from 'zod';

import { UsageError } from '@/scripts/support/run-script';

const rowSchema = z.object({
  id: z.union([z.string(), z.number()]),
  passages: z.array(z.string()),
  sentence: z.string(),
  expectedSupported: z.boolean().optional(),
  errorKind: z.string().nullish(),
});

export type VerificationRow = z.infer<typeof rowSchema>;

/** Reads a JSON Lines file. Blank lines are skipped. */
export async function readVerificationRows(filePath: string): Promise<VerificationRow[]> {
  const lines = (await readFile(filePath, 'utf8')).split('\n').map((line) => line.trim());
  const rows = lines.flatMap((line, index) => {
    try {
      return line === '' ? [] : rowSchema.parse(JSON.parse(line));
    } catch (error) {
      const cause = error instanceof z.ZodError ? z.prettifyError(error) : 'invalid JSON';
      throw new UsageError(`${filePath}, line ${index + 1}: ${cause}`);
    }
  });
  if (rows.length === 0) throw new UsageError(`${filePath} has no rows`);
  return rows;
}
