import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { SIGN_IN_METHODS } from '@streamside/domain/accounts/signInMethods';
import {
  DEFAULT_APPEARANCE,
  displaySettingsSchema,
} from '@streamside/domain/accounts/userSettings';

import { getDeviceLocale } from '@/platform/deviceLocale';
import type { ErrorReporter } from '@/platform/errorReporter';
import { openTable, parseRecord } from '@/platform/keyValueStorage';
import { createRandomId } from '@/platform/randomId';

const deviceStateSchema = z.object({
  deviceId: z.string(),
  /** Lets a session start from the cache, without waiting for Firebase to restore its own. */
  userId: z.string().nullable(),
  /** A copy of the account's settings, so that the first frame already has the right theme. */
  display: displaySettingsSchema,
  /** From an invite link; kept until the user has signed in and finished setup. */
  pendingInviteCode: z.string().nullable(),
  lastSignInMethod: z.enum(SIGN_IN_METHODS).nullable(),
});
export type DeviceState = z.infer<typeof deviceStateSchema>;
export type DeviceStore = StoreApi<DeviceState>;

/** State that belongs to the device and outlasts sign-out. Every `setState` is persisted. */
export async function loadDeviceStore({ reportError }: ErrorReporter): Promise<DeviceStore> {
  const table = openTable('data', 'device', 'state');
  const storedState = parseRecord(await table.read('value'), deviceStateSchema);
  const store = createStore<DeviceState>(
    () =>
      storedState ?? {
        deviceId: createRandomId(),
        userId: null,
        display: { ...DEFAULT_APPEARANCE, locale: getDeviceLocale() },
        pendingInviteCode: null,
        lastSignInMethod: null,
      },
  );
  store.subscribe((state) => table.write([['value', JSON.stringify(state)]]).catch(reportError));
  return store;
}
