import { deleteCitations, insertCitations } from '@/lib/database/citation-repository';
import { upsertMessage } from '@/lib/database/message-repository';
import { deleteRunDetail, insertRunDetail } from '@/lib/database/run-detail-repository';
import type { SqlExecutor } from '@/lib/services/sqlite-driver';

import type { StoredCitation, StoredMessage, StoredRunDetail } from './stored-answer';

export interface MessageRecord {
  message: StoredMessage;
  citations: StoredCitation[];
  runDetail: StoredRunDetail | null;
}

/** Writes a message with its citations and run detail, replacing any earlier version of them. */
export async function storeMessage(
  transaction: SqlExecutor,
  { message, citations, runDetail }: MessageRecord,
): Promise<void> {
  await upsertMessage(transaction, message);
  await deleteCitations(transaction, message.id);
  await deleteRunDetail(transaction, message.id);
  await insertCitations(transaction, citations);
  if (runDetail) await insertRunDetail(transaction, runDetail);
}
