import './install-phone-globals';

import { INPUT_GLOBAL_NAME, RESULT_MARKER, serializeAsAscii } from './hermes-protocol';

declare function print(line: string): void;

function describeError(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  const description = error.stack ?? error.message;
  return error.cause ? `${description}\nCaused by: ${describeError(error.cause)}` : description;
}

/**
 * The VM side of `runOnHermes`. An entry file imports this module first, because it installs the
 * globals that other modules read when they load.
 */
export function runHermesEntry<Input>(runMain: (input: Input) => unknown): void {
  Promise.resolve()
    .then(() => runMain(JSON.parse(Reflect.get(globalThis, INPUT_GLOBAL_NAME))))
    .then((result) => print(RESULT_MARKER + serializeAsAscii(result)))
    .catch((error: unknown) => print(describeError(error)));
}
