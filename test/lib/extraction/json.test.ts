import { extractLines, extractTexts } from './extract-test-file';

test('keeps numbers as written', async () => {
  const texts = await extractTexts(
    'a.json',
    '{"price": 18.0, "id": 12345678901234567890, "rate": 1E-3}',
  );
  expect(texts).toEqual(['price: 18.0', 'id: 12345678901234567890', 'rate: 1E-3']);
});

test('names nested values by their path', async () => {
  expect(await extractTexts('a.json', '{"server": {"ports": [80, 443]}}')).toEqual([
    'server.ports: 80, 443',
  ]);
});

test('writes each array element as one row', async () => {
  expect(
    await extractLines(
      'a.json',
      '{"tools": [{"name": "Saw", "size": {"cm": 40}}, {"name": "Awl"}]}',
    ),
  ).toEqual([
    ['heading', 'tools'],
    ['tableRow', 'name: Saw | size.cm: 40'],
    ['tableRow', 'name: Awl'],
  ]);
});

test('writes each JSON Lines record as one row', async () => {
  expect(await extractTexts('a.jsonl', '{"a": 1, "b": 2}\n{"a": 3}\n', 'tableRow')).toEqual([
    'a: 1 | b: 2',
    'a: 3',
  ]);
});

test('decodes escape sequences', async () => {
  const content = String.raw`{"a": "caf\u00e9\n\"x\" C:\\new\/"}`;
  expect(await extractTexts('a.json', content)).toEqual(['a: café "x" C:\\new/']);
});

test('ignores comments and trailing commas', async () => {
  expect(await extractTexts('a.json', '{// note\n"a": /* old: 2 */ 1,}')).toEqual(['a: 1']);
});

test('reads tokens that straddle chunk boundaries', async () => {
  const records = Array.from({ length: 5_000 }, (_, index) => ({ name: `"${index}"`, id: index }));
  const expectedRows = records.map(({ name, id }) => `name: ${name} | id: ${id}`);
  expect(await extractTexts('a.json', JSON.stringify(records))).toEqual(expectedRows);
});

test('keeps every word of a string that is longer than a segment', async () => {
  const texts = await extractTexts(
    'a.json',
    JSON.stringify({ body: 'word\n'.repeat(30_000), id: 1 }),
  );
  expect(texts.join(' ').match(/\bword\b/g)).toHaveLength(30_000);
  expect(texts.at(-1)).toBe('id: 1');
});
