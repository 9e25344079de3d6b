import { BOOKS } from '@streamside/domain/scripture/books';

import { findUsfmBookId } from './usfmCodes';

const IRREGULAR_CODES = {
  Judg: 'JDG',
  Song: 'SNG',
  Ezek: 'EZK',
  Joel: 'JOL',
  Nah: 'NAM',
  Mark: 'MRK',
  John: 'JHN',
  Phil: 'PHP',
  Phlm: 'PHM',
  Jas: 'JAS',
  '1John': '1JN',
  '2John': '2JN',
  '3John': '3JN',
};

it('knows the code of every book, which is otherwise the start of its name', () => {
  const codes = BOOKS.map(({ id, en }) => IRREGULAR_CODES[id] ?? en.replace(' ', '').slice(0, 3));

  expect(codes.map(findUsfmBookId)).toEqual(BOOKS.map(({ id }) => id));
});
