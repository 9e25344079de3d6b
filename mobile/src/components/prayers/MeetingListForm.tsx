import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { parseLocalDate } from '@streamside/domain/dates/localDate';
import type { Group } from '@streamside/domain/groups/group';
import { LIMITS } from '@streamside/domain/limits';
import { findMeetingDraft, MEETING_ID_PREFIX } from '@streamside/domain/prayers/meetingList';

import { SCREEN_GUTTER, SIZE, SPACING } from '@/constants/layout';
import { useSession } from '@/hooks/core/appContexts';
import { createThemedStyles } from '@/hooks/core/createThemedStyles';
import { useToday } from '@/hooks/core/useClock';
import { useComposer, usePublish } from '@/hooks/posts/useComposer';
import { useMeetingLines } from '@/hooks/prayers/useMeetingLines';
import { formatDate } from '@/i18n/dateText';
import type { Composer } from '@/stores/posts/composerStore';
import type { ComposerParams } from '@/types/routes';

import { MeetingLineField } from './MeetingLineField';
import { Audience } from '../posts/Audience';
import { AppText, Caption } from '../ui/AppText';
import { Button } from '../ui/Button';
import { KeyboardScrollArea } from '../ui/KeyboardScrollArea';
import { Notice } from '../ui/Notice';
import { OfflineBanner } from '../ui/OfflineBanner';
import { SaveStatus } from '../ui/SaveStatus';
import { Screen } from '../ui/Screen';
import { StackHeader } from '../ui/StackHeader';

function useMeetingComposer(groupId: string): Composer {
  const { posts } = useSession();
  const [params] = useState((): ComposerParams => ({
    postId: findMeetingDraft(posts.ownPosts.getState().drafts, groupId)?.id,
    newPostIdPrefix: MEETING_ID_PREFIX,
    category: 'prayer',
    targetGroupId: groupId,
  }));
  return useComposer('life', params);
}

/** Writes one prayer request for `group`, as a line for each person. It is a draft until posted. */
export function MeetingListForm({ group }: { group: Group }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const composer = useMeetingComposer(group.id);
  const publish = usePublish(composer);
  const body = useStore(composer.state, ({ content }) => content.body);
  // Another device can change the open draft's targets.
  const targetGroupIds = useStore(composer.state, ({ content }) => content.targetGroupIds);
  const publishError = useStore(composer.state, (state) => state.publishError);
  const defaultTitle = t('prayers.meeting.heading', {
    group: group.name,
    date: formatDate(parseLocalDate(useToday()), 'monthDay'),
  });
  const { title, lines, addLine, showMoreMembers } = useMeetingLines(composer, group, defaultTitle);
  const maxLength = LIMITS.postTextLength;
  const isTooLong = body.length > maxLength;

  return (
    <Screen>
      <StackHeader
        isModal
        title={t('prayers.meeting.title')}
        subtitle={
          <SaveStatus
            autosave={composer.autosave}
            savedLabel={t(isTooLong ? 'common.saveState.savedLocally' : 'composer.draftSaved')}
          />
        }
        trailing={
          <Button
            label={t('composer.post')}
            variant="accent"
            size="small"
            onPress={publish}
            style={styles.post}
          />
        }
      />
      <OfflineBanner />
      {(publishError || isTooLong) && (
        <Notice
          icon="alert-circle-outline"
          tone="danger"
          message={
            isTooLong ? t('prayers.meeting.tooLong', { maxLength }) : t('prayers.meeting.empty')
          }
          style={styles.error}
        />
      )}
      <KeyboardScrollArea
        contentStyle={styles.content}
        footer={
          <View style={styles.footer}>
            <Audience targetGroupIds={targetGroupIds} />
            {targetGroupIds.join() === group.id && (
              <Caption>{t('prayers.meeting.audience', { count: group.memberIds.length })}</Caption>
            )}
          </View>
        }
      >
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        <AppText variant="secondary" color="textSecondary" style={styles.hint}>
          {t('prayers.meeting.hint')}
        </AppText>
        {lines.map((line) => (
          <MeetingLineField key={line.key} line={line} />
        ))}
        {showMoreMembers && (
          <Button
            label={t('prayers.meeting.moreMembers')}
            icon="people-outline"
            variant="text"
            onPress={showMoreMembers}
            style={styles.action}
          />
        )}
        <Button
          label={t('prayers.meeting.addPerson')}
          icon="add"
          variant="text"
          onPress={addLine}
          style={styles.action}
        />
      </KeyboardScrollArea>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  post: { marginRight: SPACING.sm },
  error: { marginHorizontal: SCREEN_GUTTER, marginBottom: SPACING.xs },
  content: { gap: 0 },
  hint: { paddingVertical: SPACING.xs },
  action: { alignSelf: 'flex-start', paddingHorizontal: SPACING.sm },
  footer: {
    minHeight: SIZE.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: SPACING.sm,
    paddingHorizontal: SCREEN_GUTTER,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
