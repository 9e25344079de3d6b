import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { InactiveMember } from '@streamside/domain/schedules/sharingMarks';

import { SPACING } from '@/constants/layout';

import { InactiveMemberCard } from './InactiveMemberCard';
import { Button } from '../ui/Button';

// Each card reads a profile, so a large group's list opens in steps.
const INITIAL_COUNT = 2;
const STEP_COUNT = 10;

/** For leaders: who has shared nothing for a week. */
export function InactiveMemberList({
  members,
}: {
  members: InactiveMember[];
}): ReactElement | null {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(INITIAL_COUNT);
  if (members.length === 0) return null;
  return (
    <View style={styles.list}>
      {members.slice(0, visibleCount).map((member) => (
        <InactiveMemberCard key={member.userId} {...member} />
      ))}
      {members.length > visibleCount && (
        <Button
          label={t('schedules.marks.showMore', {
            count: Math.min(STEP_COUNT, members.length - visibleCount),
          })}
          variant="text"
          size="small"
          onPress={() => setVisibleCount(visibleCount + STEP_COUNT)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: SPACING.sm, paddingTop: SPACING.sm } });
