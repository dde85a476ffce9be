import { fromByteArray } from 'base64-js';

// The decoder that Expo gives the app on the phone. It has to be in place before fflate loads.
// eslint-disable-next-line @typescript-eslint/no-require-imports
Object.assign(globalThis, { TextDecoder: require('expo/src/winter/TextDecoder').TextDecoder });

// The Hermes that the app ships has this, and 0.12 does not.
globalThis.btoa ??= (text) => fromByteArray(Uint8Array.from(text, (unit) => unit.charCodeAt(0)));
