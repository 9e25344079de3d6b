import type { Locale } from '../fields';

/** In canonical order. `id` is the OSIS book id. */
export const BOOKS = [
  { id: 'Gen', en: 'Genesis', ko: '창세기', koAbbreviation: '창' },
  { id: 'Exod', en: 'Exodus', ko: '출애굽기', koAbbreviation: '출' },
  { id: 'Lev', en: 'Leviticus', ko: '레위기', koAbbreviation: '레' },
  { id: 'Num', en: 'Numbers', ko: '민수기', koAbbreviation: '민' },
  { id: 'Deut', en: 'Deuteronomy', ko: '신명기', koAbbreviation: '신' },
  { id: 'Josh', en: 'Joshua', ko: '여호수아', koAbbreviation: '수' },
  { id: 'Judg', en: 'Judges', ko: '사사기', koAbbreviation: '삿' },
  { id: 'Ruth', en: 'Ruth', ko: '룻기', koAbbreviation: '룻' },
  { id: '1Sam', en: '1 Samuel', ko: '사무엘상', koAbbreviation: '삼상' },
  { id: '2Sam', en: '2 Samuel', ko: '사무엘하', koAbbreviation: '삼하' },
  { id: '1Kgs', en: '1 Kings', ko: '열왕기상', koAbbreviation: '왕상' },
  { id: '2Kgs', en: '2 Kings', ko: '열왕기하', koAbbreviation: '왕하' },
  { id: '1Chr', en: '1 Chronicles', ko: '역대상', koAbbreviation: '대상' },
  { id: '2Chr', en: '2 Chronicles', ko: '역대하', koAbbreviation: '대하' },
  { id: 'Ezra', en: 'Ezra', ko: '에스라', koAbbreviation: '스' },
  { id: 'Neh', en: 'Nehemiah', ko: '느헤미야', koAbbreviation: '느' },
  { id: 'Esth', en: 'Esther', ko: '에스더', koAbbreviation: '에' },
  { id: 'Job', en: 'Job', ko: '욥기', koAbbreviation: '욥' },
  { id: 'Ps', en: 'Psalm', ko: '시편', koAbbreviation: '시' },
  { id: 'Prov', en: 'Proverbs', ko: '잠언', koAbbreviation: '잠' },
  { id: 'Eccl', en: 'Ecclesiastes', ko: '전도서', koAbbreviation: '전' },
  { id: 'Song', en: 'Song of Solomon', ko: '아가', koAbbreviation: '아' },
  { id: 'Isa', en: 'Isaiah', ko: '이사야', koAbbreviation: '사' },
  { id: 'Jer', en: 'Jeremiah', ko: '예레미야', koAbbreviation: '렘' },
  { id: 'Lam', en: 'Lamentations', ko: '예레미야애가', koAbbreviation: '애' },
  { id: 'Ezek', en: 'Ezekiel', ko: '에스겔', koAbbreviation: '겔' },
  { id: 'Dan', en: 'Daniel', ko: '다니엘', koAbbreviation: '단' },
  { id: 'Hos', en: 'Hosea', ko: '호세아', koAbbreviation: '호' },
  { id: 'Joel', en: 'Joel', ko: '요엘', koAbbreviation: '욜' },
  { id: 'Amos', en: 'Amos', ko: '아모스', koAbbreviation: '암' },
  { id: 'Obad', en: 'Obadiah', ko: '오바댜', koAbbreviation: '옵' },
  { id: 'Jonah', en: 'Jonah', ko: '요나', koAbbreviation: '욘' },
  { id: 'Mic', en: 'Micah', ko: '미가', koAbbreviation: '미' },
  { id: 'Nah', en: 'Nahum', ko: '나훔', koAbbreviation: '나' },
  { id: 'Hab', en: 'Habakkuk', ko: '하박국', koAbbreviation: '합' },
  { id: 'Zeph', en: 'Zephaniah', ko: '스바냐', koAbbreviation: '습' },
  { id: 'Hag', en: 'Haggai', ko: '학개', koAbbreviation: '학' },
  { id: 'Zech', en: 'Zechariah', ko: '스가랴', koAbbreviation: '슥' },
  { id: 'Mal', en: 'Malachi', ko: '말라기', koAbbreviation: '말' },
  { id: 'Matt', en: 'Matthew', ko: '마태복음', koAbbreviation: '마' },
  { id: 'Mark', en: 'Mark', ko: '마가복음', koAbbreviation: '막' },
  { id: 'Luke', en: 'Luke', ko: '누가복음', koAbbreviation: '눅' },
  { id: 'John', en: 'John', ko: '요한복음', koAbbreviation: '요' },
  { id: 'Acts', en: 'Acts', ko: '사도행전', koAbbreviation: '행' },
  { id: 'Rom', en: 'Romans', ko: '로마서', koAbbreviation: '롬' },
  { id: '1Cor', en: '1 Corinthians', ko: '고린도전서', koAbbreviation: '고전' },
  { id: '2Cor', en: '2 Corinthians', ko: '고린도후서', koAbbreviation: '고후' },
  { id: 'Gal', en: 'Galatians', ko: '갈라디아서', koAbbreviation: '갈' },
  { id: 'Eph', en: 'Ephesians', ko: '에베소서', koAbbreviation: '엡' },
  { id: 'Phil', en: 'Philippians', ko: '빌립보서', koAbbreviation: '빌' },
  { id: 'Col', en: 'Colossians', ko: '골로새서', koAbbreviation: '골' },
  { id: '1Thess', en: '1 Thessalonians', ko: '데살로니가전서', koAbbreviation: '살전' },
  { id: '2Thess', en: '2 Thessalonians', ko: '데살로니가후서', koAbbreviation: '살후' },
  { id: '1Tim', en: '1 Timothy', ko: '디모데전서', koAbbreviation: '딤전' },
  { id: '2Tim', en: '2 Timothy', ko: '디모데후서', koAbbreviation: '딤후' },
  { id: 'Titus', en: 'Titus', ko: '디도서', koAbbreviation: '딛' },
  { id: 'Phlm', en: 'Philemon', ko: '빌레몬서', koAbbreviation: '몬' },
  { id: 'Heb', en: 'Hebrews', ko: '히브리서', koAbbreviation: '히' },
  { id: 'Jas', en: 'James', ko: '야고보서', koAbbreviation: '약' },
  { id: '1Pet', en: '1 Peter', ko: '베드로전서', koAbbreviation: '벧전' },
  { id: '2Pet', en: '2 Peter', ko: '베드로후서', koAbbreviation: '벧후' },
  { id: '1John', en: '1 John', ko: '요한일서', koAbbreviation: '요일' },
  { id: '2John', en: '2 John', ko: '요한이서', koAbbreviation: '요이' },
  { id: '3John', en: '3 John', ko: '요한삼서', koAbbreviation: '요삼' },
  { id: 'Jude', en: 'Jude', ko: '유다서', koAbbreviation: '유' },
  { id: 'Rev', en: 'Revelation', ko: '요한계시록', koAbbreviation: '계' },
] as const;

export type BookId = (typeof BOOKS)[number]['id'];

export const OLD_TESTAMENT_BOOK_COUNT = 39;

const BOOKS_BY_ID = new Map<string, (typeof BOOKS)[number]>(BOOKS.map((book) => [book.id, book]));

export function isBookId(value: string): value is BookId {
  return BOOKS_BY_ID.has(value);
}

export function getBookName(bookId: BookId, locale: Locale): string {
  return BOOKS_BY_ID.get(bookId)?.[locale] ?? bookId;
}

/** The book on its own, which is "Psalms" where a reference says "Psalm 23". */
export function getBookTitle(bookId: BookId, locale: Locale): string {
  return bookId === 'Ps' && locale === 'en' ? 'Psalms' : getBookName(bookId, locale);
}

/** `Gen` or `창`. The OSIS id serves as the English one. */
export function getBookAbbreviation(bookId: BookId, locale: Locale): string {
  return (locale === 'ko' && BOOKS_BY_ID.get(bookId)?.koAbbreviation) || bookId;
}
