import path from 'node:path';

import { createNodeSqliteDriver } from '@/dev/node/node-sqlite-driver';
import { openLexicon, type Lexicon } from '@/lib/lexicon/lexicon';
import { isSupported } from '@/lib/verification/check-sentence';
import type { EvaluationOptions } from '@/scripts/evaluate';
import { runInTemporaryDirectory } from '@/scripts/support/run-in-temporary-directory';
import { UsageError } from '@/scripts/support/run-script';

import { checkRow } from './verification/check-row';
import { readVerificationRows, type VerificationRow } from './verification/read-verification-rows';

type Outcome = VerificationRow & { supported: boolean };

function countErrors(outcomes: Outcome[]): number {
  return outcomes.filter(({ supported, expectedSupported }) => supported !== expectedSupported)
    .length;
}

function formatPercent(share: number): string {
  return Number.isNaN(share) ? 'n/a' : `${(share * 100).toFixed(1)}%`;
}

function formatErrorRate(outcomes: Outcome[]): string {
  const errorCount = countErrors(outcomes);
  return `${formatPercent(errorCount / outcomes.length)} (${errorCount}/${outcomes.length})`;
}

function printMetrics(filePath: string, outcomes: Outcome[]): void {
  const unlabeledRow = outcomes.find((outcome) => outcome.expectedSupported === undefined);
  if (unlabeledRow)
    throw new UsageError(`${filePath}: row ${unlabeledRow.id} has no expectedSupported`);

  const rightRows = outcomes.filter((outcome) => outcome.expectedSupported);
  const wrongRows = outcomes.filter((outcome) => !outcome.expectedSupported);
  const meanErrorRate =
    (countErrors(rightRows) / rightRows.length + countErrors(wrongRows) / wrongRows.length) / 2;
  console.log(`${path.basename(filePath)}: ${outcomes.length} rows, deterministic checks alone`);
  console.log(`  False-supported (wrong sentences accepted):   ${formatErrorRate(wrongRows)}`);
  console.log(`  False-unsupported (right sentences rejected): ${formatErrorRate(rightRows)}`);
  console.log(
    `  Balanced accuracy:                            ${formatPercent(1 - meanErrorRate)}`,
  );
  for (const errorKind of new Set(wrongRows.flatMap((row) => row.errorKind ?? []))) {
    const rate = formatErrorRate(wrongRows.filter((row) => row.errorKind === errorKind));
    console.log(`    ${`${errorKind} accepted:`.padEnd(43)} ${rate}`);
  }
}

async function evaluateFile(
  lexicon: Lexicon,
  filePath: string,
  shouldPrintJson: boolean,
): Promise<void> {
  const outcomes: Outcome[] = [];
  for (const row of await readVerificationRows(filePath)) {
    const supported = isSupported(await checkRow(lexicon, row.passages, row.sentence));
    if (shouldPrintJson) console.log(JSON.stringify({ id: row.id, supported }));
    outcomes.push({ ...row, supported });
  }
  if (!shouldPrintJson) printMetrics(filePath, outcomes);
}

export async function evaluateVerification(options: EvaluationOptions): Promise<void> {
  await runInTemporaryDirectory(async (databaseDirectory) => {
    const lexicon = await openLexicon(createNodeSqliteDriver(databaseDirectory));
    try {
      for (const filePath of options.inputPaths)
        await evaluateFile(lexicon, filePath, options.shouldPrintJson);
    } finally {
      await lexicon.closeConnection();
    }
  });
}
