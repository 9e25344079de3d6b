import { EMAIL_CODE_LIFETIME_MS } from '@streamside/domain/accounts/emailCode';
import type { Locale } from '@streamside/domain/fields';

import type { Email } from '../core/mailer';

const LIFETIME_MINUTES = EMAIL_CODE_LIFETIME_MS / 60_000;

export function createEmailCodeMessage(code: string, locale: Locale): Omit<Email, 'to'> {
  if (locale === 'ko') {
    return {
      subject: `시냇가 인증 코드: ${code}`,
      text: `시냇가 인증 코드는 ${code} 입니다.\n\n${LIFETIME_MINUTES}분 안에 앱에 입력해 주세요. 이 코드는 누구에게도 알려 주지 마세요.\n\n직접 요청하지 않으셨다면 이 메일은 무시하셔도 돼요.`,
    };
  }
  return {
    subject: `Your Streamside code: ${code}`,
    text: `Your Streamside code is ${code}.\n\nEnter it in the app within ${LIFETIME_MINUTES} minutes. Don't share it with anyone.\n\nIf you didn't ask for a code, you can ignore this email.`,
  };
}
