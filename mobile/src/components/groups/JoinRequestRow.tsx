import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { JoinRequest } from '@streamside/domain/groups/group';

import { RADIUS, SPACING } from '@/constants/layout';
import { useRelativeTime } from '@/hooks/core/useClock';
import { useJoinRequestDecision } from '@/hooks/groups/useJoinRequests';
import { useDisplayName, useProfile } from '@/hooks/profiles/useProfile';

import { PersonRow } from '../profiles/PersonRow';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';

function DecisionButtons({ request }: { request: JoinRequest }): ReactElement {
  const { t } = useTranslation();
  const name = useDisplayName(request.userId);
  const rejection = useJoinRequestDecision(request, 'rejected', name);
  const approval = useJoinRequestDecision(request, 'approved', name);
  return (
    <>
      <Button
        label={t('groups.requests.reject')}
        accessibilityLabel={t('groups.requests.rejectLabel', { name })}
        variant="outline"
        size="small"
        isBusy={rejection.isPending}
        isDisabled={approval.isPending}
        onPress={rejection.run}
      />
      <Button
        label={t('groups.requests.approve')}
        accessibilityLabel={t('groups.requests.approveLabel', { name })}
        variant="accent"
        size="small"
        isBusy={approval.isPending}
        isDisabled={rejection.isPending}
        onPress={approval.run}
      />
    </>
  );
}

export function JoinRequestRow({ request }: { request: JoinRequest }): ReactElement {
  const time = useRelativeTime(request.createdAt);
  const churchName = useProfile(request.userId)?.churchName;
  return (
    <View>
      <PersonRow userId={request.userId} subtitle={[churchName, time].filter(Boolean).join(' · ')}>
        {/* The key keeps a recycled row from inheriting another request's busy state. */}
        <DecisionButtons key={request.id} request={request} />
      </PersonRow>
      {request.introduction !== '' && (
        <Card style={styles.introduction}>
          <AppText variant="secondary">{request.introduction}</AppText>
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  introduction: {
    marginBottom: SPACING.md,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.tile,
  },
});
