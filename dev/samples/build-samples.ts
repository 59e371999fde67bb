// Rebuilds dev/public/samples/ and transcripts.json from sources/.
// Usage: npx tsx dev/samples/build-samples.ts
// Needs chromium, pdftoppm, ImageMagick, espeak-ng and sox on PATH.
import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { TranscriptSegment } from '@/lib/services/transcriber';
import { createPptx, createShape } from '@/test/fixtures/create-pptx';

import { createDocx } from './create-docx';
import slides from './sources/membranes.json';

const SENTENCE_PAUSE_SEC = 0.7;
const SCAN_EFFECTS =
  '-background white -rotate 0.4 +repage +level-colors #14141c,#f7f4ec -seed 1 -attenuate 0.15 +noise Gaussian -blur 0x0.5 -quality 60';

const PDF_SOURCES = {
  'Lease agreement.pdf': 'lease-agreement.html',
  'AX-200 datasheet.pdf': 'ax-200.html',
  'Flowline 7 manual.pdf': 'flowline-7.html',
  'Vortex mini flyer.pdf': 'vortex-mini.html',
};
const RECORDING_SOURCES = { 'Walkthrough.ogg': 'walkthrough.txt', 'Lecture 4.ogg': 'lecture.txt' };

const workDirectory = mkdtempSync(path.join(tmpdir(), 'ibid-samples-'));

function getSourcePath(fileName: string): string {
  return path.join(__dirname, 'sources', fileName);
}

function getOutputPath(fileName: string): string {
  return path.join(__dirname, '../public/samples', fileName);
}

function runProgram(program: string, programArguments: string[]): string {
  return execFileSync(program, programArguments, {
    cwd: workDirectory,
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

function printToPdf(sourcePath: string, outputPath: string): void {
  const flags = ['--headless', '--no-sandbox', '--no-pdf-header-footer', '--user-data-dir=profile'];
  runProgram('chromium', [...flags, `--print-to-pdf=${outputPath}`, sourcePath]);
}

function printToScan(sourcePath: string, outputPath: string): void {
  printToPdf(sourcePath, 'scan.pdf');
  runProgram('pdftoppm', ['-r', '150', '-singlefile', '-png', 'scan.pdf', 'scan']);
  runProgram('convert', ['scan.png', ...SCAN_EFFECTS.split(' '), outputPath]);
}

/** Speaks each line of the source and returns the transcript with the measured times. */
function synthesizeRecording(sourcePath: string, outputPath: string): object {
  const sentences = readFileSync(sourcePath, 'utf8').trim().split('\n');
  const segments: TranscriptSegment[] = [];
  const roundTime = (timeSec: number): number => Number(timeSec.toFixed(2));
  let elapsedSec = 0;
  const partNames = sentences.map((text, index) => {
    runProgram('espeak-ng', ['-v', 'en-us', '-s', '160', '-w', 'speech.wav', text]);
    runProgram('sox', ['speech.wav', `${index}.wav`, 'pad', '0', String(SENTENCE_PAUSE_SEC)]);
    const speechSec = Number(runProgram('sox', ['--info', '-D', 'speech.wav']));
    segments.push({
      text,
      startSec: roundTime(elapsedSec),
      endSec: roundTime(elapsedSec + speechSec),
    });
    elapsedSec += speechSec + SENTENCE_PAUSE_SEC;
    return `${index}.wav`;
  });
  runProgram('sox', ['-R', '-G', ...partNames, '-r', '11025', '-C', '-1', outputPath]);
  const sha256 = createHash('sha256').update(readFileSync(outputPath)).digest('hex');
  return { sha256, durationSec: roundTime(elapsedSec), segments };
}

function createSlideDeck(): Uint8Array {
  return createPptx(
    slides.map(({ title, points }) => ({
      shapes: [createShape(title, 'title'), ...points.map((point) => createShape(point))],
    })),
  );
}

try {
  for (const [outputName, sourceName] of Object.entries(PDF_SOURCES)) {
    printToPdf(getSourcePath(sourceName), getOutputPath(outputName));
  }
  printToScan(getSourcePath('addendum.html'), getOutputPath('Addendum scan.jpg'));
  const houseRules = readFileSync(getSourcePath('house-rules.md'), 'utf8');
  writeFileSync(getOutputPath('House rules.docx'), createDocx(houseRules));
  writeFileSync(getOutputPath('Membranes.pptx'), createSlideDeck());
  const transcripts = Object.entries(RECORDING_SOURCES).map(([outputName, sourceName]) =>
    synthesizeRecording(getSourcePath(sourceName), getOutputPath(outputName)),
  );
  writeFileSync(
    path.join(__dirname, 'transcripts.json'),
    `${JSON.stringify(transcripts, null, 2)}\n`,
  );
} finally {
  rmSync(workDirectory, { recursive: true });
}
