/** Selects the extractor. Stored in the database, so values are never renamed. */
export type FileFormat =
  | 'pdf'
  | 'docx'
  | 'doc'
  | 'odt'
  | 'spreadsheet'
  | 'csv'
  | 'pptx'
  | 'odp'
  | 'html'
  | 'epub'
  | 'markdown'
  | 'text'
  | 'json'
  | 'code'
  | 'image'
  | 'audio'
  | 'video';

export function isRecording(format: FileFormat): boolean {
  return format === 'audio' || format === 'video';
}

export function isSlideDeck(format: FileFormat): boolean {
  return format === 'pptx' || format === 'odp';
}
