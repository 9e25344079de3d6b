import { defineMessages } from '../defineMessages';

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
