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
        readings: 'Your reading schedule is missing.',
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
        readings: '나의 본문 일정이 빠져 있어요.',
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
