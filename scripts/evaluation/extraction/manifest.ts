import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { z } from 'zod';

import { UsageError } from '@/scripts/support/run-script';

const entrySchema = z.object({
  fileName: z.string(),
  expectedOutcome: z.enum(['ready', 'failed', 'refused']).default('ready'),
  expectedReason: z.string().nullish(),
  requires: z.string().nullish(),
  expectedPhrases: z.array(z.object({ text: z.string(), page: z.number().nullish() })).default([]),
  expectedRows: z.array(z.array(z.string())).default([]),
  forbiddenPhrases: z.array(z.string()).default([]),
});

export type ManifestEntry = z.infer<typeof entrySchema>;

export async function readManifest(directory: string): Promise<ManifestEntry[]> {
  const manifestPath = path.join(directory, 'manifest.json');
  const result = z.array(entrySchema).safeParse(JSON.parse(await readFile(manifestPath, 'utf8')));
  if (!result.success)
    throw new UsageError(`${manifestPath} is invalid:\n${z.prettifyError(result.error)}`);
  return result.data;
}
