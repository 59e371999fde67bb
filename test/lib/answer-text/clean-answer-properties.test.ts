import fc from 'fast-check';

import { cleanAnswer } from '@/lib/answer-text/clean-answer';
import { formatPlainText } from '@/lib/answer-text/format-plain-text';
import { createLabeledPassages } from '@/test/support/create-labeled-passages';

const INSTRUCTION = 'Answer only from the passages below.';
const PASSAGES = createLabeledPassages([
  'Pay $300.00 or 1,250 points by 10:00 p.m. on March 1, 2026. It takes 3.3 V at −40 °C.',
]);

/** Pairs of what a model writes and what the answer must show. */
const valueArbitrary = fc.constantFrom(
  ['$300', '$300.00'],
  ['$300.00', '$300.00'],
  ['$300.50', '$300.50'],
  ['10 PM', '10:00 p.m.'],
  ['9:30 a.m.', '9:30 a.m.'],
  ['1250', '1,250'],
  ['2026-03-01', 'March 1, 2026'],
  ['3.3V', '3.3 V'],
  ['-40°C', '−40 °C'],
  ['12.5%', '12.5%'],
  ['2**16', '2**16'],
  ['No. 5', 'No. 5'],
);

const sentenceArbitrary = fc
  .record({
    opening: fc.constantFrom(
      'The fee is',
      'It ends, e.g. at',
      'Our Dr. Lee noted',
      'The U.S. limit is',
    ),
    value: valueArbitrary,
    ending: fc.constantFrom('', ' for code E1', ' in config.json'),
    marker: fc.constantFrom('', '**', '`'),
    label: fc.constantFrom('', ' [S1]', '[S1][S1]', ' (S1)', ' [S9]'),
    isLabelInside: fc.boolean(),
  })
  .map(({ opening, value: [written, restored], ending, marker, label, isLabelInside }) => {
    const body = `${opening} ${marker}${written}${marker}${ending}`;
    const period = (written + ending).endsWith('.') ? '' : '.';
    return {
      rawText: isLabelInside ? body + label + period : body + period + label,
      expectedText: `${opening} ${restored}${ending}`.replace(/\.?$/, '.'),
    };
  });

const separatorArbitrary = fc.constantFrom(' ', '\n', '\n\n', '\n- ', '\n1. ', `\n${INSTRUCTION} `);

const answerArbitrary = fc
  .array(fc.tuple(separatorArbitrary, sentenceArbitrary), { minLength: 1, maxLength: 6 })
  .map((parts) => ({
    rawText: parts.map(([separator, sentence]) => separator + sentence.rawText).join(''),
    expectedTexts: parts.map(([, sentence]) => sentence.expectedText),
  }));

function cleanText(rawText: string, isStreaming = false) {
  return cleanAnswer(rawText, { scaffoldTexts: [INSTRUCTION], passages: PASSAGES, isStreaming });
}

function listSentences(rawText: string, isStreaming = false) {
  return cleanText(rawText, isStreaming).flatMap((block) =>
    block.kind === 'heading' ? [] : block.sentences,
  );
}

describe('cleanAnswer', () => {
  it('is idempotent', () => {
    fc.assert(
      fc.property(answerArbitrary, ({ rawText }) => {
        const text = formatPlainText(cleanText(rawText));

        expect(formatPlainText(cleanText(text))).toBe(text);
      }),
    );
  });

  it('keeps every value and never merges or splits sentences', () => {
    fc.assert(
      fc.property(answerArbitrary, ({ rawText, expectedTexts }) => {
        expect(listSentences(rawText).map(({ text }) => text)).toEqual(expectedTexts);
      }),
    );
  });

  it('keeps emphasis inside its sentence for any input', () => {
    const unit = fc.constantFrom(
      '**',
      '*',
      '`',
      '[S1]',
      '[',
      '$300',
      '10 PM',
      '.',
      ' ',
      '\n',
      'A',
      '|',
      '#',
    );

    fc.assert(
      fc.property(fc.string({ unit, maxLength: 30 }), fc.boolean(), (rawText, isStreaming) => {
        const invalidSpans = listSentences(rawText, isStreaming).flatMap(
          ({ text, emphasisSpans }) =>
            emphasisSpans.filter((span) => span.startOffset < 0 || span.endOffset > text.length),
        );

        expect(invalidSpans).toEqual([]);
      }),
    );
  });
});
