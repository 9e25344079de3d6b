import type { StyleSheet } from 'react-native';

import type { Theme } from '@/constants/theme';

import { useTheme } from './appContexts';

/** Returns a hook for styles that depend on the theme. They are built once for each theme. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByTheme = new WeakMap<Theme, Styles>();
  return function useStyles() {
    const theme = useTheme();
    const styles = stylesByTheme.get(theme) ?? createStyles(theme);
    stylesByTheme.set(theme, styles);
    return styles;
  };
}
