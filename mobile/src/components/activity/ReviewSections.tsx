import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { MonthReview } from '@streamside/domain/activity/review';
import { parseLocalDate } from '@streamside/domain/dates/localDate';
import type { Post } from '@streamside/domain/posts/post';
import { createExcerpt } from '@streamside/domain/search/excerpt';

import { CHIP_HIT_SLOP, SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/core/appContexts';
import { useAppNavigation } from '@/hooks/core/useAppNavigation';
import { useLocale } from '@/hooks/core/useLocale';
import { formatShortDate } from '@/i18n/dateText';
import { formatPostSubject } from '@/i18n/postText';

import { JournalRow } from '../journal/JournalRow';
import { AppText, Caption } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { CountCard } from '../ui/CountCard';
import { DividedRows } from '../ui/Divider';
import { SectionTitle } from '../ui/SectionTitle';
import { Touchable } from '../ui/Touchable';

function AnsweredCard({ post }: { post: Post }): ReactElement {
  const { t } = useTranslation();
  const { tints } = useTheme();
  const navigation = useAppNavigation();
  const dates = {
    asked: formatShortDate(parseLocalDate(post.localDate)),
    answered: formatShortDate(post.answeredAt ?? post.createdAt),
  };
  return (
    <Touchable onPress={() => navigation.navigate('PostDetail', { postId: post.id })}>
      <Card style={[styles.answer, { backgroundColor: tints.grace.background }]}>
        <Caption weight="semibold" style={{ color: tints.grace.foreground }}>
          {t('review.month.answerDates', dates)}
        </Caption>
        <AppText numberOfLines={3}>{createExcerpt(post.body, null)}</AppText>
        {post.answerNote !== '' && (
          <AppText variant="scripture" numberOfLines={4}>
            {post.answerNote}
          </AppText>
        )}
      </Card>
    </Touchable>
  );
}

/** A month's counts, passages, thanks and answered prayers. A section with nothing is left out. */
export function ReviewSections({ review }: { review: MonthReview }): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const navigation = useAppNavigation();
  const { dayCount, meditations, thanks, answeredPrayers } = review;

  return (
    <>
      <CountCard
        counts={[
          { label: t('review.month.days'), count: dayCount },
          { label: t('review.month.meditations'), count: meditations.length },
          { label: t('review.month.thanks'), count: thanks.length },
        ]}
      />
      {meditations.length > 0 && <SectionTitle title={t('review.month.passages')} />}
      <View style={styles.passages}>
        {meditations.map((post) => (
          <Chip
            key={post.id}
            label={formatPostSubject(post, locale)}
            onPress={() => navigation.navigate('PostDetail', { postId: post.id })}
          />
        ))}
      </View>
      {answeredPrayers.length > 0 && <SectionTitle title={t('review.month.answeredPrayers')} />}
      {answeredPrayers.map((post) => (
        <AnsweredCard key={post.id} post={post} />
      ))}
      {thanks.length > 0 && <SectionTitle title={t('review.month.thanks')} />}
      <DividedRows>
        {thanks.map((post) => (
          <JournalRow key={post.id} post={post} />
        ))}
      </DividedRows>
    </>
  );
}

const styles = StyleSheet.create({
  passages: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.sm,
    rowGap: 2 * CHIP_HIT_SLOP.top,
    paddingTop: SPACING.sm,
  },
  answer: { gap: SPACING.xs, marginTop: SPACING.sm },
});
