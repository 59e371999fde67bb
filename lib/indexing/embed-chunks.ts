import type { Lexicon } from '@/lib/lexicon/lexicon';

import type { Chunk, EmbeddedChunk } from './chunk';
import { listDerivedTokens } from './derived-tokens';
import { embedStems, weighStems } from './embed-stems';
import { tokenizeText } from './tokenize';

const FILE_EXTENSION = /\.[^.]+$/;

/** Tokenizes and embeds `chunks` with one lexicon look-up. */
export async function embedChunks(
  lexicon: Pick<Lexicon, 'getEntries'>,
  fileName: string,
  chunks: Chunk[],
): Promise<EmbeddedChunk[]> {
  const stemLists = chunks.map((chunk) => tokenizeText(chunk.bodyText));
  const entries = await lexicon.getEntries(new Set(stemLists.flat()));
  return chunks.map((chunk, index) => ({
    chunk,
    tokens: stemLists[index].concat(
      listDerivedTokens(chunk.bodyText),
      listContextTokens(fileName, chunk),
    ),
    embedding: embedStems(weighStems(stemLists[index]), entries),
  }));
}

/** A chunk is also found by its document's title, its section and the columns of its table. */
function listContextTokens(fileName: string, { heading, tableHeader }: Chunk): string[] {
  const contextText = [fileName.replace(FILE_EXTENSION, ''), heading, tableHeader].join(' ');
  return tokenizeText(contextText).concat(listDerivedTokens(contextText));
}
