import { LIMITS } from '@streamside/domain/limits';

import { defineMessages } from '../defineMessages';

export const errors = defineMessages(
  {
    network: 'We couldn’t reach the server. Check your connection and try again.',
    denied: 'You no longer have access to this.',
    unknown: 'Something went wrong. Please try again.',
    storageFull: 'This phone is out of storage. Free some space so your writing can be saved.',
    settingsNotSaved: 'That setting couldn’t be saved.',
    update: {
      title: 'Update Streamside',
      message:
        'This version is too old to continue. Everything you wrote is safe on this phone, and will be sent after the update.',
      action: 'Get the update',
    },
    crash: {
      title: 'Something went wrong',
      message: 'Your saved writing is safe. Try again, or reopen the app.',
    },
    length: {
      required: 'Please fill this in.',
      tooShort: 'Use at least {{minLength}} characters.',
      tooLong: 'Use at most {{maxLength, number}} characters.',
    },
    reasons: {
      unauthenticated: 'Please sign in again.',
      invalidInput: 'Something you entered isn’t valid. Check it and try again.',
      accountMissing: 'This account no longer exists.',
      accountDeleted: 'This account has been deleted.',
      emailCodeWrong: 'That code isn’t right. Check the email and try again.',
      emailCodeExpired: 'That code has expired. Ask for a new one.',
      emailCodeAttemptsExceeded: 'Too many wrong tries. Ask for a new code.',
      emailCodeRateLimited:
        'You can ask for one code every 30 seconds and five an hour. Please wait a little.',
      emailSendFailed: 'We couldn’t send the email. Check the address and try again.',
      signInMethodInUse: 'That sign-in belongs to another Streamside account. Nothing was changed.',
      signInMethodAlreadyLinked: 'This account already has that sign-in method.',
      lastSignInMethod: 'This is your only way to sign in. Link another one first.',
      inviteCodeNotFound: 'Code not found',
      inviteCodeRateLimited: 'Too many wrong codes. Try again in 10 minutes.',
      groupNotFound: 'This group no longer exists.',
      groupFull: `This group is full. A group can have ${LIMITS.groupMemberCount} members.`,
      groupLimitReached: `You can be in up to ${LIMITS.joinedGroupCount} groups. Leave one first.`,
      personalSpace: 'Your personal space can’t be changed or shared.',
      notLeader: 'Only a leader of the group can do this.',
      lastLeader: 'A group needs a leader. Make someone else a leader first, or delete the group.',
      joinRequestDeclined:
        'Your last request wasn’t approved. You can ask again a day after that answer.',
      joinRequestNotFound: 'This request was already answered or cancelled.',
      requesterGroupLimitReached: `This person is already in ${LIMITS.joinedGroupCount} groups, the most allowed.`,
      noSharedGroup: 'You can only message people who are in one of your groups.',
      userUnavailable: 'This person isn’t available.',
      contentNotFound: 'This is no longer available.',
      notAllowed: 'You can’t do this.',
      rateLimited: 'That was a lot in a short time. Please try again later.',
    },
  },
  {
    network: '서버에 연결하지 못했어요. 인터넷 연결을 확인하고 다시 해 주세요.',
    denied: '이제 볼 수 없는 내용이에요.',
    unknown: '문제가 생겼어요. 다시 해 주세요.',
    storageFull: '휴대폰 저장 공간이 부족해요. 글을 저장할 수 있게 공간을 비워 주세요.',
    settingsNotSaved: '설정을 저장하지 못했어요.',
    update: {
      title: '시냇가를 업데이트해 주세요',
      message:
        '이 버전은 더 이상 쓸 수 없어요. 쓰신 글은 이 휴대폰에 그대로 있고, 업데이트하면 이어서 보내져요.',
      action: '업데이트하기',
    },
    crash: {
      title: '문제가 생겼어요',
      message: '저장된 글은 안전해요. 다시 시도하거나 앱을 다시 열어 주세요.',
    },
    length: {
      required: '내용을 입력해 주세요.',
      tooShort: '{{minLength}}자 이상 입력해 주세요.',
      tooLong: '{{maxLength, number}}자까지 쓸 수 있어요.',
    },
    reasons: {
      unauthenticated: '다시 로그인해 주세요.',
      invalidInput: '입력한 내용을 다시 확인해 주세요.',
      accountMissing: '더 이상 없는 계정이에요.',
      accountDeleted: '탈퇴한 계정이에요.',
      emailCodeWrong: '코드가 맞지 않아요. 메일을 다시 확인해 주세요.',
      emailCodeExpired: '코드가 만료됐어요. 새 코드를 받아 주세요.',
      emailCodeAttemptsExceeded: '여러 번 틀렸어요. 새 코드를 받아 주세요.',
      emailCodeRateLimited:
        '코드는 30초에 한 번, 한 시간에 다섯 번까지 받을 수 있어요. 잠시 기다려 주세요.',
      emailSendFailed: '메일을 보내지 못했어요. 주소를 확인하고 다시 해 주세요.',
      signInMethodInUse: '다른 시냇가 계정에 연결된 로그인이에요. 바뀐 것은 없어요.',
      signInMethodAlreadyLinked: '이미 연결된 로그인 방법이에요.',
      lastSignInMethod: '하나뿐인 로그인 방법이에요. 다른 방법을 먼저 연결해 주세요.',
      inviteCodeNotFound: '코드를 찾을 수 없어요',
      inviteCodeRateLimited: '코드를 여러 번 틀렸어요. 10분 뒤에 다시 해 주세요.',
      groupNotFound: '더 이상 없는 그룹이에요.',
      groupFull: `정원이 찼어요. 한 그룹에는 ${LIMITS.groupMemberCount}명까지 함께할 수 있어요.`,
      groupLimitReached: `그룹은 ${LIMITS.joinedGroupCount}개까지 가입할 수 있어요. 먼저 다른 그룹에서 나가 주세요.`,
      personalSpace: '나만의 공간은 바꾸거나 공유할 수 없어요.',
      notLeader: '그룹 리더만 할 수 있어요.',
      lastLeader: '그룹에는 리더가 있어야 해요. 다른 멤버를 리더로 세우거나 그룹을 삭제해 주세요.',
      joinRequestDeclined:
        '지난 신청이 승인되지 않았어요. 그때부터 하루가 지나면 다시 신청할 수 있어요.',
      joinRequestNotFound: '이미 처리됐거나 취소된 신청이에요.',
      requesterGroupLimitReached: `이미 그룹 ${LIMITS.joinedGroupCount}개에 가입한 분이라 더 가입할 수 없어요.`,
      noSharedGroup: '같은 그룹에 있는 분에게만 메시지를 보낼 수 있어요.',
      userUnavailable: '지금은 연결할 수 없는 사용자예요.',
      contentNotFound: '더 이상 볼 수 없는 내용이에요.',
      notAllowed: '할 수 없는 작업이에요.',
      rateLimited: '짧은 시간에 요청이 많았어요. 잠시 뒤에 다시 해 주세요.',
    },
  },
);
