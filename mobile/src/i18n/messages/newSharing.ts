import { defineMessages } from '../defineMessages';

export const newSharing = defineMessages(
  {
    title: 'New sharing',
    position: 'New sharing · {{position}} of {{total}}',
    count: '{{amount}} new to read',
    alert: '{{name}} posted in {{group}}',
    next: 'Next',
    previous: 'Previous',
    placeholder: 'Encourage {{name}}…',
    replies: {
      blessed: 'This blessed me',
      praying: 'Praying with you',
      thanks: 'Thanks for sharing',
    },
    closing: {
      title: 'You’re all caught up',
      message: 'You’ve read everything your groups shared.',
      invitation: 'You’ve read everything your groups shared. What stayed with you today?',
      write: 'Write my meditation',
    },
  },
  {
    title: '새 나눔',
    position: '새 나눔 · {{position}} / {{total}}',
    count: '새 나눔 {{amount}}개',
    alert: '{{name}}님이 {{group}}에 새 글을 나눴어요',
    next: '다음',
    previous: '이전',
    placeholder: '{{name}}님께 한마디…',
    replies: { blessed: '은혜받았어요', praying: '함께 기도해요', thanks: '나눠 주셔서 고마워요' },
    closing: {
      title: '새 나눔을 다 읽었어요',
      message: '지체들의 이야기에 귀 기울여 주셔서 고마워요.',
      invitation: '오늘 마음에 와닿은 말씀도 적어 볼까요?',
      write: '나도 묵상하기',
    },
  },
);
