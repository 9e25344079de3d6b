import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { findPublishError } from '@streamside/domain/posts/postContent';
import { isPrivatePost } from '@streamside/domain/posts/postTargets';

import { SPACING } from '@/constants/layout';
import { useIsNarrowerThan } from '@/hooks/core/useTextScale';
import { useAudienceSummary } from '@/hooks/posts/useAudienceLabel';
import { usePublish } from '@/hooks/posts/useComposer';
import type { Composer } from '@/stores/posts/composerStore';

import { AudienceSheet } from './AudienceSheet';
import { Button } from '../ui/Button';

// In a narrower window, "Post privately" leaves no room for the title.
const MIN_FULL_LABEL_WINDOW_WIDTH = 300;

interface PostButtonProps {
  composer: Composer;
  isBusy?: boolean;
}

/** Asks who can see a new post first, unless the screen already names its whole audience. */
export function PostButton({ composer, isBusy }: PostButtonProps): ReactElement {
  const { t } = useTranslation();
  const publish = usePublish(composer);
  const [isConfirming, setIsConfirming] = useState(false);
  const targetGroupIds = useStore(composer.state, ({ content }) => content.targetGroupIds);
  const isEditing = useStore(composer.state, ({ editedPost }) => editedPost !== null);
  const isAudienceNamed = useAudienceSummary(targetGroupIds).isComplete;
  const isNarrow = useIsNarrowerThan(MIN_FULL_LABEL_WINDOW_WIDTH);
  const isPrivate = !isEditing && targetGroupIds.length > 0 && isPrivatePost({ targetGroupIds });
  const postLabel = t(isPrivate ? 'composer.postPrivately' : 'composer.post');
  const label = isEditing ? t('common.save') : postLabel;

  function handlePress(): void {
    const error = findPublishError(composer.state.getState().content);
    const needsReview = error === null && !isEditing && !isAudienceNamed;
    if (error === 'targetMissing' || needsReview) setIsConfirming(true);
    else void publish();
  }

  function handleSubmit(): void {
    setIsConfirming(false);
    void publish();
  }

  return (
    <>
      <Button
        label={isNarrow && isPrivate ? t('composer.postPrivatelyShort') : label}
        accessibilityLabel={label}
        variant="accent"
        size="small"
        isBusy={isBusy}
        onPress={handlePress}
        style={styles.button}
      />
      <AudienceSheet
        composer={composer}
        isOpen={isConfirming}
        submitLabel={label}
        onSubmit={handleSubmit}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: { marginRight: SPACING.sm },
});
