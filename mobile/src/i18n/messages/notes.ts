import { defineMessages } from '../defineMessages';

export const notes = defineMessages(
  {
    title: 'Sermon notes',
    newNote: 'New note',
    untitled: 'Untitled note',
    search: 'Search title or text',
    sundayAbbreviation: 'Sun',
    serviceTypes: {
      sundayMorning: 'Sunday AM',
      sundayAfternoon: 'Sunday PM',
      wednesday: 'Wednesday',
      fridayPrayer: 'Friday prayer',
      dawn: 'Dawn',
      other: 'Other',
    },
    empty: {
      title: 'Keep what you hear on Sunday',
      message: 'Take notes during a service, and find them again by any word or passage.',
      action: 'Write your first note',
    },
    editor: {
      title: 'Sermon note',
      serviceDate: 'Service date',
      serviceType: 'Service',
      bodyPrompt: 'Write what you hear…',
      privacy: 'Only you can see your notes',
      removePassage: 'Remove passage',
      tooLong:
        '{{field}} is over {{maxLength, number}} characters, so this note is saved only on this phone.',
    },
    fields: { title: 'Title', preacher: 'Preacher', body: 'Notes' },
    copy: {
      label: 'Copy from {{date}}, {{time}}',
      message: 'This note was edited on two phones, so both versions were kept.',
      clear: 'Clear label',
    },
    backup: {
      waiting: 'Backs up when you’re online',
      refused: 'Only on this phone',
      tooLong: 'Too long to back up',
    },
    deletion: {
      action: 'Delete note',
      title: 'Delete this note?',
      message: 'Everything you wrote in it is deleted. This can’t be undone.',
      done: 'Note deleted',
    },
    unavailable: { title: 'This note isn’t available', message: 'It was deleted.' },
    conflict: {
      title: 'This note changed on another phone',
      copyKept: 'Nothing was lost. What you wrote here is kept as a separate note.',
      notDeleted: 'It wasn’t deleted, so you can read the changes first.',
    },
    refusal: {
      title: 'Your note wasn’t backed up',
      keptOnPhone: 'It’s still on this phone. Open it to try again.',
      notDeleted: 'Your note couldn’t be deleted',
    },
  },
  {
    title: '설교 노트',
    newNote: '새 노트',
    untitled: '제목 없는 노트',
    search: '제목, 설교자, 본문, 내용 검색',
    sundayAbbreviation: '주일',
    serviceTypes: {
      sundayMorning: '주일 오전',
      sundayAfternoon: '주일 오후',
      wednesday: '수요 예배',
      fridayPrayer: '금요 기도회',
      dawn: '새벽 기도회',
      other: '기타',
    },
    empty: {
      title: '예배에서 들은 말씀을 간직해요',
      message: '설교를 들으며 적어 두면 낱말이나 본문으로 언제든 다시 찾을 수 있어요.',
      action: '첫 노트 쓰기',
    },
    editor: {
      title: '설교 노트',
      serviceDate: '예배 날짜',
      serviceType: '예배',
      bodyPrompt: '들은 말씀을 적어 보세요',
      privacy: '노트는 나만 볼 수 있어요',
      removePassage: '본문 지우기',
      tooLong: '{{field}} 칸이 {{maxLength, number}}자를 넘어서 이 휴대폰에만 저장돼요.',
    },
    fields: { title: '제목', preacher: '설교자', body: '내용' },
    copy: {
      label: '{{date}} {{time}} 사본',
      message: '두 휴대폰에서 고친 노트라 둘 다 남겨 두었어요.',
      clear: '표시 지우기',
    },
    backup: {
      waiting: '연결되면 백업돼요',
      refused: '이 휴대폰에만 있어요',
      tooLong: '너무 길어서 백업하지 못했어요',
    },
    deletion: {
      action: '노트 삭제',
      title: '이 노트를 삭제할까요?',
      message: '적은 내용이 모두 지워지고 되돌릴 수 없어요.',
      done: '노트를 삭제했어요',
    },
    unavailable: { title: '볼 수 없는 노트예요', message: '삭제된 노트예요.' },
    conflict: {
      title: '다른 휴대폰에서 바뀐 노트예요',
      copyKept: '사라진 내용은 없어요. 여기서 쓴 내용은 별도의 노트로 보관했어요.',
      notDeleted: '바뀐 내용을 먼저 보실 수 있게 삭제하지 않았어요.',
    },
    refusal: {
      title: '노트를 백업하지 못했어요',
      keptOnPhone: '이 휴대폰에는 그대로 있어요. 노트를 열면 다시 시도해요.',
      notDeleted: '노트를 삭제하지 못했어요',
    },
  },
);
