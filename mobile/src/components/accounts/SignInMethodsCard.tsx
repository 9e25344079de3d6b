import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  SIGN_IN_METHODS,
  type LinkedMethod,
  type SignInMethod,
} from '@streamside/domain/accounts/signInMethods';

import type { IconName } from '@/constants/icons';
import { SIZE } from '@/constants/layout';
import { useSignInMethodActions } from '@/hooks/accounts/useSignInMethodActions';
import { useSession } from '@/hooks/core/appContexts';
import { useAction, useConfirmedAction } from '@/hooks/core/useAction';
import { useAppNavigation } from '@/hooks/core/useAppNavigation';
import { useIsOnline } from '@/hooks/core/useIsOnline';
import { getSignInMethodsQuery } from '@/services/accounts/signInMethods';

import { Caption } from '../ui/AppText';
import { Button } from '../ui/Button';
import { ListRow } from '../ui/ListRow';
import { PendingState } from '../ui/LoadStates';
import { RowCard } from '../ui/RowCard';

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

  const link = useAction(linkProvider);
  const unlink = useConfirmedAction(
    {
      title: t('auth.methods.unlinkTitle', { method: methodName }),
      message: t('auth.methods.unlinkMessage'),
      confirmLabel: t('auth.methods.unlink'),
      isDestructive: true,
    },
    () => unlinkMethod(method),
  );
  const actionName = linkedMethod ? 'unlink' : 'link';

  function handleLink(): void {
    if (method === 'email') navigation.navigate('LinkEmail');
    else void link.run(method);
  }

  return (
    <ListRow
      icon={METHOD_ICONS[method]}
      title={methodName}
      subtitle={linkedMethod?.email ?? undefined}
      subtitleLineCount={1}
      controls={
        isOnlyMethod ? undefined : (
          <Button
            label={t(`auth.methods.${actionName}`)}
            accessibilityLabel={t(`auth.methods.${actionName}Method`, { method: methodName })}
            variant="text"
            size="small"
            isBusy={link.isPending || unlink.isPending}
            isDisabled={!isOnline}
            onPress={linkedMethod ? unlink.run : handleLink}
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
        <Caption>
          {t(isOnline ? 'auth.methods.onlyMethodHint' : 'auth.methods.offlineHint')}
        </Caption>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  action: { minWidth: SIZE.touchTarget, alignItems: 'flex-end', paddingHorizontal: 0 },
});
