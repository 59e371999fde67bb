export type VerificationStatus = 'verified' | 'unverified' | 'notChecked';

export type UnsupportedReason =
  | 'noEvidence'
  | 'lowCoverage'
  | 'quantityNotFound'
  | 'nameNotFound'
  | 'quantityMismatch'
  | 'nameMismatch'
  | 'tableCellMismatch'
  | 'termSwapped'
  | 'negationMismatch'
  | 'modalityMismatch'
  | 'comparatorMismatch'
  | 'conditionDropped'
  | 'antonymMismatch'
  | 'wordReplaced'
  | 'addedClaim'
  | 'roleReversed'
  | 'sourceMismatch'
  | 'questionMismatch'
  | 'answerMismatch'
  | 'modelRejected';

export interface Finding {
  reason: UnsupportedReason;
  /** The words of the answer sentence that failed. Never source text, because it is stored. */
  excerpt: string | null;
}

export type NotCheckedReason =
  'timeout' | 'cancelled' | 'modelFailed' | 'unparsableReply' | 'unsupportedLanguage' | 'quoted';

export type SentenceCheck =
  | { status: 'supported' }
  | { status: 'unsupported'; findings: Finding[] }
  | { status: 'notChecked'; reason: NotCheckedReason };
