import { cleanAnswer } from '@/lib/answer-text/clean-answer';
import type { AnswerSentence } from '@/lib/answer-text/text-block';
import { verifyAnswer } from '@/lib/verification/verify-answer';
import { FakeLocalModel, type ScriptedReply } from '@/test/fakes/fake-local-model';
import { createLabeledPassages, type PassageInput } from '@/test/support/create-labeled-passages';
import { createTestContext } from '@/test/support/create-test-context';

export function createModel(...replies: ScriptedReply[]) {
  const localModel = new FakeLocalModel();
  localModel.queueReplies('entailment', ...replies);
  return localModel;
}

/** Accepts every item, so that only a deterministic check can reject a sentence. */
const acceptAllItems: ScriptedReply = (reply) => reply.replaceAll('UNSUPPORTED', 'SUPPORTED');

function listReasons({ check }: AnswerSentence): string[] {
  if (check?.status === 'unsupported') return check.findings.map(({ reason }) => reason);
  return check?.status === 'notChecked' ? [check.reason] : [];
}

interface Options {
  question?: string;
  localModel?: FakeLocalModel;
  signal?: AbortSignal;
}

/** Cleans and verifies `rawText` as model output for passages labeled S1, S2, … */
export async function verifyTestAnswer(
  rawText: string,
  inputs: PassageInput[],
  options: Options = {},
) {
  const { question = '', localModel = createModel(acceptAllItems), signal } = options;
  const { context } = await createTestContext({ services: { localModel } });
  const passages = createLabeledPassages(inputs);
  const blocks = cleanAnswer(rawText, { scaffoldTexts: [], passages, isStreaming: false });
  const result = await verifyAnswer(context, { question, blocks, passages, signal });
  const sentences = result.blocks.flatMap((block) =>
    block.kind === 'heading' ? [] : block.sentences,
  );
  return { ...result, sentences, reasons: sentences.flatMap(listReasons) };
}
