import { MAX_LIBRARY_NAME_LENGTH } from '@/lib/libraries/library';

/** Quotes a name from a link, shortened so that another app cannot fill the screen with its text. */
export function quoteReference(reference: string | null): string {
  const characters = [...(reference ?? '')];
  const ellipsis = characters.length > MAX_LIBRARY_NAME_LENGTH ? '…' : '';
  return `“${characters.slice(0, MAX_LIBRARY_NAME_LENGTH).join('')}${ellipsis}”`;
}
