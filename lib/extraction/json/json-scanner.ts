// Bounds the length of a value's path.
const MAX_DEPTH = 200;
// A string or comment that is still open at this length is cut, which bounds memory and rescanning.
const MAX_TOKEN_LENGTH = 32_000;

// A string, a comment, a structural character, or a bare value. Each also matches when it is cut
// off by the end of the chunk.
const TOKEN =
  /"[^"\\]*(?:\\[^]?[^"\\]*)*"?|\/\/.*|\/\*[^*]*(?:\*(?!\/)[^*]*)*(?:\*\/)?|[{}[\]:,]|[^\s"{}[\]:,]+/g;
const ESCAPE_SEQUENCE = /\\(u[\dA-Fa-f]{4}|[^]?)|"$/g;
const OPENING_DELIMITER = /^("|\/[/*])/;

export interface JsonValue {
  /** Object keys and array indexes, from the root down. */
  path: (string | number)[];
  /** Counts the root values, of which a JSON Lines file has many. */
  rootIndex: number;
  /** A number keeps its spelling: JSON.parse would turn 18.0 into 18 and round long identifiers. */
  text: string;
}

function decodeToken(token: string): string {
  if (!token.startsWith('"')) return token;
  return token.slice(1).replace(ESCAPE_SEQUENCE, (_, sequence = '') => {
    if (sequence.length > 1) return String.fromCharCode(Number.parseInt(sequence.slice(1), 16));
    return /[bfnrt]/.test(sequence) ? ' ' : sequence;
  });
}

/** Returns the offset of the last space or escape sequence before the limit, so neither is cut. */
function findTokenSplitOffset(token: string): number {
  let offset = Math.max(
    ...[' ', '\\'].map((boundary) => token.lastIndexOf(boundary, MAX_TOKEN_LENGTH)),
  );
  while (token[offset - 1] === '\\') offset -= 1;
  return offset > MAX_TOKEN_LENGTH / 2 ? offset : MAX_TOKEN_LENGTH;
}

/** Creates a function that takes consecutive chunks of JSON and returns their scalar values. */
export function createJsonScanner(): (chunk: string, isLastChunk: boolean) => JsonValue[] {
  /** One entry per open container: an array's index, or an object's key (null before it is read). */
  const openKeys: (string | number | null)[] = [];
  let rootIndex = 0;
  let partialToken = '';

  function consumeToken(token: string): JsonValue[] {
    const lastIndex = openKeys.length - 1;
    const key = openKeys[lastIndex];
    if (token === '{' || token === '[') {
      openKeys.push(token === '[' ? 0 : null);
    } else if (token === '}' || token === ']') {
      openKeys.pop();
      if (openKeys.length === 0) rootIndex += 1;
    } else if (token === ',') {
      if (key !== undefined) openKeys[lastIndex] = typeof key === 'number' ? key + 1 : null;
    } else if (token !== ':' && !token.startsWith('/')) {
      const text = decodeToken(token);
      if (key !== null) {
        return [{ path: openKeys.map((openKey) => openKey ?? ''), rootIndex, text }];
      }
      openKeys[lastIndex] = text;
    }
    if (openKeys.length > MAX_DEPTH) {
      throw new RangeError(`JSON depth exceeds MAX_DEPTH ${MAX_DEPTH}`);
    }
    return [];
  }

  return (chunk, isLastChunk) => {
    const text = partialToken + chunk;
    const tokens: string[] = text.match(TOKEN) ?? [];
    const mayContinue = !isLastChunk && text.endsWith(tokens.at(-1) ?? '');
    partialToken = mayContinue ? (tokens.pop() ?? '') : '';
    if (partialToken.length > MAX_TOKEN_LENGTH) {
      const splitOffset = findTokenSplitOffset(partialToken);
      tokens.push(partialToken.slice(0, splitOffset));
      partialToken =
        (OPENING_DELIMITER.exec(partialToken)?.[0] ?? '') + partialToken.slice(splitOffset);
    }
    return tokens.flatMap(consumeToken);
  };
}
