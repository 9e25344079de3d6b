import { defineMessages } from '../defineMessages';

export const lifePosts = defineMessages(
  {
    category: 'Category',
    body: 'What you’d like to share',
    prompts: {
      grace: 'Where did you notice God’s grace?',
      thanks: 'What are you thankful for today?',
      prayer: 'What would you like prayer for?',
    },
    answeredOn: 'Answered on {{date}}',
    markAnswered: 'Mark as answered',
    addNote: 'Add a note',
    editNote: 'Edit note',
    unmark: {
      action: 'Reopen request',
      title: 'Reopen this prayer request?',
      message: 'The Answered badge and its note are removed.',
      confirm: 'Reopen',
    },
    form: {
      title: 'Answered prayer',
      message: 'Write down what happened, to remember it later.',
      sharedMessage: 'Everyone who tapped Praying will hear the good news.',
      note: 'Note',
      notePrompt: 'How did God answer?',
    },
  },
  {
    category: '나눔 종류',
    body: '나눌 이야기',
    prompts: {
      grace: '어떤 은혜를 경험하셨나요?',
      thanks: '오늘 무엇이 감사한가요?',
      prayer: '어떤 기도가 필요하신가요?',
    },
    answeredOn: '{{date}} 기도 응답',
    markAnswered: '기도 응답으로 표시',
    addNote: '응답 내용 쓰기',
    editNote: '응답 내용 수정',
    unmark: {
      action: '응답 표시 취소',
      title: '응답 표시를 취소할까요?',
      message: '기도 응답 표시와 적어 둔 응답 내용이 지워져요.',
      confirm: '표시 지우기',
    },
    form: {
      title: '기도 응답',
      message: '나중에 기억할 수 있게 어떤 일이 있었는지 적어 보세요.',
      sharedMessage: '‘기도해요’를 누른 분들께 기쁜 소식을 전해 드려요.',
      note: '응답 내용',
      notePrompt: '하나님이 어떻게 응답하셨나요?',
    },
  },
);
