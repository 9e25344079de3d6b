import { escapeMarkdownBlock, escapeMarkdownLine } from './escapeMarkdown';

it.each([
  ['plain text', 'He restores my soul. 아멘! 1.5 hours', 'He restores my soul. 아멘! 1.5 hours'],
  ['HTML', '<b>A & B</b>', '\\<b\\>A \\& B\\</b\\>'],
  ['a heading', '# Not a title', '\\# Not a title'],
  ['emphasis and code', '*a* _b_ `c`', '\\*a\\* \\_b\\_ \\`c\\`'],
  ['an image', '![x](https://example.com)', '!\\[x\\](https://example.com)'],
  ['a range', '3~5절, 7~9절', '3\\~5절, 7\\~9절'],
  ['a backslash', 'a\\b', 'a\\\\b'],
  ['list markers', '- a\n2. b', '\\- a  \n2\\. b'],
  ['an underline', 'Title\n===', 'Title  \n\\==='],
  ['indentation', 'a\n\n    b', `a\n\n${'\u00A0'.repeat(4)}b`],
  ['Windows line breaks', 'a\r\nb\r\n\r\nc', 'a  \nb\n\nc'],
])('keeps %s as text', (_case, text, expectedMarkdown) => {
  expect(escapeMarkdownBlock(text)).toBe(expectedMarkdown);
});

it('keeps a title with line breaks on one line', () => {
  expect(escapeMarkdownLine('Good\n\n# Shepherd ')).toBe('Good \\# Shepherd');
});
