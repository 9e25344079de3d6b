import type { FirebaseClient } from '@/platform/firebaseClient';

/** The first argument of every service that acts for the signed-in user. */
export interface ServiceContext extends FirebaseClient {
  userId: string;
}
