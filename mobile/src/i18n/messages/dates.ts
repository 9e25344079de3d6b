import { defineMessages } from '../defineMessages';

export const dates = defineMessages(
  {
    justNow: 'Just now',
    minutesAgo: '{{count}}m',
    hoursAgo: '{{count}}h',
    today: 'Today',
    yesterday: 'Yesterday',
    patterns: {
      time: 'h:mm a',
      weekday: 'EEE',
      shortWeekday: 'EEE',
      weekdayDay: 'EEE d',
      month: 'MMM',
      monthDay: 'MMM d',
      weekdayMonthDay: 'EEE, MMM d',
      monthYear: 'MMMM yyyy',
      fullDate: 'MMM d, yyyy',
      weekdayFullDate: 'EEEE, MMMM d, yyyy',
    },
  },
  {
    justNow: '방금',
    minutesAgo: '{{count}}분 전',
    hoursAgo: '{{count}}시간 전',
    today: '오늘',
    yesterday: '어제',
    patterns: {
      time: 'a h:mm',
      weekday: 'EEEE',
      shortWeekday: 'EEE',
      weekdayDay: 'd일 (EEE)',
      month: 'M월',
      monthDay: 'M월 d일',
      weekdayMonthDay: 'M월 d일 (EEE)',
      monthYear: 'yyyy년 M월',
      fullDate: 'yyyy년 M월 d일',
      weekdayFullDate: 'yyyy년 M월 d일 EEEE',
    },
  },
);
