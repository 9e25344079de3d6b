import { defineMessages } from '../defineMessages';

export const appLock = defineMessages(
  {
    title: 'App lock',
    on: 'On',
    off: 'Off',
    intro: {
      title: 'Keep your journal to yourself',
      message:
        'Streamside asks for a 6-digit passcode of its own each time it opens on this phone.',
      action: 'Set a passcode',
    },
    recoveryHint:
      'If you forget the passcode, sign out and sign in again to clear it. Anyone who can sign in to your account can do the same, including with the email or accounts on this phone.',
    choosePasscode: 'Choose a passcode',
    repeatPasscode: 'Enter it again',
    passcodeHint: 'Make it different from your phone’s.',
    mismatch: 'Those didn’t match. Start again.',
    saved: 'Passcode saved',
    enterPasscode: 'Enter your passcode',
    locked: 'Streamside is locked',
    checkMessage: 'It’s needed to change the lock.',
    wrongPasscode: 'That passcode isn’t right.',
    wait: 'Too many tries. Try again in {{time}}.',
    digitCount: '{{count}} of {{total}} digits entered',
    deleteDigit: 'Delete last digit',
    delay: 'Lock',
    delayTitle: 'Lock when you leave the app',
    immediately: 'Immediately',
    afterMinutes_one: 'After {{count}} min',
    afterMinutes_other: 'After {{count}} min',
    unlockWith: { face: 'Unlock with your face', fingerprint: 'Unlock with fingerprint' },
    biometricHint: 'Any face or fingerprint saved on this phone will work.',
    biometricPrompt: 'Unlock Streamside',
    changePasscode: 'Change passcode',
    turnOff: 'Turn off app lock',
    turnedOff: 'App lock is off',
    forgot: {
      title: 'Forgot your passcode?',
      message:
        'Sign out, then sign in again to clear the lock. Nothing you wrote is lost, even if it hasn’t been sent yet.',
      offline:
        'Signing out clears the lock and loses nothing you wrote. You’re offline, so you can’t sign in again until you’re connected.',
    },
  },
  {
    title: '앱 잠금',
    on: '켜짐',
    off: '꺼짐',
    intro: {
      title: '내 기록은 나만 열어 봐요',
      message: '이 휴대폰에서 시냇가를 열 때마다 따로 정한 6자리 암호를 물어봐요.',
      action: '암호 만들기',
    },
    recoveryHint:
      '암호를 잊으면 로그아웃한 뒤 다시 로그인해서 잠금을 풀 수 있어요. 이 휴대폰의 메일이나 계정으로 내 계정에 로그인할 수 있는 사람도 같은 방법으로 풀 수 있어요.',
    choosePasscode: '새 암호를 입력해 주세요',
    repeatPasscode: '한 번 더 입력해 주세요',
    passcodeHint: '휴대폰 암호와 다르게 정해 주세요.',
    mismatch: '암호가 서로 달라요. 다시 입력해 주세요.',
    saved: '암호를 저장했어요',
    enterPasscode: '암호를 입력해 주세요',
    locked: '앱이 잠겨 있어요',
    checkMessage: '잠금 설정을 바꾸려면 암호가 필요해요.',
    wrongPasscode: '암호가 맞지 않아요.',
    wait: '여러 번 틀렸어요. {{time}} 뒤에 다시 해 주세요.',
    digitCount: '{{total}}자리 중 {{count}}자리 입력함',
    deleteDigit: '한 자리 지우기',
    delay: '잠그는 시간',
    delayTitle: '앱을 나가면 언제 잠글까요?',
    immediately: '바로',
    afterMinutes_other: '{{count}}분 뒤',
    unlockWith: { face: '얼굴로 잠금 풀기', fingerprint: '지문으로 잠금 풀기' },
    biometricHint: '이 휴대폰에 등록된 얼굴이나 지문이면 누구나 열 수 있어요.',
    biometricPrompt: '시냇가 잠금 풀기',
    changePasscode: '암호 바꾸기',
    turnOff: '앱 잠금 끄기',
    turnedOff: '앱 잠금을 껐어요',
    forgot: {
      title: '암호를 잊으셨나요?',
      message:
        '로그아웃한 뒤 다시 로그인하면 잠금이 풀려요. 아직 보내지 못한 글까지 모두 그대로 남아요.',
      offline:
        '로그아웃하면 잠금이 풀리고 쓴 글은 그대로 남아요. 지금은 오프라인이라 연결된 뒤에 다시 로그인할 수 있어요.',
    },
  },
);
