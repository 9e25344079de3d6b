import { z } from 'zod';

const environmentSchema = z.object({
  SUPPORT_EMAIL: z.string(),
  APPLE_TEAM_ID: z.string(),
  APPLE_CLIENT_ID: z.string(),
  APP_STORE_ID: z.string().default(''),
  ANDROID_PACKAGE: z.string().default('app.streamside'),
  ANDROID_CERTIFICATE_FINGERPRINTS: z.string().default(''),
  PUBLIC_PAGES_URL: z.string().default(''),
});

export interface PageSettings {
  /** Without a trailing slash. */
  pagesUrl: string;
  supportEmail: string;
  appleAppId: string;
  /** Null until the app has an App Store record. */
  appStoreUrl: string | null;
  androidPackage: string;
  androidFingerprints: string[];
  playStoreUrl: string;
}

/** The function's address is unknown before its first deploy, so `requestOrigin` is the default. */
export function readPageSettings(environment: unknown, requestOrigin: string): PageSettings {
  const values = environmentSchema.parse(environment);
  return {
    pagesUrl: (values.PUBLIC_PAGES_URL || requestOrigin).replace(/\/+$/, ''),
    supportEmail: values.SUPPORT_EMAIL,
    appleAppId: `${values.APPLE_TEAM_ID}.${values.APPLE_CLIENT_ID}`,
    appStoreUrl: values.APP_STORE_ID ? `https://apps.apple.com/app/id${values.APP_STORE_ID}` : null,
    androidPackage: values.ANDROID_PACKAGE,
    androidFingerprints: values.ANDROID_CERTIFICATE_FINGERPRINTS.split(/[\s,]+/).filter(Boolean),
    playStoreUrl: `https://play.google.com/store/apps/details?id=${values.ANDROID_PACKAGE}`,
  };
}
