import { JOIN_PAGE_PATH } from '@streamside/domain/groups/inviteCode';

import type { PageSettings } from './pageSettings';

/** `apple-app-site-association`. Only invitations open the app; the policies stay in the browser. */
export function createAppleAssociation({ appleAppId }: PageSettings): object {
  return {
    applinks: { details: [{ appIDs: [appleAppId], components: [{ '/': JOIN_PAGE_PATH }] }] },
  };
}

/** `assetlinks.json`. The app's intent filter selects the path. */
export function createAssetLinks({ androidPackage, androidFingerprints }: PageSettings): object[] {
  return [
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: androidPackage,
        sha256_cert_fingerprints: androidFingerprints,
      },
    },
  ];
}
