import type { Firestore } from 'firebase-admin/firestore';

import { COLLECTIONS } from '@streamside/domain/collections';
import type { Translation } from '@streamside/domain/scripture/scriptureText';

import type { SeedStep } from './community';
import { readWorldEnglishBible } from './worldEnglishBible';
import { writeDailyPassages } from '../../functions/src/scripture/writeDailyPassages';
import { groupIntoChapters, writeChapters } from '../../scripts/scripture/chapters';
import { readTranslation } from '../../scripts/scripture/readTranslation';

const ENGLISH: Translation = { locale: 'en', name: 'World English Bible', attribution: '' };
const KOREAN: Translation = { locale: 'ko', name: '개역한글', attribution: '대한성서공회' };

async function isImported(firestore: Firestore, { name }: Translation): Promise<boolean> {
  const chapters = firestore.collection(COLLECTIONS.scriptureChapters);
  return !(await chapters.where('translation.name', '==', name).limit(1).get()).empty;
}

/** Scripture is shared by all communities, so only the first one's run has anything to import. */
export const seedScripture: SeedStep = async (firestore) => {
  const koreanPath = process.env.SCRIPTURE_KO_PATH;
  const chapters = [];
  if (!(await isImported(firestore, ENGLISH))) {
    chapters.push(...groupIntoChapters(await readWorldEnglishBible(), ENGLISH));
  }
  if (koreanPath && !(await isImported(firestore, KOREAN))) {
    chapters.push(...(await readTranslation(koreanPath, KOREAN)).chapters);
  }
  if (chapters.length === 0) return;
  await writeChapters(firestore, chapters);
  await writeDailyPassages(firestore, Date.now());
};
