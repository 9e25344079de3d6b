import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { CrashBoundary } from '@/components/app/CrashBoundary';
import { ToastHost } from '@/components/ui/ToastHost';
import { AppStoreContext, ThemeContext } from '@/hooks/core/appContexts';
import { useAppStartup } from '@/hooks/core/useAppStartup';
import { useAppTheme } from '@/hooks/core/useAppTheme';
import { i18n } from '@/i18n/i18n';
import { AppLockGate } from '@/navigation/AppLockGate';
import { RootNavigator } from '@/navigation/RootNavigator';
import type { AppDependencies } from '@/platform/appDependencies';
import type { AppStore } from '@/stores/appStore';

void preventAutoHideAsync();

function ThemedApp({ appStore }: { appStore: AppStore }): ReactElement {
  const theme = useAppTheme(appStore);
  useEffect(hide, []);

  return (
    <AppStoreContext value={appStore}>
      <ThemeContext value={theme}>
        <StatusBar style={theme.colorScheme === 'dark' ? 'light' : 'dark'} />
        <AppLockGate>
          <CrashBoundary>
            <RootNavigator />
          </CrashBoundary>
          <ToastHost />
        </AppLockGate>
      </ThemeContext>
    </AppStoreContext>
  );
}

export function App({ dependencies }: { dependencies: AppDependencies }): ReactElement {
  const appStore = useAppStartup(dependencies);
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <I18nextProvider i18n={i18n}>
            {appStore && <ThemedApp appStore={appStore} />}
          </I18nextProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
