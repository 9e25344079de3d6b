import { FieldValue, type Transaction } from 'firebase-admin/firestore';

import { COLLECTIONS, createCompositeId } from '@streamside/domain/collections';
import { addLocalDays, getLocalDate } from '@streamside/domain/dates/localDate';
import { getMonth } from '@streamside/domain/dates/month';
import { getPersonalSpaceId } from '@streamside/domain/groups/group';
import { isEditableDate, listReadingMonths } from '@streamside/domain/schedules/reading';
import type { GroupReadings } from '@streamside/domain/schedules/scheduleCallables';
import { parsePassageRef } from '@streamside/domain/scripture/passage';
import { findPassageError } from '@streamside/domain/scripture/passageValidation';

import { assertCallerUnsuspended, type Caller } from '../core/callable';
import { getDocumentRef } from '../core/documents';
import { createFailure } from '../core/failure';
import { readGroupAsLeader } from '../groups/groupGuards';

function assertValidDays({ passageLocale, days }: GroupReadings): void {
  const today = getLocalDate(Date.now(), 'UTC');
  // The caller's date can be a day before or after the date in UTC.
  const callerDates = [addLocalDays(today, -1), addLocalDays(today, 1)];
  for (const { date, passageRefs } of days) {
    if (!callerDates.some((callerDate) => isEditableDate(date, callerDate))) {
      throw createFailure('invalidInput', `date (${date}) is over a year from today (${today})`);
    }
    for (const passageRef of passageRefs) {
      const passage = parsePassageRef(passageRef);
      if (passage && !findPassageError(passage, passageLocale)) continue;
      throw createFailure(
        'invalidInput',
        `passageRef (${passageRef}) of date (${date}) does not exist in passageLocale (${passageLocale})`,
      );
    }
  }
}

async function assertCanEditSchedule(
  caller: Caller,
  transaction: Transaction,
  groupId: string,
): Promise<void> {
  if (groupId === getPersonalSpaceId(caller.userId)) return;
  await assertCallerUnsuspended(caller);
  await readGroupAsLeader(caller, transaction, groupId);
}

/** Raises each changed month's version on the group, which tells members' devices to read it again. */
export function writeGroupReadings(caller: Caller, readings: GroupReadings): Promise<void> {
  const { firestore } = caller;
  const { groupId, passageLocale, days } = readings;
  assertValidDays(readings);
  const months = listReadingMonths(days.map(({ date }) => date));

  return firestore.runTransaction(async (transaction) => {
    await assertCanEditSchedule(caller, transaction, groupId);
    if (months.length === 0) return;
    const increment = FieldValue.increment(1);
    for (const month of months) {
      const entries = days
        .filter(({ date }) => getMonth(date) === month)
        .map(({ date, passageRefs, ...texts }) => [
          date,
          passageRefs.length > 0
            ? { ...texts, passageRefs: [...new Set(passageRefs)], passageLocale }
            : FieldValue.delete(),
        ]);
      transaction.set(
        getDocumentRef(firestore, COLLECTIONS.readingMonths, createCompositeId(groupId, month)),
        { groupId, version: increment, days: Object.fromEntries(entries) },
        { merge: true },
      );
    }
    transaction.update(
      getDocumentRef(firestore, COLLECTIONS.groups, groupId),
      Object.fromEntries(months.map((month) => [`scheduleVersions.${month}`, increment])),
    );
  });
}
