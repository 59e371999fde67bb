import fc from 'fast-check';

import { splitSentences } from '@/lib/text/split-sentences';
import { sliceSpan } from '@/lib/text/text-span';

function splitIntoTexts(text: string) {
  return splitSentences(text).map((span) => sliceSpan(text, span));
}

describe('splitSentences', () => {
  it.each([
    'The fee is $300.00 due by 10:00 p.m. on Friday.',
    'Call before 5 p.m. Friday.',
    'Dr. Lee joined the U.S. Army with J. R. Smith.',
    'See No. 5 in Section 4.2, e.g. Fig. 3.',
    'It takes approx. 20 minutes to edit config.json by hand.',
    'The unit has 900 sq. ft. of space.',
    'Die Miete ist am 1. März fällig, z. B. per Überweisung.',
    '4. Rent is due monthly.',
    'Tenant shall pay a late fee of\n$75.00 after the fifth day.',
    'Tenant shall not\nsublet the apartment.',
    'Pump A | Runs dry. Needs oil. | 3.5 kg',
  ])('keeps %j whole', (text) => {
    expect(splitIntoTexts(text)).toEqual([text]);
  });

  it.each([
    ['Pay by 10:00 p.m.', 'Late payments cost more.'],
    ['The answer is no.', 'Five people agreed.'],
    ['It runs at 3.3 V.', 'Current is 25 µA.'],
    ['It is sold in the U.S.', 'The price varies.'],
    ['He said "stop."', 'Nobody did.'],
    ['Is it due?', 'Yes!'],
    ['The limit is 12.', '15 is too many.'],
  ])('splits between %j and %j', (first, second) => {
    expect(splitIntoTexts(`${first} ${second}`)).toEqual([first, second]);
  });

  it('splits at CJK punctuation without spaces', () => {
    expect(splitIntoTexts('租金为3000元。押金不退！')).toEqual(['租金为3000元。', '押金不退！']);
  });

  it('splits headings, list items and table rows at line breaks', () => {
    const lines = ['Pets', 'Tenant shall not:', 'a) smoke', 'b) sublet', 'cat | 1', 'dog | 0'];

    expect(splitIntoTexts(lines.join('\n'))).toEqual(lines);
  });

  it('keeps every character that is not whitespace, in order', () => {
    const fragment = fc.constantFrom(
      'a',
      'The',
      'p.m',
      '3',
      '.',
      '. ',
      '\n',
      ' ',
      ' | ',
      '。',
      '"',
    );

    fc.assert(
      fc.property(fc.string({ unit: fragment, maxLength: 40 }), (text) => {
        expect(splitIntoTexts(text).join('').replace(/\s/g, '')).toBe(text.replace(/\s/g, ''));
      }),
    );
  });
});
