import { MAX_QUESTION_LENGTH } from '@/lib/answering/question-request';
import type { Result } from '@/lib/services/result';

const LINK_ACTIONS = ['ask', 'search', 'summarize', 'import', 'library'] as const;

export type LinkAction = (typeof LINK_ACTIONS)[number];

/** Any app can send a link, so it has no field for a mode, a route, a plan or a file path. */
export interface Link {
  action: LinkAction;
  /** The question or the search terms. */
  queryText: string | null;
  /** A library's name or identifier. */
  libraryReference: string | null;
  /** An imported document's file name or identifier. Set only for `summarize`. */
  documentReference: string | null;
}

export type LinkFailureReason = 'malformedLink' | 'textTooLong';

// Links have no fragment, so an unescaped "#", as in "clause #4", stays in the query string.
const LINK_PATTERN = /^ibid:\/*([a-z]*)\/?(?:\?(.*))?$/is;

/** Succeeds with null for a bare `ibid://`, which only opens the app. */
export function parseLink(url: string): Result<Link | null, LinkFailureReason> {
  const match = LINK_PATTERN.exec(url.trim());
  if (!match) return { kind: 'failure', reason: 'malformedLink' };

  const [, actionName, queryString = ''] = match;
  if (actionName === '' && queryString === '') return { kind: 'success', value: null };

  const action = LINK_ACTIONS.find((name) => name === actionName.toLowerCase());
  if (!action) return { kind: 'failure', reason: 'malformedLink' };

  const parameters = new URLSearchParams(queryString);
  const queryText = readParameter(parameters, 'q');
  if (queryText !== null && queryText.length > MAX_QUESTION_LENGTH) {
    return { kind: 'failure', reason: 'textTooLong' };
  }
  const libraryReference = readParameter(parameters, 'library');
  const documentReference = action === 'summarize' ? readParameter(parameters, 'document') : null;
  return { kind: 'success', value: { action, queryText, libraryReference, documentReference } };
}

/** Returns null for an absent or blank parameter. Control characters become spaces. */
function readParameter(parameters: URLSearchParams, name: string): string | null {
  const value = parameters.get(name) ?? '';
  return value.replace(/\p{Cc}+/gu, ' ').trim() || null;
}
