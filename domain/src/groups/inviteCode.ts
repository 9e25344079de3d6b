/** A–Z and 2–9 without the lookalikes O, I and L. */
export const INVITE_CODE_ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';
export const INVITE_CODE_LENGTH = 8;

export const APP_SCHEME = 'streamside';
export const JOIN_PAGE_PATH = '/join';

const HALF_CODE = `[${INVITE_CODE_ALPHABET}]{${INVITE_CODE_LENGTH / 2}}`;
const SPACED_CODE = `${HALF_CODE}[ -]?${HALF_CODE}(?![A-Za-z0-9])`;
const CODE_PATTERN = new RegExp(`^${HALF_CODE}${HALF_CODE}$`);
const LINK_PREFIX = `(?:${APP_SCHEME}://join/|https?://[^\\s?#]+${JOIN_PAGE_PATH}\\?(?:[^\\s#]*&)?code=)`;
const LINK_PATTERN = new RegExp(`^${LINK_PREFIX}([^/?&#]*)`, 'i');

/** Where a longer text can hold a code, most certain first: a link, a label, or capitals. */
const EMBEDDED_CODE_PATTERNS = [
  new RegExp(`${LINK_PREFIX}(${SPACED_CODE})`, 'gi'),
  new RegExp(`(?:code\\s*:|코드\\s*:?)\\s*(${SPACED_CODE})`, 'gi'),
  new RegExp(`\\b(?=(${SPACED_CODE}))`, 'g'),
];

/** Extracts the code from typed text, a link or any part of an invitation; null if it has none. */
export function normalizeInviteCode(input: string): string | null {
  const text = input.normalize('NFKC');
  // The last match wins, since an invitation starts with the group's name, which is free text.
  const embeddedCode = EMBEDDED_CODE_PATTERNS.map(
    (pattern) => [...text.matchAll(pattern)].at(-1)?.[1],
  ).find(Boolean);
  const code = (embeddedCode ?? text).replace(/[^A-Za-z0-9]/g, '').toUpperCase();
  return CODE_PATTERN.test(code) ? code : null;
}

export function formatInviteCode(inviteCode: string): string {
  return `${inviteCode.slice(0, 4)} ${inviteCode.slice(4)}`;
}

/** The web address that an invitation shares. `pagesUrl` is the base address of `publicPages`. */
export function createInviteLink(pagesUrl: string, inviteCode: string): string {
  return `${pagesUrl}${JOIN_PAGE_PATH}?code=${inviteCode}`;
}

/** Opens the installed app from a browser in which app links do not fire. */
export function createSchemeLink(inviteCode: string): string {
  return `${APP_SCHEME}://join/${inviteCode}`;
}

/** The code of either kind of link, valid or not, so that a damaged link can be explained. */
export function parseInviteLink(url: string): string | null {
  const code = LINK_PATTERN.exec(url)?.[1];
  return code === undefined ? null : (normalizeInviteCode(code) ?? code);
}
