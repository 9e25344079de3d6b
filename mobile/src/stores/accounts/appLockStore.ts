import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import { AppState, type AppStateStatus } from 'react-native';
import { createStore, type StoreApi } from 'zustand';

import {
  appLockSchema,
  getRemainingWaitMs,
  type AppLockRecord,
} from '@streamside/domain/accounts/appLock';

import { i18n } from '@/i18n/i18n';
import { parseRecord } from '@/platform/keyValueStorage';
import { createRandomId } from '@/platform/randomId';
import { consumeSystemPrompt } from '@/platform/systemPrompt';

import type { StoreContext } from '../core/storeContext';

const MINUTE_MS = 60_000;
/** A picker that is left open for longer than this no longer keeps the app unlocked. */
const SYSTEM_PROMPT_TIMEOUT_MS = 5 * MINUTE_MS;

const INITIAL_FIELDS = {
  delayMinutes: 0,
  usesBiometrics: false,
  failureCount: 0,
  lastFailureAt: 0,
};
/** Replaces a corrupt record. No passcode matches it, so the user signs in again. */
const UNREADABLE_RECORD: AppLockRecord = { ...INITIAL_FIELDS, salt: '', passcodeHash: '' };

export interface AppLockState {
  /** Null while the lock is off. */
  record: AppLockRecord | null;
  isLocked: boolean;
  isAppActive: boolean;
}

export interface AppLockStore {
  state: StoreApi<AppLockState>;
  /** Unlocks if `passcode` is correct. During a lockout, every passcode is refused. */
  submitPasscode(passcode: string): Promise<boolean>;
  unlockWithBiometrics(): Promise<void>;
  setPasscode(passcode: string): Promise<void>;
  setDelay(delayMinutes: number): Promise<void>;
  /** Turning it on takes a successful biometric check. */
  setUsesBiometrics(usesBiometrics: boolean): Promise<void>;
  removeLock(): Promise<void>;
}

export function getAppLockKey(userId: string): string {
  return `app-lock.${userId}`;
}

/** Whether the lock screen or the app switcher's cover hides the app. */
export function isAppConcealed({ record, isLocked, isAppActive }: AppLockState): boolean {
  return isLocked || (record !== null && !isAppActive);
}

function hashPasscode(passcode: string, salt: string): Promise<string> {
  return digestStringAsync(CryptoDigestAlgorithm.SHA256, `${salt}:${passcode}`);
}

/** Locks when the app has been in the background for the chosen delay. Returns the stop function. */
function trackAppState(state: StoreApi<AppLockState>): () => void {
  let backgroundPeriod: { startMs: number; limitMs: number } | null = null;

  function handleChange(status: AppStateStatus): void {
    const { record, isLocked } = state.getState();
    if (status === 'background' && !backgroundPeriod) {
      const promptTimeoutMs = consumeSystemPrompt() ? SYSTEM_PROMPT_TIMEOUT_MS : 0;
      const limitMs = Math.max((record?.delayMinutes ?? 0) * MINUTE_MS, promptTimeoutMs);
      backgroundPeriod = { startMs: Date.now(), limitMs };
    }
    const isExpired =
      backgroundPeriod !== null &&
      Math.abs(Date.now() - backgroundPeriod.startMs) >= backgroundPeriod.limitMs;
    if (status === 'active') backgroundPeriod = null;
    state.setState({
      isLocked: isLocked || (record !== null && isExpired),
      isAppActive: status === 'active',
    });
  }

  const subscription = AppState.addEventListener('change', handleChange);
  return () => subscription.remove();
}

/** The lock of one account on this device. With a passcode set, it starts locked. */
export async function createAppLockStore(context: StoreContext): Promise<AppLockStore> {
  const { secureStorage, biometrics } = context.dependencies;
  const key = getAppLockKey(context.userId);
  const json = await secureStorage.getItem(key);
  const state = createStore<AppLockState>(() => ({
    record: json === null ? null : (parseRecord(json, appLockSchema) ?? UNREADABLE_RECORD),
    isLocked: json !== null,
    isAppActive: AppState.currentState === 'active',
  }));
  context.onDispose(trackAppState(state));

  async function updateRecord(changes: Partial<AppLockRecord>): Promise<void> {
    const record = appLockSchema.parse({
      ...INITIAL_FIELDS,
      ...state.getState().record,
      ...changes,
    });
    await secureStorage.setItem(key, JSON.stringify(record));
    state.setState({ record });
  }

  async function unlockApp(): Promise<void> {
    state.setState({ isLocked: false });
    if (state.getState().record?.failureCount) await updateRecord({ failureCount: 0 });
  }

  const authenticateUser = (): Promise<boolean> =>
    biometrics.authenticate({
      promptMessage: i18n.t('appLock.biometricPrompt'),
      cancelLabel: i18n.t('common.cancel'),
    });

  return {
    state,
    async submitPasscode(passcode) {
      const { record } = state.getState();
      if (!record || getRemainingWaitMs(record, Date.now()) > 0) return false;
      const isCorrect = (await hashPasscode(passcode, record.salt)) === record.passcodeHash;
      // A failure is stored before it is shown, so that closing the app does not undo it.
      if (isCorrect) await unlockApp();
      else await updateRecord({ failureCount: record.failureCount + 1, lastFailureAt: Date.now() });
      return isCorrect;
    },
    async unlockWithBiometrics() {
      if (state.getState().record?.usesBiometrics && (await authenticateUser())) await unlockApp();
    },
    async setPasscode(passcode) {
      const salt = createRandomId();
      await updateRecord({ salt, passcodeHash: await hashPasscode(passcode, salt) });
    },
    setDelay: (delayMinutes) => updateRecord({ delayMinutes }),
    async setUsesBiometrics(usesBiometrics) {
      if (!usesBiometrics || (await authenticateUser())) await updateRecord({ usesBiometrics });
    },
    async removeLock() {
      await secureStorage.removeItem(key);
      state.setState({ record: null });
    },
  };
}
