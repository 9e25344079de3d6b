import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { JOURNAL_FILTERS } from '@streamside/domain/journal/journalPosts';

import { SCREEN_GUTTER, SIZE, SPACING } from '@/constants/layout';
import type { Journal } from '@/hooks/journal/useJournal';

import { MemoryCard } from './MemoryCard';
import { AppText } from '../ui/AppText';
import { Chip, ChipRow } from '../ui/Chip';
import { IconCaption } from '../ui/IconCaption';
import { SearchField } from '../ui/SearchField';
import { Touchable } from '../ui/Touchable';

/** What the personal space shows above its posts: the scope, the search, the filters, a memory. */
export function JournalHeader({ journal }: { journal: Journal }): ReactElement {
  const { t } = useTranslation();
  const { includesShared, search, memory } = journal;
  return (
    <>
      <View style={styles.controls}>
        <View style={styles.scope}>
          <IconCaption
            icon={includesShared ? 'people' : 'lock-closed'}
            text={t(includesShared ? 'journal.withShared' : 'journal.onlyYou')}
          />
          <Touchable
            onPress={() => journal.setIncludesShared(!includesShared)}
            style={styles.toggle}
          >
            <AppText variant="caption" weight="semibold" color="accent" style={styles.toggleLabel}>
              {t(includesShared ? 'journal.hideShared' : 'journal.includeShared')}
            </AppText>
          </Touchable>
        </View>
        <SearchField
          placeholder={t('journal.search')}
          value={search.input}
          onChangeText={search.setInput}
        />
      </View>
      <ChipRow>
        {JOURNAL_FILTERS.map((filter) => (
          <Chip
            key={filter}
            role="radio"
            label={t(`journal.filters.${filter}`)}
            isSelected={filter === journal.filter}
            onPress={() => journal.setFilter(filter)}
          />
        ))}
      </ChipRow>
      {memory && <MemoryCard memory={memory} />}
    </>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: SCREEN_GUTTER, paddingBottom: SPACING.sm },
  scope: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.md,
  },
  toggle: {
    flexShrink: 1,
    minHeight: SIZE.touchTarget,
    justifyContent: 'center',
    paddingVertical: SPACING.sm,
  },
  toggleLabel: { textAlign: 'right' },
});
