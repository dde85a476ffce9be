jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('expo-keep-awake', () => {
  const tags = new Set();
  return {
    tags,
    activateKeepAwakeAsync: async (tag) => void tags.add(tag),
    deactivateKeepAwake: async (tag) => void tags.delete(tag),
  };
});
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

// Nothing is laid out here, so lists are told that they have a phone's room.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(800),
    measureFirstChildLayout: box(800),
    measureItemLayout: box(40),
  };
});

// React Native's own runs from its scheduler, in the background too. Jest's fake timers can drive this one.
global.requestIdleCallback = (callback) => setImmediate(callback);
