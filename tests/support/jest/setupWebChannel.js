// @firebase/webchannel-wrapper reads `self`, which Node does not define.
globalThis.self ??= globalThis;

// A closed Firebase client leaves its request timeouts and WebChannel's watchdog running. They are
// unreferenced so that Jest exits.
const LONG_TIMER_MS = 10_000;
globalThis.setTimeout = new Proxy(globalThis.setTimeout, {
  apply(target, thisArgument, args) {
    const timer = Reflect.apply(target, thisArgument, args);
    return args[1] >= LONG_TIMER_MS ? timer.unref() : timer;
  },
});

// The Firestore emulator closes keep-alive sockets that Node's fetch then reuses (UND_ERR_SOCKET).
const nodeFetch = globalThis.fetch;
globalThis.fetch = (input, init) => {
  const request = new Request(input, init);
  request.headers.set('connection', 'close');
  return nodeFetch(request);
};

// Transactions and count queries use XMLHttpRequest, which a device has and Node lacks.
globalThis.XMLHttpRequest = require('xhr2');
globalThis.XMLHttpRequest.nodejsSet({
  httpAgent: new (require('node:http').Agent)({ keepAlive: false }),
});
