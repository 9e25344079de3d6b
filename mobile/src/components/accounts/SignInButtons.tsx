import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { SignInMethod } from '@streamside/domain/accounts/signInMethods';

import { SPACING } from '@/constants/layout';
import { useProviderSignIn } from '@/hooks/accounts/useSignIn';
import { useAppStore, useTheme } from '@/hooks/core/appContexts';

import { GoogleButton } from './GoogleButton';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { FieldMessage } from '../ui/FieldMessage';

/** Marks the method last used on this device, since another one would make a separate account. */
function MethodSlot(props: { method: SignInMethod; children: ReactNode }): ReactElement {
  const { method, children } = props;
  const { t } = useTranslation();
  const isLastUsed = useStore(useAppStore().device, (state) => state.lastSignInMethod === method);
  return (
    <View>
      {children}
      {isLastUsed && (
        <View
          accessible
          aria-label={t('auth.lastUsedMethod', { method: t(`auth.methods.names.${method}`) })}
          style={styles.lastUsed}
        >
          <Badge label={t('auth.lastUsed')} />
        </View>
      )}
    </View>
  );
}

export function SignInButtons({ onPressEmail }: { onPressEmail(): void }): ReactElement {
  const { t } = useTranslation();
  const { colors, colorScheme } = useTheme();
  const { apple } = useAppStore().dependencies.credentialProvider;
  const signIn = useProviderSignIn();

  return (
    <View>
      <View style={[styles.buttons, signIn.isPending && styles.busy]}>
        {apple && (
          <MethodSlot method="apple">
            <apple.SignInButton colorScheme={colorScheme} onPress={() => signIn.run('apple')} />
          </MethodSlot>
        )}
        <MethodSlot method="google">
          <GoogleButton onPress={() => signIn.run('google')} />
        </MethodSlot>
        <MethodSlot method="email">
          <Button
            label={t('auth.continueWith.email')}
            icon="mail-outline"
            variant="outline"
            onPress={onPressEmail}
            style={{ borderColor: colors.textSecondary }}
          />
        </MethodSlot>
      </View>
      {signIn.isPending && (
        <ActivityIndicator
          size="large"
          color={colors.accent}
          accessibilityLabel={t('common.loading')}
          style={StyleSheet.absoluteFill}
        />
      )}
      <FieldMessage errorMessage={signIn.errorMessage} />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: SPACING.md },
  busy: { opacity: 0.25, pointerEvents: 'none' },
  lastUsed: { position: 'absolute', top: -10, right: SPACING.md, pointerEvents: 'none' },
});
