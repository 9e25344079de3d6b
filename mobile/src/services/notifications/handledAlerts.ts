import { z } from 'zod';

import type { Alert } from '@streamside/domain/notifications/alert';
import { createRecords } from '@streamside/domain/records';

import type { AppDependencies } from '@/platform/appDependencies';
import { parseRecord, type StorageTable } from '@/platform/keyValueStorage';

/** An older item never alerts, which bounds what must be remembered. */
const MAX_ALERT_AGE_MS = 7 * 24 * 3_600_000;
const RECORD_ID = 'value';

const handledAlertsSchema = z.record(z.string(), z.number());

/** The `createdAt` of each alert that this device has shown or suppressed, by alert id. */
type HandledAlerts = z.infer<typeof handledAlertsSchema>;
type AlertIdentity = Pick<Alert, 'id' | 'createdAt'>;

export interface AlertRecipient {
  userId: string;
  dependencies: AppDependencies;
  /** True once the sign-in has ended. */
  isDisposed(): boolean;
}

function openHandledAlerts({ userId, dependencies }: AlertRecipient): StorageTable {
  return dependencies.storage.openTable('cache', userId, 'handled-alerts');
}

// Read from storage each time, since the background task writes it too.
async function readHandledAlerts(recipient: AlertRecipient): Promise<HandledAlerts> {
  const json = (await openHandledAlerts(recipient).readRecords([RECORD_ID])).get(RECORD_ID);
  return createRecords(parseRecord(json, handledAlertsSchema) ?? {});
}

export async function findUnhandledAlerts<Item extends AlertIdentity>(
  recipient: AlertRecipient,
  alerts: Item[],
): Promise<Item[]> {
  const handledAlerts = await readHandledAlerts(recipient);
  const oldestTime = Date.now() - MAX_ALERT_AGE_MS;
  return alerts.filter(({ id, createdAt }) => createdAt > (handledAlerts[id] ?? oldestTime));
}

/** An item with `alertId` alerts only if it was created after this time. */
export async function readHandledTime(recipient: AlertRecipient, alertId: string): Promise<number> {
  return (await readHandledAlerts(recipient))[alertId] ?? Date.now() - MAX_ALERT_AGE_MS;
}

export async function markAlertsHandled(
  recipient: AlertRecipient,
  alerts: AlertIdentity[],
): Promise<void> {
  const handledAlerts = await readHandledAlerts(recipient);
  for (const { id, createdAt } of alerts) {
    handledAlerts[id] = Math.max(createdAt, handledAlerts[id] ?? 0);
  }
  const oldestTime = Date.now() - MAX_ALERT_AGE_MS;
  const recentEntries = Object.entries(handledAlerts).filter(([, time]) => time > oldestTime);
  const json = JSON.stringify(Object.fromEntries(recentEntries));
  await openHandledAlerts(recipient).writeRecords([[RECORD_ID, json]]);
}
