import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSupportContact } from '@/hooks/accounts/useSupportContact';
import { useAppStore } from '@/hooks/core/appContexts';
import { useAppNavigation } from '@/hooks/core/useAppNavigation';

import { ListRow } from '../ui/ListRow';
import { RowCard } from '../ui/RowCard';

export function AboutCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { appVersion } = useAppStore().dependencies;
  const { supportEmail, writeToSupport } = useSupportContact();

  return (
    <RowCard>
      <ListRow
        icon="people-outline"
        title={t('policies.guidelines.title')}
        hasChevron
        onPress={() => navigation.navigate('Policy', { document: 'guidelines' })}
      />
      <ListRow
        icon="shield-checkmark-outline"
        title={t('policies.privacy.title')}
        hasChevron
        onPress={() => navigation.navigate('Policy', { document: 'privacy' })}
      />
      <ListRow
        icon="help-circle-outline"
        title={t('settings.support')}
        subtitle={supportEmail}
        subtitleLineCount={1}
        hasChevron
        onPress={writeToSupport}
      />
      <ListRow icon="information-circle-outline" title={t('settings.version')} value={appVersion} />
    </RowCard>
  );
}
