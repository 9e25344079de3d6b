import { LOCALES } from '@streamside/domain/fields';
import { normalizeInviteCode } from '@streamside/domain/groups/inviteCode';

import { i18n } from './i18n';
import { createInvitationText } from './invitationText';

const CODE = 'K7RM4XWP';
const PAGES_URL = 'https://example.com';

describe.each(LOCALES)('an invitation in %s', (locale) => {
  beforeEach(() => i18n.changeLanguage(locale));

  it('gives its code when the whole text is pasted', () => {
    expect(normalizeInviteCode(createInvitationText('QT', CODE, PAGES_URL))).toBe(CODE);
  });

  it('gives its code when only the lines before the link are pasted', () => {
    const [textBeforeLink] = createInvitationText('QT', CODE, PAGES_URL).split(PAGES_URL);
    expect(normalizeInviteCode(textBeforeLink)).toBe(CODE);
  });

  it('ends with the web link on its own line', () => {
    const lines = createInvitationText('QT', CODE, PAGES_URL).split('\n');
    expect(lines.at(-1)).toBe('https://example.com/join?code=K7RM4XWP');
  });

  it.each(['<b>A & B</b>', '{{code}}', '$t(common.ok)'])('has the name %s as typed', (name) => {
    expect(createInvitationText(name, CODE, PAGES_URL)).toContain(name);
  });
});
