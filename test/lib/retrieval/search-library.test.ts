import { searchLibrary } from '@/lib/retrieval/search-library';
import { sliceSpan } from '@/lib/text/text-span';
import { RECORDING_BYTES } from '@/test/fakes/pausable-transcriber';
import { createLectureTranscriber } from '@/test/lib/answering/lecture-transcriber';
import type { TestSetup } from '@/test/support/create-test-context';
import type { TestFiles } from '@/test/support/import-test-files';

import { createSearchableLibrary, LEASE_FILES } from './create-searchable-library';

async function createSearch(files?: TestFiles, setup?: TestSetup) {
  const { runtime, libraryId } = await createSearchableLibrary(files, setup);
  const runSearch = (query: string) => searchLibrary(runtime, { libraryId, query });
  const listHighlights = async (query: string) =>
    (await runSearch(query)).flatMap(({ snippet, matchSpans }) =>
      matchSpans.map((span) => sliceSpan(snippet, span)),
    );
  return { runSearch, listHighlights };
}

it.each(['terminate', 'Cancellation', 'improvements'])(
  'highlights "%s" at every keystroke',
  async (word) => {
    const { listHighlights } = await createSearch();

    for (let length = 1; length <= word.length; length++) {
      expect(await listHighlights(word.slice(0, length))).toContain(word);
    }
  },
);

it('matches a finished word only as a whole', async () => {
  const { runSearch } = await createSearch();

  expect(await runSearch('land ')).toEqual([]);
});

it('highlights a synonym', async () => {
  const { listHighlights } = await createSearch();

  expect(await listHighlights('dog')).toEqual(['animals']);
});

it('highlights no stop word that starts with the prefix', async () => {
  const { listHighlights } = await createSearch({ 'note.txt': 'The policy covers their theft.' });

  expect(await listHighlights('the')).toEqual(['theft']);
});

it.each(['', '  ', '"', 'NEAR(', '🐶', 'zebra', 'termite'])(
  'finds nothing for "%s"',
  async (query) => {
    const { runSearch } = await createSearch();

    expect(await runSearch(query)).toEqual([]);
  },
);

it.each([
  ['cafe', 'The ﬁrst Café opens at nine.', 'Café'],
  ['1850', 'Rent is $1,850.00 a month.', '1,850.00'],
  ['支付押金', '租客应支付押金三千元。', '支付押金'],
])('highlights "%s" as the document writes it', async (query, text, expectedHighlight) => {
  const { listHighlights } = await createSearch({ 'note.txt': text });

  expect(await listHighlights(query)).toEqual([expectedHighlight]);
});

it('points to the best sentence in document offsets', async () => {
  const { runSearch } = await createSearch();

  const [{ sentenceSpan }] = await runSearch('late fee');

  expect(sliceSpan(LEASE_FILES['b.txt'], sentenceSpan)).toBe(
    'A late fee of $75.00 applies after the fifth day.',
  );
});

it('cuts a long sentence around the match, at spaces', async () => {
  const filler = 'filler '.repeat(40);
  const { runSearch } = await createSearch({ 'note.txt': `${filler}balcony ${filler}` });

  const [{ snippet }] = await runSearch('balcony');

  expect(snippet).toMatch(/^…(filler )+balcony( filler)+…$/);
});

it('lists a sentence once although two chunks hold it', async () => {
  const filler = 'This sentence only takes up room in the document. ';
  const text = `${filler.repeat(15)}The balcony faces the south side of the building. ${filler.repeat(10)}`;
  const { runSearch } = await createSearch({ 'note.txt': text });

  expect(await runSearch('balcony')).toHaveLength(1);
});

it('gives a recording the time of the matching sentence', async () => {
  const services = { transcriber: createLectureTranscriber(1) };
  const { runSearch } = await createSearch({ 'Biology.mp3': RECORDING_BYTES }, { services });

  const [{ passage }] = await runSearch('step 7');

  expect(passage.startSec).toBe(30);
});

it('finds "fee" among a hundred chunks that only hold amounts', async () => {
  const { listHighlights } = await createSearch({
    'ledger.txt': 'The balance of the account on that day was $300.00.\n\n'.repeat(1400),
    'terms.txt': 'The fee is waived for students.',
  });

  expect(await listHighlights('fee')).toEqual(['fee']);
});

it('finds a document by its file name', async () => {
  const { runSearch } = await createSearch({ 'passport.txt': 'Valid until 2031.' });

  expect(await runSearch('passp')).toMatchObject([{ snippet: 'Valid until 2031.' }]);
});
