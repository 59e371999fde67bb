import type { LineDraft } from '@/lib/extraction/page-builder';

import type { TextRun } from './text-run';

const MAX_LINE_PITCH_EM = 1.6;

/** Joins runs into paragraphs in the order given. */
export function layOutRuns(runs: TextRun[]): LineDraft[] {
  const drafts: LineDraft[] = [];
  runs.forEach((run, index) => {
    const pitch = index === 0 ? Infinity : Math.abs(run.centerY - runs[index - 1].centerY);
    if (pitch > MAX_LINE_PITCH_EM * run.fontSize)
      drafts.push({ kind: 'paragraph', text: '', boxes: [] });
    const draft = drafts[drafts.length - 1];
    draft.text += draft.text === '' ? run.text : ` ${run.text}`;
    const endOffset = draft.text.length;
    draft.boxes?.push({ ...run.box, startOffset: endOffset - run.text.length, endOffset });
  });
  return drafts;
}
