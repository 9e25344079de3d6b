import { listLinkUrls, splitLinks } from './links';

it.each([
  ['https://example.com/docs에서 보세요', ['https://example.com/docs']],
  ['https://example.com입니다', ['https://example.com']],
  ['https://example.com/wiki/시편', ['https://example.com/wiki/시편']],
  ['감사합니다.한국 교회', []],
  ['주소는example.com이에요', ['https://example.com']],
  ['여기https://example.com/a?q=시편&page=2를', ['https://example.com/a?q=시편&page=2']],
  ['example.com/wiki/시편_23편', ['https://example.com/wiki/시편_23편']],
  ['https://example.com/wiki/시편_(성경)을', ['https://example.com/wiki/시편_(성경)']],
  ['https://example.com/주보.pdf를 보세요', ['https://example.com/주보.pdf']],
  ['https://example.com/2부예배/a', ['https://example.com/2부예배/a']],
  ['https://example.com.감사합니다', ['https://example.com']],
  ['(https://example.com/a)ㅎㅎ', ['https://example.com/a']],
  ['https://예시.한국', ['https://예시.한국']],
  ['grace@example.com, tel:01012345678', []],
])('finds the links in %s', (text, expectedUrls) => {
  expect(listLinkUrls(text)).toEqual(expectedUrls);
});

it('keeps every character of the text', () => {
  const text = '🙏🏽 İ 오늘\r\n\nhttps://Example.com/docs에서 보세요 ❤️';
  expect(
    splitLinks(text)
      .map(({ content }) => content)
      .join(''),
  ).toBe(text);
});
