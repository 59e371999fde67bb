import './install-missing-built-ins';

/* eslint-disable @typescript-eslint/no-require-imports -- These modules publish no declarations. */

// The implementations that React Native and Expo install at launch. Their own installers need the
// native layer, which the standalone VM does not have.
Object.assign(globalThis, { TextDecoder: require('expo/src/winter/TextDecoder').TextDecoder });
Object.assign(globalThis, {
  AbortController: require('abort-controller/dist/abort-controller').AbortController,
  AbortSignal: require('abort-controller/dist/abort-controller').AbortSignal,
  Blob: class {},
  DOMException: require('expo/src/winter/DOMException').DOMException,
  structuredClone: require('@ungap/structured-clone').default,
  URL: require('expo/src/winter/url').URL,
  URLSearchParams: require('expo/src/winter/url').URLSearchParams,
});
