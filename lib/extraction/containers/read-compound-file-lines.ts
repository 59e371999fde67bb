import { openCompoundFile } from '@/lib/extraction/archive/open-compound-file';
import type { LineBatch } from '@/lib/extraction/build-segments';
import { readDocLines } from '@/lib/extraction/doc/read-doc-lines';
import { openWordBinary } from '@/lib/extraction/doc/word-binary';
import { ExtractionError } from '@/lib/extraction/extraction-error';
import type { SourceFile } from '@/lib/extraction/source-file';

/** Reads the container of DOC, XLS and encrypted Office files, which its stream names identify. */
export async function* readCompoundFileLines(file: SourceFile): AsyncGenerator<LineBatch> {
  const findStream = openCompoundFile(await file.readBytes());
  if (findStream('EncryptedPackage')) throw new ExtractionError('passwordProtected');

  const documentStream = findStream('WordDocument');
  const workbookStream = findStream('Workbook') ?? findStream('Book');
  if (documentStream) {
    yield* readDocLines(file, openWordBinary(documentStream, findStream));
  } else if (workbookStream) {
    const { readXlsLines } = await import('@/lib/extraction/xls/read-xls-lines');
    yield* readXlsLines(file, workbookStream);
  } else {
    throw new Error('The compound file has no WordDocument or Workbook stream');
  }
}
