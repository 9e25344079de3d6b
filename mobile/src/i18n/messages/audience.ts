import { defineMessages } from '../defineMessages';

export const audience = defineMessages(
  {
    question: 'Who can see this?',
    notChosen: 'Choose who can see this',
    label: 'Audience: {{audience}}',
    listTitle: 'Shared with',
    groupCount: '{{groupCount}} groups',
    noComments: 'No comments.',
    commentRefused:
      'You can’t comment on this post. Its author may have left one of its groups. Your text was kept.',
    restrictions: {
      deleting: 'This post is waiting to be deleted. Your groups can read it until then.',
      formerMember:
        'You’re no longer in a group that this post is shared with, so it can’t be edited or commented on. The menu lets you take it out of that group or delete it.',
      authorLeft:
        'Comments are closed, because the author is no longer in a group that this post is shared with.',
    },
    removeFormerGroups: {
      action: 'Remove from groups I’ve left',
      title: 'Remove this post from those groups?',
      message: 'It stays in your other groups, where you can edit it and get comments again.',
      confirm: 'Remove',
    },
    otherGroups_one: '{{count}} group that you’re not in',
    otherGroups_other: '{{count}} groups that you’re not in',
  },
  {
    question: '누구에게 보여 줄까요?',
    notChosen: '볼 사람을 골라 주세요',
    label: '공개 범위: {{audience}}',
    listTitle: '이 글을 볼 수 있는 그룹',
    groupCount: '그룹 {{groupCount}}곳',
    noComments: '댓글이 없어요.',
    commentRefused:
      '이 글에는 댓글을 달 수 없어요. 글쓴이가 그룹을 떠났을 수 있어요. 쓰신 내용은 남겨 두었어요.',
    restrictions: {
      deleting: '삭제를 기다리는 글이에요. 그때까지는 그룹에 보여요.',
      formerMember:
        '이 글을 나눈 그룹의 멤버가 아니어서 수정하거나 댓글을 달 수 없어요. 메뉴에서 그 그룹에서 내리거나 삭제할 수 있어요.',
      authorLeft: '글쓴이가 이 글을 나눈 그룹을 떠나서 댓글을 달 수 없어요.',
    },
    removeFormerGroups: {
      action: '떠난 그룹에서 내리기',
      title: '떠난 그룹에서 이 글을 내릴까요?',
      message: '다른 그룹에는 그대로 남고, 다시 수정하거나 댓글을 받을 수 있어요.',
      confirm: '내리기',
    },
    otherGroups_other: '내가 속하지 않은 그룹 {{count}}곳',
  },
);
