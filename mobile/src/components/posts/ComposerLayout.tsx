import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { LIMITS } from '@streamside/domain/limits';
import { hasOverlongText } from '@streamside/domain/posts/postContent';

import { SCREEN_GUTTER, SPACING } from '@/constants/layout';
import type { Composer } from '@/stores/posts/composerStore';

import { AudienceBar } from './AudienceBar';
import { AudienceSheet } from './AudienceSheet';
import { DraftPrompt } from './DraftPrompt';
import { PostButton } from './PostButton';
import { KeyboardScrollArea } from '../ui/KeyboardScrollArea';
import { Notice } from '../ui/Notice';
import { SaveStatus } from '../ui/SaveStatus';
import { Screen } from '../ui/Screen';
import { StackHeader } from '../ui/StackHeader';

interface ComposerLayoutProps {
  composer: Composer;
  /** The fields of this kind of post. */
  children: ReactNode;
  /** Holds the Post button while an attachment is being prepared. */
  isBusy?: boolean;
  /** Stays in view above the audience and the keyboard. */
  accessory?: ReactNode;
}

/** What both composers share: the header, the audience, drafts and the reason a post is refused. */
export function ComposerLayout({
  composer,
  children,
  isBusy,
  accessory,
}: ComposerLayoutProps): ReactElement {
  const { t } = useTranslation();
  const kind = useStore(composer.state, ({ content }) => content.kind);
  const publishError = useStore(composer.state, (state) => state.publishError);
  const isEditing = useStore(composer.state, ({ editedPost }) => editedPost !== null);
  const isTooLong = useStore(composer.state, ({ content }) => hasOverlongText(content));
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const closePicker = (): void => setIsPickerOpen(false);
  const draftLabel = t(isTooLong ? 'common.saveState.savedLocally' : 'composer.draftSaved');
  const isCopy = useStore(composer.state, ({ content }) => content.sourcePostId !== null);

  return (
    <Screen>
      <StackHeader
        isModal
        title={t(`posts.kinds.${kind}`)}
        subtitle={
          <SaveStatus
            autosave={composer.autosave}
            savedLabel={isEditing ? t('composer.editing') : draftLabel}
          />
        }
        trailing={<PostButton composer={composer} isBusy={isBusy} />}
      />
      {isTooLong && !isEditing && !publishError && (
        <Notice
          icon="phone-portrait-outline"
          tone="warning"
          title={t('composer.savedLocally')}
          message={t('composer.errors.textTooLong', { maxLength: LIMITS.postTextLength })}
          style={styles.error}
        />
      )}
      {publishError && (
        <Notice
          icon="alert-circle-outline"
          tone="danger"
          message={t(`composer.errors.${publishError}`, { maxLength: LIMITS.postTextLength })}
          style={styles.error}
        />
      )}
      <KeyboardScrollArea
        footer={
          <>
            {accessory}
            <AudienceBar composer={composer} onOpenPicker={() => setIsPickerOpen(true)} />
          </>
        }
      >
        {isCopy && !isEditing && <Notice icon="copy-outline" message={t('composer.copyNotice')} />}
        {children}
      </KeyboardScrollArea>
      <DraftPrompt composer={composer} />
      <AudienceSheet
        composer={composer}
        isOpen={isPickerOpen}
        submitLabel={t('common.done')}
        onSubmit={closePicker}
        onClose={closePicker}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  error: { marginHorizontal: SCREEN_GUTTER, marginBottom: SPACING.xs },
});
