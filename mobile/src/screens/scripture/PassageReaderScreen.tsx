import { useEffect, useLayoutEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getChapterIndex } from '@streamside/domain/scripture/chapterOrder';

import { ChapterPage } from '@/components/scripture/ChapterPage';
import { ChapterSelector } from '@/components/scripture/ChapterSelector';
import { ReaderFooter } from '@/components/scripture/ReaderFooter';
import { ReaderHeader } from '@/components/scripture/ReaderHeader';
import { TranslationSheet } from '@/components/scripture/TranslationSheet';
import { UnavailableState } from '@/components/ui/LoadStates';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { SwipePager } from '@/components/ui/SwipePager';
import { useSession } from '@/hooks/core/appContexts';
import { useChapterEntries } from '@/hooks/scripture/useChapterEntries';
import { useIsDownloaded } from '@/hooks/scripture/useDownload';
import { useManifests } from '@/hooks/scripture/useManifests';
import { parseReadablePassage, useReader } from '@/hooks/scripture/useReader';
import type { ReaderParams, ScreenProps } from '@/types/routes';

function ReaderContent({ params }: { params: ReaderParams }): ReactElement {
  const reader = useReader(params);
  const { position, previousChapter, nextChapter, openChapter } = reader;
  const entries = useChapterEntries(position);
  const { currentManifest } = useManifests(reader.locale);
  const isDownloaded = useIsDownloaded(currentManifest);
  const [openSheet, setOpenSheet] = useState<'chapters' | 'translations' | null>(null);
  const openTranslations = (): void => setOpenSheet('translations');
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <>
      <ReaderHeader
        reader={reader}
        onOpenChapters={() => setOpenSheet('chapters')}
        onOpenTranslations={openTranslations}
      />
      {!isDownloaded && <OfflineBanner />}
      <SwipePager
        pageIndex={getChapterIndex(position)}
        onPrevious={previousChapter && (() => openChapter(previousChapter))}
        onNext={nextChapter && (() => openChapter(nextChapter))}
      >
        <ChapterPage key={reader.pageKey} reader={reader} entries={entries} />
      </SwipePager>
      <ReaderFooter
        reader={reader}
        entries={entries}
        translationName={currentManifest?.translation.name}
        onOpenTranslations={openTranslations}
      />
      <ChapterSelector isOpen={openSheet === 'chapters'} reader={reader} onClose={closeSheet} />
      <TranslationSheet
        isOpen={openSheet === 'translations'}
        reader={reader}
        onClose={closeSheet}
      />
    </>
  );
}

/** The Bible. Without a `passageRef`, it opens where the user stopped. */
export function PassageReaderScreen({
  route,
  navigation,
}: ScreenProps<'PassageReader'>): ReactElement {
  const { t } = useTranslation();
  const { mirror } = useSession().scripture.highlights;
  const params = route.params ?? {};
  const isReadable =
    params.passageRef === undefined || parseReadablePassage(params.passageRef) !== null;

  useEffect(() => void mirror.syncRecords(), [mirror]);
  // From iOS 26, a swipe anywhere would go back instead of turning the chapter.
  useLayoutEffect(() => navigation.setOptions({ fullScreenGestureEnabled: false }), [navigation]);

  return (
    <Screen>
      {isReadable ? (
        <ReaderContent key={params.passageRef} params={params} />
      ) : (
        <>
          <StackHeader title={t('reader.title')} />
          <UnavailableState title={t('scripture.textMissingTitle')} />
        </>
      )}
    </Screen>
  );
}
