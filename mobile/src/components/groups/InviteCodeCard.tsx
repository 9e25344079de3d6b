import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Group } from '@streamside/domain/groups/group';

import { SPACING } from '@/constants/layout';
import { copyText } from '@/hooks/core/menuActions';
import { useAppNavigation } from '@/hooks/core/useAppNavigation';
import { useInviteCode } from '@/hooks/groups/useInviteCode';

import { InviteCodeText } from './InviteCodeText';
import { Caption } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { PendingState } from '../ui/LoadStates';

export function InviteCodeCard({ group }: { group: Group }): ReactNode {
  const { t } = useTranslation();
  const { data: inviteCode, error, retry, regenerate, share } = useInviteCode(group);
  const navigation = useAppNavigation();
  if (!inviteCode) return <PendingState error={error} onRetry={retry} shape="post" count={1} />;

  return (
    <Card style={styles.card}>
      <Caption weight="semibold" isCentered>
        {t('groups.inviteCode')}
      </Caption>
      <View style={styles.codeRow}>
        <InviteCodeText inviteCode={inviteCode} />
        <IconButton
          icon="copy-outline"
          size={20}
          color="textSecondary"
          label={t('groups.invite.copy')}
          onPress={() => copyText(inviteCode)}
        />
      </View>
      <View style={styles.actions}>
        <Button
          label={t('groups.invite.regenerate')}
          icon="refresh"
          variant="outline"
          isBusy={regenerate.isPending}
          onPress={regenerate.run}
          style={styles.action}
        />
        <Button
          label={t('groups.invite.share')}
          icon="share-outline"
          onPress={() => share.run(inviteCode)}
          style={styles.action}
        />
      </View>
      <Button
        label={t('invitations.showQrCode')}
        icon="qr-code-outline"
        variant="text"
        onPress={() => navigation.navigate('GroupInvite', { groupId: group.id })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, marginVertical: SPACING.md },
  codeRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },

  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  action: { flexGrow: 1, minWidth: '48%' },
});
