import { defineMessages } from '../defineMessages';

export const posts = defineMessages(
  {
    kinds: { meditation: 'Meditation', life: 'Life post' },
    topics: {
      meditation: 'Meditation',
      grace: 'Grace',
      thanks: 'Thanks',
      prayer: 'Prayer request',
    },
    badges: {
      meditation: 'Meditation',
      grace: 'Life · Grace',
      thanks: 'Life · Thanks',
      prayer: 'Life · Prayer',
    },
    parts: {
      rhema: 'Rhema',
      observation: 'Observation',
      interpretation: 'Interpretation',
      application: 'Application',
    },
    formerGroup: 'A former group',
    moreGroups: '{{name}} +{{count}}',
    queued: {
      failing: 'Retrying…',
      post: {
        offline: 'Posts when you’re online',
        sending: 'Posting…',
        waiting: 'Saved. It posts when you’re online.',
        stored: 'Posted',
        storedPrivately: 'Saved to your personal space',
      },
      edit: {
        offline: 'Updates when you’re online',
        sending: 'Saving changes…',
        waiting: 'Your changes are sent once you’re online',
        stored: 'Changes saved',
      },
      removeGroup: {
        offline: 'Still shared until you’re online',
        sending: 'Still shared · updating…',
        waiting: 'It leaves that group once you’re online',
        stored: 'Changes saved',
      },
      makePrivate: {
        offline: 'Still shared until you’re online',
        sending: 'Still shared · making it private…',
        waiting: 'It becomes private once you’re online',
        stored: 'Moved to your personal space',
      },
      delete: {
        offline: 'Still shared until you’re online',
        sending: 'Still shared · deleting…',
        waiting: 'It’s deleted once you’re online',
        stored: 'Post deleted',
      },
    },
    meditateOnPassage: 'Meditate on this passage',
    shareWithGroup: 'Share with a group',
    shareWithOtherGroup: 'Share with a group',
    makePrivate: {
      action: 'Make private',
      title: 'Make this post private?',
      message:
        'It leaves your groups and moves to your personal space, with its comments. To share it again, you can post a copy.',
    },
    deletion: {
      title: 'Delete this post?',
      message: 'Its photos, reactions and comments are deleted too. This can’t be undone.',
    },
    unavailable: {
      title: 'This post isn’t available',
      message: 'It was deleted, or it’s no longer shared with you.',
    },
    conflict: {
      title: 'This post changed on another phone',
      copyKept: 'That version was kept. What you wrote here is safe in your drafts.',
      notDeleted: 'It wasn’t deleted, so you can read the changes first.',
    },
    refusal: {
      title: 'Your post wasn’t shared',
      backInDrafts: 'You may no longer be in that group. Your writing is back in your drafts.',
      notDeleted: 'Your post couldn’t be deleted',
      notPrivate: 'Your post couldn’t be made private',
    },
  },
  {
    kinds: { meditation: '묵상', life: '삶 나눔' },
    topics: { meditation: '묵상', grace: '은혜', thanks: '감사', prayer: '기도 제목' },
    badges: { meditation: '묵상', grace: '은혜', thanks: '감사', prayer: '기도 제목' },
    parts: { rhema: '레마', observation: '관찰', interpretation: '해석', application: '적용' },
    formerGroup: '이전 그룹',
    moreGroups: '{{name}} 외 {{count}}곳',
    queued: {
      failing: '다시 시도하는 중…',
      post: {
        offline: '연결되면 게시돼요',
        sending: '올리는 중…',
        waiting: '저장했어요. 연결되면 게시돼요.',
        stored: '글을 나눴어요',
        storedPrivately: '나만의 공간에 저장했어요',
      },
      edit: {
        offline: '연결되면 수정돼요',
        sending: '수정하는 중…',
        waiting: '연결되면 수정한 내용이 반영돼요',
        stored: '수정한 내용을 저장했어요',
      },
      removeGroup: {
        offline: '연결될 때까지는 그룹에 보여요',
        sending: '아직 그룹에 보여요 · 바꾸는 중…',
        waiting: '연결되면 그 그룹에서 내려가요',
        stored: '수정한 내용을 저장했어요',
      },
      makePrivate: {
        offline: '연결될 때까지는 그룹에 보여요',
        sending: '아직 그룹에 보여요 · 바꾸는 중…',
        waiting: '연결되면 나만 보기로 바뀌어요',
        stored: '나만의 공간으로 옮겼어요',
      },
      delete: {
        offline: '연결될 때까지는 그룹에 보여요',
        sending: '아직 그룹에 보여요 · 삭제하는 중…',
        waiting: '연결되면 삭제돼요',
        stored: '글을 삭제했어요',
      },
    },
    meditateOnPassage: '이 말씀으로 묵상하기',
    shareWithGroup: '그룹에 나누기',
    shareWithOtherGroup: '다른 그룹에도 나누기',
    makePrivate: {
      action: '나만 보기로 바꾸기',
      title: '나만 보기로 바꿀까요?',
      message:
        '그룹에서 내려가고 댓글과 함께 나만의 공간으로 옮겨져요. 다시 나누려면 사본을 올리면 돼요.',
    },
    deletion: {
      title: '이 글을 삭제할까요?',
      message: '사진, 반응, 댓글도 함께 지워지고 되돌릴 수 없어요.',
    },
    unavailable: {
      title: '볼 수 없는 글이에요',
      message: '삭제됐거나 더 이상 공유되지 않는 글이에요.',
    },
    conflict: {
      title: '다른 휴대폰에서 바뀐 글이에요',
      copyKept: '그쪽 내용은 그대로 두고, 여기서 쓴 내용은 임시 저장 글로 보관했어요.',
      notDeleted: '바뀐 내용을 먼저 보실 수 있게 삭제하지 않았어요.',
    },
    refusal: {
      title: '글을 올리지 못했어요',
      backInDrafts: '이제 그 그룹의 멤버가 아닐 수 있어요. 쓰신 글은 임시 저장 글에 있어요.',
      notDeleted: '글을 삭제하지 못했어요',
      notPrivate: '나만 보기로 바꾸지 못했어요',
    },
  },
);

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

