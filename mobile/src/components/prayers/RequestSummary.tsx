import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SCREEN_GUTTER, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/core/createThemedStyles';
import { useAppNavigation } from '@/hooks/core/useAppNavigation';
import type { CurrentRequests } from '@/hooks/prayers/useRequests';

import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';

interface RequestSummaryProps {
  current: CurrentRequests;
  groupId: string | undefined;
}

/** How many requests are open and prayed for today, with Pray now. */
export function RequestSummary({ current, groupId }: RequestSummaryProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const count = current.requests.length;
  const prayedCount = count - current.remainingRequests.length;
  if (count === 0) return null;

  const isRepeating = prayedCount === count;
  return (
    <Card style={styles.card}>
      <View style={styles.texts}>
        <AppText variant="label">{t('prayers.openCount', { count })}</AppText>
        {prayedCount > 0 && (
          <AppText variant="secondary" color="textSecondary">
            {t('prayers.prayedCount', { count: prayedCount })}
          </AppText>
        )}
      </View>
      <Button
        label={t(isRepeating ? 'prayers.prayAgain' : 'prayers.prayNow')}
        size="small"
        onPress={() => navigation.navigate('PrayNow', { groupId, isRepeating })}
      />
    </Card>
  );
}

const useStyles = createThemedStyles(({ tints }) => ({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
    marginHorizontal: SCREEN_GUTTER,
    backgroundColor: tints.prayer.background,
  },
  texts: { flexGrow: 1 },
}));
