import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SCREEN_GUTTER, SPACING } from '@/constants/layout';
import { useIsOnline } from '@/hooks/core/useIsOnline';
import { useIsCompactLayout } from '@/hooks/core/useTextScale';

import { Notice } from './Notice';

export function OfflineBanner(): ReactElement | null {
  const { t } = useTranslation();
  const isCompact = useIsCompactLayout();
  if (useIsOnline()) return null;
  return (
    <Notice
      icon="cloud-offline-outline"
      tone="warning"
      title={isCompact ? undefined : t('common.offline')}
      message={t(isCompact ? 'common.offline' : 'common.offlineMessage')}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: SCREEN_GUTTER, marginBottom: SPACING.md },
});
