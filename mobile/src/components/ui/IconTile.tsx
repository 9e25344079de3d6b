import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { RADIUS, SIZE } from '@/constants/layout';
import type { Tint } from '@/constants/theme';
import { useTheme } from '@/hooks/core/appContexts';

import { Icon } from './Icon';

interface IconTileProps {
  icon: IconName;
  /** Defaults to the accent. */
  tint?: Tint;
  size?: number;
}

export function IconTile({ icon, tint, size = SIZE.tile }: IconTileProps): ReactElement {
  const { colors } = useTheme();
  const backgroundColor = tint?.background ?? colors.accentSurface;
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor }]}>
      <Icon name={icon} size={size * 0.46} tintColor={tint?.foreground ?? colors.accent} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.tile },
});
