import { parseArgs } from 'node:util';

import { runScript, UsageError } from './support/run-script';

const USAGE = `Usage: npm run -s evaluate -- [--json] retrieval SET_DIRECTORY...
       npm run -s evaluate -- [--json] verification FILE...
       npm run -s evaluate -- [--json] extraction DIRECTORY...`;

export interface EvaluationOptions {
  inputPaths: string[];
  /** Prints one raw JSON line per item instead of the metrics. */
  shouldPrintJson: boolean;
}

type Evaluator = (options: EvaluationOptions) => Promise<void>;

async function loadEvaluator(subject: string): Promise<Evaluator> {
  switch (subject) {
    case 'retrieval':
      return (await import('./evaluation/evaluate-retrieval')).evaluateRetrieval;
    case 'verification':
      return (await import('./evaluation/evaluate-verification')).evaluateVerification;
    case 'extraction':
      return (await import('./evaluation/evaluate-extraction')).evaluateExtraction;
    default:
      throw new UsageError(USAGE);
  }
}

runScript(async () => {
  const { values, positionals } = parseArgs({
    options: { json: { type: 'boolean', default: false } },
    allowPositionals: true,
  });
  const [subject, ...inputPaths] = positionals;
  if (inputPaths.length === 0) throw new UsageError(USAGE);
  const evaluateSubject = await loadEvaluator(subject);
  await evaluateSubject({ inputPaths, shouldPrintJson: values.json });
});
