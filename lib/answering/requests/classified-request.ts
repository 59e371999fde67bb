import type { Location } from './parse-location';

interface RequestBase {
  /** The documents that the question names. Empty when it names none. */
  documentIds: string[];
}

export interface SearchRequest extends RequestBase {
  kind: 'search';
  /** The question without file names and request phrases, which no passage contains. */
  query: string;
}

export interface SummaryRequest extends RequestBase {
  kind: 'summary';
  /** A noun such as "lease" that stands for one document, though no file name has it. */
  genreNoun: string | null;
}

export interface ComparisonRequest extends RequestBase {
  kind: 'comparison';
  topic: string | null;
}

export interface LocationRequest extends RequestBase {
  kind: 'location';
  location: Location;
  topic: string | null;
}

export interface SectionRequest extends RequestBase {
  kind: 'section';
  /** "3" for "Summarize chapter 3". */
  sectionNumber: string;
}

export interface RowCountRequest extends RequestBase {
  kind: 'rowCount';
  /** True for "How many rows are overdue?", which asks for fewer than all rows. */
  hasCondition: boolean;
}

export type ClassifiedRequest =
  | SearchRequest
  | SummaryRequest
  | ComparisonRequest
  | LocationRequest
  | SectionRequest
  | RowCountRequest;
