import { parseVerseFile } from './verseFile';

const parseText = (text: string) => parseVerseFile(Buffer.from(text));

it.each([
  ['창1:2 첫 줄', 'Gen', '첫 줄'],
  ['창세기 1:2 첫 줄'.normalize('NFD'), 'Gen', '첫 줄'],
  ['요한1서1:2 첫 줄', '1John', '첫 줄'],
  ['Gen 1:2 A line, at 3:16', 'Gen', 'A line, at 3:16'],
  ['Genesis 1:2\tA line', 'Gen', 'A line'],
  ['Gen\u00A01:2\u00A0A\u00A0line', 'Gen', 'A line'],
  ['1 Samuel 1:2 40 days', '1Sam', '40 days'],
  ['JOL 1:2 A line', 'Joel', 'A line'],
  ['NAM 1:2 A line', 'Nah', 'A line'],
  ['JUD 1:2 A line', 'Jude', 'A line'],
  ['Genesis 1:2\t', 'Gen', ''],
])('reads the line %s', (line, bookId, text) => {
  expect(parseText(line).verses).toEqual([{ bookId, chapter: 1, verse: 2, text }]);
});

it.each([
  ['a BOM', '\uFEFFGen 1:1 One\nGen 1:2 Two'],
  ['CRLF', 'Gen 1:1 One\r\nGen 1:2 Two\r\n'],
  ['blank lines', '\nGen 1:1 One\n \n\nGen 1:2 Two\n'],
  ['a title line', 'Sample Bible (1961)\nGen 1:1 One\nGen 1:2 Two'],
])('accepts %s', (_variant, text) => {
  expect(parseText(text)).toMatchObject({ errors: [], verses: [{ text: 'One' }, { text: 'Two' }] });
});

it.each([
  ['a line without a reference', 'Gen 1:1 One\n\nwrapped text', /^line 3: expected "BOOK/],
  ['a duplicate', 'Gen 1:1 One\nGenesis 1:1 Again', /^line 2: Gen 1:1 duplicates line 1/],
  ['an unknown book', 'Gen 1:1 One\nXyz 1:1 Two', /^line 2: book \(Xyz\) is unknown/],
  ['a chapter past the end', 'Gen 51:1 One', /^line 1: chapter \(51\) is outside 1-50/],
  ['a verse past the end', 'Gen 1:32 One', /^line 1: verse \(32\) is outside 1-31/],
  ['a range past the end', 'Gen 1:31-32 One', /^line 1: lastVerse \(32\) is outside 31-31/],
  ['a verse inside an earlier range', 'Gen 1:1-2 One\nGen 1:2 Two', /^line 2: Gen 1:2 duplicates/],
  ['markup inside a verse', 'Gen 1:1 <i>One</i> line', /^line 1: the text has markup/],
  ['a damaged first verse', '창1;1 첫 줄\n창1:2 둘째 줄', /^line 1: expected "BOOK/],
  ['a quoted first verse', '"Gen 1:1"\tOne\nGen 1:2\tTwo', /^line 1: expected "BOOK/],
  ['a third column', 'Gen 1:1\tOne\tRemarks', /^line 1: the text has a tab/],
  ['spreadsheet quoting', 'Gen 1:1\t"Say ""one"" now"', /^line 1: the text has doubled/],
  ['a file with no verses', 'Only a title', /no line has the form/],
])('refuses %s with its line number', (_fault, text, expectedError) => {
  expect(parseText(text).errors).toEqual([expect.stringMatching(expectedError)]);
});

it.each([
  ['EUC-KR', Buffer.from([...Buffer.from('Title\n'), 0xc3, 0xa2, 0x31, 0x20, 0xb0, 0xa1]), 2],
  ['UTF-16 with a BOM', Buffer.from('\uFEFFGen 1:1 One', 'utf16le'), 1],
  ['UTF-16 without a BOM', Buffer.from('Gen 1:1 One', 'utf16le'), 1],
  ['Latin-1', Buffer.from('Gen 1:1 One\nGen 1:2 Naïve', 'latin1'), 2],
])('refuses %s as not UTF-8', (_encoding, bytes, lineNumber) => {
  expect(parseVerseFile(bytes).errors).toEqual([
    expect.stringMatching(
      `^line ${lineNumber}: a byte is NUL or not valid utf-8; pass --encoding .euc-kr`,
    ),
  ]);
});

it('reads a syllable that only CP949 has', () => {
  const bytes = Buffer.from([0xc3, 0xa2, ...Buffer.from('1:1 '), 0x8c, 0x63]);

  expect(parseVerseFile(bytes, 'euc-kr').verses).toMatchObject([{ text: '똠' }]);
});

it('reads EUC-KR when the encoding is named', () => {
  const bytes = Buffer.from([0xc3, 0xa2, ...Buffer.from('1:1 '), 0xb0, 0xa1]);

  expect(parseVerseFile(bytes, 'euc-kr').verses).toEqual([
    { bookId: 'Gen', chapter: 1, verse: 1, text: '가' },
  ]);
});
