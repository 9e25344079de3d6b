import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { SCREEN_GUTTER, SPACING } from '@/constants/layout';
import { useIsCompactLayout } from '@/hooks/core/useTextScale';

import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Emblem } from './Emblem';
import { IconTile } from './IconTile';

const SMALL_PICTURE_SIZE = 64;

interface EmptyStateProps {
  title: string;
  message?: string;
  /** Replaces the picture, for "no results", errors and unavailable content. */
  icon?: IconName;
  /** The first is the primary one. */
  actions?: ButtonProps[];
}

export function EmptyState({ title, message, icon, actions = [] }: EmptyStateProps): ReactElement {
  const isCompact = useIsCompactLayout();
  return (
    <View style={[styles.container, isCompact && styles.compact]}>
      {icon ? (
        <IconTile icon={icon} size={SMALL_PICTURE_SIZE} />
      ) : (
        <Emblem size={isCompact ? SMALL_PICTURE_SIZE : undefined} />
      )}
      <AppText role="heading" variant="heading" isCentered style={styles.title}>
        {title}
      </AppText>
      {message && (
        <AppText variant="secondary" color="textSecondary" isCentered style={styles.message}>
          {message}
        </AppText>
      )}
      <View style={styles.actions}>
        {actions.map((action, index) => (
          <Button
            key={action.label}
            variant={index === 0 ? 'primary' : 'outline'}
            style={styles.action}
            {...action}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_GUTTER,
    paddingVertical: SPACING.xxxl,
  },
  compact: { paddingVertical: SPACING.lg },
  title: { marginTop: SPACING.sm },
  message: { maxWidth: 320 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: SPACING.sm,
    marginTop: SPACING.sm,
  },
  action: { minWidth: 152, maxWidth: '100%' },
});
