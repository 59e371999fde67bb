import type { LineBatch } from '@/lib/extraction/build-segments';
import { createLine } from '@/lib/extraction/page-builder';
import type { SourceFile } from '@/lib/extraction/source-file';

import { readTextLines } from './read-text-lines';

export async function* readCodeLines(file: SourceFile): AsyncGenerator<LineBatch> {
  for await (const { textLines, progress } of readTextLines(file)) {
    yield { lines: textLines.map((text) => createLine('code', text)), progress };
  }
}
