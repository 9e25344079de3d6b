import { defineMessages } from '../defineMessages';

export const groups = defineMessages(
  {
    create: 'Create',
    joinByCode: 'Join by code',
    onlyYou: 'Only you',
    myGroups: 'My groups',
    memberCount_one: '{{count}} member',
    memberCount_other: '{{count}} members',
    leader: 'Leader',
    inviteCode: 'Invite code',
    tabs: { posts: 'Posts', members: 'Members', admin: 'Admin' },
    unavailable: 'This group isn’t available',
    form: {
      createTitle: 'New group',
      name: 'Group name',
      church: 'Church',
      description: 'Description',
      createSubmit: 'Create group',
    },
    join: { title: 'Join a group', message: 'Enter the code from your leader.', submit: 'Join' },
  },
  {
    create: '만들기',
    joinByCode: '코드로 참여',
    onlyYou: '나만 볼 수 있어요',
    myGroups: '내 그룹',
    memberCount_other: '{{count}}명',
    leader: '리더',
    inviteCode: '초대 코드',
    tabs: { posts: '나눔', members: '멤버', admin: '관리' },
    unavailable: '볼 수 없는 그룹이에요',
    form: {
      createTitle: '새 그룹',
      name: '그룹 이름',
      church: '교회',
      description: '소개',
      createSubmit: '그룹 만들기',
    },
    join: {
      title: '그룹에 참여하기',
      message: '리더에게 받은 코드를 입력해 주세요.',
      submit: '참여하기',
    },
  },
);
