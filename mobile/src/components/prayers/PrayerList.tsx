import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FLOATING_BUTTON_CLEARANCE, SCREEN_GUTTER, SIZE, SPACING } from '@/constants/layout';
import { useAppNavigation } from '@/hooks/core/useAppNavigation';
import {
  REQUEST_FILTERS,
  useRequestRows,
  type RequestFilter,
  type RequestListRow,
} from '@/hooks/prayers/useRequestRows';

import { MeetingListButton } from './MeetingListButton';
import { RequestRow } from './RequestRow';
import { RequestSummary } from './RequestSummary';
import { AppText, Caption } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Chip, ChipRow } from '../ui/Chip';
import { EmptyState } from '../ui/EmptyState';
import { FloatingButton } from '../ui/FloatingButton';
import { Icon } from '../ui/Icon';
import { List } from '../ui/List';
import { InlineError, PendingState } from '../ui/LoadStates';
import { Touchable } from '../ui/Touchable';

const getRowKey = ({ key }: RequestListRow): string => key;
const getRowType = ({ type }: RequestListRow): string => type;

function EarlierToggle({ isOpen, onPress }: { isOpen: boolean; onPress(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Touchable
      aria-label={t('prayers.earlier')}
      aria-expanded={isOpen}
      onPress={onPress}
      style={styles.earlier}
    >
      <AppText variant="subheading" color="textSecondary">
        {t('prayers.earlier')}
      </AppText>
      <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={18} color="textSecondary" />
    </Touchable>
  );
}

/** The prayer requests of one group, or without `groupId` of all the user's groups and their own. */
export function PrayerList({ groupId }: { groupId?: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [filter, setFilter] = useState<RequestFilter>('open');
  const { rows, current, lastList, isEarlierOpen, toggleEarlier } = useRequestRows(filter, groupId);
  const openComposer = (): void =>
    navigation.navigate('LifeComposer', { category: 'prayer', targetGroupId: groupId });

  function renderRow({ item: row }: { item: RequestListRow }): ReactElement {
    if (row.type === 'request') return <RequestRow request={row.request} />;
    if (row.type === 'earlier')
      return <EarlierToggle isOpen={isEarlierOpen} onPress={toggleEarlier} />;
    return (
      <AppText role="heading" variant="subheading" style={styles.heading}>
        {row.title}
      </AppText>
    );
  }

  function renderFooter(): ReactNode {
    const { isLoaded, hasMore, isLoadingMore, error, retry, loadMore } = lastList;
    if (!isLoaded) return <PendingState error={error} onRetry={retry} />;
    if (error) return <InlineError error={error} onRetry={retry} />;
    if (hasMore) {
      return (
        <Button
          label={t('prayers.showMore')}
          variant="text"
          isBusy={isLoadingMore}
          onPress={loadMore}
        />
      );
    }
    if (rows.length === 0) {
      return (
        <EmptyState
          title={t(`prayers.empty.${filter}.title`)}
          message={t(`prayers.empty.${filter}.message`)}
        />
      );
    }
    const isEarlierEmpty = isEarlierOpen && rows.at(-1)?.type === 'earlier';
    return isEarlierEmpty && <Caption style={styles.note}>{t('prayers.noEarlier')}</Caption>;
  }

  return (
    <>
      <List
        aria-label={t('prayers.title')}
        data={rows}
        renderItem={renderRow}
        keyExtractor={getRowKey}
        getItemType={getRowType}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <View style={styles.header}>
            <RequestSummary current={current} groupId={groupId} />
            {groupId && <MeetingListButton groupId={groupId} />}
            <ChipRow>
              {REQUEST_FILTERS.map((key) => (
                <Chip
                  key={key}
                  role="radio"
                  label={t(`prayers.filters.${key}`)}
                  isSelected={key === filter}
                  onPress={() => setFilter(key)}
                />
              ))}
            </ChipRow>
          </View>
        }
        ListFooterComponent={<>{renderFooter()}</>}
      />
      <FloatingButton label={t('prayers.ask')} onPress={openComposer} />
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
  header: { gap: SPACING.sm, paddingTop: SPACING.md },
  heading: { paddingHorizontal: SCREEN_GUTTER, paddingTop: SPACING.lg },
  earlier: {
    minHeight: SIZE.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SCREEN_GUTTER,
    paddingTop: SPACING.sm,
  },
  note: { paddingHorizontal: SCREEN_GUTTER },
});
