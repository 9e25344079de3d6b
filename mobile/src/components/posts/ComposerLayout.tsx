import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';

import { LIMITS } from '@streamside/domain/limits';
import { isPrivatePost } from '@streamside/domain/posts/postTargets';

import { SCREEN_GUTTER, SPACING } from '@/constants/layout';
import { useScaledWidth } from '@/hooks/core/useTextScale';
import { usePublish } from '@/hooks/posts/useComposer';
import type { Composer } from '@/stores/posts/composerStore';

import { AudienceBar } from './AudienceBar';
import { DraftPrompt } from './DraftPrompt';
import { Button } from '../ui/Button';
import { KeyboardScrollArea } from '../ui/KeyboardScrollArea';
import { Notice } from '../ui/Notice';
import { SaveStatus } from '../ui/SaveStatus';
import { Screen } from '../ui/Screen';
import { StackHeader } from '../ui/StackHeader';

// In a narrower window, "Post privately" leaves no room for the title.
const MIN_FULL_LABEL_WINDOW_WIDTH = 300;

interface ComposerLayoutProps {
  composer: Composer;
  /** The fields of this kind of post. */
  children: ReactNode;
  /** Holds the Post button while an attachment is being prepared. */
  isBusy?: boolean;
}

function PostButton({ composer, isBusy }: Omit<ComposerLayoutProps, 'children'>): ReactElement {
  const { t } = useTranslation();
  const labelKey = useStore(composer.state, ({ content, editedPost }) => {
    if (editedPost) return 'common.save';
    return isPrivatePost(content) ? 'composer.postPrivately' : 'composer.post';
  });
  const isNarrow = useWindowDimensions().width < useScaledWidth(MIN_FULL_LABEL_WINDOW_WIDTH);
  const isShortened = isNarrow && labelKey === 'composer.postPrivately';
  return (
    <Button
      label={t(isShortened ? 'composer.postPrivatelyShort' : labelKey)}
      accessibilityLabel={t(labelKey)}
      variant="accent"
      size="small"
      isBusy={isBusy}
      onPress={usePublish(composer)}
      style={styles.postButton}
    />
  );
}

/** What both composers share: the header, the audience, drafts and the reason a post is refused. */
export function ComposerLayout({ composer, children, isBusy }: ComposerLayoutProps): ReactElement {
  const { t } = useTranslation();
  const kind = useStore(composer.state, ({ content }) => content.kind);
  const publishError = useStore(composer.state, (state) => state.publishError);
  const isEditing = useStore(composer.state, ({ editedPost }) => editedPost !== null);
  const isCopy = useStore(composer.state, ({ content }) => content.sourcePostId !== null);

  return (
    <Screen>
      <StackHeader
        isModal
        title={t(`posts.kinds.${kind}`)}
        subtitle={
          <SaveStatus
            autosave={composer.autosave}
            savedLabel={t(isEditing ? 'composer.editing' : 'composer.draftSaved')}
          />
        }
        trailing={<PostButton composer={composer} isBusy={isBusy} />}
      />
      {publishError && (
        <Notice
          icon="alert-circle-outline"
          tone="danger"
          message={t(`composer.errors.${publishError}`, { maxLength: LIMITS.postTextLength })}
          style={styles.error}
        />
      )}
      <KeyboardScrollArea footer={<AudienceBar composer={composer} />}>
        {isCopy && !isEditing && <Notice icon="copy-outline" message={t('composer.copyNotice')} />}
        {children}
      </KeyboardScrollArea>
      <DraftPrompt composer={composer} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  postButton: { marginRight: SPACING.sm },
  error: { marginHorizontal: SCREEN_GUTTER, marginBottom: SPACING.xs },
});
