import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/core/createThemedStyles';
import { useSharedGroups } from '@/hooks/groups/useMyGroups';
import { useReadingWithQuestion } from '@/hooks/schedules/useMyReadings';

import { AppText } from '../ui/AppText';
import { IconCaption } from '../ui/IconCaption';

/** The question that a reading schedule sets for this passage, if there is one. */
export function ReadingQuestion({ passageRef }: { passageRef: string }): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const reading = useReadingWithQuestion(passageRef);
  const group = useSharedGroups()?.find(({ id }) => id === reading?.groupId);
  if (!reading) return null;
  const label = group ? t('entry.groupQuestion', { name: group.name }) : t('entry.ownQuestion');
  return (
    <View accessible style={styles.question}>
      <IconCaption icon="help-circle" color="accent" weight="semibold" text={label} />
      <AppText>{reading.question}</AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  question: {
    gap: SPACING.xs,
    marginTop: SPACING.md,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
