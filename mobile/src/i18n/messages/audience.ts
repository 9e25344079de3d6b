import { defineMessages } from '../defineMessages';

export const audience = defineMessages(
  {
    question: 'Who can see this?',
    notChosen: 'Choose who can see this',
    label: 'Audience: {{audience}}',
    listTitle: 'Shared with',
    otherGroups_one: '{{count}} group that you’re not in',
    otherGroups_other: '{{count}} groups that you’re not in',
  },
  {
    question: '누구에게 보여 줄까요?',
    notChosen: '볼 사람을 골라 주세요',
    label: '공개 범위: {{audience}}',
    listTitle: '이 글을 볼 수 있는 그룹',
    otherGroups_other: '내가 속하지 않은 그룹 {{count}}곳',
  },
);
