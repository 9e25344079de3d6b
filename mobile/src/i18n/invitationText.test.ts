import { LOCALES } from '@streamside/domain/fields';
import { normalizeInviteCode } from '@streamside/domain/groups/inviteCode';

import { i18n } from './i18n';
import { createInvitationText } from './invitationText';

const CODE = 'K7RM4XWP';
const DOWNLOAD_URL = 'https://example.com/app?from=invite&lang=ko';

describe.each(LOCALES)('an invitation in %s', (locale) => {
  beforeEach(() => i18n.changeLanguage(locale));

  it('gives its code when the whole text is pasted', () => {
    expect(normalizeInviteCode(createInvitationText('QT', CODE, DOWNLOAD_URL))).toBe(CODE);
  });

  it('has the code in readable form, and the button to enter it with', () => {
    const text = createInvitationText('QT', CODE, null);
    expect(text).toContain('K7RM 4XWP');
    expect(text).toContain(i18n.t('groups.joinByCode'));
  });

  it('has the download address only when one is configured', () => {
    expect(createInvitationText('QT', CODE, DOWNLOAD_URL)).toContain(DOWNLOAD_URL);
    expect(createInvitationText('QT', CODE, null)).not.toMatch(/https|null/);
  });

  it.each(['<b>A & B</b>', '{{code}}', '$t(common.ok)'])('has the name %s as typed', (name) => {
    expect(createInvitationText(name, CODE, null)).toContain(name);
  });
});
