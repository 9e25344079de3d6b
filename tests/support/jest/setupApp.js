const { createObjectURL, revokeObjectURL } = require('node:url').URL;

const { cleanupAsync, configure } = require('@testing-library/react-native');
const { setLogLevel } = require('firebase/firestore');

const { resetNativeState } = require('../nativeState');

globalThis.IS_REACT_ACT_ENVIRONMENT = false;
configure({ asyncUtilTimeout: 30_000 });
// React captures a stack for each element, and Jest raises the limit to 100 frames.
Error.stackTraceLimit = 15;
// Tests cut the network on purpose, and the SDK logs each failed request.
setLogLevel('silent');

// A sheet looks for its scroll view's native node, which the test renderer does not have.
const logWarning = console.warn;
console.warn = (message, ...details) => {
  if (!String(message).includes('scrollable node handle')) logWarning(message, ...details);
};

// Expo's URL needs the native blob module; the in-memory file store uses Node's blob URLs.
Object.assign(URL, { createObjectURL, revokeObjectURL });

beforeEach(resetNativeState);
afterEach(cleanupAsync);
