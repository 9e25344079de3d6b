import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { getMonth } from '@streamside/domain/dates/month';
import type { Group } from '@streamside/domain/groups/group';

import { GroupGate } from '@/components/groups/GroupGate';
import { SchedulePreview } from '@/components/schedules/SchedulePreview';
import { AppText } from '@/components/ui/AppText';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { PendingState } from '@/components/ui/LoadStates';
import { RowCard } from '@/components/ui/RowCard';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { useSession } from '@/hooks/core/appContexts';
import { useToday } from '@/hooks/core/useClock';
import { useReadings } from '@/hooks/schedules/useReadings';
import { formatScheduleName } from '@/i18n/scheduleText';
import type { ScreenProps } from '@/types/routes';

function listMonthsFrom(date: string, group: Group): string[] {
  return Object.keys(group.scheduleVersions).filter((month) => month >= getMonth(date));
}

interface CopyPreviewProps {
  group: Group;
  sources: Group[];
  source: Group;
  onSelect(sourceId: string): void;
}

function CopyPreview({ group, sources, source, onSelect }: CopyPreviewProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { readings, isLoaded, error, retry } = useReadings([source], listMonthsFrom(today, source));
  const days = useMemo(
    () => (isLoaded ? readings.filter(({ date }) => date >= today) : []),
    [isLoaded, readings, today],
  );

  return (
    <SchedulePreview title={t('schedules.copy.action')} group={group} days={days}>
      <AppText color="textSecondary">{t('schedules.copy.message')}</AppText>
      <RowCard>
        {sources.map((option) => (
          <ListRow
            key={option.id}
            icon={option.isPersonal ? 'person-outline' : 'people-outline'}
            title={formatScheduleName(option)}
            isSelected={option.id === source.id}
            onPress={() => onSelect(option.id)}
          />
        ))}
      </RowCard>
      {!isLoaded && <PendingState error={error} onRetry={retry} />}
      {isLoaded && days.length === 0 && (
        <AppText color="textSecondary">{t('schedules.copy.empty')}</AppText>
      )}
    </SchedulePreview>
  );
}

export function ScheduleCopyScreen({ route }: ScreenProps<'ScheduleCopy'>): ReactElement {
  const { t } = useTranslation();
  const { groupId } = route.params;
  const today = useToday();
  const groups = useStore(useSession().groups.state, ({ data }) => data);
  const [sourceId, setSourceId] = useState<string>();
  const sources = (groups ?? []).filter(
    (group) => group.id !== groupId && listMonthsFrom(today, group).length > 0,
  );
  const source = sources.find(({ id }) => id === sourceId) ?? sources[0];

  if (!source) {
    return (
      <Screen>
        <StackHeader title={t('schedules.copy.action')} />
        <EmptyState
          title={t('schedules.copy.noSources')}
          message={t('schedules.copy.noSourcesMessage')}
        />
      </Screen>
    );
  }
  return (
    <GroupGate groupId={groupId}>
      {(group) => (
        <CopyPreview group={group} sources={sources} source={source} onSelect={setSourceId} />
      )}
    </GroupGate>
  );
}
