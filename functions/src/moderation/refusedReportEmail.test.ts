import * as logger from 'firebase-functions/logger';

import { submitReport } from './submitReport';
import { LOOPBACK_HOST, TEST_ENVIRONMENT } from '../../../dev/emulators';
import { UNDELIVERABLE_DOMAIN } from '../../../dev/server/smtpServer';
import { getAdminFirestore } from '../../../tests/support/adminFirestore';
import { readDocument } from '../../../tests/support/database';
import { createGroupWithPost, readGroupReports } from '../../../tests/support/moderationFixtures';

jest.mock('firebase-functions/logger');

beforeEach(() => {
  jest.replaceProperty(process, 'env', {
    ...process.env,
    SMTP_HOST: LOOPBACK_HOST,
    SMTP_PORT: String(TEST_ENVIRONMENT.ports.smtp),
    SMTP_USER: 'emulator',
    SMTP_PASSWORD: 'emulator',
    SMTP_REQUIRE_TLS: 'false',
    MAIL_FROM: 'no-reply@streamside.example',
    SUPPORT_EMAIL: `support@${UNDELIVERABLE_DOMAIN}`,
  });
});

afterEach(() => jest.restoreAllMocks());

async function reportPost() {
  const group = await createGroupWithPost();
  const caller = { firestore: getAdminFirestore(), userId: group.member.userId };
  await submitReport(caller, { target: group.postTarget, reason: 'spam', details: '' });
  return group;
}

describe('a report whose email the SMTP server refuses', () => {
  it('succeeds, and reaches the leaders', async () => {
    const { leader, groupId } = await reportPost();

    expect(await readGroupReports(groupId)).toHaveLength(1);
    expect(
      await readDocument(`notifications/contentReported_${groupId}_${leader.userId}`),
    ).toBeDefined();
  });

  it('logs the refusal for the operator', async () => {
    await reportPost();

    expect(logger.error).toHaveBeenCalledWith(
      expect.any(String),
      expect.objectContaining({ code: 'EENVELOPE' }),
    );
  });
});
