import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Post } from '@streamside/domain/posts/post';

import { SPACING } from '@/constants/layout';
import { useIsOnline } from '@/hooks/core/useIsOnline';
import { useUnsentText } from '@/hooks/core/useUnsentText';
import { usePostRestriction } from '@/hooks/posts/usePostRestriction';
import { getCommentInputId } from '@/stores/comments/commentStore';

import { Chip, ChipRow } from '../ui/Chip';

const REPLY_KEYS = ['blessed', 'praying', 'thanks'] as const;

/** Short replies for an empty comment box. Choosing one fills the box, and sends nothing. */
export function ReplySuggestions({ post }: { post: Post }): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [text, setText] = useUnsentText(getCommentInputId(post.id));
  const isRestricted = usePostRestriction(post) !== null;
  if (text !== '' || !isOnline || isRestricted) return null;

  const keys = REPLY_KEYS.filter((key) => key !== 'blessed' || post.category !== 'prayer');
  return (
    <View style={styles.row}>
      <ChipRow>
        {keys.map((key) => {
          const reply = t(`newSharing.replies.${key}`);
          return <Chip key={key} label={reply} onPress={() => setText(reply)} />;
        })}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.xs },
});
