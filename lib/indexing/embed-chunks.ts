import type { Lexicon } from '@/lib/lexicon/lexicon';

import type { Chunk, EmbeddedChunk } from './chunk';
import { listIndexTokens } from './derived-tokens';
import { embedStems, weighStems } from './embed-stems';

const FILE_EXTENSION = /\.[^.]+$/;

/** Tokenizes and embeds `chunks` with one lexicon look-up. */
export async function embedChunks(
  lexicon: Pick<Lexicon, 'getEntries'>,
  fileName: string,
  chunks: Chunk[],
): Promise<EmbeddedChunk[]> {
  const title = fileName.replace(FILE_EXTENSION, '');
  // A chunk is also found by its document's title, its section and the columns of its table.
  const tokenLists = chunks.map(({ bodyText, heading, tableHeader }) =>
    listIndexTokens([bodyText, title, heading, tableHeader].join(' ')),
  );
  const distinctTokens = new Set<string>();
  for (const tokens of tokenLists) tokens.forEach((token) => distinctTokens.add(token));
  const entries = await lexicon.getEntries(distinctTokens);
  return chunks.map((chunk, index) => ({
    chunk,
    tokens: tokenLists[index],
    embedding: embedStems(weighStems(tokenLists[index]), entries),
  }));
}
