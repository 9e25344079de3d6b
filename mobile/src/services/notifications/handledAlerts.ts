import { z } from 'zod';

import type { Alert } from '@streamside/domain/notifications/alert';

import { openTable, parseRecord, type StorageTable } from '@/platform/keyValueStorage';

/** An older item never alerts, which bounds what must be remembered. */
const MAX_ALERT_AGE_MS = 7 * 24 * 3_600_000;
const RECORD_ID = 'value';

const handledAlertsSchema = z.record(z.string(), z.number());

/** The `createdAt` of each alert that this device has shown or suppressed, by alert id. */
type HandledAlerts = z.infer<typeof handledAlertsSchema>;
type AlertIdentity = Pick<Alert, 'id' | 'createdAt'>;

function openHandledAlerts(userId: string): StorageTable {
  return openTable('cache', userId, 'handled-alerts');
}

// Read from storage each time, since the background task writes it too.
async function readHandledAlerts(userId: string): Promise<HandledAlerts> {
  return parseRecord(await openHandledAlerts(userId).read(RECORD_ID), handledAlertsSchema) ?? {};
}

export async function findUnhandledAlerts<Item extends AlertIdentity>(
  userId: string,
  alerts: Item[],
): Promise<Item[]> {
  const handledAlerts = await readHandledAlerts(userId);
  const oldestTime = Date.now() - MAX_ALERT_AGE_MS;
  return alerts.filter(({ id, createdAt }) => createdAt > (handledAlerts[id] ?? oldestTime));
}

export async function markAlertsHandled(userId: string, alerts: AlertIdentity[]): Promise<void> {
  const handledAlerts = await readHandledAlerts(userId);
  for (const { id, createdAt } of alerts) {
    handledAlerts[id] = Math.max(createdAt, handledAlerts[id] ?? 0);
  }
  const oldestTime = Date.now() - MAX_ALERT_AGE_MS;
  const recentEntries = Object.entries(handledAlerts).filter(([, time]) => time > oldestTime);
  const json = JSON.stringify(Object.fromEntries(recentEntries));
  await openHandledAlerts(userId).write([[RECORD_ID, json]]);
}
