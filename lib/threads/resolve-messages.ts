import { listCitations } from '@/lib/database/citation-repository';
import { listRunWarnings } from '@/lib/database/run-detail-repository';
import {
  getSourceDocuments,
  readSpanTexts,
  type SourceDocument,
} from '@/lib/database/source-text-repository';
import type { SqlExecutor } from '@/lib/services/sqlite-driver';

import { listCitedLabels, listSentences } from './answer-blocks';
import { formatAnswerText } from './format-answer-text';
import type { AnswerBlock, AnswerMessage, AnswerWarning, Message } from './message';
import { resolveSource } from './resolve-source';
import type { StoredBlock, StoredMessage, StoredSource, StoredWarning } from './stored-answer';

type Documents = Map<string, SourceDocument>;

interface RelatedRows {
  /** By message identifier and label, joined with a space. */
  sources: Map<string, StoredSource>;
  warnings: Map<string, StoredWarning[]>;
  documents: Documents;
}

/** Adds sources, file names and quoted text. Runs four queries for any number of messages. */
export async function resolveMessages(
  executor: SqlExecutor,
  storedMessages: StoredMessage[],
): Promise<Message[]> {
  const rows = await loadRelatedRows(executor, storedMessages);
  const messages = storedMessages.map((message) => resolveMessage(message, rows));
  const answers = messages.filter((message) => message.role === 'assistant');
  await fillQuoteTexts(executor, answers);
  for (const answer of answers) answer.text = formatAnswerText(answer);
  return messages;
}

async function loadRelatedRows(
  executor: SqlExecutor,
  messages: StoredMessage[],
): Promise<RelatedRows> {
  const messageIds = messages.map(({ id }) => id);
  const citations = await listCitations(executor, messageIds);
  const warnings = await listRunWarnings(executor, messageIds);
  const blocks = messages.flatMap(({ content }) => content.blocks);
  const documents = await getSourceDocuments(executor, [
    ...citations.map(({ source }) => source.documentId),
    ...blocks.flatMap((block) => ('documentId' in block ? (block.documentId ?? []) : [])),
    ...[...warnings.values()]
      .flat()
      .flatMap((warning) => ('documentIds' in warning ? warning.documentIds : [])),
  ]);
  const sources = new Map(
    citations.map(({ messageId, label, source }) => [`${messageId} ${label}`, source]),
  );
  return { sources, warnings, documents };
}

function resolveMessage(message: StoredMessage, rows: RelatedRows): Message {
  const { role, status, route, verification, content, ...common } = message;
  if (role === 'user') return { ...common, role };
  return {
    ...common,
    role,
    status,
    route,
    verification,
    abstention: content.abstention,
    coverage: content.coverage,
    blocks: content.blocks.map((block) => resolveBlock(block, rows.documents)),
    citations: listCitedLabels(content.blocks).map((label) => ({
      label,
      source: resolveSource(rows.sources.get(`${message.id} ${label}`) ?? null, rows.documents),
    })),
    warnings: (rows.warnings.get(message.id) ?? []).flatMap(
      (warning) => resolveWarning(warning, rows.documents) ?? [],
    ),
  };
}

function resolveBlock(block: StoredBlock, documents: Documents): AnswerBlock {
  if (block.kind !== 'documentHeading') return block;
  const { kind, documentId } = block;
  const document = documentId && documents.get(documentId);
  if (!document) return { kind, document: null };
  return { kind, document: { documentId, fileName: document.fileName, format: document.format } };
}

/** Returns null once every document that the warning names is deleted. */
function resolveWarning(warning: StoredWarning, documents: Documents): AnswerWarning | null {
  if (!('documentIds' in warning)) return warning;
  const fileNames = warning.documentIds.flatMap((id) => documents.get(id)?.fileName ?? []);
  return fileNames.length > 0 ? { kind: warning.kind, fileNames } : null;
}

async function fillQuoteTexts(executor: SqlExecutor, answers: AnswerMessage[]): Promise<void> {
  const quotes = answers.flatMap(({ blocks, citations }) =>
    listSentences(blocks.filter(({ kind }) => kind === 'quote')).flatMap((sentence) => {
      const [{ label, supportSpan }] = sentence.citations;
      const source = citations.find((citation) => citation.label === label)?.source;
      return source ? [{ sentence, span: { ...source, ...supportSpan } }] : [];
    }),
  );
  const spans = quotes.map(({ span }) => span);
  const texts = await readSpanTexts(executor, spans);
  quotes.forEach(({ sentence }, index) => {
    sentence.text = texts[index] ?? '';
  });
}
