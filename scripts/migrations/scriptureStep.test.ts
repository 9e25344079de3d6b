import { runMigrations } from './runMigrations';
import { createIsolatedFirestore } from '../../tests/support/adminFirestore';

const translation = { locale: 'ko', name: '예시역', attribution: '' };

const TEXTS_BY_CHAPTER = { 1: ['첫 줄'], 2: ['같은 줄', '같은 줄', '(없음)', '<제목> 끝 줄'] };

async function migrateVersion1Book(textsByChapter: Record<number, string[]> = TEXTS_BY_CHAPTER) {
  const firestore = createIsolatedFirestore();
  for (const [chapter, texts] of Object.entries(textsByChapter)) {
    const verses = texts.map((text, index) => ({ verse: index + 1, text }));
    await firestore
      .doc(`scriptureChapters/ko_Ruth_${chapter}`)
      .set({ translation, bookId: 'Ruth', chapter: Number(chapter), verses });
  }
  const migrateData = () => runMigrations(firestore, { isDryRun: false, printLine() {} });
  await migrateData();
  return { migrateData, readData: async (path) => (await firestore.doc(path).get()).data() };
}

it('converts the placeholders and marks that 1.0 stored as text', async () => {
  const { readData } = await migrateVersion1Book();

  expect((await readData('scriptureChapters/ko_Ruth_2')).verses).toEqual([
    { verse: 1, lastVerse: 2, text: '같은 줄' },
    { verse: 4, heading: '제목', text: '끝 줄' },
  ]);
});

it('makes the book downloadable', async () => {
  const { readData } = await migrateVersion1Book();

  const { chaptersJson } = await readData('scriptureBooks/ko_Ruth');
  const { checksum } = await readData('scriptureChapters/ko_Ruth_1');

  expect(JSON.parse(chaptersJson)).toMatchObject([{ chapter: 1 }, { chapter: 2 }]);
  expect(await readData('scriptureManifests/ko')).toMatchObject({
    translation,
    booksById: { Ruth: { checksum } },
  });
});

it('converts a book that was imported without chapter 1', async () => {
  const { readData } = await migrateVersion1Book({ 3: ['첫 줄'] });

  const { chaptersJson } = await readData('scriptureBooks/ko_Ruth');

  expect(JSON.parse(chaptersJson)).toMatchObject([{ chapter: 3 }]);
});

it('converts a book once', async () => {
  const { migrateData } = await migrateVersion1Book();

  expect(await migrateData()).toBe(0);
});
