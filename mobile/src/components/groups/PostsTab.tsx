import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Group } from '@streamside/domain/groups/group';

import { SCREEN_GUTTER, SPACING } from '@/constants/layout';

import { FeedEmptyState } from '../posts/FeedEmptyState';
import { FeedList } from '../posts/FeedList';
import { WriteButton } from '../posts/WriteButton';
import { AppText, Caption } from '../ui/AppText';
import { Card } from '../ui/Card';

export function PostsTab({ group: { id, description } }: { group: Group }): ReactElement {
  const { t } = useTranslation();
  const filter = useMemo(() => ({ type: 'group' as const, groupId: id }), [id]);
  return (
    <>
      <FeedList
        filter={filter}
        header={
          description !== '' && (
            <Card style={styles.about}>
              <Caption weight="semibold">{t('groups.about')}</Caption>
              <AppText variant="secondary">{description}</AppText>
            </Card>
          )
        }
        emptyState={<FeedEmptyState groupId={id} />}
      />
      <WriteButton targetGroupId={id} />
    </>
  );
}

const styles = StyleSheet.create({
  about: { gap: SPACING.xs, marginHorizontal: SCREEN_GUTTER, marginTop: SPACING.lg },
});
