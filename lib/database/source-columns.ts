// SQL fragments for the columns of a StoredSource, which `citations` and `run_sources` share.

const COLUMN_BY_PROPERTY = Object.entries({
  documentId: 'document_id',
  sha256: 'sha256',
  startOffset: 'start_offset',
  endOffset: 'end_offset',
  page: 'page',
  startSec: 'start_sec',
  endSec: 'end_sec',
  heading: 'heading',
});

export const SOURCE_COLUMN_NAMES = COLUMN_BY_PROPERTY.map(([, column]) => column).join(', ');

/** The column values, read from the `source` property of a `json_each` row. */
export const SOURCE_VALUES = COLUMN_BY_PROPERTY.map(
  ([property]) => `value ->> '$.source.${property}'`,
).join(', ');

/** Skips a `json_each` row whose document was deleted before the row could be saved. */
export const SOURCE_EXISTS = `value ->> '$.source.documentId' IN (SELECT id FROM documents)`;

/** The columns as the JSON of a StoredSource. */
export const SOURCE_JSON = `json_object(${COLUMN_BY_PROPERTY.map(
  ([property, column]) => `'${property}', ${column}`,
).join(', ')})`;
