import fc from 'fast-check';

import { parseLink } from '@/lib/links/parse-link';

function parseValidLink(url: string) {
  const result = parseLink(url);
  if (result.kind === 'failure') throw new Error(`parseLink(${url}) failed: ${result.reason}`);
  return result.value;
}

test.each(['ask', 'search', 'summarize', 'import', 'library'])(
  'parses ibid://%s with no parameters',
  (action) => {
    expect(parseValidLink(`ibid://${action}`)).toEqual({
      action,
      queryText: null,
      libraryReference: null,
      documentReference: null,
    });
  },
);

test.each(['IBID://Ask?q=rent', 'ibid:///ask?q=rent', 'ibid://ask/?q=rent', ' ibid:ask?q=rent\n'])(
  'accepts the spelling %j',
  (url) => {
    expect(parseValidLink(url)).toMatchObject({ action: 'ask', queryText: 'rent' });
  },
);

test.each([
  ['What%20is%20the%20fee%3F', 'What is the fee?'],
  ['late+fee', 'late fee'],
  ['C%2B%2B', 'C++'],
  ['What does clause #4 say?', 'What does clause #4 say?'],
  ['Is it 5% or more?', 'Is it 5% or more?'],
  ['first%0Asecond%00', 'first second'],
  ['%20%20', null],
])('decodes q=%s', (encodedText, expectedText) => {
  expect(parseValidLink(`ibid://ask?q=${encodedText}`)?.queryText).toBe(expectedText);
});

test('returns any percent-encoded question unchanged', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (text) => {
      const question = `Is ${text}?`;
      const link = parseValidLink(`ibid://ask?q=${encodeURIComponent(question)}&library=Home`);
      expect(link).toMatchObject({ queryText: question, libraryReference: 'Home' });
    }),
  );
});

test('reads the document of a summarize link', () => {
  expect(parseValidLink('ibid://summarize?document=Lease.pdf')?.documentReference).toBe(
    'Lease.pdf',
  );
});

test('ignores parameters that name a mode or the cloud', () => {
  expect(parseLink('ibid://ask?q=rent&mode=maximum&cloud=always')).toEqual(
    parseLink('ibid://ask?q=rent'),
  );
});

test('ignores a path in an import link', () => {
  expect(parseLink('ibid://import?path=/notes/a.txt&document=file:///notes/a.txt')).toEqual(
    parseLink('ibid://import'),
  );
});

test('returns no link for the bare scheme', () => {
  expect(parseValidLink('ibid://')).toBeNull();
});

test.each([
  '',
  'ibid://delete?library=Home',
  'ibid://purchase',
  'ibid://import/notes/a.txt',
  'ibid://?q=rent',
  'notes://ask?q=rent',
])('rejects %j as malformed', (url) => {
  expect(parseLink(url)).toEqual({ kind: 'failure', reason: 'malformedLink' });
});

test('accepts a question of 4,000 characters', () => {
  expect(parseValidLink(`ibid://ask?q=${'a'.repeat(4_000)}`)?.queryText).toHaveLength(4_000);
});

test('rejects a question of 4,001 characters', () => {
  expect(parseLink(`ibid://ask?q=${'a'.repeat(4_001)}`)).toEqual({
    kind: 'failure',
    reason: 'textTooLong',
  });
});
