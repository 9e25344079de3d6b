import { defineMessages } from '../defineMessages';

export const scripture = defineMessages(
  {
    choosePassage: 'Choose a passage',
    book: 'Book',
    chapter: 'Chapter',
    chapterNumber: 'Chapter {{chapter}}',
    verses: 'Verses',
    verseNumber: 'Verse {{verse}}',
    oldTestament: 'Old Testament',
    newTestament: 'New Testament',
    usePassage: 'Use {{reference}}',
  },
  {
    choosePassage: '본문 고르기',
    book: '성경',
    chapter: '장',
    chapterNumber: '{{chapter}}장',
    verses: '절',
    verseNumber: '{{verse}}절',
    oldTestament: '구약',
    newTestament: '신약',
    usePassage: '{{reference}} 선택',
  },
);
