import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Memory } from '@streamside/domain/journal/journalPosts';
import { getPostTexts } from '@streamside/domain/posts/postContent';

import { SCREEN_GUTTER, SPACING } from '@/constants/layout';
import { useAppNavigation } from '@/hooks/core/useAppNavigation';
import { useLocale } from '@/hooks/core/useLocale';
import { formatPostSubject } from '@/i18n/postText';

import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { IconCaption } from '../ui/IconCaption';
import { Touchable } from '../ui/Touchable';

export function MemoryCard({ memory: { post, age } }: { memory: Memory }): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const navigation = useAppNavigation();
  const subject = formatPostSubject(post, locale);

  return (
    <Touchable
      onPress={() => navigation.navigate('PostDetail', { postId: post.id })}
      style={styles.button}
    >
      <Card style={styles.card}>
        <IconCaption
          icon="time-outline"
          color="accent"
          weight="semibold"
          text={`${t(`journal.memory.${age}`)} · ${subject}`}
        />
        <AppText variant="scripture" numberOfLines={3}>
          {getPostTexts(post)[0]}
        </AppText>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { marginHorizontal: SCREEN_GUTTER, marginTop: SPACING.sm },
  card: { gap: SPACING.xs + 2 },
});
