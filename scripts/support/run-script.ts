/** Invalid arguments or input. Its message is printed without a stack trace. */
export class UsageError extends Error {}

/** Runs a script's entry function and converts a rejection into exit code 1. */
export function runScript(runMain: () => Promise<void>): void {
  runMain().catch((error: unknown) => {
    // Node's argument and file system errors carry a `code` and a complete message.
    const isExpected = error instanceof UsageError || (error instanceof Error && 'code' in error);
    console.error(isExpected ? error.message : error);
    process.exitCode = 1;
  });
}
