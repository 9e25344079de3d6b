const en = {
  appName: 'Streamside',
  tagline: 'Meditate on the Word each day, and share it with your group.',
  otherLanguage: { locale: 'ko', name: '한국어' },
  join: {
    title: 'You’re invited to a group',
    code: 'Invite code',
    copy: 'Copy',
    copied: 'Copied',
    open: 'Open in the app',
    installTitle: 'Don’t have the app yet?',
    installSteps: ['Install Streamside from the store', 'Open this link again'],
    appStore: 'Download on the App Store',
    playStore: 'Get it on Google Play',
    damagedTitle: 'This invite link is incomplete',
    damagedMessage: 'Ask your leader to send it again, or enter the invite code in the app.',
  },
  deletion: {
    title: 'Delete your account',
    inAppTitle: 'In the app',
    inApp: 'Open Activity, then Settings, then Delete account. It takes effect at once.',
    byEmailTitle: 'Without the app',
    byEmail:
      'Write to us from the email address that you sign in with, and we’ll delete your account.',
    emailAction: 'Request deletion by email',
    effectsTitle: 'What happens',
  },
  notFound: 'This page doesn’t exist',
};

const ko: typeof en = {
  appName: '시냇가',
  tagline: '매일 말씀을 묵상하고 함께 나눠요.',
  otherLanguage: { locale: 'en', name: 'English' },
  join: {
    title: '그룹에 초대받았어요',
    code: '초대 코드',
    copy: '복사',
    copied: '복사했어요',
    open: '앱에서 열기',
    installTitle: '앱이 아직 없다면',
    installSteps: ['스토어에서 시냇가를 설치해요', '이 링크를 다시 눌러요'],
    appStore: 'App Store에서 받기',
    playStore: 'Google Play에서 받기',
    damagedTitle: '초대 링크가 올바르지 않아요',
    damagedMessage: '리더에게 링크를 다시 받거나, 앱에서 초대 코드를 입력해 주세요.',
  },
  deletion: {
    title: '계정 삭제',
    inAppTitle: '앱에서',
    inApp: '활동 탭의 설정에서 탈퇴할 수 있어요. 바로 처리돼요.',
    byEmailTitle: '앱이 없다면',
    byEmail: '로그인에 쓰는 이메일 주소로 메일을 보내 주시면 계정을 삭제해 드려요.',
    emailAction: '이메일로 삭제 요청하기',
    effectsTitle: '탈퇴하면',
  },
  notFound: '없는 페이지예요',
};

export const PAGE_TEXTS = { en, ko };
