import { createEpub } from '@/test/fixtures/create-epub';

import { extractLines, extractTexts } from './extract-test-file';

test('assigns a kind to each block', async () => {
  const html = '<h2>Fees</h2><p>Pay <a href="/">on\n time</a> &amp; sign.<pre>if x:\n  pay()</pre>';
  expect(await extractLines('a.html', html)).toEqual([
    ['heading', 'Fees'],
    ['paragraph', 'Pay on time & sign.'],
    ['code', 'if x:'],
    ['code', '  pay()'],
  ]);
});

test.each([
  '<script>track("<p>x</p>")</script>',
  '<style>p { color: red }</style>',
  '<nav><p>Home</p></nav>',
  '<div hidden><p>Secret</p></div>',
  '<span style="display: none">Secret</span>',
])('omits %s', async (html) => {
  expect(await extractTexts('a.html', `${html}<p>Body</p>`)).toEqual(['Body']);
});

test('numbers list items as a browser does', async () => {
  const html = '<ol type="i" start="3"><li><p>Sign</p><ul><li>in ink</ul><li>Pay</ol>';
  expect(await extractTexts('a.html', html)).toEqual(['iii. Sign', '• in ink', 'iv. Pay']);
});

test('separates an exponent from its base', async () => {
  expect(await extractTexts('a.html', '<p>10<sup>6</sup> on the 1<sup>st</sup></p>')).toEqual([
    '10^6 on the 1st',
  ]);
});

test('keeps merged cells in their columns', async () => {
  const html = `<table><tr><th>Plan<th>Term<th>Fee
    <tr><td rowspan="2">Pro<td>Month<td>$5<tr><td>Year<td>$50<tr><td colspan="2">Total<td>$55</table>`;
  expect(await extractTexts('a.html', html, 'tableRow')).toEqual([
    'Pro | Month | $5',
    'Pro | Year | $50',
    'Total |  | $55',
  ]);
});

test('reads a layout table as ordinary blocks', async () => {
  expect(
    await extractLines('a.html', '<table><tr><td><h1>News</h1><p>Body</p></td></tr></table>'),
  ).toEqual([
    ['heading', 'News'],
    ['paragraph', 'Body'],
  ]);
});

test('reads the chapters of an EPUB in spine order', async () => {
  const epub = createEpub({ 'z first.xhtml': '<p>One</p>', 'a.xhtml': '<p>Two</p>' });
  expect(await extractTexts('a.epub', epub)).toEqual(['One', 'Two']);
});
