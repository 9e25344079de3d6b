import { defineMessages } from '../defineMessages';

export const review = defineMessages(
  {
    title: 'Looking back',
    meditationCount_one: '{{count, number}} meditation',
    meditationCount_other: '{{count, number}} meditations',
    books: {
      title: 'Where you’ve meditated',
      summary: '{{count}} of {{total}} books',
      hint: 'The stronger the color, the longer you’ve stayed there. Tap a book to reread what you wrote.',
      empty: 'No meditations on {{book}} yet',
      begin: 'Start at the beginning',
    },
    month: {
      title: 'Month in review',
      open: '{{month}} in review',
      summary: 'Passages, thanks and answered prayers',
      days: 'Days written',
      meditations: 'Meditations',
      thanks: 'Thanks',
      passages: 'Passages',
      answeredPrayers: 'Answered prayers',
      answerDates: 'Asked {{asked}} · Answered {{answered}}',
      empty: 'Nothing from this month',
      emptyMessage: 'Your passages, thanks and answered prayers gather here as you write.',
    },
  },
  {
    title: '돌아보기',
    meditationCount_other: '묵상 {{count, number}}개',
    books: {
      title: '내가 묵상한 성경',
      summary: '{{total}}권 중 {{count}}권',
      hint: '오래 머문 책일수록 색이 뚜렷해요. 책을 누르면 그때 쓴 묵상을 다시 볼 수 있어요.',
      empty: '아직 {{book}} 묵상이 없어요',
      begin: '처음부터 묵상하기',
    },
    month: {
      title: '한 달 돌아보기',
      open: '{{month}} 돌아보기',
      summary: '묵상한 말씀, 감사, 응답받은 기도',
      days: '기록한 날',
      meditations: '묵상',
      thanks: '감사',
      passages: '묵상한 말씀',
      answeredPrayers: '응답받은 기도',
      answerDates: '{{asked}} 기도 · {{answered}} 응답',
      empty: '이달에는 기록이 없어요',
      emptyMessage: '묵상한 말씀과 감사, 응답받은 기도가 여기에 모여요.',
    },
  },
);
