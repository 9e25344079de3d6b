// CommonMark's inline syntax, and that of common extensions: tables, strikethrough and math.
const INLINE_SYNTAX_PATTERN = /[\\`*_[\]<>&#|~$]/g;
const NO_BREAK_SPACE = '\u00A0';
const HARD_LINE_BREAK = '  \n';

function escapeLine(line: string): string {
  return (
    line
      .trimEnd()
      .replace(INLINE_SYNTAX_PATTERN, '\\$&')
      // A list item, a rule or the underline of a heading.
      .replace(/^[-+=]/, '\\$&')
      .replace(/^(\d+)([.)])(?=\s|$)/, '$1\\$2')
      // Indentation would start a code block.
      .replace(/^[ \t]+/, (indentation) => NO_BREAK_SPACE.repeat(indentation.length))
  );
}

/** Markdown that renders as `text` was typed, with its line breaks and paragraphs. */
export function escapeMarkdownBlock(text: string): string {
  const lines = text.trim().split(/\r\n?|\n/);
  return lines
    .map(escapeLine)
    .join('\n')
    .split(/\n{2,}/)
    .map((paragraph) => paragraph.replaceAll('\n', HARD_LINE_BREAK))
    .join('\n\n');
}

/** For a heading or a label, which a line break would end. */
export function escapeMarkdownLine(text: string): string {
  return escapeLine(text.trim().replace(/\s+/g, ' '));
}
