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

export const alerts = defineMessages(
  {
    channels: { reminders: 'Daily reminders', activity: 'Activity', messages: 'Messages' },
    toggles: {
      dailyWord: 'Today’s word',
      meditationReminder: 'Meditation reminder',
      activity: 'Activity alerts',
    },
    activityDescription: 'Responses, posts, messages',
    times: { dailyWord: 'Today’s word time', meditationReminder: 'Reminder time' },
    permission: {
      title: 'Notifications off',
      denied: 'Allow them in your phone’s settings.',
      undetermined: 'We need your permission first.',
      openSettings: 'Open settings',
      allow: 'Allow notifications',
    },
    offer: {
      title: 'Meet the Word again tomorrow?',
      message:
        'We can send today’s word at {{dailyWordTime}}, and a gentle reminder at {{reminderTime}} on days you haven’t meditated yet. You can change the times in Settings.',
      accept: 'Turn on reminders',
      decline: 'Not now',
    },
    reminders: {
      dailyWord: { title: 'Today’s word', body: 'Today we’re reading {{reference}}.' },
      meditationReminder: {
        title: 'A quiet moment',
        body: 'There’s still time to meditate on {{reference}} today.',
      },
    },
    activityTitle: 'New activity',
    directMessage: 'Sent you a message',
    groupMessage: '{{name}} sent a message',
  },
  {
    channels: { reminders: '매일 알림', activity: '활동', messages: '메시지' },
    toggles: { dailyWord: '오늘의 말씀', meditationReminder: '묵상 알림', activity: '활동 알림' },
    activityDescription: '반응, 댓글, 새 글, 메시지',
    times: { dailyWord: '말씀 받을 시간', meditationReminder: '묵상 알림 시간' },
    permission: {
      title: '알림이 꺼져 있어요',
      denied: '휴대폰 설정에서 허용해 주세요.',
      undetermined: '알림을 받으려면 허용이 필요해요.',
      openSettings: '설정 열기',
      allow: '알림 허용하기',
    },
    offer: {
      title: '내일도 말씀과 함께할까요?',
      message:
        '{{dailyWordTime}}에 오늘의 말씀을 보내 드리고, 아직 묵상하지 않은 날에는 {{reminderTime}}에 살짝 알려 드려요. 시간은 설정에서 바꿀 수 있어요.',
      accept: '알림 받기',
      decline: '다음에 할게요',
    },
    reminders: {
      dailyWord: { title: '오늘의 말씀', body: '오늘은 {{reference}} 말씀을 함께 읽어요.' },
      meditationReminder: {
        title: '잠시 말씀 앞에 머물러요',
        body: '{{reference}} 말씀을 묵상하며 하루를 돌아봐요.',
      },
    },
    activityTitle: '새 소식',
    directMessage: '메시지를 보냈어요',
    groupMessage: '{{name}}님이 메시지를 보냈어요',
  },
);
