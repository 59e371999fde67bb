import { sliceSpan } from '@/lib/text/text-span';
import {
  extractFromMemory,
  type MemoryExtractionOptions,
} from '@/scripts/hermes/extract-from-memory';

type Content = string | Uint8Array;

export function extractSteps(
  fileName: string,
  content: Content,
  options?: MemoryExtractionOptions,
) {
  return extractFromMemory(fileName, Buffer.from(content), options);
}

export async function extractTestPages(
  fileName: string,
  content: Content,
  options?: MemoryExtractionOptions,
) {
  return (await extractSteps(fileName, content, options)).map(({ page }) => page);
}

/** Returns each line as `[kind, text]`. */
export async function extractLines(fileName: string, content: Content) {
  const pages = await extractTestPages(fileName, content);
  return pages.flatMap(({ text, lines }) =>
    lines.map((line) => [line.kind, sliceSpan(text, line)]),
  );
}

/** Returns the text of each line, or only of the lines of `lineKind`. */
export async function extractTexts(fileName: string, content: Content, lineKind?: string) {
  const lines = await extractLines(fileName, content);
  return lines.filter(([kind]) => !lineKind || kind === lineKind).map(([, text]) => text);
}

export function expectFailure(fileName: string, content: Content, reason: string) {
  return expect(extractSteps(fileName, content)).rejects.toMatchObject({ reason });
}
