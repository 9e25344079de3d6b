import {
  FieldValue,
  Timestamp,
  type DocumentReference,
  type Firestore,
} from 'firebase-admin/firestore';
import { z } from 'zod';

import { COLLECTIONS } from '@streamside/domain/collections';

import { getDocumentRef, parseSnapshot } from './documents';
import { hashText } from './hash';

export interface RateLimit {
  /** What is counted and for whom, such as `inviteCode:{userId}`. Limits may share a key. */
  key: string;
  maxCount: number;
  windowMs: number;
}

export interface RateLimitReservation {
  /** Removes this attempt from `attemptTimes`, so that it does not count toward the limit. */
  release(): Promise<void>;
}

const attemptsSchema = z.object({ attemptTimes: z.array(z.number()) });

export function getRateLimitRef(firestore: Firestore, key: string): DocumentReference {
  return getDocumentRef(firestore, COLLECTIONS.rateLimits, hashText(key));
}

/** Records one attempt under every limit; returns null and records nothing if one is exhausted. */
export async function reserveAttempt(
  firestore: Firestore,
  limits: RateLimit[],
): Promise<RateLimitReservation | null> {
  const keys = [...new Set(limits.map((limit) => limit.key))];
  const refs = keys.map((key) => getRateLimitRef(firestore, key));
  const longestWindowMs = Math.max(...limits.map((limit) => limit.windowMs));

  const attemptTime = await firestore.runTransaction(async (transaction) => {
    const snapshots = await transaction.getAll(...refs);
    const storedTimes = snapshots.map(
      (snapshot) => parseSnapshot(snapshot, attemptsSchema)?.attemptTimes ?? [],
    );
    // Unique within a document, so that release() removes exactly this attempt.
    const now = Math.max(Date.now(), ...storedTimes.flat().map((time) => time + 1));
    const getRecentTimes = (keyIndex: number, windowMs: number): number[] =>
      (storedTimes[keyIndex] ?? []).filter((time) => time > now - windowMs);

    const isExhausted = limits.some(
      ({ key, maxCount, windowMs }) =>
        getRecentTimes(keys.indexOf(key), windowMs).length >= maxCount,
    );
    if (isExhausted) return null;

    refs.forEach((ref, keyIndex) =>
      transaction.set(ref, {
        attemptTimes: [...getRecentTimes(keyIndex, longestWindowMs), now],
        expiresAt: Timestamp.fromMillis(now + longestWindowMs),
      }),
    );
    return now;
  });
  if (attemptTime === null) return null;

  return {
    async release() {
      const update = { attemptTimes: FieldValue.arrayRemove(attemptTime) };
      await Promise.all(refs.map((ref) => ref.update(update)));
    },
  };
}
