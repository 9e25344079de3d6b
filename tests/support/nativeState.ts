import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager } from '@tanstack/react-query';
import { AppState, DeviceEventEmitter } from 'react-native';

function createDefaultState() {
  return {
    isConnected: true,
    languageCode: 'en',
    timezone: 'UTC',
    clipboardText: '',
    linkingUrl: null as string | null,
    listRowHeight: 60,
    secureValues: new Map<string, string>(),
  };
}

/** What the mocked native modules report. It is reset before each test. */
export const nativeState = createDefaultState();

const netInfoListeners = new Set<(state: { isConnected: boolean }) => void>();
const appStateListeners = new Set<(status: string) => void>();

export function setConnected(isConnected: boolean) {
  nativeState.isConnected = isConnected;
  for (const listener of netInfoListeners) listener({ isConnected });
}

export function setAppState(status: 'active' | 'inactive' | 'background') {
  AppState.currentState = status;
  for (const listener of appStateListeners) listener(status);
}

/** Does what the system does with a link to the app, whether or not the app is running. */
export function openSystemLink(url: string) {
  nativeState.linkingUrl = url;
  DeviceEventEmitter.emit('url', { url });
}

export async function resetNativeState() {
  Object.assign(nativeState, createDefaultState());
  jest.mocked(AppState.addEventListener).mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  AppState.currentState = 'active';
  focusManager.setFocused(true);
  await AsyncStorage.clear();
}

export const netInfoMock = {
  addEventListener(listener) {
    netInfoListeners.add(listener);
    listener({ isConnected: nativeState.isConnected });
    return () => netInfoListeners.delete(listener);
  },
};

export const secureStoreMock = {
  getItemAsync: async (key) => nativeState.secureValues.get(key) ?? null,
  deleteItemAsync: async (key) => void nativeState.secureValues.delete(key),
  async setItemAsync(key, value) {
    const byteCount = new TextEncoder().encode(value).length;
    if (!/^[\w.-]+$/.test(key)) throw new Error(`key (${key}) has an invalid character`);
    if (byteCount > 2048) throw new Error(`byteCount (${byteCount}) exceeds 2048`);
    nativeState.secureValues.set(key, value);
  },
};

export const localizationMock = {
  getLocales: () => [{ languageCode: nativeState.languageCode }],
  getCalendars: () => [{ timeZone: nativeState.timezone }],
};

export const clipboardMock = {
  getStringAsync: async () => nativeState.clipboardText,
  async setStringAsync(text) {
    nativeState.clipboardText = text;
    return true;
  },
};

export const linkingMock = {
  getLinkingURL: () => nativeState.linkingUrl,
  clearInitialURL() {
    nativeState.linkingUrl = null;
  },
};
