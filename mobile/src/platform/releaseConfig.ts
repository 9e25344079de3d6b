import type { FirebaseOptions } from 'firebase/app';
import { z } from 'zod';

import type { OperatorConfig } from './appDependencies';
import type { GoogleClientIds } from './nativeCredentialProvider';

const requiredSchema = z.string({ error: 'is not set' }).min(1, { error: 'is empty' });

const environmentSchema = z.object({
  EXPO_PUBLIC_FIREBASE_API_KEY: requiredSchema,
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: requiredSchema,
  EXPO_PUBLIC_FIREBASE_APP_ID: requiredSchema,
  EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID: requiredSchema,
  EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: requiredSchema,
  EXPO_PUBLIC_SUPPORT_EMAIL: requiredSchema,
  EXPO_PUBLIC_PAGES_URL: z.url({ protocol: /^https$/, error: 'is not an https address' }),
  EXPO_PUBLIC_SENTRY_DSN: z.string().optional(),
  EXPO_PUBLIC_DOWNLOAD_URL: z.string().optional(),
});

export interface ReleaseConfig {
  firebaseOptions: FirebaseOptions;
  googleClientIds: GoogleClientIds;
  sentryDsn: string | undefined;
  operatorConfig: OperatorConfig;
}

/** Throws an error that names each missing variable. */
export function readReleaseConfig(): ReleaseConfig {
  // Expo inlines a variable only where it is read as `process.env.NAME`.
  const result = environmentSchema.safeParse({
    EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
    EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID: process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
    EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
    EXPO_PUBLIC_SUPPORT_EMAIL: process.env.EXPO_PUBLIC_SUPPORT_EMAIL,
    EXPO_PUBLIC_PAGES_URL: process.env.EXPO_PUBLIC_PAGES_URL,
    EXPO_PUBLIC_SENTRY_DSN: process.env.EXPO_PUBLIC_SENTRY_DSN,
    EXPO_PUBLIC_DOWNLOAD_URL: process.env.EXPO_PUBLIC_DOWNLOAD_URL,
  });
  if (!result.success) throw new Error(`Invalid environment:\n${z.prettifyError(result.error)}`);
  const environment = result.data;
  return {
    firebaseOptions: {
      apiKey: environment.EXPO_PUBLIC_FIREBASE_API_KEY,
      projectId: environment.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
      appId: environment.EXPO_PUBLIC_FIREBASE_APP_ID,
    },
    googleClientIds: {
      webClientId: environment.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
      iosClientId: environment.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
    },
    sentryDsn: environment.EXPO_PUBLIC_SENTRY_DSN || undefined,
    operatorConfig: {
      supportEmail: environment.EXPO_PUBLIC_SUPPORT_EMAIL,
      pagesUrl: environment.EXPO_PUBLIC_PAGES_URL.replace(/\/+$/, ''),
      downloadUrl: environment.EXPO_PUBLIC_DOWNLOAD_URL || null,
    },
  };
}
