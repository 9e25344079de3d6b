import { Timestamp, type DocumentSnapshot } from 'firebase-admin/firestore';

import { COLLECTIONS, createCompositeId } from '@streamside/domain/collections';
import { getLocalDate } from '@streamside/domain/dates/localDate';
import {
  DAILY_ALLOWANCES,
  DAY_MS,
  getUtcDayEndMs,
  type Allowance,
} from '@streamside/domain/moderation/restriction';

import { getDocumentRef, updateIfExists } from '../core/documents';
import { hashText } from '../core/hash';

const ENTRY_KEY_LENGTH = 12;

/**
 * Counts the write that produced `snapshot` toward the user's allowance, and sets `limitEndsAt` once
 * that is used up. Each write has its own entry, so a repeated event counts once and needs no lock.
 */
export async function recordUsage(
  { ref, updateTime }: DocumentSnapshot,
  userId: string,
  allowance: Allowance,
  amount = 1,
): Promise<void> {
  if (!updateTime) throw new Error(`snapshot (${ref.path}) does not exist`);
  const dayEndMs = getUtcDayEndMs(updateTime.toMillis());
  const usageId = createCompositeId(userId, getLocalDate(updateTime.toMillis(), 'UTC'));
  const usageRef = getDocumentRef(ref.firestore, COLLECTIONS.dailyUsage, usageId);
  const entryKey = hashText(`${ref.path}@${updateTime.valueOf()}`).slice(0, ENTRY_KEY_LENGTH);
  const expiresAt = Timestamp.fromMillis(dayEndMs + DAY_MS);
  await usageRef.set(
    { userId, expiresAt, amounts: { [allowance]: { [entryKey]: amount } } },
    { merge: true },
  );

  const amounts: Record<string, number> = (await usageRef.get()).get(`amounts.${allowance}`) ?? {};
  const total = Object.values(amounts).reduce((sum, entryAmount) => sum + entryAmount, 0);
  // A late event must not replace the verdict of a later day.
  if (total < DAILY_ALLOWANCES[allowance] || dayEndMs <= Date.now()) return;
  const accessListRef = getDocumentRef(ref.firestore, COLLECTIONS.accessLists, userId);
  await updateIfExists({ ref: accessListRef }, { limitEndsAt: Timestamp.fromMillis(dayEndMs) });
}

/** If `change` created a document, counts it for the user whom its `userIdField` names. */
export async function recordCreation(
  change: { before: DocumentSnapshot; after: DocumentSnapshot } | undefined,
  userIdField: string,
  allowance: Allowance,
): Promise<void> {
  if (!change?.after.exists || change.before.exists) return;
  await recordUsage(change.after, change.after.get(userIdField), allowance);
}
