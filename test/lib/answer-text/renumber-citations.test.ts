import { renumberCitations } from '@/lib/answer-text/renumber-citations';

function createParagraph(...labels: string[]) {
  const citations = labels.map((label) => ({ label, supportSpan: null }));
  return {
    kind: 'paragraph',
    sentences: [{ text: 'Text.', emphasisSpans: [], citations, check: null }],
  };
}

describe('renumberCitations', () => {
  it('numbers labels by first use', () => {
    const result = renumberCitations([
      createParagraph('S4'),
      { kind: 'noEvidence' },
      createParagraph('S1', 'S4'),
    ]);

    expect(result).toEqual({
      blocks: [createParagraph('S1'), { kind: 'noEvidence' }, createParagraph('S2', 'S1')],
      labelMap: new Map([
        ['S4', 'S1'],
        ['S1', 'S2'],
      ]),
    });
  });
});
