import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Post } from '@streamside/domain/posts/post';

import { UnavailablePostPage } from '@/components/posts/UnavailablePostPage';
import { RequestPage } from '@/components/prayers/RequestPage';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { PendingState } from '@/components/ui/LoadStates';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { PagerHeader } from '@/components/ui/PagerHeader';
import { PagerMessage } from '@/components/ui/PagerMessage';
import { Screen } from '@/components/ui/Screen';
import { SwipePager } from '@/components/ui/SwipePager';
import { RADIUS, SCREEN_GUTTER, SIZE, SPACING } from '@/constants/layout';
import { REACTION_EMOJI } from '@/constants/reactions';
import { useSession } from '@/hooks/core/appContexts';
import { createThemedStyles } from '@/hooks/core/createThemedStyles';
import { useAppNavigation } from '@/hooks/core/useAppNavigation';
import { usePageSequence, type PageSequence } from '@/hooks/core/usePageSequence';
import { useCurrentRequests } from '@/hooks/prayers/useRequests';
import { playLightHaptic } from '@/platform/haptics';
import type { ScreenProps } from '@/types/routes';

function RequestActions({ request, onNext }: { request: Post; onNext(): void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { prayers, newPosts } = useSession();

  function handlePrayed(): void {
    playLightHaptic();
    newPosts.markAsRead(request);
    prayers.markAsPrayed(request);
    onNext();
  }

  return (
    <View style={styles.actions}>
      <IconButton
        icon="chatbubble-outline"
        size={22}
        label={t('prayers.session.comment')}
        onPress={() =>
          navigation.navigate('PostDetail', { postId: request.id, isCommenting: true })
        }
        style={styles.comment}
      />
      <Button
        label={t('prayers.session.skip')}
        variant="outline"
        onPress={onNext}
        style={styles.skip}
      />
      <Button
        label={`${REACTION_EMOJI.praying} ${t('prayers.session.prayed')}`}
        accessibilityLabel={t('prayers.session.prayed')}
        variant="accent"
        onPress={handlePrayed}
        style={styles.prayed}
      />
    </View>
  );
}

function ClosingPage({ pages, count }: { pages: PageSequence; count: number }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <PagerMessage
      pages={pages}
      title={t(count > 0 ? 'prayers.session.closingTitle' : 'prayers.session.skippedTitle')}
      message={
        count > 0
          ? t('prayers.session.closingMessage', { count })
          : t('prayers.session.skippedMessage')
      }
      actions={[{ label: t('common.done'), onPress: navigation.goBack }]}
    />
  );
}

/** The requests that remain today, or with `isRepeating` all open ones, one to a page. */
export function PrayNowScreen({ route }: ScreenProps<'PrayNow'>): ReactElement {
  const { t } = useTranslation();
  const { groupId, isRepeating } = route.params ?? {};
  const { requests, remainingRequests, isLoaded, error, retry } = useCurrentRequests(groupId);
  const pages = usePageSequence((isRepeating ? requests : remainingRequests).map(({ id }) => id));
  const { currentId, pageIndex, pageCount, showPrevious, showNext } = pages;
  const request = requests.find(({ id }) => id === currentId);

  function renderPage(): ReactElement {
    if (request && showNext) {
      return (
        <>
          <SwipePager pageIndex={pageIndex} onPrevious={showPrevious} onNext={showNext}>
            <RequestPage key={request.id} request={request} />
          </SwipePager>
          <RequestActions request={request} onNext={showNext} />
        </>
      );
    }
    if (!isLoaded) return <PendingState error={error} onRetry={retry} />;
    if (currentId) return <UnavailablePostPage pages={pages} />;
    return <ClosingPage pages={pages} count={requests.length - remainingRequests.length} />;
  }

  return (
    <Screen>
      <PagerHeader
        pages={pages}
        title={
          currentId
            ? t('prayers.session.position', { position: pageIndex + 1, total: pageCount })
            : t('prayers.title')
        }
      />
      <OfflineBanner />
      {renderPage()}
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_GUTTER,
    paddingVertical: SPACING.md,
  },
  comment: {
    width: SIZE.button,
    height: SIZE.button,
    borderRadius: RADIUS.button,
    backgroundColor: colors.surface,
  },
  skip: { flexGrow: 1, borderWidth: 0, backgroundColor: colors.surface },
  prayed: { flexGrow: 4 },
}));
