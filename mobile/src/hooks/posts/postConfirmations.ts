import { isPrivatePost } from '@streamside/domain/posts/postTargets';

import { i18n } from '@/i18n/i18n';
import { confirmDestructiveAction, requestConfirmation } from '@/stores/overlayStore';
import type { Composer } from '@/stores/posts/composerStore';

export function confirmMakePrivate(): Promise<boolean> {
  return requestConfirmation({
    title: i18n.t('posts.makePrivate.title'),
    message: i18n.t('posts.makePrivate.message'),
    confirmLabel: i18n.t('posts.makePrivate.action'),
  });
}

function confirmAnswerRemoval(): Promise<boolean> {
  return confirmDestructiveAction(
    i18n.t('composer.answerRemoval.title'),
    i18n.t('composer.answerRemoval.message'),
    i18n.t('composer.answerRemoval.confirm'),
  );
}

/** The questions to ask before an edit is saved, one for each change that cannot be undone. */
export function listEditConfirmations(composer: Composer): (() => Promise<boolean>)[] {
  const { content, editedPost } = composer.state.getState();
  if (!editedPost) return [];
  const removesAnswer = editedPost.answeredAt !== null && content.answeredAt === null;
  const becomesPrivate = isPrivatePost(content) && !isPrivatePost(editedPost);
  return [
    ...(removesAnswer ? [confirmAnswerRemoval] : []),
    ...(becomesPrivate ? [confirmMakePrivate] : []),
  ];
}
