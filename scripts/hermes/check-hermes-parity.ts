import assert from 'node:assert/strict';

import { createFormatSamples, SAMPLE_SENTENCE } from '@/test/fixtures/create-format-samples';
import { createPdf } from '@/test/fixtures/create-pdf';

import { runOnHermes } from './run-on-hermes';
import { runParityWorkload, type ParityInput, type ParityOutput } from './run-parity-workload';

const FEE_QUESTION = { fileName: 'sample.docx', question: 'What is the fee?' };
const ANSWERS = [
  {
    ...FEE_QUESTION,
    rawText: '**The fee** of $300 is due by 10 PM (S1).',
    expectedStatus: 'verified',
  },
  {
    ...FEE_QUESTION,
    rawText: 'The fee of $350.00 is due on Friday [S1][S9].',
    expectedStatus: 'unverified',
  },
  {
    ...FEE_QUESTION,
    rawText: '- The fee is not due on Friday. [S1]',
    expectedStatus: 'unverified',
  },
];
// Covers Unicode normalization, case mapping and character classes, which each engine implements.
const MULTILINGUAL_TEXT =
  'Größe: 25 µA at −40 °C, ﬁve ½. İstanbul. Оплата. 租金は毎月。 الإيجار 👩‍💻';

async function createInput(): Promise<ParityInput> {
  const files = {
    ...createFormatSamples(),
    'multilingual.txt': Buffer.from(`${MULTILINGUAL_TEXT}\n\n${SAMPLE_SENTENCE}`),
    'sample.pdf': await createPdf([[SAMPLE_SENTENCE], ['Rent is due monthly. '.repeat(60)]]),
    // The recognizer and the transcriber are replaced, so these files need no content.
    'sample.png': new Uint8Array(1),
    'sample.wav': new Uint8Array(1),
  };
  return {
    files: Object.entries(files).map(([fileName, bytes]) => ({
      fileName,
      bytes: Array.from(bytes),
    })),
    answers: ANSWERS,
    recognizedText: SAMPLE_SENTENCE,
  };
}

/** Without this, two engines that both produce nothing would pass. */
function assertWorkloadSucceeded({ documents, answers }: ParityOutput): void {
  for (const [fileName, { chunks }] of Object.entries(documents)) {
    const hasSentence = chunks.some(({ chunk }) => chunk.text.includes(SAMPLE_SENTENCE));
    assert.ok(hasSentence, `No chunk of fileName ${fileName} contains SAMPLE_SENTENCE`);
  }
  assert.deepEqual(
    answers.map(({ status }) => status),
    ANSWERS.map(({ expectedStatus }) => expectedStatus),
  );
}

/** Throws unless every parser and pipeline stage gives the same result on Hermes as on Node. */
export async function checkHermesParity(): Promise<void> {
  const input = await createInput();
  const nodeOutput = await runParityWorkload(input);
  assertWorkloadSucceeded(nodeOutput);
  const hermesOutput = await runOnHermes({ entryPath: 'scripts/hermes/parity-entry.ts', input });
  assert.deepEqual(hermesOutput, JSON.parse(JSON.stringify(nodeOutput)));
}
