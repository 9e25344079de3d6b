import type { Post } from '@streamside/domain/posts/post';
import { getPostTexts } from '@streamside/domain/posts/postContent';

import { i18n } from '@/i18n/i18n';
import { formatPostText } from '@/i18n/postText';

import type { StoreContext } from '../core/storeContext';
import { showToast, type MenuAction } from '../overlayStore';

/** Opens the share sheet with the user's own post. Undefined for a post with no text. */
export function createShareAction(
  { dependencies }: StoreContext,
  post: Post,
): MenuAction | undefined {
  if (getPostTexts(post).length === 0) return undefined;

  function handleError(error: unknown): void {
    dependencies.errorReporter.reportError(error);
    showToast(i18n.t('errors.unknown'));
  }

  return {
    label: i18n.t('entry.shareText'),
    icon: 'share-outline',
    onPress: () => dependencies.shareSheet.shareText(formatPostText(post)).catch(handleError),
  };
}
