import { Parser } from 'htmlparser2';

import type { LineBatch } from '@/lib/extraction/build-segments';
import type { LineDraft } from '@/lib/extraction/page-builder';
import type { SourceFile } from '@/lib/extraction/source-file';
import { readText, type TextChunk } from '@/lib/extraction/text/read-text';

import { HtmlLineWriter, type HtmlOptions } from './html-line-writer';

function createParser(writer: HtmlLineWriter): Parser {
  return new Parser(
    {
      onopentag: (name, attributes) => writer.openElement(name, attributes),
      ontext: (text) => writer.appendText(text),
      onclosetag: (name) => writer.closeElement(name),
      onend: () => writer.endLine(),
    },
    // In XHTML, `<title/>` and `<script/>` would otherwise absorb the rest of the page.
    { recognizeSelfClosing: true },
  );
}

export function convertHtml(html: string): LineDraft[] {
  const writer = new HtmlLineWriter();
  createParser(writer).end(html);
  return writer.takeLines();
}

export async function* convertHtmlChunks(
  chunks: AsyncIterable<TextChunk>,
  options?: HtmlOptions,
): AsyncGenerator<LineBatch> {
  const writer = new HtmlLineWriter(options);
  const parser = createParser(writer);
  for await (const { text, progress } of chunks) {
    parser.write(text);
    yield { lines: writer.takeLines(), progress };
  }
  parser.end();
  yield { lines: writer.takeLines(), progress: 1 };
}

export function readHtmlLines(file: SourceFile): AsyncGenerator<LineBatch> {
  return convertHtmlChunks(readText(file));
}
