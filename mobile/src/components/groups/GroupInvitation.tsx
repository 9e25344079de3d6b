import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { Group } from '@streamside/domain/groups/group';
import { createInviteLink } from '@streamside/domain/groups/inviteCode';

import { SCREEN_GUTTER, SPACING } from '@/constants/layout';
import { useSession } from '@/hooks/core/appContexts';
import { copyText } from '@/hooks/core/menuActions';
import { useIsCompactLayout } from '@/hooks/core/useTextScale';
import { useInviteCode } from '@/hooks/groups/useInviteCode';

import { InviteCodeText } from './InviteCodeText';
import { AppText, Caption } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { PendingState } from '../ui/LoadStates';
import { QrCode } from '../ui/QrCode';

/** For a leader of `group`. The member count updates as users join. */
export function GroupInvitation({ group }: { group: Group }): ReactNode {
  const { t } = useTranslation();
  const isCompact = useIsCompactLayout();
  const { pagesUrl } = useSession().dependencies.operatorConfig;
  const { data: inviteCode, error, retry, share } = useInviteCode(group);
  if (!inviteCode) return <PendingState error={error} onRetry={retry} shape="post" count={1} />;

  const inviteLink = createInviteLink(pagesUrl, inviteCode);
  return (
    <>
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.titles}>
          <AppText role="heading" variant={isCompact ? 'heading' : 'title'} isCentered>
            {group.name}
          </AppText>
          <AppText color="textSecondary" isCentered>
            {t('invitations.scanHint')}
          </AppText>
        </View>
        <Card style={!isCompact && styles.card}>
          <View style={[styles.qrCode, isCompact && styles.compactQrCode]}>
            <QrCode text={inviteLink} label={t('invitations.qrCode')} />
          </View>
          <Caption isCentered>{t('groups.inviteCode')}</Caption>
          <InviteCodeText inviteCode={inviteCode} />
        </Card>
        <View style={styles.titles}>
          <Caption isCentered>{t('invitations.admission')}</Caption>
          <AppText aria-live="polite" variant="label" color="accent" isCentered>
            {t('invitations.memberCount', { count: group.memberIds.length })}
          </AppText>
        </View>
      </ScrollView>
      <View style={styles.actions}>
        <Button
          label={t('invitations.copyLink')}
          icon="link-outline"
          variant="outline"
          onPress={() => copyText(inviteLink)}
          style={styles.action}
        />
        <Button
          label={t('invitations.share')}
          icon="share-outline"
          onPress={() => share.run(inviteCode)}
          style={styles.action}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.xl, paddingHorizontal: SCREEN_GUTTER, paddingVertical: SPACING.sm },
  titles: { gap: SPACING.xs },
  card: { paddingVertical: SPACING.xxl },
  qrCode: { width: '100%', maxWidth: 280, alignSelf: 'center', marginBottom: SPACING.lg },
  compactQrCode: { maxWidth: 184, marginBottom: SPACING.sm },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_GUTTER,
    paddingVertical: SPACING.md,
  },
  action: { flexGrow: 1, minWidth: '48%' },
});
