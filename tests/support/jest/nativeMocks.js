// Only native modules are mocked. Their state is in ../nativeState.ts, where tests can change it.
require('react-native-gesture-handler/jestSetup');

// The preset's is a mock function, which records each of React's millions of calls.
globalThis.performance.now = Date.now;

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('@react-native-community/netinfo', () => require('../nativeState').netInfoMock);
jest.mock('expo-secure-store', () => require('../nativeState').secureStoreMock);
jest.mock('expo-localization', () => require('../nativeState').localizationMock);
jest.mock('expo-clipboard', () => require('../nativeState').clipboardMock);
jest.mock('expo-image-picker', () => require('../imageMocks').imagePickerMock);
jest.mock('expo-image-manipulator', () => require('../imageMocks').imageManipulatorMock);
jest.mock('expo-font', () => ({ useFonts: () => [true, null], isLoaded: () => true }));
jest.mock('expo-crypto', () => {
  const { createHash, randomUUID } = require('node:crypto');
  return {
    randomUUID,
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    digestStringAsync: async (algorithm, text) => createHash(algorithm).update(text).digest('hex'),
  };
});

// expo-linking and React Native's `Linking` run as they do in a release, over these native modules.
jest.unmock('react-native/Libraries/Linking/Linking');
jest.mock('react-native/Libraries/Linking/NativeLinkingManager', () => ({
  addListener() {},
  removeListeners() {},
  openURL: async () => {},
}));
jest.mock(
  '../../../node_modules/expo-linking/build/ExpoLinking',
  () => require('../nativeState').linkingMock,
);

// Jest computes no layout, so FlashList gets a 390×844 viewport and rows of one height.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const { nativeState } = require('../nativeState');
  const measureViewport = () => ({ x: 0, y: 0, width: 390, height: 844 });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: measureViewport,
    measureFirstChildLayout: measureViewport,
    measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: nativeState.listRowHeight }),
  };
});
