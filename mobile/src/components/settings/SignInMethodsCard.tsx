import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  SIGN_IN_METHODS,
  type LinkedMethod,
  type SignInMethod,
} from '@streamside/domain/auth/signInMethods';

import type { IconName } from '@/constants/icons';
import { SIZE } from '@/constants/layout';
import { useSignInMethodActions } from '@/hooks/auth/useSignInMethodActions';
import { useSession } from '@/hooks/core/appContexts';
import { useAction } from '@/hooks/core/useAction';
import { useAppNavigation } from '@/hooks/core/useAppNavigation';
import { useIsOnline } from '@/hooks/core/useIsOnline';
import { getSignInMethodsQuery } from '@/services/auth/signInMethods';

import { RowCard } from './SettingsSection';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { ListRow } from '../ui/ListRow';
import { PendingState } from '../ui/LoadStates';

const METHOD_ICONS: Record<SignInMethod, IconName> = {
  email: 'mail-outline',
  apple: 'logo-apple',
  google: 'logo-google',
};

interface SignInMethodRowProps {
  method: SignInMethod;
  linkedMethods: LinkedMethod[];
}

function SignInMethodRow({ method, linkedMethods }: SignInMethodRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const { linkProvider, unlinkMethod } = useSignInMethodActions();
  const linkedMethod = linkedMethods.find((linked) => linked.method === method);
  const isOnlyMethod = linkedMethod !== undefined && linkedMethods.length === 1;
  const methodName = t(`auth.methods.names.${method}`);

  const toggleLink = useAction(async () => {
    if (linkedMethod) await unlinkMethod(method);
    else if (method === 'email') navigation.navigate('LinkEmail');
    else await linkProvider(method);
  });
  const actionName = linkedMethod ? 'unlink' : 'link';

  return (
    <ListRow
      icon={METHOD_ICONS[method]}
      title={methodName}
      subtitle={linkedMethod?.email ?? undefined}
      controls={
        isOnlyMethod ? undefined : (
          <Button
            label={t(`auth.methods.${actionName}`)}
            accessibilityLabel={t(`auth.methods.${actionName}Method`, { method: methodName })}
            variant="text"
            size="small"
            isBusy={toggleLink.isPending}
            isDisabled={!isOnline}
            onPress={toggleLink.run}
            style={styles.action}
          />
        )
      }
    />
  );
}

export function SignInMethodsCard(): ReactElement {
  const { t } = useTranslation();
  const session = useSession();
  const isOnline = useIsOnline();
  const { data, error, refetch } = useQuery(getSignInMethodsQuery(session));

  if (!data) return <PendingState error={error} onRetry={refetch} />;

  // Apple cannot be linked on Android, but an account may have it from an iPhone.
  const isOffered = (method: SignInMethod): boolean =>
    method !== 'apple' ||
    session.dependencies.credentialProvider.apple !== null ||
    data.methods.some((linked) => linked.method === method);

  return (
    <>
      <RowCard>
        {SIGN_IN_METHODS.filter(isOffered).map((method) => (
          <SignInMethodRow key={method} method={method} linkedMethods={data.methods} />
        ))}
      </RowCard>
      {(!isOnline || data.methods.length === 1) && (
        <AppText variant="caption" color="textSecondary">
          {t(isOnline ? 'auth.methods.onlyMethodHint' : 'common.needsConnection')}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  action: { minWidth: SIZE.touchTarget, alignItems: 'flex-end', paddingHorizontal: 0 },
});
