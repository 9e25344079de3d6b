import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SCREEN_GUTTER, SPACING } from '@/constants/layout';
import { useAppNavigation } from '@/hooks/core/useAppNavigation';
import { useInvitation } from '@/hooks/groups/useInvitation';
import { useClearInviteOnExit } from '@/hooks/groups/useInviteLink';
import { useJoinGroup } from '@/hooks/groups/useJoinGroup';

import { GroupTile } from './GroupTile';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { FieldMessage } from '../ui/FieldMessage';
import { PendingState } from '../ui/LoadStates';
import { Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { StackHeader } from '../ui/StackHeader';

/** What an invite link opens. Nothing is joined until the user confirms. */
export function InviteConfirmation({ inviteCode }: { inviteCode: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const join = useJoinGroup();
  const { entry, error, retry } = useInvitation(inviteCode, join.isPending);
  useClearInviteOnExit(inviteCode);

  function renderContent(): ReactNode {
    if (entry === undefined)
      return <PendingState error={error} onRetry={retry} shape="post" count={1} />;
    if (entry === null) {
      return (
        <EmptyState
          icon="key-outline"
          title={t('errors.reasons.inviteCodeNotFound')}
          message={t('groups.join.codeOutdated')}
          actions={[
            { label: t('groups.join.enterCode'), onPress: () => navigation.replace('JoinGroup') },
          ]}
        />
      );
    }
    return (
      <>
        <ScrollView contentContainerStyle={styles.invitation}>
          <GroupTile groupId={entry.id} size={88} />
          <AppText variant="label" color="accent" isCentered style={styles.eyebrow}>
            {t('groups.join.invited')}
          </AppText>
          <AppText role="heading" variant="title" isCentered>
            {entry.name}
          </AppText>
          <AppText color="textSecondary" isCentered>
            {entry.churchName}
          </AppText>
        </ScrollView>
        <View style={styles.footer}>
          <Notice icon="eye-outline" message={t('groups.join.visibility')} />
          <FieldMessage errorMessage={join.errorMessage} />
          <Button
            label={t('groups.join.confirm')}
            isBusy={join.isPending}
            onPress={() => join.run(inviteCode)}
          />
          <Button label={t('groups.join.decline')} variant="outline" onPress={navigation.goBack} />
        </View>
      </>
    );
  }

  return (
    <Screen>
      <StackHeader />
      {renderContent()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  invitation: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    padding: SCREEN_GUTTER,
  },
  eyebrow: { marginTop: SPACING.xl },
  footer: { gap: SPACING.sm, paddingHorizontal: SCREEN_GUTTER, paddingVertical: SPACING.md },
});
