/** The global through which an entry receives its input, because the VM cannot read files. */
export const INPUT_GLOBAL_NAME = 'hermesInputJson';

/** Prefixes the result line. The VM exits with code 0 even if a promise rejects or never settles. */
export const RESULT_MARKER = 'HERMES_RESULT ';

/** Escapes non-ASCII characters, so that the result does not depend on the console's encoding. */
export function serializeAsAscii(value: unknown): string {
  return JSON.stringify(value ?? null).replace(
    /[\u007f-\uffff]/g,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}
