import { defineMessages } from '../defineMessages';

export const journal = defineMessages(
  {
    search: 'Search your journal',
    closeSearch: 'Close search',
    results: 'Search results',
    searchHint: {
      title: 'Search everything you wrote',
      message:
        'Entries, sermon notes and follow-up notes. Try a word, a “phrase in quotes” or a passage such as Romans 8.',
    },
    entries: 'Entries',
    menu: 'Journal options',
    chooseMonth: 'Go to a month',
    year: '{{year}}',
    previousYear: 'Previous year',
    nextYear: 'Next year',
    filters: {
      all: 'All',
      private: 'Only me',
      meditation: 'Meditations',

      thanks: 'Thanks',
      grace: 'Grace',
    },
    memory: { year: 'A year ago today', month: 'A month ago today' },

    answered: 'Answered',
    resultCount_one: '{{count, number}} result',
    resultCount_other: '{{count, number}} results',
    incomplete: 'Not all of your writing is on this phone yet.',
    empty: {
      all: {
        title: 'Your journal starts here',
        message: 'Everything you write is kept here, whether you share it or not.',
      },
      private: {
        title: 'A quiet place, just for you',
        message: 'Meditations and prayers that you post to “Only me” are kept here.',
      },
      action: 'Write a meditation',
    },
    emptyFilter: {
      meditation: 'No meditations here yet',

      thanks: 'No thanks here yet',
      grace: 'No grace posts here yet',
      action: 'Show all',
    },
    noResults: {
      title: 'No results',
      message: 'Try another word, or a passage such as John 15.',
    },
    export: {
      title: 'Export your writing',
      message:
        'A copy of your posts, drafts, sermon notes and comments, to keep wherever you like.',
      action: 'Export',
      format: 'Format',
      formats: { pdf: 'PDF', markdown: 'Markdown', json: 'JSON', zip: 'ZIP with photos' },
      formatHints: {
        pdf: 'A book to print, with your photos.',
        markdown: 'Everything as one text document.',
        json: 'Structured data, for moving to another app.',
        zip: 'Markdown and JSON, with every photo from your posts.',
      },
      sections: {
        posts: 'Posts',
        drafts: 'Drafts',
        unsavedEdits: 'Unsaved edits',
        notes: 'Sermon notes',
        comments: 'Comments on others’ posts',
      },
      offline: 'Only what’s on this phone can be exported.',
      privacy: 'The file includes your private writing. Chat messages aren’t included.',
      photoProgress: 'Adding photo {{index, number}} of {{count, number}}…',
      partial: { title: 'Part of your writing couldn’t be loaded', action: 'Export the rest' },
      omissions: {
        posts: 'Posts written on another phone may be missing.',
        notes: 'Sermon notes written on another phone may be missing.',
        highlights: 'Highlights made on another phone may be missing.',
        comments: 'Some of your comments may be missing.',
        photos: 'Some photos are missing.',
      },
      document: {
        title: 'My Streamside journal',
        exportedOn: 'Exported on {{date}}',
        followUpNote: 'Follow-up note',
        comment: 'Comment',
        postBy: 'On {{name}}’s post of {{date}}',
        unavailablePost: 'On a post that is no longer available',
      },
    },
  },
  {
    search: '내 기록 검색',
    closeSearch: '검색 닫기',
    results: '검색 결과',
    searchHint: {
      title: '내가 쓴 모든 글에서 찾아요',
      message:
        '내 글, 설교 노트, 이어 쓴 기록을 낱말이나 “따옴표로 묶은 구절”, ‘롬 8장’ 같은 본문으로 찾아보세요.',
    },
    entries: '내 글',
    menu: '기록 메뉴',
    chooseMonth: '다른 달로 가기',
    year: '{{year}}년',
    previousYear: '이전 해',
    nextYear: '다음 해',
    filters: {
      all: '전체',
      private: '나만 보기',
      meditation: '묵상',
      thanks: '감사',
      grace: '은혜',
    },
    memory: { year: '1년 전 오늘', month: '한 달 전 오늘' },

    answered: '기도 응답',
    resultCount_other: '검색 결과 {{count, number}}개',
    incomplete: '아직 이 휴대폰에 불러오지 못한 기록이 있어요.',
    empty: {
      all: {
        title: '첫 기록을 남겨 보세요',
        message: '그룹에 나눈 글도, 나만 보는 글도 모두 여기에 모여요.',
      },
      private: {
        title: '나만을 위한 조용한 자리',
        message: '‘나만 보기’로 올린 묵상과 기도가 여기에 모여요.',
      },
      action: '묵상 쓰기',
    },
    emptyFilter: {
      meditation: '아직 묵상이 없어요',

      thanks: '아직 감사 기록이 없어요',
      grace: '아직 은혜 기록이 없어요',
      action: '전체 보기',
    },
    noResults: {
      title: '검색 결과가 없어요',
      message: '다른 낱말이나 ‘요 15장’ 같은 본문으로 찾아보세요.',
    },
    export: {
      title: '내 기록 내보내기',
      message: '내가 쓴 글, 임시 저장 글, 설교 노트, 댓글을 파일로 간직할 수 있어요.',
      action: '내보내기',
      format: '파일 형식',
      formats: { pdf: 'PDF', markdown: '마크다운', json: 'JSON', zip: '사진을 포함한 ZIP' },
      formatHints: {
        pdf: '사진과 함께 책처럼 인쇄할 수 있어요.',
        markdown: '모든 기록을 텍스트 문서 하나에 담아요.',
        json: '다른 앱으로 옮기기 좋은 데이터예요.',
        zip: '마크다운, JSON과 글에 올린 사진을 모두 담아요.',
      },
      sections: {
        posts: '글',
        drafts: '임시 저장 글',
        unsavedEdits: '저장하지 않은 수정',
        notes: '설교 노트',
        comments: '다른 분의 글에 남긴 댓글',
      },
      offline: '이 휴대폰에 있는 기록만 내보낼 수 있어요.',
      privacy: '나만 보기로 쓴 글도 파일에 담겨요. 대화 메시지는 담기지 않아요.',
      photoProgress: '사진 {{count, number}}장 중 {{index, number}}장째 담는 중…',
      partial: { title: '일부 기록을 불러오지 못했어요', action: '나머지만 내보내기' },
      omissions: {
        posts: '다른 휴대폰에서 쓴 글이 빠졌을 수 있어요.',
        notes: '다른 휴대폰에서 쓴 설교 노트가 빠졌을 수 있어요.',
        highlights: '다른 휴대폰에서 표시한 형광펜이 빠졌을 수 있어요.',
        comments: '일부 댓글이 빠졌을 수 있어요.',
        photos: '일부 사진이 빠져 있어요.',
      },
      document: {
        title: '나의 시냇가 기록',
        exportedOn: '{{date}}에 내보냄',
        followUpNote: '이어 쓴 기록',
        comment: '댓글',
        postBy: '{{name}}님의 {{date}} 글',
        unavailablePost: '더 이상 볼 수 없는 글',
      },
    },
  },
);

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
