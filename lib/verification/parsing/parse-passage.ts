import type { LabeledPassage } from '@/lib/answer-text/labeled-passage';
import type { FileFormat } from '@/lib/extraction/file-format';
import { isTableRow, LIST_MARKER_PATTERN } from '@/lib/text/split-lines';
import { splitSentences } from '@/lib/text/split-sentences';
import { sliceSpan, type TextSpan } from '@/lib/text/text-span';

import { applyIntroduction, introducesList, isUnmarkedItem, startsNextSection } from './list-items';
import { maskInactiveText } from './mask-inactive-text';
import { parseSentence } from './parse-sentence';
import { parseTable } from './parse-table';
import { collectKeys, type ParsedSentence, type Statement, type Term } from './statement';

const MAX_TITLE_WORD_COUNT = 6;
const MAX_RUN_IN_TITLE_WORD_COUNT = 2;

export const QUESTION_END_PATTERN = /[?？؟]["”’»」)]*$/;
const REPLY_PATTERN = /^\s*(?:A: )?(yes|no)[.,!]/i;
const LOWER_CASE_WORD_PATTERN = /^[a-zà-ÿ]+[ ,]/;
// In these formats, a sentence that starts in lower case can be complete.
const UNCAPITALIZED_FORMATS: FileFormat[] = ['code', 'audio', 'video'];

// An answer's sentences cite the same passage objects, so each is parsed once per answer.
const statementsByPassage = new WeakMap<LabeledPassage, Statement[]>();

/** Returns "Lease agreement" for "Lease_agreement.pdf". */
export function getFileTitle(fileName: string): string {
  return fileName.replace(/\.\w+$/, '').replaceAll('_', ' ');
}

/** True for a short line without a period, and for a run-in heading such as "4. Rent." */
function isTitle(text: string): boolean {
  const maxWordCount = /[.!?]$/.test(text) ? MAX_RUN_IN_TITLE_WORD_COUNT : MAX_TITLE_WORD_COUNT;
  return text.split(' ').length <= maxWordCount && !/: \W?\d/.test(text);
}

/** A title such as "Not covered" introduces its list even without a colon. "No pets" is a rule itself. */
function selectNegated(title: ParsedSentence): ParsedSentence | null {
  return title.clauses[0]?.isNegated && !/^no\b/i.test(title.text) ? title : null;
}

/** A question states nothing, unless `textAfter` opens with its Yes or No. */
function applyReply(question: ParsedSentence, textAfter: string): ParsedSentence | null {
  const reply = REPLY_PATTERN.exec(textAfter)?.[1].toLowerCase();
  if (!reply) return null;
  const clauses = question.clauses.map((clause) =>
    clause.conditionWord ? clause : { ...clause, isNegated: reply === 'no' },
  );
  return { ...question, clauses };
}

/** True for a sentence or a list that a chunk boundary cuts off from its start. */
function isTruncated(
  rawText: string,
  passage: LabeledPassage,
  previous: Statement | undefined,
): boolean {
  if (passage.startOffset === 0 || UNCAPITALIZED_FORMATS.includes(passage.format)) return false;
  if (LIST_MARKER_PATTERN.test(rawText) && !/^\d/.test(rawText))
    return previous?.isTruncated ?? true;
  return !previous && LOWER_CASE_WORD_PATTERN.test(rawText);
}

function readStatements(passage: LabeledPassage): Statement[] {
  const sourceTerms = [getFileTitle(passage.fileName), passage.heading ?? ''].flatMap(
    (text) => parseSentence(text).terms,
  );
  const passageText = maskInactiveText(passage.text);
  const statements: Statement[] = [];
  let titleTerms: Term[] = [];
  let introduction = selectNegated(parseSentence(passage.heading ?? ''));
  let unassertedTitle = introduction;
  // Outlives the later sentences of a marked item, so that the list resumes at the next marker.
  let markedLineIntroduction: ParsedSentence | null = null;
  let rowSpans: TextSpan[] = [];

  function addTable(): void {
    if (rowSpans.length === 0) return;
    const tableHeader = statements.some(({ cell }) => cell) ? null : passage.tableHeader;
    const cells = parseTable(passage, rowSpans, tableHeader, [...sourceTerms, ...titleTerms]);
    cells.forEach((cell) => statements.push(cell));
    rowSpans = [];
  }

  /** Sets `introduction` to the one that applies to `sentence`, or to null outside a list. */
  function updateIntroduction(sentence: ParsedSentence, span: TextSpan): void {
    const rawText = sliceSpan(passageText, span);
    const hasMarker = rawText !== sentence.text;
    const previous: Statement | undefined = statements[statements.length - 1];
    const separator = passageText.slice(previous?.span.endOffset, span.startOffset);
    if (hasMarker) introduction ??= markedLineIntroduction;
    const firstItem = statements.find((item) => item.introduction === introduction?.text);
    const position = {
      isFirstItem: previous?.text === introduction?.text,
      followsUnmarkedLine: separator === '\n' && !markedLineIntroduction,
    };
    const isListItem = hasMarker
      ? !startsNextSection(rawText, sliceSpan(passageText, firstItem?.span ?? span))
      : introduction !== null && isUnmarkedItem(sentence, introduction, position);
    if (!isListItem || sentence.text.endsWith(':')) introduction = null;
    if (hasMarker) markedLineIntroduction = introduction;
    else if (separator.includes('\n')) markedLineIntroduction = null;
  }

  function addSentence(span: TextSpan): void {
    const rawText = sliceSpan(passageText, span);
    const text = rawText.replace(LIST_MARKER_PATTERN, '');
    const parsedSentence = parseSentence(text);
    updateIntroduction(parsedSentence, span);

    const isQuestion = QUESTION_END_PATTERN.test(text);
    const startsSection =
      isQuestion || (!introduction && !rawText.startsWith('•') && isTitle(text));
    if (startsSection) titleTerms = parsedSentence.terms;
    const sentence = isQuestion
      ? applyReply(parsedSentence, passageText.slice(span.endOffset))
      : parsedSentence;
    if (startsSection) unassertedTitle = sentence ? selectNegated(sentence) : parsedSentence;
    if (!sentence) return;

    const labelTerms = [
      ...sourceTerms,
      ...(startsSection ? [] : titleTerms),
      ...(introduction?.terms ?? []),
    ];
    statements.push({
      ...(introduction ? applyIntroduction(sentence, introduction) : sentence),
      passage,
      span,
      labelTerms,
      labelKeys: collectKeys(labelTerms),
      introduction: introduction?.text ?? null,
      unassertedTitle,
      isTruncated:
        !introduction && isTruncated(rawText, passage, statements[statements.length - 1]),
      cell: null,
    });
    if (introducesList(sentence)) introduction = sentence;
    else if (startsSection && !isQuestion && text === rawText)
      introduction = selectNegated(sentence);
  }

  for (const span of splitSentences(passageText)) {
    if (isTableRow(sliceSpan(passageText, span))) {
      rowSpans.push(span);
    } else {
      addTable();
      addSentence(span);
    }
  }
  addTable();
  return statements;
}

/** Returns the sentences and table cells of `passage`, in order. */
export function parsePassage(passage: LabeledPassage): Statement[] {
  const statements = statementsByPassage.get(passage) ?? readStatements(passage);
  statementsByPassage.set(passage, statements);
  return statements;
}
