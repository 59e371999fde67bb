import { createNodeSqliteDriver } from '@/dev/node/node-sqlite-driver';
import { computeCosine, embedStems, weighStems } from '@/lib/indexing/embed-stems';
import { stemWord, tokenizeText } from '@/lib/indexing/tokenize';
import { openLexicon, UNKNOWN_STEM_ENTRY, type Lexicon } from '@/lib/lexicon/lexicon';
import { listSynonyms } from '@/lib/lexicon/synonyms';
import { createTemporaryDirectory } from '@/test/support/temporary-directory';
import { registerCleanup } from '@/test/support/test-cleanup';

async function openTestLexicon() {
  const connection = await createNodeSqliteDriver(createTemporaryDirectory()).openLexiconDatabase();
  const lexicon = await openLexicon({ openLexiconDatabase: async () => connection });
  registerCleanup(() => lexicon.closeConnection());
  return { lexicon, selectRows: jest.spyOn(connection, 'selectRows') };
}

async function getWordEntry(lexicon: Lexicon, word: string) {
  return (await lexicon.getEntries([stemWord(word)])).get(stemWord(word))!;
}

async function compareTexts(lexicon: Lexicon, ...texts: [string, string]) {
  const stemLists = texts.map(tokenizeText);
  const entries = await lexicon.getEntries(stemLists.flat());
  const [first, second] = stemLists.map((stems) => embedStems(weighStems(stems), entries));
  return computeCosine(first, second);
}

describe('entries', () => {
  it('ranks a common word before a rare one', async () => {
    const { lexicon } = await openTestLexicon();

    const { stemRank } = await getWordEntry(lexicon, 'houses');

    expect(stemRank).toBeLessThan((await getWordEntry(lexicon, 'escrow')).stemRank);
  });

  it('rates a topic word as more specific than a general verb of similar frequency', async () => {
    const { lexicon } = await openTestLexicon();

    const { specificity } = await getWordEntry(lexicon, 'weather');

    expect(specificity).toBeGreaterThan((await getWordEntry(lexicon, 'suggest')).specificity);
  });

  it.each([
    ['france', true],
    ['turkey', false],
    ['saturday', false],
  ])('marks "%s" as a name: %s', async (word, isName) => {
    const { lexicon } = await openTestLexicon();

    expect(await getWordEntry(lexicon, word)).toMatchObject({ isName });
  });

  it('returns the default entry for an unknown stem', async () => {
    const { lexicon } = await openTestLexicon();

    expect(await getWordEntry(lexicon, 'qzxv')).toEqual(UNKNOWN_STEM_ENTRY);
  });

  it('reads a batch with one statement, and a cached stem with none', async () => {
    const { lexicon, selectRows } = await openTestLexicon();

    await lexicon.getEntries(['dog', 'cat', 'qzxv']);
    await lexicon.getEntries(['qzxv', 'dog']);

    expect(selectRows).toHaveBeenCalledTimes(1);
  });

  it('bounds its cache', async () => {
    const { lexicon, selectRows } = await openTestLexicon();
    await lexicon.getEntries(['dog', ...Array.from({ length: 50_000 }, (_, index) => `${index}`)]);

    await lexicon.getEntries(['dog']);

    expect(selectRows).toHaveBeenCalledTimes(2);
  });
});

it('relates words of similar meaning', async () => {
  const { lexicon } = await openTestLexicon();

  const relatedStems = (await lexicon.getRelatedStems(['moon'])).get('moon');

  expect(relatedStems?.[0].stem).toBe('lunar');
});

it('lists the synonyms of every group that holds a stem', () => {
  expect(listSynonyms('quit')).toEqual(expect.arrayContaining(['cancel', 'resign']));
});

it.each([
  ['wrote', 'written'],
  ['colour', 'color'],
])('links the word forms "%s" and "%s"', (first, second) => {
  expect(listSynonyms(stemWord(first))).toContain(stemWord(second));
});

describe('embeddings', () => {
  it('places texts of one topic closer than unrelated ones, with no word in common', async () => {
    const { lexicon } = await openTestLexicon();

    const cosine = await compareTexts(lexicon, 'doctor hospital', 'nurse clinic');

    expect(cosine).toBeGreaterThan(
      0.2 + (await compareTexts(lexicon, 'doctor hospital', 'guitar song')),
    );
  });

  it('matches words that the lexicon lacks by their hash', async () => {
    const { lexicon } = await openTestLexicon();

    expect(await compareTexts(lexicon, 'Nebenkosten', 'nebenkosten')).toBeCloseTo(1, 1);
  });
});
