// The decoder that Expo gives the app on the phone. It has to be in place before fflate loads.
// eslint-disable-next-line @typescript-eslint/no-require-imports
Object.assign(globalThis, { TextDecoder: require('expo/src/winter/TextDecoder').TextDecoder });
