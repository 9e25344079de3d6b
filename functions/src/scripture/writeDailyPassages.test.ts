import { writeDailyPassages } from './writeDailyPassages';
import { createIsolatedFirestore } from '../../../tests/support/adminFirestore';
import { createChapterData } from '../../../tests/support/scriptureFixtures';

// The plan's passage for January 1 is Psalm 1, with verse 3 as its key verse.
const NOW_MS = Date.parse('2027-01-01T09:00Z');

describe('with only an English translation and one day chosen by an operator', () => {
  let firestore;
  const readDailyPassage = async (id: string) =>
    (await firestore.doc(`dailyPassages/${id}`).get()).data();

  beforeEach(async () => {
    firestore = createIsolatedFirestore();
    await Promise.all([
      firestore.doc('scriptureChapters/en_Ps_1').set(createChapterData('en', 'Ps', 1)),
      firestore.doc('dailyPassages/2027-01-02_en').set({ passageRef: 'Ps.1.5-Ps.1.6' }),
      firestore.doc('dailyPassages/2027-01-03_en').set({ passageRef: 'not a reference' }),
    ]);
    await writeDailyPassages(firestore, NOW_MS);
  });

  it('fills both locales from yesterday to 60 days ahead', async () => {
    const ids = (await firestore.collection('dailyPassages').get()).docs.map(({ id }) => id);

    expect([ids.length, ids[0], ids.at(-1)]).toEqual([124, '2026-12-31_en', '2027-03-02_ko']);
  });

  it('stores the passage of the plan with its verses and key verse', async () => {
    const { passageRef, text } = await readDailyPassage('2027-01-01_en');

    expect(passageRef).toBe('Ps.1.1-Ps.1.6');
    expect(text.verses).toHaveLength(6);
    expect(text.keyVerseText).toBe('Sample Ps 1:3.');
  });

  it('gives a locale with no translation the other text, credited by name', async () => {
    const { text } = await readDailyPassage('2027-01-01_ko');

    expect(text.translation).toMatchObject({ locale: 'en', name: 'Sample Version' });
  });

  it('keeps the passageRef of an existing document and refreshes its text', async () => {
    expect(await readDailyPassage('2027-01-02_en')).toMatchObject({
      passageRef: 'Ps.1.5-Ps.1.6',
      text: { keyVerseText: 'Sample Ps 1:5.' },
    });
  });

  it('stores no text for a passageRef that is malformed', async () => {
    expect((await readDailyPassage('2027-01-03_en')).text).toBeNull();
  });

  it('stores the reference alone when no translation has the chapter', async () => {
    expect(await readDailyPassage('2027-01-04_en')).toMatchObject({
      passageRef: expect.any(String),
      text: null,
    });
  });
});
