import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { findMeetingDraft } from '@streamside/domain/prayers/meetingList';

import { SCREEN_GUTTER, SIZE } from '@/constants/layout';
import { useAppNavigation } from '@/hooks/core/useAppNavigation';
import { useOwnPosts } from '@/hooks/posts/useOwnPosts';

import { Button } from '../ui/Button';

export function MeetingListButton({ groupId }: { groupId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const hasDraft = useOwnPosts(({ drafts }) => findMeetingDraft(drafts, groupId) !== undefined);
  return (
    <Button
      label={t(hasDraft ? 'prayers.meeting.continueDraft' : 'prayers.meeting.title')}
      icon="list-outline"
      variant="outline"
      onPress={() => navigation.navigate('MeetingList', { groupId })}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { minHeight: SIZE.touchTarget, marginHorizontal: SCREEN_GUTTER },
});
