import { createInviteLink, formatInviteCode } from '@streamside/domain/groups/inviteCode';

import { i18n } from './i18n';

/** The link is last and on its own line, so that a chat app makes all of it tappable. */
export function createInvitationText(
  groupName: string,
  inviteCode: string,
  pagesUrl: string,
): string {
  return i18n.t('invitations.text', {
    name: groupName,
    code: formatInviteCode(inviteCode),
    link: createInviteLink(pagesUrl, inviteCode),
  });
}
