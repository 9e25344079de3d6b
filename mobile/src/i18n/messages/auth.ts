import { defineMessages } from '../defineMessages';

export const auth = defineMessages(
  {
    tagline: 'Meditate daily. Grow together.',
    continueWithEmail: 'Continue with email',
    agreement: 'By continuing you agree to these:',
    email: {
      title: 'What’s your email?',
      message: 'We’ll send you a code. There’s no password to remember.',
      label: 'Email',
      invalid: 'Enter an email address like name@example.com.',
      submit: 'Send code',
    },
    code: {
      title: 'Check your email',
      message: 'Enter the 8-digit code we sent to {{email}}.',
      label: 'Code',
      incomplete: 'The code has 8 digits.',
      submit: 'Continue',
      spamHint: 'No email yet? Look in your spam folder.',
      resend: 'Send a new code',
      resendIn: 'Send a new code in {{count}}s',
      resent: 'We sent a new code',
    },
  },
  {
    tagline: '날마다 묵상하고, 함께 자라요.',
    continueWithEmail: '이메일로 계속하기',
    agreement: '계속하면 아래 내용에 동의하게 돼요.',
    email: {
      title: '이메일을 알려 주세요',
      message: '인증 코드를 보내 드려요. 비밀번호는 필요 없어요.',
      label: '이메일',
      invalid: 'name@example.com처럼 이메일 주소를 입력해 주세요.',
      submit: '코드 받기',
    },
    code: {
      title: '메일을 확인해 주세요',
      message: '{{email}} 주소로 보낸 8자리 코드를 입력해 주세요.',
      label: '인증 코드',
      incomplete: '코드는 8자리예요.',
      submit: '계속하기',
      spamHint: '메일이 오지 않았다면 스팸함도 확인해 보세요.',
      resend: '새 코드 받기',
      resendIn: '{{count}}초 뒤에 새 코드 받기',
      resent: '새 코드를 보냈어요',
    },
  },
);
