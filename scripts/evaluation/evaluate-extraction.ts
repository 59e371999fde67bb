import path from 'node:path';

import type { EvaluationOptions } from '@/scripts/evaluate';
import { runWithTemporaryRuntime } from '@/scripts/support/run-with-temporary-runtime';

import { extractFile, type FileExtraction } from './extraction/extract-file';
import { readManifest, type ManifestEntry } from './extraction/manifest';
import { scoreExtraction, type Check, type CheckKind } from './extraction/score-extraction';

const METRIC_LABELS: Record<CheckKind, string> = {
  outcome: 'Outcomes right',
  phrase: 'Phrases found',
  row: 'Rows found',
  forbiddenPhrase: 'Forbidden phrases absent',
  boxes: 'Pages with a box for each line',
};

const PDF_OR_IMAGE_NAME = /\.(pdf|png|jpe?g|tiff?|webp|heic|gif|bmp)$/i;
const REFUSED_FORMAT_NAME = /\.(ppt|rtf)$/i;

/** Node has no speech recognizer, and the app refuses PPT and RTF by design. */
const FILE_GROUPS: Record<string, (entry: ManifestEntry) => boolean> = {
  'All files': () => true,
  'Without speech, PPT and RTF': ({ requires, fileName }) =>
    requires !== 'speech' && !REFUSED_FORMAT_NAME.test(fileName),
  'PDFs and images': ({ fileName }) => PDF_OR_IMAGE_NAME.test(fileName),
};

interface FileScore {
  entry: ManifestEntry;
  checks: Check[];
}

function formatJson(fileName: string, { outcome, pages }: FileExtraction): string {
  return JSON.stringify({
    fileName,
    outcome,
    pages: pages.map(({ pageNumber, text }) => ({ page: pageNumber, text })),
  });
}

function printMisses({ entry, checks }: FileScore): void {
  for (const { kind, description, hasPassed } of checks) {
    if (!hasPassed) console.log(`${entry.fileName}: ${kind} check failed: ${description}`);
  }
}

function printMetrics(groupName: string, scores: FileScore[]): void {
  console.log(`\n${groupName} (${scores.length} files)`);
  for (const [kind, label] of Object.entries(METRIC_LABELS)) {
    const checks = scores.flatMap((score) => score.checks).filter((check) => check.kind === kind);
    if (checks.length === 0) continue;
    const passedCount = checks.filter((check) => check.hasPassed).length;
    const percentage = ((100 * passedCount) / checks.length).toFixed(1);
    console.log(`  ${label}: ${passedCount} of ${checks.length} (${percentage}%)`);
  }
}

export async function evaluateExtraction({
  inputPaths,
  shouldPrintJson,
}: EvaluationOptions): Promise<void> {
  const scores: FileScore[] = [];
  await runWithTemporaryRuntime(async (runtime) => {
    for (const directory of inputPaths) {
      for (const entry of await readManifest(directory)) {
        const extraction = await extractFile(runtime, path.join(directory, entry.fileName));
        if (shouldPrintJson) console.log(formatJson(entry.fileName, extraction));
        else scores.push({ entry, checks: scoreExtraction(entry, extraction) });
      }
    }
  });
  if (shouldPrintJson) return;

  scores.forEach(printMisses);
  for (const [groupName, isInGroup] of Object.entries(FILE_GROUPS)) {
    printMetrics(
      groupName,
      scores.filter(({ entry }) => isInGroup(entry)),
    );
  }
}
