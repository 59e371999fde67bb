import { listPages } from '@/lib/database/page-repository';
import type { LibraryDocument } from '@/lib/documents/document';
import type { StoredPage } from '@/lib/documents/page';
import type { SqlExecutor } from '@/lib/services/sqlite-driver';
import { sliceSpan } from '@/lib/text/text-span';

import { isReferenceHeading } from './reference-sections';

const PAGE_RANGE = { startPageIndex: 0, pageCount: 20 };

const HEADING_NUMBER =
  /^(?:(?:chapter|section|article|part|appendix) [\w.]+\W*|[\d.)]+\s+|[A-Z]{1,4}[.)]\s+)/i;
const HEADING_END = /(?: \(.*\))?[.:]?$/;
/** One to five words without digits or punctuation. */
const TOPIC = /^[^\s\d.,:;!?()|_]{3,}(?: [^\s\d.,:;!?()|_]+){0,4}$/;
const GENERIC_HEADING =
  /^(?:abstract|introduction|background|overview|summary|conclusions?|general|miscellaneous|other|notes?|preface|recitals|definitions|sheet|title)$|^(?:how|what|why|when|where|who) /i;

/** Returns the section headings of a document's first pages that can end the phrase "about …". */
export async function listTopics(
  executor: SqlExecutor,
  { id: documentId, sha256 }: LibraryDocument,
): Promise<string[]> {
  const pages = await listPages(executor, { documentId, sha256 }, PAGE_RANGE);
  const topics = pages
    .flatMap(listSectionHeadings)
    .map((heading) => heading.replace(HEADING_NUMBER, '').replace(HEADING_END, ''))
    .filter((topic) => TOPIC.test(topic) && !GENERIC_HEADING.test(topic))
    .filter((topic) => !isReferenceHeading(topic));
  return [...new Set(topics.map(toRunningCase))];
}

/** Returns the topics that more than half of `documents` have. */
export async function listSharedTopics(
  executor: SqlExecutor,
  documents: LibraryDocument[],
): Promise<string[]> {
  const topicLists = await Promise.all(documents.map((document) => listTopics(executor, document)));
  return [...new Set(topicLists.flat())].filter(
    (topic) => topicLists.filter((topics) => topics.includes(topic)).length > documents.length / 2,
  );
}

/** Leaves out the document's title, and headings with no text of their own. */
function listSectionHeadings({ pageIndex, lines, text }: StoredPage): string[] {
  return lines
    .filter((line, index) => {
      const isTitle =
        pageIndex === 0 && lines.findIndex(({ kind }) => kind === 'heading') === index;
      const hasText = index + 1 < lines.length && lines[index + 1].kind !== 'heading';
      return line.kind === 'heading' && hasText && !isTitle;
    })
    .map((line) => sliceSpan(text, line));
}

/** Lowers title case and all capitals, and keeps an acronym among other words. */
function toRunningCase(heading: string): string {
  if (heading === heading.toUpperCase()) return heading.toLowerCase();
  return heading.replace(/\b[A-Z][a-z]+\b/g, (word) => word.toLowerCase());
}
