import { countByBook, indexBook, searchVerses } from './verseSearch';
import { parseSearchQuery } from '../search/searchQuery';

const createChapter = (texts: string[]) => ({
  chapter: 1,
  verses: texts.map((text, index) => ({ verse: index + 1, text })),
});
const INDEX = [
  ...indexBook('Mark', [createChapter(['John’s café', 'A small, still lake', '기도 제목'])]),
  ...indexBook('John', [createChapter(['A still small lake', 'A hill'])]),
];
const searchText = (input: string) => searchVerses(INDEX, parseSearchQuery(input));

it.each([
  ["JOHN'S cafe", ['John’s café']],
  ['still small', ['A small, still lake', 'A still small lake']],
  ['"still small"', ['A still small lake']],
  ['기도제목', ['기도 제목']],
  ['John', ['John’s café']],
  ['John 1 lake', ['A still small lake']],
  ['John 1:2', ['A hill']],
])('finds %s', (input, expectedTexts) => {
  expect(searchText(input).map(({ verse }) => verse.text)).toEqual(expectedTexts);
});

it('counts the matches in each book', () => {
  expect([...countByBook(searchText('ill'))]).toEqual([
    ['Mark', 1],
    ['John', 2],
  ]);
});
