import { createPageExtractor, createSegmentExtractor } from './create-extractor';
import type { ExtractionRequest, ExtractionStep, Extractor } from './extractor';
import type { FileFormat } from './file-format';

/** Parsers are large, so each one is evaluated on first use and not at launch. */
async function loadExtractor(format: FileFormat): Promise<Extractor> {
  switch (format) {
    case 'pdf':
      return (await import('./pdf/extract-pdf-pages')).extractPdfPages;
    case 'image':
      return (await import('./image/extract-image-pages')).extractImagePages;
    case 'audio':
    case 'video':
      return (await import('./recording/extract-recording-pages')).extractRecordingPages;
    case 'doc':
    case 'docx':
    case 'epub':
    case 'odp':
    case 'odt':
    case 'pptx':
    case 'spreadsheet':
      return createPageExtractor(
        (await import('./containers/read-container-pages')).readContainerPages,
      );
    case 'csv':
      return createSegmentExtractor((await import('./csv/read-csv-lines')).readCsvLines);
    case 'html':
      return createSegmentExtractor((await import('./html/read-html-lines')).readHtmlLines);
    case 'json':
      return createSegmentExtractor((await import('./json/read-json-lines')).readJsonLines);
    case 'markdown':
      return createSegmentExtractor(
        (await import('./markdown/read-markdown-lines')).readMarkdownLines,
      );
    case 'code':
      return createSegmentExtractor((await import('./text/read-code-lines')).readCodeLines);
    case 'text':
      return createSegmentExtractor(
        (await import('./text/read-plain-text-lines')).readPlainTextLines,
      );
  }
}

export async function* extractPages(
  format: FileFormat,
  request: ExtractionRequest,
): AsyncGenerator<ExtractionStep> {
  const extractFormatPages = await loadExtractor(format);
  yield* extractFormatPages(request);
}
