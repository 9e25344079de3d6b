import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NoteList } from '@/components/journal/NoteList';
import { PersonalSpaceList } from '@/components/journal/PersonalSpaceList';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { TabHeader } from '@/components/ui/TabHeader';
import { UnderlineTabs } from '@/components/ui/UnderlineTabs';
import { useAppNavigation } from '@/hooks/core/useAppNavigation';
import type { TabParamList } from '@/types/routes';

type JournalScreenProps = BottomTabScreenProps<TabParamList, 'Journal'>;

export function JournalScreen({ route, navigation }: JournalScreenProps): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const section = route.params?.section ?? 'personalSpace';

  return (
    <Screen isTab>
      <TabHeader title={t('common.tabs.Journal')}>
        <IconButton
          icon="share-outline"
          label={t('journal.export.title')}
          onPress={() => navigate('Export')}
        />
      </TabHeader>
      <UnderlineTabs
        tabs={[
          { key: 'personalSpace', label: t('common.personalSpace') },
          { key: 'sermonNotes', label: t('notes.title') },
        ]}
        selectedKey={section}
        onSelect={(nextSection) => navigation.setParams({ section: nextSection })}
      />
      {section === 'personalSpace' ? <PersonalSpaceList /> : <NoteList />}
    </Screen>
  );
}
