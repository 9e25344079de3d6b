import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '@/hooks/core/createThemedStyles';
import { createListStateStore, ListStateContext } from '@/hooks/core/listState';

interface ScreenProps {
  children: ReactNode;
  /** A tab's screen: the tab bar covers the bottom inset. */
  isTab?: boolean;
}

/** The page background, inside the safe area. */
export function Screen({ children, isTab = false }: ScreenProps): ReactElement {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const insetStyle = { paddingTop: top, paddingBottom: isTab ? 0 : bottom };
  const [listState] = useState(createListStateStore);
  return (
    <ListStateContext value={listState}>
      <View style={[styles.screen, insetStyle]}>{children}</View>
    </ListStateContext>
  );
}

/** A screen whose only content is one message. */
export function CenteredScreen({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <Screen>
      <View style={styles.centered}>{children}</View>
    </Screen>
  );
}

/** A screen that shrinks for the keyboard, so that its last child stays just above it. */
export function KeyboardScreen({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    // The open keyboard covers the bottom inset, so the offset takes it back.
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={styles.screen}>
      <Screen>{children}</Screen>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  centered: { flex: 1, justifyContent: 'center' },
}));
