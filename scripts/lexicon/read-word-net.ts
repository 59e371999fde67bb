import { readFileSync } from 'node:fs';
import path from 'node:path';

const PARTS_OF_SPEECH = { n: 'noun', v: 'verb', a: 'adj', r: 'adv' };
// WordNet lists senses by frequency. Later ones link words that few readers would relate.
const MAX_SENSE_COUNT = 3;
// Hypernym, similar-to, derivationally related form and pertainym.
const FOLLOWED_POINTER_SYMBOLS = new Set(['@', '&', '+', '\\']);
const INSTANCE_POINTER_SYMBOL = '@i';
const POINTER_FIELD_COUNT = 4;

interface Pointer {
  symbol: string;
  synsetId: string;
  /** 1-based indexes into the words of each synset. Both are 0 when whole synsets are linked. */
  sourceWordNumber: number;
  targetWordNumber: number;
}

interface Synset {
  words: string[];
  pointers: Pointer[];
}

export interface WordNet {
  /** The synonyms, hypernyms and derived forms of each word's most common senses. */
  neighborsByWord: Map<string, string[]>;
  /** The words that mainly name one place or person: "France", but not "turkey". */
  names: Set<string>;
}

export function readWordNet(packageDirectory: string): WordNet {
  const synsets = readSynsets(packageDirectory);
  const neighborsByWord = new Map<string, string[]>();
  const names = new Set<string>();
  const commonWords = new Set<string>();
  for (const [code, partOfSpeech] of Object.entries(PARTS_OF_SPEECH)) {
    for (const fields of readRecords(packageDirectory, `index.${partOfSpeech}`)) {
      const [word, , senseCount] = fields;
      const senses = fields
        .slice(-Number(senseCount))
        .slice(0, MAX_SENSE_COUNT)
        .flatMap((offset) => synsets.get(code + offset) ?? []);
      const neighbors = senses.flatMap((sense) => listNeighbors(word, sense, synsets));
      neighborsByWord.set(word, [...new Set([...(neighborsByWord.get(word) ?? []), ...neighbors])]);

      const isName = senses[0].pointers.some(({ symbol }) => symbol === INSTANCE_POINTER_SYMBOL);
      (isName ? names : commonWords).add(word);
    }
  }
  for (const word of commonWords) names.delete(word);
  return { neighborsByWord, names };
}

function listNeighbors(
  word: string,
  { words, pointers }: Synset,
  synsets: Map<string, Synset>,
): string[] {
  const linkedWords = pointers
    .filter((pointer) => FOLLOWED_POINTER_SYMBOLS.has(pointer.symbol))
    .flatMap((pointer) => {
      const targetWords = synsets.get(pointer.synsetId)?.words ?? [];
      if (pointer.sourceWordNumber === 0) return targetWords;
      const isFromWord = words[pointer.sourceWordNumber - 1] === word;
      return isFromWord ? [targetWords[pointer.targetWordNumber - 1]] : [];
    });
  return [...words, ...linkedWords].filter((neighbor) => neighbor !== word);
}

function readSynsets(packageDirectory: string): Map<string, Synset> {
  const synsets = new Map<string, Synset>();
  for (const [code, partOfSpeech] of Object.entries(PARTS_OF_SPEECH)) {
    for (const fields of readRecords(packageDirectory, `data.${partOfSpeech}`)) {
      synsets.set(code + fields[0], parseSynset(fields));
    }
  }
  return synsets;
}

/** Parses `offset file type wordCount (word id)… pointerCount (symbol offset type numbers)…`. */
function parseSynset([, , , hexWordCount, ...fields]: string[]): Synset {
  const wordCount = parseInt(hexWordCount, 16);
  // An adjective can end in a syntactic marker, as in "galore(ip)".
  const words = Array.from({ length: wordCount }, (_, index) =>
    fields[2 * index].toLowerCase().replace(/\(\w+\)$/, ''),
  );
  const [pointerCount, ...pointerFields] = fields.slice(2 * wordCount);
  const pointers = Array.from({ length: Number(pointerCount) }, (_, index) =>
    parsePointer(pointerFields.slice(POINTER_FIELD_COUNT * index)),
  );
  return { words, pointers };
}

function parsePointer([symbol, offset, code, hexWordNumbers]: string[]): Pointer {
  return {
    symbol,
    synsetId: code + offset,
    sourceWordNumber: parseInt(hexWordNumbers.slice(0, 2), 16),
    targetWordNumber: parseInt(hexWordNumbers.slice(2), 16),
  };
}

/** Returns the fields of each line. The indented lines at the top of a file are its license. */
function readRecords(packageDirectory: string, fileName: string): string[][] {
  return readFileSync(path.join(packageDirectory, 'dict', fileName), 'utf8')
    .split('\n')
    .filter((line) => /^\S/.test(line))
    .map((line) => line.trim().split(' '));
}
