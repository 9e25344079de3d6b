import { defineMessages } from '../defineMessages';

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
