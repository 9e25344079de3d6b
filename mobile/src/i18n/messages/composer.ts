import { defineMessages } from '../defineMessages';

export const composer = defineMessages(
  {
    post: 'Post',
    postPrivately: 'Post privately',
    postPrivatelyShort: 'Post',

    draftSaved: 'Draft saved',
    savedLocally: 'Saved on this phone only',
    editing: 'Editing',
    shareWith: 'Share with',
    audienceLocked: 'Shared with · you can only remove groups',
    copyNotice: 'This is a copy, so trim it as you like. Your original stays as it is.',
    previousField: 'Previous field',
    nextField: 'Next field',
    prompts: {
      rhema: 'Which words stayed with you?',
      observation: 'What does the passage say?',
      interpretation: 'What does it show about God?',
      application: 'What will you do about it today?',
    },
    errors: {
      passageMissing: 'Choose a passage first.',
      meditationEmpty: 'Write at least one of the four parts.',
      lifePostEmpty: 'Write something or add a photo.',
      textTooLong: 'Each part can have up to {{maxLength, number}} characters.',
      targetMissing: 'Choose who can see this.',
    },
    answerRemoval: {
      title: 'Remove the answer?',
      message:
        'Only a prayer request can be answered, so the Answered badge and your note are erased.',
      confirm: 'Remove and save',
    },
    drafts: {
      postedElsewhere: 'This draft was posted from your other phone',
      discardedElsewhere: 'This draft was discarded on your other phone',
      title: 'Continue a draft?',
      startNew: 'Start a new one',
      discard: 'Discard draft',
      discardTitle: 'Discard this draft?',
      discardMessage: 'Everything you wrote in it is deleted.',
    },
  },
  {
    post: '나누기',
    postPrivately: '나만 보기로 저장',
    postPrivatelyShort: '저장',

    draftSaved: '임시 저장됨',
    savedLocally: '이 휴대폰에만 저장돼요',
    editing: '수정 중',
    shareWith: '나눌 곳',
    audienceLocked: '나눈 곳 · 그룹을 빼는 것만 할 수 있어요',
    copyNotice: '사본이니 편하게 다듬어 보세요. 원래 글은 그대로 남아요.',
    previousField: '이전 칸',
    nextField: '다음 칸',
    prompts: {
      rhema: '마음에 와닿은 말씀은 무엇인가요?',
      observation: '본문은 무엇을 말하고 있나요?',
      interpretation: '이 말씀은 어떤 뜻일까요?',
      application: '오늘 어떻게 실천할까요?',
    },
    errors: {
      passageMissing: '본문을 먼저 골라 주세요.',
      meditationEmpty: '네 칸 중 하나 이상을 써 주세요.',
      lifePostEmpty: '글을 쓰거나 사진을 넣어 주세요.',
      textTooLong: '한 칸에 {{maxLength, number}}자까지 쓸 수 있어요.',
      targetMissing: '나눌 곳을 골라 주세요.',
    },
    answerRemoval: {
      title: '기도 응답을 지울까요?',
      message: '응답은 기도 제목에만 남길 수 있어서, 응답 표시와 적어 둔 내용이 지워져요.',
      confirm: '지우고 저장',
    },
    drafts: {
      postedElsewhere: '쓰던 글을 다른 휴대폰에서 올렸어요',
      discardedElsewhere: '쓰던 글을 다른 휴대폰에서 버렸어요',
      title: '쓰던 글을 이어서 쓸까요?',
      startNew: '새로 쓰기',
      discard: '임시 저장 글 버리기',
      discardTitle: '이 임시 저장 글을 버릴까요?',
      discardMessage: '여기에 쓴 내용이 모두 지워져요.',
    },
  },
);
