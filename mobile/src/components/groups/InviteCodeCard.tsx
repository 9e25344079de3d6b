import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Group } from '@streamside/domain/groups/group';
import { formatInviteCode } from '@streamside/domain/groups/inviteCode';

import { SPACING } from '@/constants/layout';
import { copyText } from '@/hooks/core/menuActions';
import { useFittedFontSize } from '@/hooks/core/useTextScale';
import { useInviteCode } from '@/hooks/groups/useInviteCode';

import { AppText, Caption } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { PendingState } from '../ui/LoadStates';
import { Skeleton } from '../ui/Skeleton';

export function InviteCodeCard({ group }: { group: Group }): ReactNode {
  const { t } = useTranslation();
  const { data: inviteCode, error, retry, regenerate, share } = useInviteCode(group);
  const fontSize = useFittedFontSize('title', 0.08);
  if (!inviteCode) {
    const skeleton = <Skeleton shape="post" count={1} />;
    return <PendingState error={error} onRetry={retry} skeleton={skeleton} />;
  }

  return (
    <Card style={styles.card}>
      <Caption weight="semibold" isCentered>
        {t('groups.inviteCode')}
      </Caption>
      <View style={styles.codeRow}>
        {/* The label makes a screen reader spell the code. */}
        <AppText
          aria-label={[...inviteCode].join(' ')}
          variant="title"
          numberOfLines={1}
          adjustsFontSizeToFit
          isCentered
          style={[styles.code, { fontSize }]}
        >
          {formatInviteCode(inviteCode)}
        </AppText>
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
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, marginVertical: SPACING.md },
  codeRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  code: { flexShrink: 1, letterSpacing: 4 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  action: { flexGrow: 1, minWidth: '48%' },
});
