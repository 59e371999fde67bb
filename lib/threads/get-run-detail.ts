import { listRunDetails } from '@/lib/database/run-detail-repository';
import { getSourceDocuments, readSpanTexts } from '@/lib/database/source-text-repository';
import type { AppContext } from '@/lib/runtime/app-context';

import type { RunDetail } from './message';
import { resolveSource } from './resolve-source';

/** For an abstention, `passages` are the closest ones. Returns null for an unfinished answer. */
export async function getRunDetail(
  { database }: AppContext,
  messageId: string,
): Promise<RunDetail | null> {
  const [storedDetail] = await listRunDetails(database, [messageId]);
  if (!storedDetail) return null;

  const { warnings, passages, ...detail } = storedDetail;
  const spans = passages.flatMap(({ source }) => source ?? []);
  const documentIds = spans.map(({ documentId }) => documentId);
  const documents = await getSourceDocuments(database, documentIds);
  const texts = await readSpanTexts(database, spans);
  return {
    ...detail,
    passages: passages.map((passage) => {
      const source = resolveSource(passage.source, documents);
      const text = passage.source && texts[spans.indexOf(passage.source)];
      return { ...passage, source: source && { ...source, text: text ?? '' } };
    }),
  };
}
