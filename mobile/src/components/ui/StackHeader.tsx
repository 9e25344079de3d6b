import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SIZE, SPACING } from '@/constants/layout';
import { useAppNavigation } from '@/hooks/core/useAppNavigation';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface StackHeaderProps {
  title?: string;
  /** A small line under the title. */
  subtitle?: ReactNode;
  trailing?: ReactNode;
  /** Shows a close button in place of the back arrow. */
  isModal?: boolean;
}

export function StackHeader({
  title,
  subtitle,
  trailing,
  isModal = false,
}: StackHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        <IconButton
          icon={isModal ? 'close' : 'chevron-back'}
          size={26}
          label={t(isModal ? 'common.close' : 'common.back')}
          onPress={navigation.goBack}
        />
      </View>
      <View style={styles.titles}>
        {title && (
          <AppText role="heading" variant="subheading" numberOfLines={1}>
            {title}
          </AppText>
        )}
        {subtitle}
      </View>
      <View style={[styles.side, styles.trailing]}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
  },
  // Equal minimum widths center the title; a wide trailing control shifts it and is never clipped.
  side: { flexGrow: 1, minWidth: SIZE.touchTarget * 2, flexDirection: 'row', alignItems: 'center' },
  titles: { flexShrink: 1, alignItems: 'center' },
  trailing: { justifyContent: 'flex-end' },
});
