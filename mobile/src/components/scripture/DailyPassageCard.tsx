import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatPassageRef } from '@streamside/domain/scripture/passage';

import { SCREEN_GUTTER, SIZE, SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/core/appContexts';
import { useAppNavigation } from '@/hooks/core/useAppNavigation';
import { useIsOnline } from '@/hooks/core/useIsOnline';
import { useLocale } from '@/hooks/core/useLocale';
import { usePassageText } from '@/hooks/scripture/usePassageText';
import { useTodayPassage, type TodayPassage } from '@/hooks/scripture/useTodayPassage';
import { useTodaySharing, type TodaySharing } from '@/hooks/scripture/useTodaySharing';

import { DailyBanner } from './DailyBanner';
import { MeditateButton } from './MeditateButton';
import { PendingText } from './PendingText';
import { SharedToday } from './SharedToday';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

interface PassagePreviewProps {
  today: TodayPassage['today'];
  passageRef: string;
  keyVerseText?: string;
}

function PassagePreview({ today, passageRef, keyVerseText }: PassagePreviewProps): ReactElement {
  const locale = useLocale();
  const navigation = useAppNavigation();
  const { text, error, retry } = usePassageText(passageRef, locale);
  return (
    <>
      <Touchable onPress={() => navigation.navigate('PassageReader', { passageRef })}>
        <DailyBanner today={today} title={formatPassageRef(passageRef, locale)} />
        {text && (
          <View style={styles.text}>
            <AppText variant="scripture" numberOfLines={2}>
              {keyVerseText ?? text.verses[0]?.text}
            </AppText>
          </View>
        )}
      </Touchable>
      {/* Outside the Touchable, which would hide the Retry button from screen readers. */}
      {!text && (
        <View style={styles.text}>
          <PendingText isMissing={text === null} error={error} onRetry={retry} />
        </View>
      )}
    </>
  );
}

/** The picture and the key verse, which open the reader; or why there is no passage to open. */
function PassageSummary({ today, passage, error, retry }: TodayPassage): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (!passage) {
    const pendingTitle = isOnline && !error ? '' : t('scripture.today.notLoaded');
    return (
      <>
        <DailyBanner
          today={today}
          title={passage === null ? t('scripture.today.none') : pendingTitle}
        />
        <View style={styles.text}>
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

  const { passageRef, text } = passage;
  return (
    <PassagePreview
      today={today}
      passageRef={passageRef}
      keyVerseText={text?.passageRef === passageRef ? text.keyVerseText : undefined}
    />
  );
}

function WrittenSummary(props: { passageRef?: string; sharing: TodaySharing }): ReactElement {
  const { passageRef, sharing } = props;
  const { t } = useTranslation();
  const { tints } = useTheme();
  const locale = useLocale();
  const navigation = useAppNavigation();
  const content = (
    <View style={styles.writtenRow}>
      <View style={styles.writtenTitle}>
        <Icon name="checkmark-circle" size={20} tintColor={tints.grace.foreground} />
        <AppText variant="label" style={styles.writtenLabel}>
          {passageRef ? formatPassageRef(passageRef, locale) : t('dates.today')}
        </AppText>
      </View>
      <SharedToday sharing={sharing} />
    </View>
  );
  if (!passageRef) return content;
  return (
    <Touchable onPress={() => navigation.navigate('PassageReader', { passageRef })}>
      {content}
    </Touchable>
  );
}

/** Today's passage at the top of the Feed. It shrinks to one line once the user has written. */
export function DailyPassageCard({ targetGroupId }: { targetGroupId?: string }): ReactElement {
  const { t } = useTranslation();
  const todayPassage = useTodayPassage();
  const sharing = useTodaySharing(todayPassage.today);
  const passageRef = todayPassage.passage?.passageRef;

  if (sharing.hasWritten) {
    return (
      <Card style={styles.card}>
        <WrittenSummary passageRef={passageRef} sharing={sharing} />
      </Card>
    );
  }
  return (
    <Card style={styles.card}>
      <PassageSummary {...todayPassage} />
      <View style={styles.footer}>
        <SharedToday sharing={sharing} />
        <MeditateButton
          label={t('scripture.today.meditate')}
          size="small"
          passageRef={passageRef}
          targetGroupId={targetGroupId}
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
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  writtenRow: {
    minHeight: SIZE.button,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  writtenTitle: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  writtenLabel: { flexShrink: 1 },
});
