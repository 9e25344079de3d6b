import { useEffect, useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { useStore } from 'zustand';

import { createTheme, type Theme } from '@/constants/theme';
import type { AppStore } from '@/stores/appStore';

/** Resolves the display settings to a theme, and keeps the system's own views in step with it. */
export function useAppTheme({ device, dependencies }: AppStore): Theme {
  const { themeMode, colorTheme, textSize } = useStore(device, (state) => state.display);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = themeMode === 'system' ? systemScheme : themeMode;
  const theme = useMemo(
    () => createTheme(colorScheme, { colorTheme, textSize }),
    [colorScheme, colorTheme, textSize],
  );

  useEffect(() => {
    dependencies.systemUi
      .applyTheme(themeMode, theme.colors.background)
      .catch(dependencies.errorReporter.reportError);
  }, [dependencies, themeMode, theme.colors.background]);

  return theme;
}
