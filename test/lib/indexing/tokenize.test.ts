import fc from 'fast-check';

import { listIndexTokens, MONEY_TOKEN } from '@/lib/indexing/derived-tokens';
import { splitWords, tokenizeText } from '@/lib/indexing/tokenize';

describe('tokenizeText', () => {
  it('stems words and drops stop words', () => {
    expect(tokenizeText('The tenants were terminating it')).toEqual(['tenant', 'termin']);
  });

  it.each([
    ['3.3 V', '3.3V'],
    ['25 uA', '25 µA'],
    ['$1,850.00', '1850.00'],
    ['$300', '$300.00'],
    ['Café', 'CAFE'],
    ['ﬁnal', 'final'],
    ['tenant’s', "tenant's"],
    ['rent—due', 'rent due'],
    ['Straße', 'Strasse'],
  ])('gives "%s" and "%s" the same tokens', (first, second) => {
    expect(tokenizeText(first)).toEqual(tokenizeText(second));
  });

  it('keeps the zeros of a whole number', () => {
    expect(tokenizeText('300 1,000')).toEqual(['300', '1000']);
  });

  it('drops the stop words of the language that the text is in', () => {
    expect(tokenizeText('Wann ist der Hund im Park?')).toEqual(['hund', 'park']);
  });

  it('keeps English words that are stop words in another language', () => {
    expect(tokenizeText('Did the man die in the war?')).toEqual(['man', 'die', 'war']);
  });

  it('emits no character that FTS5 would split at or treat as syntax', () => {
    fc.assert(
      fc.property(fc.oneof(fc.string(), fc.string({ unit: 'binary' })), (text) => {
        for (const token of listIndexTokens(text)) expect(token).toMatch(/^[\p{L}\p{M}\p{N}.]+$/u);
      }),
    );
  });
});

describe('splitWords', () => {
  it('splits CJK text into overlapping pairs', () => {
    expect(splitWords('押金退还，猫')).toEqual(['押金', '金退', '退还', '猫']);
  });

  it('keeps voiced kana in one piece', () => {
    expect(splitWords('データ')).toEqual(['デー', 'ータ']);
  });

  it('keeps the words of other scripts whole', () => {
    expect(splitWords('Аренда, किराया')).toEqual(['аренда', 'किराया']);
  });
});

describe('listIndexTokens', () => {
  it('adds a part number whole', () => {
    expect(listIndexTokens('TPS7A02-Q1')).toEqual(expect.arrayContaining(['tps7a02', 'q1']));
  });

  it('marks an amount of money', () => {
    expect(listIndexTokens('$300.00 due Friday')).toContain(MONEY_TOKEN);
  });
});
