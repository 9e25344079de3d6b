import { planBookReadings } from './planBookReadings';
import { BOOKS } from '../scripture/books';
import { listPassageChapters, parsePassageRef } from '../scripture/passage';
import { getChapterCount, getVerseCount } from '../scripture/versification';

const PLAN = {
  bookId: 'Ruth',
  startDate: '2027-01-01',
  weekdays: [0, 1, 2, 3, 4, 5, 6],
  pace: 'verses',
};

function listVerses(passageRef: string, locale) {
  const passage = parsePassageRef(passageRef);
  const { bookId, start, end } = passage;
  return listPassageChapters(passage).flatMap((chapter) => {
    const firstVerse = chapter === start.chapter ? start.verse : 1;
    const lastVerse = chapter === end.chapter ? end.verse : getVerseCount(bookId, chapter, locale);
    return Array.from(
      { length: lastVerse - firstVerse + 1 },
      (_, index) => `${chapter}:${firstVerse + index}`,
    );
  });
}

const planVerses = (bookId, locale) =>
  planBookReadings({ ...PLAN, bookId }, locale).map(({ passageRefs }) =>
    listVerses(passageRefs[0], locale),
  );

it('puts one chapter on each chosen weekday from the start date', () => {
  const days = planBookReadings({ ...PLAN, weekdays: [1, 5], pace: 'chapter' }, 'en');

  expect(days.map(({ date, passageRefs }) => [date, ...passageRefs])).toEqual([
    ['2027-01-01', 'Ruth.1.1-Ruth.1.22'],
    ['2027-01-04', 'Ruth.2.1-Ruth.2.23'],
    ['2027-01-08', 'Ruth.3.1-Ruth.3.18'],
    ['2027-01-11', 'Ruth.4.1-Ruth.4.22'],
  ]);
});

it('plans nothing without a weekday', () => {
  expect(planBookReadings({ ...PLAN, weekdays: [] }, 'en')).toEqual([]);
});

describe.each(['en', 'ko'])('about 15 verses a day, in %s', (locale) => {
  it('covers each verse of every book once, in order', () => {
    for (const { id } of BOOKS) {
      const expectedVerses = Array.from({ length: getChapterCount(id) }, (_, index) =>
        listVerses(
          `${id}.${index + 1}.1-${id}.${index + 1}.${getVerseCount(id, index + 1, locale)}`,
          locale,
        ),
      );
      expect(planVerses(id, locale).flat()).toEqual(expectedVerses.flat());
    }
  });

  it('gives every day 8 to 22 verses', () => {
    const verseCounts = BOOKS.flatMap(({ id }) =>
      planVerses(id, locale).map(({ length }) => length),
    );

    expect([Math.min(...verseCounts), Math.max(...verseCounts)]).toEqual([8, 22]);
  });
});
