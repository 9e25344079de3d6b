import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import { useMemo, useState, type ComponentType, type ReactElement, type ReactNode } from 'react';

import { DialogHost } from '@/components/ui/DialogHost';
import { SheetUnderlay } from '@/components/ui/SheetUnderlay';
import { useTheme } from '@/hooks/core/appContexts';
import { closeDialog, overlayStore } from '@/stores/overlayStore';
import type { RootStackParamList } from '@/types/routes';

import type { ScreenMap } from './screenMap';

const Stack = createNativeStackNavigator<RootStackParamList>();

// A native modal would cover the sheets and toasts, which render at the root.
const MODAL_OPTIONS: NativeStackNavigationOptions = {
  animation: 'slide_from_bottom',
  gestureEnabled: false,
};
const MODAL_SCREEN_NAMES = [
  'MeditationComposer',
  'LifeComposer',
  'MeetingList',
  'NewSharing',
  'PrayNow',
  'GroupInvite',
];

interface AppStackProps {
  /** The first is the initial screen. */
  screens: ScreenMap;
  /** Mounted once navigation is ready. */
  children?: ReactNode;
}

/** A menu would cover a screen that a link or a notification opens. Other dialogs await an answer. */
function closeMenus(): void {
  const menus = overlayStore.getState().dialogs.filter(({ type }) => type === 'menu');
  menus.forEach(closeDialog);
}

export function AppStack({ screens, children }: AppStackProps): ReactElement {
  const { colors, colorScheme } = useTheme();
  const [isReady, setIsReady] = useState(false);
  const navigationTheme = useMemo(() => {
    const baseTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;
    const { background, border, text, accent: primary } = colors;
    return {
      ...baseTheme,
      colors: { background, card: background, border, text, primary, notification: primary },
    };
  }, [colors, colorScheme]);

  return (
    <NavigationContainer
      theme={navigationTheme}
      onReady={() => setIsReady(true)}
      onStateChange={closeMenus}
    >
      <BottomSheetModalProvider>
        <SheetUnderlay>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            {Object.entries(screens).map(([name, component]) => (
              <Stack.Screen
                key={name}
                name={name as keyof RootStackParamList}
                component={component as ComponentType}
                options={MODAL_SCREEN_NAMES.includes(name) ? MODAL_OPTIONS : undefined}
              />
            ))}
          </Stack.Navigator>
        </SheetUnderlay>
        <DialogHost />
        {isReady && children}
      </BottomSheetModalProvider>
    </NavigationContainer>
  );
}
