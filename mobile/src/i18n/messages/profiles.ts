import { LIMITS } from '@streamside/domain/limits';

import { defineMessages } from '../defineMessages';

export const profiles = defineMessages(
  {
    followers_one: 'Follower',
    followers_other: 'Followers',
    followees: 'Following',
    lists: {
      followers: {
        title: 'Followers',
        emptyTitle: 'No followers yet',
        emptyMessage:
          'People who follow you appear here. They see only what you share with their groups.',
      },
      followees: {
        title: 'Following',
        emptyTitle: 'You don’t follow anyone yet',
        emptyMessage: 'Open someone’s profile and tap Follow to gather their posts in your feed.',
      },
    },
    follow: 'Follow',
    followLabel: 'Follow {{name}}',
    unfollow: 'Unfollow',
    unfollowLabel: 'Unfollow {{name}}',
    followLimit: `You can follow up to ${LIMITS.followeeCount} people. Unfollow someone first.`,
    message: 'Message',
    settings: 'Settings',
    edit: 'Edit profile',
    saved: 'Profile updated',
    posts: 'Posts',
    ownPostsNote: 'Others see only the posts you shared with their groups.',
    noPosts: 'No posts to show',
    noPostsMessage: 'What {{name}} shares with your groups will appear here.',
    noOwnPosts: 'Your posts will gather here',
    write: 'Write a meditation',
    blocked: 'You blocked {{name}}',
    blockedMessage: 'Their posts, comments and messages are hidden from you.',
    deletedMessage: 'This account no longer exists.',
    suggestions: {
      title: 'Keep up with your friends',
      message: 'Posts from people you follow appear here when they share with your groups.',
      people: 'People in your groups',
      findGroup: 'Find a group',
    },
  },
  {
    followers_other: '팔로워',
    followees: '팔로잉',
    lists: {
      followers: {
        title: '팔로워',
        emptyTitle: '아직 팔로워가 없어요',
        emptyMessage:
          '나를 팔로우하는 분이 여기에 보여요. 팔로워도 함께 있는 그룹에 나눈 글만 볼 수 있어요.',
      },
      followees: {
        title: '팔로잉',
        emptyTitle: '아직 팔로우한 분이 없어요',
        emptyMessage: '프로필에서 팔로우를 누르면 그분의 글을 모아 볼 수 있어요.',
      },
    },
    follow: '팔로우',
    followLabel: '{{name}}님 팔로우',
    unfollow: '팔로우 취소',
    unfollowLabel: '{{name}}님 팔로우 취소',
    followLimit: `${LIMITS.followeeCount}명까지 팔로우할 수 있어요. 먼저 다른 분의 팔로우를 취소해 주세요.`,
    message: '메시지',
    settings: '설정',
    edit: '프로필 수정',
    saved: '프로필을 고쳤어요',
    posts: '작성한 글',
    ownPostsNote: '다른 사람에게는 함께 있는 그룹에 나눈 글만 보여요.',
    noPosts: '아직 볼 수 있는 글이 없어요',
    noPostsMessage: '{{name}}님이 내 그룹에 나눈 글이 여기에 보여요.',
    noOwnPosts: '내가 쓴 글이 여기에 모여요',
    write: '묵상 쓰기',
    blocked: '{{name}}님을 차단했어요',
    blockedMessage: '이분의 글과 댓글, 메시지는 보이지 않아요.',
    deletedMessage: '더 이상 없는 계정이에요.',
    suggestions: {
      title: '가까운 지체의 나눔을 모아 보세요',
      message: '팔로우한 분이 내 그룹에 나눈 글이 여기에 보여요.',
      people: '같은 그룹의 멤버',
      findGroup: '그룹 찾기',
    },
  },
);
