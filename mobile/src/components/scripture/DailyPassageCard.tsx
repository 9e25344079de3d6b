import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SCREEN_GUTTER, SIZE, SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/core/appContexts';
import { useIsOnline } from '@/hooks/core/useIsOnline';
import { useLocale } from '@/hooks/core/useLocale';
import { useIsCompactLayout, useScaledWidth } from '@/hooks/core/useTextScale';
import { usePassageActions } from '@/hooks/schedules/usePassageActions';
import { useScheduleMenu } from '@/hooks/schedules/useScheduleMenu';
import { usePassageText } from '@/hooks/scripture/usePassageText';
import { useTodayPassage, type TodayPassage } from '@/hooks/scripture/useTodayPassage';
import { useTodaySharing, type TodaySharing } from '@/hooks/scripture/useTodaySharing';
import { formatPassageRefs } from '@/i18n/scheduleText';

import { DailyBanner } from './DailyBanner';
import { PendingText } from './PendingText';
import { SharedToday } from './SharedToday';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Touchable } from '../ui/Touchable';

/** With less room than this beside it, the Meditate button moves to a row of its own. */
const MIN_SHARING_WIDTH = 96;

interface VersePreviewProps {
  passageRef: string;
  keyVerseText?: string;
  onPress(): void;
}

function VersePreview({ passageRef, keyVerseText, onPress }: VersePreviewProps): ReactElement {
  const { text, error, retry } = usePassageText(passageRef, useLocale());
  if (!text) return <PendingText isMissing={text === null} error={error} onRetry={retry} />;
  return (
    <Touchable onPress={onPress}>
      <AppText variant="scripture" numberOfLines={2}>
        {keyVerseText ?? text.verses[0]?.text}
      </AppText>
    </Touchable>
  );
}

/** The picture with the reading's title or a verse, which open the reader; or why there is none. */
function PassageSummary({ todayPassage }: { todayPassage: TodayPassage }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isCompact = useIsCompactLayout();
  const { passage, readings, error, retry } = todayPassage;
  const { openReader } = usePassageActions(passage?.passageRefs ?? []);

  const textStyle = [styles.text, isCompact && styles.compactText];

  if (!passage) {
    const pendingTitle = isOnline && !error ? '' : t('scripture.today.notLoaded');
    return (
      <>
        <DailyBanner
          todayPassage={todayPassage}
          title={passage === null ? t('scripture.today.none') : pendingTitle}
        />
        <View style={textStyle}>
          <PendingText
            isMissing={passage === null}
            missingMessage={t('scripture.today.chooseOwn')}
            offlineMessage={t('scripture.today.offline')}
            error={error}
            onRetry={retry}
          />
        </View>
      </>
    );
  }

  const { title, question } = readings[0] ?? {};
  return (
    <>
      <DailyBanner
        todayPassage={todayPassage}
        title={formatPassageRefs(passage.passageRefs)}
        onPressTitle={openReader}
      />
      <View style={textStyle}>
        {title ? (
          <Touchable onPress={openReader}>
            <AppText variant="scripture" numberOfLines={isCompact ? 1 : 2}>
              {title}
            </AppText>
          </Touchable>
        ) : (
          <VersePreview
            passageRef={passage.passageRef}
            keyVerseText={passage.keyVerseText}
            onPress={openReader}
          />
        )}
        {question && !isCompact ? (
          <AppText variant="secondary" color="textSecondary" numberOfLines={2}>
            {question}
          </AppText>
        ) : null}
      </View>
    </>
  );
}

function WrittenSummary(props: {
  todayPassage: TodayPassage;
  sharing: TodaySharing;
}): ReactElement {
  const {
    todayPassage: { passage, readings },
    sharing,
  } = props;
  const { t } = useTranslation();
  const { tints } = useTheme();
  const { openReader } = usePassageActions(passage?.passageRefs ?? []);
  const openScheduleMenu = useScheduleMenu(readings);
  const title = (
    <>
      <Icon name="checkmark-circle" size={20} tintColor={tints.grace.foreground} />
      <AppText variant="label" style={styles.writtenLabel}>
        {passage ? formatPassageRefs(sharing.passageRefs) : t('dates.today')}
      </AppText>
    </>
  );
  return (
    <View style={styles.written}>
      <View style={styles.writtenRow}>
        {passage ? (
          <Touchable hitSlop={SPACING.md} onPress={openReader} style={styles.writtenTitle}>
            {title}
          </Touchable>
        ) : (
          <View style={styles.writtenTitle}>{title}</View>
        )}
        <SharedToday sharing={sharing} />
      </View>
      <IconButton
        icon="chevron-down"
        size={16}
        color="textSecondary"
        label={t('schedules.title')}
        onPress={openScheduleMenu}
      />
    </View>
  );
}

/** Today's passage at the top of the Feed. It shrinks to one line once the user has written on it. */
export function DailyPassageCard({ targetGroupId }: { targetGroupId?: string }): ReactElement {
  const { t } = useTranslation();
  const todayPassage = useTodayPassage();
  const passageRefs = todayPassage.passage?.passageRefs ?? [];
  const sharing = useTodaySharing(todayPassage.today, passageRefs);
  const { openComposer } = usePassageActions(passageRefs, targetGroupId);
  const minSharingWidth = useScaledWidth(MIN_SHARING_WIDTH);

  if (sharing.hasWritten) {
    return (
      <Card style={styles.card}>
        <WrittenSummary todayPassage={todayPassage} sharing={sharing} />
      </Card>
    );
  }
  return (
    <Card style={styles.card}>
      <PassageSummary todayPassage={todayPassage} />
      <View style={styles.footer}>
        <View style={[styles.sharing, { flexBasis: minSharingWidth }]}>
          <SharedToday sharing={sharing} />
        </View>
        <Button
          label={t('scripture.today.meditate')}
          variant="accent"
          size="small"
          onPress={openComposer}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    marginHorizontal: SCREEN_GUTTER,
    marginBottom: SPACING.xs,
    paddingHorizontal: 0,
    paddingVertical: 0,
    overflow: 'hidden',
  },
  text: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
  compactText: { paddingTop: 0 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  sharing: { flexGrow: 1, flexDirection: 'row' },
  written: { flexDirection: 'row', alignItems: 'center' },
  writtenRow: {
    flex: 1,
    minHeight: SIZE.button,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  writtenTitle: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  writtenLabel: { flexShrink: 1 },
});
