import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { SPACING } from '@/constants/layout';

import { AppText, type AppTextProps } from './AppText';
import { Icon } from './Icon';

interface IconCaptionProps extends Pick<AppTextProps, 'color' | 'weight'> {
  icon: IconName;
  text: string;
}

export function IconCaption({
  icon,
  text,
  color = 'textSecondary',
  weight,
}: IconCaptionProps): ReactElement {
  return (
    <View style={styles.row}>
      <Icon name={icon} size={14} color={color} />
      <AppText variant="caption" color={color} weight={weight} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs + 2 },
  text: { flexShrink: 1 },
});
