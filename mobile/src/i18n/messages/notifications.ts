import { defineMessages } from '../defineMessages';

export const notifications = defineMessages(
  {
    title: 'Notifications',
    bellUnread: 'Notifications, unread',
    sections: { new: 'New', earlier: 'Earlier' },
    empty: {
      title: 'No notifications yet',
      message: 'When someone responds to your post or shares with your group, you’ll see it here.',
      action: 'Go to the feed',
    },
    actor: '{{name}}',
    actors_one: '{{name}} and {{count}} other',
    actors_other: '{{name}} and {{count}} others',
    unnamedGroup: 'your group',
    // Each starts with {{actors}}, which the list shows in bold.
    sentences: {
      amen: '{{actors}} said Amen to your post',
      heart: '{{actors}} loved your post',
      praying: '{{actors}} prayed for you',
      reaction: '{{actors}} reacted to your post',
      comment: '{{actors}} commented on your post',
      reply: '{{actors}} replied to your comment',
      groupPost: '{{actors}} posted in {{group}}',
      prayerAnswered: '{{actors}} shared that a prayer you joined was answered',
      joinRequest: '{{actors}} asked to join {{group}}',
      memberJoined: '{{actors}} joined {{group}}',
      joinApproved: '{{actors}} welcomed you into {{group}}',
    },
  },
  {
    title: '알림',
    bellUnread: '알림, 읽지 않은 알림 있음',
    sections: { new: '새 알림', earlier: '지난 알림' },
    empty: {
      title: '아직 알림이 없어요',
      message: '내 글에 반응이나 댓글이 달리거나 그룹에 새 글이 올라오면 여기에서 알려 드려요.',
      action: '나눔 보러 가기',
    },
    actor: '{{name}}님',
    actors_other: '{{name}}님 외 {{count}}명',
    unnamedGroup: '그룹',
    sentences: {
      amen: '{{actors}}이 내 글에 아멘으로 화답했어요',
      heart: '{{actors}}이 내 글에 사랑을 전했어요',
      praying: '{{actors}}이 함께 기도하고 있어요',
      reaction: '{{actors}}이 내 글에 반응했어요',
      comment: '{{actors}}이 내 글에 댓글을 남겼어요',
      reply: '{{actors}}이 내 댓글에 답글을 남겼어요',
      groupPost: '{{actors}}이 {{group}}에 새 글을 나눴어요',
      prayerAnswered: '{{actors}}이 함께 기도한 제목의 응답을 전했어요',
      joinRequest: '{{actors}}이 {{group}}에 가입을 신청했어요',
      memberJoined: '{{actors}}이 {{group}}에 들어왔어요',
      joinApproved: '{{actors}}이 {{group}} 가입을 승인했어요',
    },
  },
);
