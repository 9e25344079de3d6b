import { doc, serverTimestamp } from 'firebase/firestore';
import { z } from 'zod';

import { initializeAccountContract } from '@streamside/domain/accounts/accountCallables';
import type { DisplaySettings } from '@streamside/domain/accounts/userSettings';
import { COLLECTIONS } from '@streamside/domain/collections';
import type { Locale } from '@streamside/domain/fields';
import type { ProfileInput } from '@streamside/domain/profiles/profile';
import { RELEASE_DOCUMENT_PATH, releaseSchema } from '@streamside/domain/release';

import { getDeviceTimezone } from '@/platform/deviceLocale';
import type { FirebaseClient } from '@/platform/firebaseClient';

import { commitTransaction, fetchDocument, invokeCallable } from '../firebase/requests';
import type { ServiceContext } from '../firebase/serviceContext';

/** Idempotent: creates the user and the personal space on the first sign-in. */
export async function initializeAccount(context: ServiceContext, locale: Locale): Promise<void> {
  await invokeCallable(context, initializeAccountContract, {
    locale,
    timezone: getDeviceTimezone(),
  });
}

/** Stores the profile together with both agreements and the display settings in use. */
export function completeProfileSetup(
  { firestore, userId }: ServiceContext,
  profile: ProfileInput,
  displaySettings: Partial<DisplaySettings> = {},
): Promise<void> {
  return commitTransaction(firestore, (transaction) => {
    transaction.update(doc(firestore, COLLECTIONS.users, userId), profile);
    transaction.update(doc(firestore, COLLECTIONS.userSettings, userId), {
      ...displaySettings,
      guidelinesAcceptedAt: serverTimestamp(),
      faithRecordsConsentedAt: serverTimestamp(),
    });
  });
}

/** Null when the server has published none. It needs no signed-in user. */
export async function fetchMinimumAppVersion({
  firestore,
}: FirebaseClient): Promise<string | null> {
  return (
    (await fetchDocument(doc(firestore, RELEASE_DOCUMENT_PATH), releaseSchema))
      ?.minimumAppVersion ?? null
  );
}

/** It needs no signed-in user, since a deleted one cannot sign in. */
export async function fetchIsAccountDeleted(
  { firestore }: FirebaseClient,
  userId: string,
): Promise<boolean> {
  const markerRef = doc(firestore, COLLECTIONS.accountDeletions, userId);
  return (await fetchDocument(markerRef, z.object({}))) !== null;
}
