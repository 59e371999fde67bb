import { rankSentences } from '@/lib/retrieval/rank-sentences';
import { shiftSpan, sliceSpan } from '@/lib/text/text-span';
import type { TestFiles } from '@/test/support/import-test-files';

import { createSearchableLibrary } from './create-searchable-library';

async function listRankedTexts(question: string, files?: TestFiles) {
  const { runtime, runRetrieval } = await createSearchableLibrary(files);
  const { passages } = await runRetrieval(question);
  return (await rankSentences(runtime, question, passages)).map(({ passage, span }) =>
    sliceSpan(passage.text, shiftSpan(span, -passage.startOffset)),
  );
}

it('ranks first the sentence that matches by a synonym', async () => {
  const [bestText] = await listRankedTexts('Can I have a dog?');

  expect(bestText).toBe('No animals may be kept on the premises.');
});

it('ranks first the sentence that matches a word with a typo', async () => {
  const [bestText] = await listRankedTexts('depsoit', {
    'lease.txt':
      'Rent is due monthly. Pets are welcome. The deposit is refundable. Be quiet at night.',
  });

  expect(bestText).toBe('The deposit is refundable.');
});

it('ranks a table row as a whole', async () => {
  const table =
    '| Item | Value |\n| - | - |\n| Range | 60 km |\n| Weight | 22.5 kg. With battery. |';

  const [bestText] = await listRankedTexts('How heavy is it?', { 'bike.md': table });

  expect(bestText).toBe('Weight | 22.5 kg. With battery.');
});

it('lists a sentence that two passages share once', async () => {
  const sentences = Array.from(
    { length: 40 },
    (_, index) => `Rule ${index} applies to every guest.`,
  );

  const texts = await listRankedTexts('guest', { 'rules.txt': sentences.join(' ') });

  expect(texts.sort()).toEqual(sentences.sort());
});

it('returns nothing for no passages', async () => {
  expect(await listRankedTexts('rent', {})).toEqual([]);
});
