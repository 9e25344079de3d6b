import { defineMessages } from '../defineMessages';

export const accounts = defineMessages(
  {
    deletion: {
      title: 'Delete your account?',
      message: 'This can’t be undone.',
      exportTitle: 'Keep a copy first',
      exportMessage: 'Export your writing',
      effects: {
        records: 'Your posts, drafts, sermon notes, photos and streak are erased.',
        comments: 'Your comments, reactions and messages are erased. Chats show “Deleted user”.',
        groups:
          'A group that only you lead passes to its longest-standing member. One with nobody else is deleted.',
      },
      confirmationWord: 'DELETE',
      confirmationLabel: 'Type {{word}} to confirm',
      confirmationMismatch: 'Type {{word}} to delete your account.',
      submit: 'Delete my account',
      done: 'Your account was deleted',
    },
  },
  {
    deletion: {
      title: '정말 탈퇴할까요?',
      message: '탈퇴하면 되돌릴 수 없어요.',
      exportTitle: '먼저 기록을 간직하세요',
      exportMessage: '내 기록 내보내기',
      effects: {
        records: '내 글, 임시 저장 글, 설교 노트, 사진, 출석 기록이 지워져요.',
        comments: '내 댓글, 반응, 메시지가 지워지고 대화에는 ‘탈퇴한 사용자’로 표시돼요.',
        groups:
          '나 혼자 리더인 그룹은 가장 오래된 멤버가 리더가 돼요. 다른 멤버가 없는 그룹은 삭제돼요.',
      },
      confirmationWord: '탈퇴',
      confirmationLabel: '확인을 위해 ‘{{word}}’라고 입력해 주세요',
      confirmationMismatch: '탈퇴하려면 ‘{{word}}’라고 입력해 주세요.',
      submit: '탈퇴하기',
      done: '계정을 삭제했어요',
    },
  },
);
