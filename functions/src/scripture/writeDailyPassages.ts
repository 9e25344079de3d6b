import type { Firestore } from 'firebase-admin/firestore';

import { COLLECTIONS } from '@streamside/domain/collections';
import { addLocalDays, getLocalDate } from '@streamside/domain/dates/localDate';
import { LOCALES, type Locale } from '@streamside/domain/fields';
import type { BookId } from '@streamside/domain/scripture/books';
import {
  dailyPassageSchema,
  getDailyPassageId,
  type DailyText,
} from '@streamside/domain/scripture/dailyPassage';
import { listPassageChapters, parsePassageRef } from '@streamside/domain/scripture/passage';
import { getPlanEntry } from '@streamside/domain/scripture/readingPlan';
import {
  extractPassageText,
  getChapterId,
  getFallbackLocale,
  scriptureChapterSchema,
  type ScriptureChapter,
} from '@streamside/domain/scripture/scriptureText';

import { getDocumentRef, parseSnapshot } from '../core/documents';

const FUTURE_DAY_COUNT = 60;

async function readChapter(
  firestore: Firestore,
  locale: Locale,
  bookId: BookId,
  chapter: number,
): Promise<ScriptureChapter | null> {
  for (const textLocale of [locale, getFallbackLocale(locale)]) {
    const chapterId = getChapterId(textLocale, bookId, chapter);
    const snapshot = await getDocumentRef(
      firestore,
      COLLECTIONS.scriptureChapters,
      chapterId,
    ).get();
    if (snapshot.exists) return parseSnapshot(snapshot, scriptureChapterSchema);
  }
  return null;
}

async function readDailyText(
  firestore: Firestore,
  localDate: string,
  locale: Locale,
  passageRef: string,
): Promise<DailyText | null> {
  const passage = parsePassageRef(passageRef);
  if (!passage) return null;
  const chapters = await Promise.all(
    listPassageChapters(passage).map((chapter) =>
      readChapter(firestore, locale, passage.bookId, chapter),
    ),
  );
  const text = extractPassageText(passage, chapters);
  if (!text) return null;

  const planEntry = getPlanEntry(localDate);
  const keyVerse = planEntry.passageRef === passageRef ? planEntry.keyVerse : passage.start.verse;
  const keyVerseText = text.verses.find(({ lastVerse }) => lastVerse >= keyVerse)?.text ?? '';
  return { ...text, passageRef, keyVerseText };
}

async function writeDailyPassage(
  firestore: Firestore,
  localDate: string,
  locale: Locale,
): Promise<void> {
  const dailyPassageId = getDailyPassageId(localDate, locale);
  const ref = getDocumentRef(firestore, COLLECTIONS.dailyPassages, dailyPassageId);
  await firestore.runTransaction(async (transaction) => {
    const storedPassage = parseSnapshot(await transaction.get(ref), dailyPassageSchema);
    const { passageRef } = storedPassage ?? getPlanEntry(localDate);
    const text = await readDailyText(firestore, localDate, locale, passageRef);
    transaction.set(ref, { date: localDate, locale, passageRef, text });
  });
}

/**
 * Fills `dailyPassages` from the reading plan. An existing document keeps its `passageRef` and gets
 * fresh text. It starts a day before the UTC date, which is still today west of Greenwich.
 */
export async function writeDailyPassages(firestore: Firestore, nowMs: number): Promise<void> {
  const firstDate = addLocalDays(getLocalDate(nowMs, 'UTC'), -1);
  const dates = Array.from({ length: FUTURE_DAY_COUNT + 2 }, (_, dayIndex) =>
    addLocalDays(firstDate, dayIndex),
  );
  for (const locale of LOCALES) {
    await Promise.all(dates.map((localDate) => writeDailyPassage(firestore, localDate, locale)));
  }
}
