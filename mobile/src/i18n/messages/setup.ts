import { defineMessages } from '../defineMessages';

export const setup = defineMessages(
  {
    title: 'Welcome',
    message: 'Tell your group who you are.',
    name: 'Name',
    church: 'Church',
    personalSpaceTitle: 'Your personal space is ready',
    personalSpaceMessage:
      'Whatever you post to “Only me” stays there. Your groups and their leaders can’t see it.',
    acceptGuidelines: 'I agree to the Community Guidelines',
    consentToRecords: 'I consent to Streamside storing my faith-related records',
    consentDetails:
      'Your meditations, prayers, notes and church reveal your beliefs. They are kept only to run the app, until you delete them or your account. You may refuse, but the app can’t work without them.',
    read: 'Read',
    readDocument: 'Read {{title}}',
    agreementRequired: 'Check both agreement boxes to continue.',
    submit: 'Get started',
    decline: 'Decline',
    haveAccount: 'I already have an account',
    leaveTitle: 'Remove this new account?',
    declineMessage: 'Nothing about you will be kept. You can sign up again at any time.',
    haveAccountMessage:
      'This sign-in made a new, empty account. We’ll remove it, so you can sign in the way you did before.',
    leaveConfirm: 'Remove and go back',
    startFailed: 'We couldn’t open your account',
    signOut: 'Sign out',
  },
  {
    title: '환영해요',
    message: '함께할 분들에게 나를 소개해 주세요.',
    name: '이름',
    church: '교회',
    personalSpaceTitle: '나만의 공간이 준비됐어요',
    personalSpaceMessage: '‘나만 보기’로 쓴 글은 이곳에만 남아요. 그룹 멤버도 리더도 볼 수 없어요.',
    acceptGuidelines: '커뮤니티 가이드라인에 동의해요',
    consentToRecords: '신앙 관련 기록(민감정보) 보관에 동의해요',
    consentDetails:
      '묵상, 기도 제목, 설교 노트, 교회 이름에는 종교적 신념이 담겨 있어요. 앱을 제공하는 데에만 쓰고, 직접 지우거나 탈퇴할 때까지 보관해요. 동의하지 않을 수 있지만 그러면 앱을 쓸 수 없어요.',
    read: '보기',
    readDocument: '{{title}} 보기',
    agreementRequired: '두 가지 동의 항목에 모두 체크해 주세요.',
    submit: '시작하기',
    decline: '동의하지 않아요',
    haveAccount: '이미 계정이 있어요',
    leaveTitle: '새 계정을 지울까요?',
    declineMessage: '아무 정보도 남기지 않아요. 언제든 다시 가입할 수 있어요.',
    haveAccountMessage:
      '방금 로그인으로 빈 계정이 새로 만들어졌어요. 이 계정을 지울 테니 전에 쓰던 방법으로 로그인해 주세요.',
    leaveConfirm: '지우고 돌아가기',
    startFailed: '계정을 열지 못했어요',
    signOut: '로그아웃',
  },
);
