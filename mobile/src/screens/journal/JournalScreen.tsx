import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler } from 'react-native';

import { EntriesSection } from '@/components/journal/EntriesSection';
import { JournalSearch } from '@/components/journal/JournalSearch';
import { NoteList } from '@/components/journal/NoteList';
import { PrayerList } from '@/components/prayers/PrayerList';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { TabHeader } from '@/components/ui/TabHeader';
import { UnderlineTabs } from '@/components/ui/UnderlineTabs';
import { useAppNavigation } from '@/hooks/core/useAppNavigation';
import { showMenu } from '@/stores/overlayStore';
import type { TabParamList } from '@/types/routes';

type JournalScreenProps = BottomTabScreenProps<TabParamList, 'Journal'>;

/** Its state is in the route's params, so that another screen can open any section or filter. */
export function JournalScreen({ route, navigation }: JournalScreenProps): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const { section = 'entries', filter = 'all', isSearching = false } = route.params ?? {};

  useFocusEffect(
    useCallback(() => {
      if (!isSearching) return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        navigation.setParams({ isSearching: false });
        return true;
      });
      return () => subscription.remove();
    }, [isSearching, navigation]),
  );

  function openMenu(): void {
    showMenu({
      actions: [
        {
          label: t('journal.export.title'),
          icon: 'share-outline',
          onPress: () => navigate('Export'),
        },
        {
          label: t('appLock.title'),
          icon: 'lock-closed-outline',
          onPress: () => navigate('AppLock'),
        },
      ],
    });
  }

  if (isSearching) {
    return (
      <Screen isTab>
        <JournalSearch onClose={() => navigation.setParams({ isSearching: false })} />
      </Screen>
    );
  }
  return (
    <Screen isTab>
      <TabHeader title={t('common.tabs.Journal')}>
        <IconButton
          icon="search"
          label={t('journal.search')}
          onPress={() => navigation.setParams({ isSearching: true })}
        />
        <IconButton icon="ellipsis-horizontal" label={t('journal.menu')} onPress={openMenu} />
      </TabHeader>
      <UnderlineTabs
        tabs={[
          { key: 'entries', label: t('journal.entries') },
          { key: 'prayers', label: t('prayers.title') },
          { key: 'sermonNotes', label: t('notes.title') },
        ]}
        selectedKey={section}
        onSelect={(nextSection) => navigation.setParams({ section: nextSection })}
      />
      {section === 'entries' && (
        <EntriesSection
          filter={filter}
          onChangeFilter={(nextFilter) => navigation.setParams({ filter: nextFilter })}
        />
      )}
      {section === 'prayers' && <PrayerList />}
      {section === 'sermonNotes' && <NoteList />}
    </Screen>
  );
}
