import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { SCREEN_GUTTER, SIZE } from '@/constants/layout';
import type { Thread } from '@/hooks/conversations/useThread';
import { useTheme } from '@/hooks/core/appContexts';
import { useIsOnline } from '@/hooks/core/useIsOnline';

import { Caption } from '../ui/AppText';
import { Button } from '../ui/Button';

/** Keeps one height in every state, so that the messages under it stay where they are. */
export function OlderMessagesHeader({ thread }: { thread: Thread }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const { isLoaded, hasOlder, olderPageStatus, error, loadOlder } = thread;

  function renderStatus(): ReactNode {
    if (isLoaded && !hasOlder) return null;
    if (!isOnline) {
      return <Caption isCentered>{t('conversations.thread.olderNeedsConnection')}</Caption>;
    }
    if (!isLoaded && error) return null;
    if (!isLoaded || olderPageStatus === 'loading') {
      return <ActivityIndicator accessibilityLabel={t('common.loading')} color={colors.accent} />;
    }
    const label = t(
      olderPageStatus === 'failed'
        ? 'conversations.thread.loadOlderFailed'
        : 'conversations.thread.loadOlder',
    );
    return <Button label={label} variant="text" size="small" onPress={loadOlder} />;
  }

  return <View style={styles.header}>{renderStatus()}</View>;
}

const styles = StyleSheet.create({
  header: {
    minHeight: SIZE.button,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SCREEN_GUTTER,
  },
});
