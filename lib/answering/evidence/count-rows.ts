import { createDraft, type AnswerDraft } from '@/lib/answering/run/answer-draft';
import type { AnswerRun } from '@/lib/answering/run/answer-run';
import type { DocumentSpan, LibraryDocument } from '@/lib/documents/document';
import type { SqlExecutor } from '@/lib/services/sqlite-driver';
import type { AnswerBlock } from '@/lib/threads/message';
import { shiftSpan, sliceSpan } from '@/lib/text/text-span';

import { createDocumentHeading, labelPassage, type EvidencePassage } from './evidence';
import { readAllPages } from './read-all-pages';
import { findPassagesAtSpans } from './search-documents';

interface Table {
  headerText: string | null;
  /** Null until the table has a row. */
  firstRow: DocumentSpan | null;
  rowCount: number;
}

/**
 * Counts the rows of every table in the run's spreadsheets and CSV files, from their whole text.
 * Returns null when there are none: other formats' tables can break across pages or slides.
 */
export async function countRows(run: AnswerRun): Promise<AnswerDraft | null> {
  const blocks: AnswerBlock[] = [];
  const passages: EvidencePassage[] = [];
  for (const document of run.searchableDocuments) {
    if (document.format !== 'csv' && document.format !== 'spreadsheet') continue;
    const counts: AnswerBlock[] = [];
    for (const { firstRow, rowCount } of await listTables(run.context.database, document)) {
      const [passage] = await findPassagesAtSpans(run, firstRow ? [firstRow] : []);
      if (!passage) continue;
      const labeledPassage = labelPassage(passage, passages.length);
      passages.push(labeledPassage);
      counts.push({ kind: 'rowCount', rowCount, label: labeledPassage.label });
    }
    if (counts.length > 0) blocks.push(createDocumentHeading(document), ...counts);
  }
  if (blocks.length === 0) return null;
  return createDraft({ blocks, passages, quality: 'strong', isRankedByScore: false });
}

async function listTables(executor: SqlExecutor, document: LibraryDocument): Promise<Table[]> {
  const revision = { documentId: document.id, sha256: document.sha256 };
  const tables: Table[] = [];
  let table: Table | null = null;
  for await (const page of readAllPages(executor, document)) {
    for (const line of page.lines) {
      if (line.kind !== 'tableHeader' && line.kind !== 'tableRow') {
        table = null;
        continue;
      }
      const headerText = line.kind === 'tableHeader' ? sliceSpan(page.text, line) : null;
      // A table that continues on the next page repeats its header there.
      if (!table || (headerText !== null && headerText !== table.headerText)) {
        table = { headerText, firstRow: null, rowCount: 0 };
        tables.push(table);
      }
      if (headerText !== null) continue;
      table.firstRow ??= { ...revision, ...shiftSpan(line, page.startOffset) };
      table.rowCount++;
    }
  }
  return tables;
}
