import { createInviteLink, formatInviteCode } from '@streamside/domain/groups/inviteCode';

import { i18n } from './i18n';

/** Plain text that needs no link support, since many chat apps do not open a custom scheme. */
export function createInvitationText(
  groupName: string,
  inviteCode: string,
  downloadUrl: string | null,
): string {
  return [
    i18n.t('groups.invite.greeting', { name: groupName, code: formatInviteCode(inviteCode) }),
    ...(downloadUrl ? [i18n.t('groups.invite.download', { url: downloadUrl })] : []),
    i18n.t('groups.invite.steps'),
    i18n.t('groups.invite.link', { link: createInviteLink(inviteCode) }),
  ].join('\n\n');
}
