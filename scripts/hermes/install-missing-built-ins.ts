// The standalone VM is Hermes 0.12, which is older than the Hermes in React Native. This module
// defines built-ins that the phone's engine has natively. It must define none that the phone lacks.

function defineMissing(target: object, properties: Record<string, unknown>): void {
  for (const [name, value] of Object.entries(properties)) {
    if (!(name in target)) {
      Object.defineProperty(target, name, { value, configurable: true, writable: true });
    }
  }
}

function getElementAt<Element>(this: ArrayLike<Element>, index: number): Element | undefined {
  return this[index < 0 ? this.length + index : index];
}

const typedArrayPrototype = Object.getPrototypeOf(Uint8Array.prototype);
for (const prototype of [Array.prototype, String.prototype, typedArrayPrototype]) {
  defineMissing(prototype, { at: getElementAt });
}

defineMissing(Array.prototype, {
  toReversed(this: unknown[]) {
    return this.slice().reverse();
  },
  toSpliced(this: unknown[], ...spliceArguments: [number, number, ...unknown[]]) {
    const copy = this.slice();
    copy.splice(...spliceArguments);
    return copy;
  },
  with(this: unknown[], index: number, value: unknown) {
    return this.toSpliced(index, 1, value);
  },
});

defineMissing(Promise, {
  try: (callback: (...values: unknown[]) => unknown, ...values: unknown[]) =>
    new Promise((resolve) => resolve(callback(...values))),
  withResolvers() {
    let resolvers = {};
    const promise = new Promise((resolve, reject) => (resolvers = { resolve, reject }));
    return { promise, ...resolvers };
  },
  allSettled: (promises: Iterable<unknown>) =>
    Promise.all(
      Array.from(promises, (promise) =>
        Promise.resolve(promise).then(
          (value) => ({ status: 'fulfilled', value }),
          (reason) => ({ status: 'rejected', reason }),
        ),
      ),
    ),
});

defineMissing(Symbol, { asyncIterator: Symbol.for('Symbol.asyncIterator') });

defineMissing(globalThis, {
  TextEncoder: class {
    encode(text = ''): Uint8Array {
      return Uint8Array.from(unescape(encodeURIComponent(text)), (byte) => byte.charCodeAt(0));
    }
  },
  window: globalThis,
  self: globalThis,
  navigator: { product: 'ReactNative' },
  performance: { now: Date.now },
  queueMicrotask: (callback: () => void) => Promise.resolve().then(callback),
});
