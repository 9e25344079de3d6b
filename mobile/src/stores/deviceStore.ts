import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { SIGN_IN_METHODS } from '@streamside/domain/accounts/signInMethods';
import {
  DEFAULT_APPEARANCE,
  displaySettingsSchema,
} from '@streamside/domain/accounts/userSettings';

import type { AppDependencies } from '@/platform/appDependencies';
import { getDeviceLocale } from '@/platform/deviceLocale';
import { parseRecord } from '@/platform/keyValueStorage';
import { createRandomId } from '@/platform/randomId';
import { DEVICE_OWNER_ID } from '@/platform/storageKeys';

const deviceStateSchema = z.object({
  deviceId: z.string(),
  /** Lets a session start from the cache, without waiting for Firebase to restore its own. */
  userId: z.string().nullable(),
  /** A copy of the account's settings, so that the first frame already has the right theme. */
  display: displaySettingsSchema,
  /** From an invite link; kept until the user has signed in and finished setup. */
  pendingInviteCode: z.string().nullable(),
  lastSignInMethod: z.enum(SIGN_IN_METHODS).nullable(),
  minimumAppVersion: z.string().nullable().default(null),
  pendingEmailCode: z
    .object({ email: z.string(), requestedAt: z.number() })
    .nullable()
    .default(null),
  /** Whether the signed-in user's reminders were checked against this device's permission. */
  hasCheckedReminders: z.boolean().default(false),
});
export type DeviceState = z.infer<typeof deviceStateSchema>;
export type DeviceStore = StoreApi<DeviceState>;

/** The fields that belong to the signed-in user, as they are with nobody signed in. */
export function createSignedOutState(): Pick<
  DeviceState,
  'userId' | 'display' | 'pendingEmailCode' | 'hasCheckedReminders'
> {
  return {
    userId: null,
    display: { ...DEFAULT_APPEARANCE, locale: getDeviceLocale() },
    pendingEmailCode: null,
    hasCheckedReminders: false,
  };
}

/** State that belongs to the device and outlasts sign-out. Every `setState` is persisted. */
export async function loadDeviceStore({
  storage,
  errorReporter: { reportError },
}: AppDependencies): Promise<DeviceStore> {
  const table = storage.openTable('data', DEVICE_OWNER_ID, 'state');
  const json = (await table.readRecords(['value'])).get('value');
  const storedState = parseRecord(json, deviceStateSchema);
  if (json && !storedState) reportError(new Error('The device state does not match its schema'));
  const store = createStore<DeviceState>(
    () =>
      storedState ?? {
        ...createSignedOutState(),
        deviceId: createRandomId(),
        pendingInviteCode: null,
        lastSignInMethod: null,
        minimumAppVersion: null,
      },
  );
  store.subscribe((state) =>
    table.writeRecords([['value', JSON.stringify(state)]]).catch(reportError),
  );
  return store;
}
