import { verifyTestAnswer } from './verify-test-answer';

const ACCOUNTS = 'Item | 2019 | 2018\nGoodwill | - | 450\nCash | 300 | 200';
const PLANS =
  'Plan | Lite | Plus | Ultra\nPrice | $18 | $32 | $55\nData | 5 GB | 25 GB | Unlimited';

describe('checks for a table cell without a number', () => {
  it.each([
    ['a dash for a cell with an amount', ACCOUNTS, 'Goodwill was - in 2018.'],
    ['an amount exchanged with a dash', ACCOUNTS, 'Goodwill: 450 in 2019, - in 2018.'],
    ['"Unlimited" from another column', PLANS, 'The Lite plan has unlimited data.'],
    ['another price for a column named Plus', PLANS, 'The Plus plan costs $55.'],
  ])('reject %s', async (_, passage, sentence) => {
    const { reasons } = await verifyTestAnswer(`${sentence} [S1]`, [passage]);

    expect(reasons).toContain('tableCellMismatch');
  });

  it.each([
    ['a quoted dash', ACCOUNTS, 'Goodwill: - in 2019, 450 in 2018.'],
    ['the price of a column named Plus', PLANS, 'The Plus plan costs $32.'],
  ])('accept %s', async (_, passage, sentence) => {
    const { status } = await verifyTestAnswer(`${sentence} [S1]`, [passage]);

    expect(status).toBe('verified');
  });
});
