import { defineMessages } from '../defineMessages';

export const restrictions = defineMessages(
  {
    dailyLimit: {
      title: 'Daily limit reached',
      message: 'New posts, notes and messages stay on this phone and are sent after {{time}}.',
      refusal: 'You’ve reached the daily limit. Try again after {{time}}.',
    },
    suspension: {
      banner: 'Your account is suspended.',
      details: 'See why',
      title: 'Your account is suspended',
      message:
        'Reason: {{reason}}\n\nYou can’t share, comment, react or send messages. You can still read, write in your private journal, export it and delete what you wrote.\n\nTo ask about this, write to {{email}}.',
      contact: 'Write to support',

      messages: 'You can’t send messages while your account is suspended.',
      posts: 'While your account is suspended, you can only post to Only me.',
    },
    hiddenPost: {
      title: 'This post is hidden',
      message: 'You blocked its author, or you or several members of the group reported it.',
    },
    hiddenFromGroup: 'Hidden from the group until you decide. Closing the report shows it again.',
    editedSinceReport: 'This is the text as it was reported. It has been edited since.',
  },
  {
    dailyLimit: {
      title: '하루 한도에 도달했어요',
      message: '새 글과 노트, 메시지는 이 휴대폰에 보관했다가 {{time}} 이후에 보내요.',
      refusal: '하루 한도에 도달했어요. {{time}} 이후에 다시 해 주세요.',
    },
    suspension: {
      banner: '계정 이용이 정지됐어요.',
      details: '사유 보기',
      title: '계정 이용이 정지됐어요',
      message:
        '사유: {{reason}}\n\n나눔, 댓글, 반응, 메시지를 보낼 수 없어요. 글을 읽고, 나만의 기록을 쓰고 내보내고, 내가 쓴 글을 지우는 것은 계속할 수 있어요.\n\n문의할 곳: {{email}}',
      contact: '운영팀에 문의하기',

      messages: '이용이 정지된 동안에는 메시지를 보낼 수 없어요.',
      posts: '이용이 정지된 동안에는 나만 보기로만 올릴 수 있어요.',
    },
    hiddenPost: {
      title: '가려진 글이에요',
      message: '차단한 분의 글이거나, 나 또는 그룹의 여러 멤버가 신고한 글이에요.',
    },
    hiddenFromGroup: '결정할 때까지 그룹에서 가려 두었어요. 확인 완료를 누르면 다시 보여요.',
    editedSinceReport: '신고 당시의 내용이에요. 그 뒤에 수정됐어요.',
  },
);
