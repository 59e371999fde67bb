import { listDocuments } from '@/lib/database/document-repository';
import { listPages } from '@/lib/database/page-repository';
import type { LibraryDocument } from '@/lib/documents/document';
import { getIndexTableName } from '@/lib/indexing/library-index';
import { listLibraries } from '@/lib/libraries/library-operations';
import type { AppContext } from '@/lib/runtime/app-context';

interface ChunkRow {
  sha256: string;
  ordinal: number;
  text: string;
}

/** The invariants of an idle runtime: a sound database, whole documents and no orphan files. */
export async function expectConsistentStorage(context: AppContext) {
  const { database, services } = context;
  expect(await database.selectRows('PRAGMA integrity_check')).toEqual([{ integrity_check: 'ok' }]);
  expect(await database.selectRows('PRAGMA foreign_key_check')).toEqual([]);
  expect(await database.selectRows('SELECT * FROM index_jobs')).toEqual([]);
  expect(await database.selectRows(`SELECT id FROM messages WHERE status = 'pending'`)).toEqual([]);

  const filePaths: string[] = [];
  for (const library of await listLibraries(context)) {
    await expectIndexToMatchChunks(context, library.id);
    for (const document of await listDocuments(database, library.id)) {
      await expectWholeOrNotIndexed(context, document);
      expect(await services.fileStore.hashFile(document.filePath)).toBe(document.sha256);
      filePaths.push(document.filePath);
    }
  }
  expect((await services.fileStore.listFiles()).sort()).toEqual(filePaths.sort());
}

/** The text that search can find in the document. */
export async function readSearchableText(context: AppContext, documentId: string) {
  const chunks = await selectChunks(context, 'live_chunks', documentId);
  return chunks.map((chunk) => chunk.text).join('\n');
}

async function expectIndexToMatchChunks({ database }: AppContext, libraryId: string) {
  const indexRows = await database.selectRows(
    `SELECT rowid AS row_id FROM ${getIndexTableName(libraryId)} ORDER BY rowid`,
  );
  const chunkRows = await database.selectRows(
    'SELECT row_id FROM live_chunks WHERE library_id = ? ORDER BY row_id',
    [libraryId],
  );
  expect(indexRows).toEqual(chunkRows);
}

async function expectWholeOrNotIndexed(context: AppContext, document: LibraryDocument) {
  const { id: documentId, sha256 } = document;
  const chunks = await selectChunks(context, 'chunks', documentId);
  expect(document.status).toBe(chunks.length > 0 ? 'ready' : 'failed');
  if (chunks.length === 0) return;

  expect(await selectChunks(context, 'live_chunks', documentId)).toEqual(chunks);
  expect(chunks).toMatchObject(chunks.map((_, ordinal) => ({ ordinal, sha256 })));
  const range = { startPageIndex: 0, pageCount: 1_000_000 };
  const pages = await listPages(context.database, { documentId, sha256 }, range);
  const chunkWords = new Set(listWords(chunks));
  expect(listWords(pages).filter((word) => !chunkWords.has(word))).toEqual([]);
}

function selectChunks({ database }: AppContext, table: string, documentId: string) {
  return database.selectRows<ChunkRow>(
    `SELECT sha256, ordinal, text FROM ${table} WHERE document_id = ? ORDER BY row_id`,
    [documentId],
  );
}

function listWords(items: { text: string }[]) {
  return items.flatMap((item) => item.text.match(/\S+/g) ?? []);
}
