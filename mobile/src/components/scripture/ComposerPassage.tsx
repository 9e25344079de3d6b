import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { formatPassageRef } from '@streamside/domain/scripture/passage';

import { SIZE, SPACING } from '@/constants/layout';
import { useLocale } from '@/hooks/core/useLocale';
import type { Composer } from '@/stores/posts/composerStore';

import { PassageSelector } from './PassageSelector';
import { QuotableText } from './QuotableText';
import { ReadingQuestion } from './ReadingQuestion';
import { TodayPassageButton } from './TodayPassageButton';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

interface HeaderProps {
  passageRef: string | null;
  onOpenSelector(): void;
  onSelect(passageRef: string): void;
}

function PassageHeader({ passageRef, onOpenSelector, onSelect }: HeaderProps): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const reference = passageRef && formatPassageRef(passageRef, locale);
  return (
    <View style={styles.header}>
      <Touchable
        aria-label={reference ? t('scripture.changePassage', { reference }) : undefined}
        onPress={onOpenSelector}
        style={styles.reference}
      >
        <AppText variant="subheading" style={styles.referenceLabel}>
          {reference ?? t('scripture.choosePassage')}
        </AppText>
        <Icon name="chevron-down" size={16} />
      </Touchable>
      <TodayPassageButton passageRef={passageRef} onSelect={onSelect} />
    </View>
  );
}

/** The passage above the four parts. */
export function ComposerPassage({ composer }: { composer: Composer }): ReactElement {
  const locale = useLocale();
  const passageRef = useStore(composer.state, ({ content }) => content.passageRef);
  const passageLocale = useStore(composer.state, ({ content }) => content.passageLocale ?? locale);

  const [isSelectorOpen, setIsSelectorOpen] = useState(false);

  function selectPassage(nextRef: string): void {
    composer.updateContent({ passageRef: nextRef, passageLocale: locale });
  }

  return (
    <Card style={styles.card}>
      <PassageHeader
        passageRef={passageRef}
        onOpenSelector={() => setIsSelectorOpen(true)}
        onSelect={selectPassage}
      />
      {passageRef && (
        <View style={styles.text}>
          <QuotableText
            key={passageRef}
            composer={composer}
            passageRef={passageRef}
            passageLocale={passageLocale}
          />
          <ReadingQuestion passageRef={passageRef} />
        </View>
      )}
      <PassageSelector
        isOpen={isSelectorOpen}
        passageRef={passageRef}
        onSelect={selectPassage}
        onClose={() => setIsSelectorOpen(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 0, paddingVertical: 0 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  reference: {
    minHeight: SIZE.touchTarget,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
  referenceLabel: { flexShrink: 1 },
  text: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
