import { CFB } from '@e965/xlsx';

import type { LineBatch } from '@/lib/extraction/build-segments';
import { readDocLines } from '@/lib/extraction/doc/read-doc-lines';
import { openWordBinary } from '@/lib/extraction/doc/word-binary';
import { ExtractionError } from '@/lib/extraction/extraction-error';
import type { SourceFile } from '@/lib/extraction/source-file';
import { readLegacyWorkbookLines } from '@/lib/extraction/spreadsheet/read-legacy-workbook-lines';

/** Reads the container of DOC, XLS and encrypted Office files, which its stream names identify. */
export async function* readCompoundFileLines(file: SourceFile): AsyncGenerator<LineBatch> {
  const bytes = await file.readBytes();
  const container = CFB.parse(bytes);

  /** The leading slash excludes the streams of embedded documents. */
  function findStream(name: string): Uint8Array | undefined {
    const content = CFB.find(container, `/${name}`)?.content;
    return content && new Uint8Array(content);
  }

  if (findStream('EncryptedPackage')) throw new ExtractionError('passwordProtected');
  if (findStream('WordDocument')) yield* readDocLines(file, openWordBinary(findStream));
  else yield* readLegacyWorkbookLines(file, bytes);
}
