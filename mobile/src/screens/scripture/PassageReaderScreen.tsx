import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import {
  expandToChapters,
  formatPassageRef,
  parsePassageRef,
  toPassageRef,
  type Passage,
} from '@streamside/domain/scripture/passage';

import { MeditateButton } from '@/components/scripture/MeditateButton';
import { ReaderText } from '@/components/scripture/ReaderText';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { UnavailableState } from '@/components/ui/LoadStates';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { SCREEN_GUTTER, SPACING } from '@/constants/layout';
import { useLocale } from '@/hooks/core/useLocale';
import type { ScreenProps } from '@/types/routes';

function Reader({ passage }: { passage: Passage }): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const [isWholeChapter, setIsWholeChapter] = useState(false);
  const passageRef = toPassageRef(passage);
  const chaptersRef = toPassageRef(expandToChapters(passage, locale));
  const visibleRef = isWholeChapter ? chaptersRef : passageRef;

  return (
    <>
      {/* The key returns to the top when the visible verses change. */}
      <ScrollView key={visibleRef} contentContainerStyle={styles.content}>
        <AppText role="heading" variant="title">
          {formatPassageRef(visibleRef, locale)}
        </AppText>
        <ReaderText visibleRef={visibleRef} passage={passage} />
        {chaptersRef !== passageRef && (
          <Button
            label={t(isWholeChapter ? 'scripture.showPassageOnly' : 'scripture.readChapter')}
            variant="outline"
            onPress={() => setIsWholeChapter(!isWholeChapter)}
          />
        )}
      </ScrollView>
      <MeditateButton passageRef={passageRef} style={styles.meditateButton} />
    </>
  );
}

export function PassageReaderScreen({ route }: ScreenProps<'PassageReader'>): ReactElement {
  const { t } = useTranslation();
  const passage = parsePassageRef(route.params.passageRef);
  return (
    <Screen>
      <StackHeader title={t('scripture.readerTitle')} />
      <OfflineBanner />
      {passage ? (
        <Reader key={route.params.passageRef} passage={passage} />
      ) : (
        <UnavailableState title={t('scripture.textMissingTitle')} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg, paddingHorizontal: SCREEN_GUTTER, paddingBottom: SPACING.xl },
  meditateButton: { marginHorizontal: SCREEN_GUTTER, marginVertical: SPACING.sm },
});
