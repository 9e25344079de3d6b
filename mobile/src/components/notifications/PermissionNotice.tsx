import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useSession, useTheme } from '@/hooks/core/appContexts';
import { useAction } from '@/hooks/core/useAction';
import { requestNotificationPermission } from '@/hooks/notifications/useNotificationPermission';

import { Button } from '../ui/Button';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';

export function PermissionNotice({
  permission,
}: {
  permission: 'denied' | 'undetermined';
}): ReactElement {
  const { t } = useTranslation();
  const { tints } = useTheme();
  const session = useSession();
  const openSettings = useAction(session.dependencies.systemUi.openAppSettings, {
    worksOffline: true,
  });
  const action =
    permission === 'denied'
      ? { label: t('alerts.permission.openSettings'), onPress: openSettings.run }
      : {
          label: t('alerts.permission.allow'),
          onPress: () => requestNotificationPermission(session),
        };

  return (
    <View style={styles.notice}>
      <ListRow
        title={t('alerts.permission.title')}
        subtitle={t(`alerts.permission.${permission}`)}
        leading={<IconTile icon="notifications-off" tint={tints.thanks} />}
      />
      <Button variant="outline" size="small" {...action} />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { paddingTop: SPACING.xs, paddingBottom: SPACING.lg },
});
