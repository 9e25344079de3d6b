import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PostKind } from '@streamside/domain/posts/post';

import { useAppNavigation } from '@/hooks/core/useAppNavigation';
import { getComposerRoute } from '@/hooks/posts/composerRoute';

import { TopicTile } from './TopicTile';
import { FloatingButton } from '../ui/FloatingButton';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';

/** The floating button and its choice of post kind. `targetGroupId` presets the audience. */
export function WriteButton({ targetGroupId }: { targetGroupId?: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function openComposer(kind: PostKind): void {
    setIsPickerOpen(false);
    navigation.navigate(getComposerRoute(kind), { targetGroupId });
  }

  return (
    <>
      <FloatingButton label={t('feed.write')} onPress={() => setIsPickerOpen(true)} />
      <Sheet
        isOpen={isPickerOpen}
        title={t('feed.chooseKind')}
        onClose={() => setIsPickerOpen(false)}
      >
        {(['meditation', 'life'] as const).map((kind) => (
          <ListRow
            key={kind}
            title={t(`posts.kinds.${kind}`)}
            subtitle={t(`feed.${kind}Description`)}
            leading={<TopicTile topic={kind === 'life' ? 'thanks' : kind} />}
            hasChevron
            onPress={() => openComposer(kind)}
          />
        ))}
      </Sheet>
    </>
  );
}
