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
      limited: 'Waiting for the daily limit to end',
      limitedWhileShared: 'Still shared until the daily limit ends',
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
      limited: '하루 한도가 풀리면 올라가요',
      limitedWhileShared: '하루 한도가 풀릴 때까지는 그룹에 보여요',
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