export const feed = defineMessages(
  {
    posts: 'Posts',
    all: 'All',
    following: 'Following',
    group: 'Group',
    loadOlder: 'Look for older posts',
    chooseGroup: 'Show posts from',
    write: 'Write',
    chooseKind: 'What would you like to write?',
    meditationDescription: 'Reflect on a passage in four steps',
    lifeDescription: 'Grace, thanks or a prayer request',
    noGroups: {
      title: 'Join or create a group to see posts',
      message: 'Ask your leader for the invite code, or start a group and invite the others.',
      join: 'Join a group',
      create: 'Create one',
    },
    noPosts: {
      title: 'Nothing shared yet',
      message: 'Be the first to share what you’re reading today.',
      action: 'Write a meditation',
    },
    noPrivatePosts: {
      title: 'Your personal space is empty',
      message: 'What you post to “Only me” is kept here, for your eyes alone.',
    },
  },
  {
    posts: '글 목록',
    all: '전체',
    following: '팔로잉',
    group: '그룹',
    loadOlder: '이전 글 더 찾아보기',
    chooseGroup: '어느 그룹의 글을 볼까요?',
    write: '글쓰기',
    chooseKind: '무엇을 쓸까요?',
    meditationDescription: '말씀을 네 단계로 묵상해요',
    lifeDescription: '은혜, 감사, 기도 제목을 나눠요',
    noGroups: {
      title: '그룹과 함께 나눔을 시작해 보세요',
      message: '리더에게 초대 코드를 받거나, 그룹을 만들어 지체들을 초대해 보세요.',
      join: '그룹 참여',
      create: '그룹 만들기',
    },
    noPosts: {
      title: '아직 나눈 글이 없어요',
      message: '오늘 읽은 말씀을 먼저 나눠 보세요.',
      action: '묵상 쓰기',
    },
    noPrivatePosts: {
      title: '나만의 공간이 비어 있어요',
      message: '‘나만 보기’로 쓴 글이 여기에 모여요.',
    },
  },
);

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
