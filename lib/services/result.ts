/** The outcome of an operation whose failures are expected. Exceptions are reserved for defects. */
export type Result<Value, Reason extends string> =
  { kind: 'success'; value: Value } | { kind: 'failure'; reason: Reason };
