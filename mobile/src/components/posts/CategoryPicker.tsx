import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { LIFE_CATEGORIES, type LifeCategory } from '@streamside/domain/posts/post';

import { TOPIC_ICONS } from '@/constants/icons';
import { RADIUS, SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/core/appContexts';
import type { Composer } from '@/stores/posts/composerStore';

import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

export function CategoryPicker({ composer }: { composer: Composer }): ReactElement {
  const { t } = useTranslation();
  const { colors, tints } = useTheme();
  const selectedCategory = useStore(composer.state, ({ content }) => content.category);

  // Only a prayer request can be answered. Returning to that category restores the stored answer.
  function selectCategory(category: LifeCategory): void {
    if (category === selectedCategory) return;
    const answeredPost = category === 'prayer' ? composer.state.getState().editedPost : null;
    composer.updateContent({
      category,
      answeredAt: answeredPost?.answeredAt ?? null,
      answerNote: answeredPost?.answerNote ?? '',
    });
  }

  return (
    <View role="radiogroup" aria-label={t('lifePosts.category')} style={styles.row}>
      {LIFE_CATEGORIES.map((category) => {
        const isSelected = category === selectedCategory;
        const color = isSelected ? tints[category].foreground : colors.textSecondary;
        const tileStyle = {
          backgroundColor: isSelected ? tints[category].background : colors.surface,
          borderColor: isSelected ? color : colors.surface,
        };
        return (
          <Touchable
            key={category}
            role="radio"
            aria-label={t(`posts.topics.${category}`)}
            aria-checked={isSelected}
            onPress={() => selectCategory(category)}
            style={[styles.tile, tileStyle]}
          >
            <Icon
              name={isSelected ? TOPIC_ICONS[category] : `${TOPIC_ICONS[category]}-outline`}
              size={20}
              tintColor={color}
            />
            <AppText variant="secondary" weight="semibold" isCentered style={{ color }}>
              {t(`posts.topics.${category}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 2,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.button,
    borderWidth: 1.5,
  },
});
