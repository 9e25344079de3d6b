import type { Firestore } from 'firebase-admin/firestore';

import { COLLECTIONS } from '@streamside/domain/collections';
import { BOOKS } from '@streamside/domain/scripture/books';
import type { Translation } from '@streamside/domain/scripture/scriptureText';

import type { SeedStep } from './community';
import { readWorldEnglishBible } from './worldEnglishBible';
import { writeDailyPassages } from '../../functions/src/scripture/writeDailyPassages';
import { groupIntoChapters } from '../../scripts/scripture/chapters';
import { readTranslation } from '../../scripts/scripture/readTranslation';
import { writeBooks } from '../../scripts/scripture/writeBooks';

const ENGLISH: Translation = { locale: 'en', name: 'World English Bible', attribution: '' };
const KOREAN: Translation = { locale: 'ko', name: '개역한글', attribution: '대한성서공회' };

async function isImported(firestore: Firestore, { locale }: Translation): Promise<boolean> {
  const manifest = await firestore.collection(COLLECTIONS.scriptureManifests).doc(locale).get();
  return Object.keys(manifest.get('booksById') ?? {}).length === BOOKS.length;
}

/** Scripture is shared by all communities, so only the first one's run has anything to import. */
export const seedTranslations: SeedStep = async (firestore) => {
  const koreanPath = process.env.SCRIPTURE_KO_PATH;
  const needsEnglish = !(await isImported(firestore, ENGLISH));
  const needsKorean = koreanPath && !(await isImported(firestore, KOREAN));
  if (needsEnglish) {
    await writeBooks(firestore, ENGLISH, groupIntoChapters(await readWorldEnglishBible(), ENGLISH));
  }
  if (needsKorean) {
    await writeBooks(firestore, KOREAN, (await readTranslation(koreanPath, KOREAN)).chapters);
  }
  if (needsEnglish || needsKorean) await writeDailyPassages(firestore, Date.now());
};
