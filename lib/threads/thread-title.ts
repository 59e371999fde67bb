import { shortenText } from './shorten-text';

export const MAX_THREAD_TITLE_LENGTH = 60;

/** The first pattern that matches is replaced, which leaves the subject of the question. */
const TITLE_REWRITES: [pattern: RegExp, replacement: string][] = [
  [/^summari[sz]e (.+?)(?:\.[a-z][a-z\d]{1,4})?$/i, 'Summary of $1'],
  [/^compare /i, 'Comparing '],
  [/^what do(?:es)? .{1,80} say about (?:the )?/i, ''],
  [/^(?:what(?: is| are| was| were|['’]?s)|tell me about) (?:the|my|our) (?!.* about$)/i, ''],
];

/** Titles a thread after its first question, without a model call. */
export function createThreadTitle(question: string): string {
  const line = question.replace(/\s+/g, ' ').trim();
  const phrase = line.replace(/ ?[?.!。？]{1,5}$/, '') || line;
  const rewrite = TITLE_REWRITES.find(([pattern]) => pattern.test(phrase));
  const subject = rewrite ? phrase.replace(...rewrite) : phrase;
  // A word such as "iPhone" or "pH" keeps its own letter case.
  const title = subject.replace(/^[a-z](?![A-Z])/, (letter) => letter.toUpperCase());
  return normalizeThreadTitle(title);
}

export function normalizeThreadTitle(title: string): string {
  return shortenText(title, MAX_THREAD_TITLE_LENGTH);
}
