import type { Locale } from '@streamside/domain/fields';
import type { BookId } from '@streamside/domain/scripture/books';
import { parsePassageRef } from '@streamside/domain/scripture/passage';
import { extractPassageText } from '@streamside/domain/scripture/scriptureText';
import { getChapterCount, getVerseCount } from '@streamside/domain/scripture/versification';

const TRANSLATIONS = {
  en: { locale: 'en', name: 'Sample Version', attribution: '' },
  ko: { locale: 'ko', name: '예시역', attribution: '예시회' },
} as const;

/** A whole chapter of invented text: `Sample Ps 1:3.` in English, `예시 Ps 1:3.` in Korean. */
export function createChapterData(locale: Locale, bookId: BookId, chapter: number) {
  const verses = Array.from({ length: getVerseCount(bookId, chapter, locale) }, (_, index) => ({
    verse: index + 1,
    text: `${locale === 'ko' ? '예시' : 'Sample'} ${bookId} ${chapter}:${index + 1}.`,
  }));
  return { translation: TRANSLATIONS[locale], bookId, chapter, verses };
}

/** An English daily passage within one chapter, whose key verse is its last. */
export function createDailyPassageData(passageRef: string) {
  const passage = parsePassageRef(passageRef);
  const chapter = createChapterData('en', passage.bookId, passage.start.chapter);
  const text = extractPassageText(passage, [chapter]);
  return { passageRef, text: { ...text, passageRef, keyVerseText: text.verses.at(-1).text } };
}

/** The documents that the importer writes for these books. A new `checksum` is a new import. */
export function createTranslationDocuments(
  locale: Locale,
  bookIds: BookId[],
  { checksum = 'first', createChapter = createChapterData } = {},
) {
  const documents = {};
  const booksById = {};
  for (const bookId of bookIds) {
    const chapters = Array.from({ length: getChapterCount(bookId) }, (_, index) => ({
      ...createChapter(locale, bookId, index + 1),
      checksum,
    }));
    for (const data of chapters)
      documents[`scriptureChapters/${locale}_${bookId}_${data.chapter}`] = data;
    const chaptersJson = JSON.stringify(chapters);
    documents[`scriptureBooks/${locale}_${bookId}`] = { chaptersJson };
    booksById[bookId] = { checksum, byteCount: chaptersJson.length };
  }
  return {
    ...documents,
    [`scriptureManifests/${locale}`]: { translation: TRANSLATIONS[locale], booksById },
  };
}
