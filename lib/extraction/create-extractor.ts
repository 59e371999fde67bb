import { AbortError } from '@/lib/async/abort';

import { buildSegments, type LineBatch } from './build-segments';
import { ExtractionError } from './extraction-error';
import type { ExtractionStep, Extractor } from './extractor';
import { INPUT_LIMITS } from './input-limits';
import { FileReadError, openSourceFile, type SourceFile } from './source-file';

/** Parsers report malformed input with errors of any type. */
function convertParserError(error: unknown): unknown {
  const isKnown = [ExtractionError, AbortError, FileReadError].some(
    (type) => error instanceof type,
  );
  return isKnown ? error : new ExtractionError('corrupted', { cause: error });
}

/** Adds resumption, cancellation, the text limit and error conversion to a parser of pages. */
export function createPageExtractor(
  readSteps: (file: SourceFile) => AsyncIterable<ExtractionStep>,
): Extractor {
  return async function* extractFilePages(request) {
    const file = await openSourceFile(request);
    if (file.byteCount === 0) return;

    let pageIndex = 0;
    let textLength = 0;
    try {
      for await (const step of readSteps(file)) {
        textLength += step.page.text.length;
        if (textLength > INPUT_LIMITS.maxExtractedTextLength) {
          throw new ExtractionError('tooMuchText');
        }
        await file.yieldIfDue();
        if (pageIndex >= request.startPageIndex) yield step;
        pageIndex += 1;
      }
    } catch (error) {
      throw convertParserError(error);
    }
  };
}

/** Creates the extractor of a format that has no pages. */
export function createSegmentExtractor(
  readLines: (file: SourceFile) => AsyncIterable<LineBatch>,
): Extractor {
  return createPageExtractor((file) => buildSegments(readLines(file)));
}
