import { TextDecoder } from 'node:util';

// Test set-up. Where `Buffer` exists, @exodus/bytes assumes Node's `TextDecoder`, and throws on
// import with the UTF-8-only one that jest-expo installs. Hermes has no `Buffer`.
Object.assign(globalThis, { TextDecoder });
