// Built-ins that pdf.js uses and that Hermes or Node 20 lacks. Import this before `unpdf/pdfjs`.

function defineIfMissing(target: object, name: string, value: unknown): void {
  if (name in target) return;
  Object.defineProperty(target, name, { value, configurable: true, writable: true });
}

function findValue<Value>(
  this: Iterable<Value>,
  predicate: (value: Value) => boolean,
): Value | undefined {
  return Array.from(this).find(predicate);
}

function copyToFixedLength(this: ArrayBuffer, byteLength: number): ArrayBuffer {
  return this.slice(0, byteLength);
}

const iteratorPrototype = Object.getPrototypeOf(Object.getPrototypeOf([][Symbol.iterator]()));
defineIfMissing(
  globalThis,
  'Iterator',
  Object.assign(function Iterator() {}, { prototype: iteratorPrototype }),
);
defineIfMissing(iteratorPrototype, 'find', findValue);
defineIfMissing(ArrayBuffer.prototype, 'transferToFixedLength', copyToFixedLength);

// pdf.js passes null as `options`, on which Expo's structuredClone throws.
const cloneValue = globalThis.structuredClone;
globalThis.structuredClone = (value, options) => cloneValue(value, options ?? undefined);
