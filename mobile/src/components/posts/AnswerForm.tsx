import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LIMITS } from '@streamside/domain/limits';
import type { Post } from '@streamside/domain/posts/post';
import { isPrivatePost } from '@streamside/domain/posts/postTargets';

import { useSession } from '@/hooks/core/appContexts';
import { useDiscardGuard } from '@/hooks/core/useDiscardGuard';
import { useTextForm } from '@/hooks/core/useTextForm';
import { playLightHaptic } from '@/platform/haptics';

import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { FormScreen } from '../ui/FormScreen';
import { TextField } from '../ui/TextField';

/** Marks the user's prayer request as answered, or changes the note of an answered one. */
export function AnswerForm({ post }: { post: Post }): ReactElement {
  const { t } = useTranslation();
  const { posts } = useSession();
  const form = useTextForm(
    { answerNote: post.answerNote },
    { answerNote: [0, LIMITS.answerNoteLength] },
  );
  const leaveScreen = useDiscardGuard(form.hasChanges);
  const isAnswered = post.answeredAt !== null;
  const isNotifying = !isAnswered && !isPrivatePost(post);

  function handleSubmit(): void {
    const values = form.validate();
    if (!values) return;
    posts.editPost(post, { ...values, answeredAt: post.answeredAt ?? Date.now() });
    playLightHaptic();
    leaveScreen();
  }

  return (
    <FormScreen
      title={t('lifePosts.form.title')}
      message={t(isNotifying ? 'lifePosts.form.sharedMessage' : 'lifePosts.form.message')}
      submit={{
        label: t(isAnswered ? 'common.save' : 'lifePosts.markAnswered'),
        onPress: handleSubmit,
      }}
    >
      {post.body !== '' && (
        <Card>
          <AppText color="textSecondary" numberOfLines={3}>
            {post.body}
          </AppText>
        </Card>
      )}
      <TextField
        label={t('lifePosts.form.note')}
        placeholder={t('lifePosts.form.notePrompt')}
        isOptional
        multiline
        {...form.bindField('answerNote')}
      />
    </FormScreen>
  );
}
