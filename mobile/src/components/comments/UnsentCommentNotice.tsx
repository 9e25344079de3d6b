import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SCREEN_GUTTER } from '@/constants/layout';
import { useUnsentComments } from '@/hooks/comments/useUnsentComments';
import { copyText } from '@/hooks/core/menuActions';
import { useUnsentText } from '@/hooks/core/useUnsentText';
import { getCommentInputId } from '@/stores/comments/commentStore';

import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

/** Offers what the user wrote for a post that has since become unavailable. */
export function UnsentCommentNotice({ postId }: { postId: string }): ReactElement | null {
  const { t } = useTranslation();
  const [inputText] = useUnsentText(getCommentInputId(postId));
  const failedTexts = useUnsentComments(postId).map(({ body }) => body);
  const text = [...failedTexts, inputText].join('\n\n').trim();
  if (text === '') return null;

  return (
    <Notice
      icon="chatbubble-outline"
      message={t('comments.unsent')}
      action={
        <Button
          label={t('common.copy')}
          variant="outline"
          size="small"
          onPress={() => copyText(text)}
        />
      }
      style={styles.notice}
    />
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: SCREEN_GUTTER },
});
