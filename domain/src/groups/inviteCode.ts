/** A–Z and 2–9 without the lookalikes O, I and L. */
export const INVITE_CODE_ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';
export const INVITE_CODE_LENGTH = 8;

const INVITE_LINK_PREFIX = 'streamside://join/';
const CODE_PATTERN = new RegExp(`^[${INVITE_CODE_ALPHABET}]{${INVITE_CODE_LENGTH}}$`);
const LINK_PATTERN = /STREAMSIDE:\/\/JOIN\/([A-Z0-9]+)/g;

/** Extracts the code from typed text, an invite link or a whole invitation; null if it has none. */
export function normalizeInviteCode(input: string): string | null {
  const text = input.normalize('NFKC').toUpperCase();
  // The last link wins, since an invitation starts with the group's name, which is free text.
  const code = [...text.matchAll(LINK_PATTERN)].at(-1)?.[1] ?? text.replace(/[\s\p{P}]/gu, '');
  return CODE_PATTERN.test(code) ? code : null;
}

export function formatInviteCode(inviteCode: string): string {
  return `${inviteCode.slice(0, 4)} ${inviteCode.slice(4)}`;
}

export function createInviteLink(inviteCode: string): string {
  return `${INVITE_LINK_PREFIX}${inviteCode}`;
}

/** The text after `join/`, valid or not, so that a damaged link can be explained; else null. */
export function parseInviteLink(url: string): string | null {
  const isInviteLink = url.toLowerCase().startsWith(INVITE_LINK_PREFIX);
  return isInviteLink ? (normalizeInviteCode(url) ?? url.slice(INVITE_LINK_PREFIX.length)) : null;
}
