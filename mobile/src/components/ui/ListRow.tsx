import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { SIZE, SPACING } from '@/constants/layout';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  /** 1 suits a text with no spaces, such as an address, which would wrap inside a word. */
  subtitleLineCount?: number;
  /** A plain icon, for a settings or menu row. */
  icon?: IconName;
  /** An avatar or tile, for a row that names a person or a thing; its title is semibold. */
  leading?: ReactNode;
  /** The current value of a setting. */
  value?: string;
  /** Static content at the end of the pressable area, such as a badge. */
  trailing?: ReactNode;
  /** Controls beside the pressable area, such as a switch or buttons. */
  controls?: ReactNode;
  hasChevron?: boolean;
  isDestructive?: boolean;
  /** Marks the current choice of a menu. */
  isSelected?: boolean;
  onPress?(): void;
}

/** Has no horizontal padding: the list or card around it supplies the gutter. */
export function ListRow({
  title,
  subtitle,
  subtitleLineCount = 2,
  icon,
  leading,
  value,
  trailing,
  controls,
  hasChevron = false,
  isDestructive = false,
  isSelected,
  onPress,
}: ListRowProps): ReactElement {
  const content = (
    <>
      {icon && <Icon name={icon} color={isDestructive ? 'danger' : 'textSecondary'} />}
      {leading}
      <View style={styles.texts}>
        <AppText variant={leading ? 'label' : 'body'} color={isDestructive ? 'danger' : 'text'}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText
            variant="secondary"
            color="textSecondary"
            numberOfLines={subtitleLineCount}
            ellipsizeMode={subtitleLineCount === 1 ? 'middle' : 'tail'}
          >
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {value !== undefined && (
        <AppText variant="secondary" color="textSecondary" numberOfLines={1} style={styles.value}>
          {value}
        </AppText>
      )}
      {trailing}
      {isSelected && <Icon name="checkmark" color="accent" />}
      {hasChevron && <Icon name="chevron-forward" size={18} color="textSecondary" />}
    </>
  );

  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable aria-selected={isSelected} onPress={() => onPress()} style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {controls}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  content: {
    flex: 1,
    minHeight: SIZE.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  texts: { flex: 1, gap: 2 },
  value: { maxWidth: '50%' },
});
