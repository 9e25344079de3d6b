import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PageSequence } from '@/hooks/core/usePageSequence';

import { PagerMessage } from '../ui/PagerMessage';

/** Takes the page of a post that was deleted or hidden after a pager showed it. */
export function UnavailablePostPage({ pages }: { pages: PageSequence }): ReactElement {
  const { t } = useTranslation();
  return (
    <PagerMessage
      pages={pages}
      icon="eye-off-outline"
      title={t('posts.unavailable.title')}
      message={t('posts.unavailable.message')}
      actions={[{ label: t('newSharing.next'), onPress: () => pages.showNext?.() }]}
    />
  );
}
