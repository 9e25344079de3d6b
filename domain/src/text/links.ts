import { tokenize } from 'linkifyjs';

export interface TextPart {
  content: string;
  /** Null for plain text. */
  url: string | null;
}

const WEB_URL_PATTERN = /^https?:\/\//i;
const HANGUL = '가-힣ㄱ-ㅣ\\u1100-\\u11FF';
const HANGUL_PATTERN = new RegExp(`[${HANGUL}]`, 'g');

/** A scheme, or the end of a host that a path follows. */
const ADDRESS_START_PATTERN = /https?:\/\/|\.[a-z]{2,}\//i;

/** Matches up to the first Hangul that is prose, such as a particle attached to the address. */
const ADDRESS_REST_PATTERN = new RegExp(
  `^(?:${[
    // A host, a path segment or a value that starts in Hangul.
    `(?<=^|[/=#&+_-]|_\\()[${HANGUL}][${HANGUL}\\w%-]*(?:\\.한국)?`,
    // Hangul that more of the path follows.
    `[${HANGUL}]+(?=/)`,
    `[^${HANGUL}]`,
  ].join('|')})*`,
);

function maskHangul(text: string): string {
  return text.replace(HANGUL_PATTERN, ' ');
}

/** Replaces the Hangul that is no part of an address with spaces, so that every index stays. */
function maskProse(word: string): string {
  const addressStart = ADDRESS_START_PATTERN.exec(word);
  if (!addressStart) return maskHangul(word);
  const restIndex = addressStart.index + addressStart[0].length;
  const rest = ADDRESS_REST_PATTERN.exec(word.slice(restIndex))?.[0] ?? '';
  return (
    maskHangul(word.slice(0, restIndex)) + rest + maskHangul(word.slice(restIndex + rest.length))
  );
}

/** Splits `text` into web addresses and the text around them. Other schemes are plain text. */
export function splitLinks(text: string): TextPart[] {
  let endIndex = 0;
  return tokenize(text.replace(/\S+/g, maskProse)).map((token) => {
    const startIndex = endIndex;
    endIndex += token.toString().length;
    const url = token.toHref('https');
    const isWebLink = token.isLink && WEB_URL_PATTERN.test(url);
    return { content: text.slice(startIndex, endIndex), url: isWebLink ? url : null };
  });
}

/** The distinct web addresses in `text`. */
export function listLinkUrls(text: string): string[] {
  return [...new Set(splitLinks(text).flatMap(({ url }) => url ?? []))];
}
