import type { LabeledPassage } from '@/lib/answer-text/labeled-passage';
import type { TextSpan } from '@/lib/text/text-span';
import type { Value } from '@/lib/text/values/value';

import type { Token } from './read-tokens';

/** `possible` is "can", which states an ability as often as a permission. */
export type Modality = 'required' | 'advised' | 'permitted' | 'possible' | 'optional';

export interface Bound {
  direction: 'lower' | 'upper' | 'exact';
  /** "more than", "at least" and "after", in that order. */
  kind: 'exclusive' | 'inclusive' | 'temporal';
}

/** A content word or a value. Offsets are relative to the text of its sentence. */
export interface Term extends TextSpan {
  /** Shared by the inflections and synonyms of a word, and by the spellings of a value. */
  key: string;
  word: string;
  value: Value | null;
  bound: Bound | null;
  /** The key of "month" in "$50 per month". */
  rate: string | null;
  isName: boolean;
  /** True for a word that a paraphrase freely adds or omits. */
  isGeneric: boolean;
  /** A guess: the term follows an article, a preposition or a number. */
  isNoun: boolean;
  /** The preceding function word or term key, ignoring articles. Empty at the start of a clause. */
  lead: string;
  /** Counts the punctuation marks and conjunctions before the term. */
  segmentIndex: number;
  /** Counts those and the prepositions before the term. */
  phraseIndex: number;
}

export interface Clause {
  terms: Term[];
  /** For a clause such as "and should be repaired", the subject of the clause before it. */
  subjectTerms: Term[];
  isNegated: boolean;
  /** The key of the first term after the negation. */
  negatedKey: string | null;
  modality: Modality | null;
  /** The word that makes the clause a condition, such as "if" or "unless". */
  conditionWord: string | null;
}

export interface ParsedSentence {
  text: string;
  tokens: Token[];
  terms: Term[];
  keys: Set<string>;
  clauses: Clause[];
}

export interface TableCell {
  /** The cells of one row share this array, which holds them in column order. */
  row: Statement[];
  columnIndex: number;
  /** The column's header. */
  columnTerms: Term[];
  /** The keys of `columnTerms`, or the header's text if it has no term, as in "From". */
  columnKeys: string[];
  /** The subheading that the row is under. */
  sectionTerms: Term[];
  /** From the header, the row's label or a unit column. */
  units: string[];
  /** 1,000 in a table that is "in thousands". */
  scale: number;
}

/** A sentence or a table cell of a passage. */
export interface Statement extends ParsedSentence {
  passage: LabeledPassage;
  /** The sentence or the cell's whole row, relative to the passage. */
  span: TextSpan;
  /** The file name, heading, list introduction, row label and column header that apply. */
  labelTerms: Term[];
  labelKeys: Set<string>;
  /** The text that introduces a list item ("Tenant shall not:") or heads a table. */
  introduction: string | null;
  /** The question or negated title that heads the statement. Its terms are among `labelTerms`. */
  unassertedTitle: ParsedSentence | null;
  /** True when the start of the sentence, or the introduction of its list, precedes the passage. */
  isTruncated: boolean;
  cell: TableCell | null;
}

export type CellStatement = Statement & { cell: TableCell };

export function isCell(statement: Statement): statement is CellStatement {
  return statement.cell !== null;
}

export type ValueTerm = Term & { value: Value };

export function isValueTerm(term: Term): term is ValueTerm {
  return term.value !== null;
}

export function listSpecificTerms(terms: Term[]): Term[] {
  return terms.filter((term) => !term.isGeneric);
}

export function collectKeys(terms: Term[]): Set<string> {
  return new Set(terms.map((term) => term.key));
}

export function hasNegatedMainClause({ clauses }: ParsedSentence): boolean {
  return clauses.some((clause) => clause.isNegated && !clause.conditionWord);
}

export function mentionsKey(statement: Statement, key: string): boolean {
  return statement.keys.has(key) || statement.labelKeys.has(key);
}
