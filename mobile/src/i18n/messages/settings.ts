import { defineMessages } from '../defineMessages';

export const settings = defineMessages(
  {
    title: 'Settings',
    display: 'Display',
    themeModes: { light: 'Light', dark: 'Dark', system: 'System' },
    colorThemes: {
      lavender: 'Lavender',
      olive: 'Olive',
      river: 'River',
      clay: 'Clay',
      rose: 'Rose',
    },
    textSize: 'Text size',
    textSizes: { default: 'Default', large: 'Large', largest: 'Largest' },
    language: 'Language',
    languages: { en: 'English', ko: '한국어' },
    signOut: 'Sign out',
  },
  {
    title: '설정',
    display: '화면',
    themeModes: { light: '밝게', dark: '어둡게', system: '시스템' },
    colorThemes: {
      lavender: '라벤더',
      olive: '올리브',
      river: '시냇물',
      clay: '흙빛',
      rose: '장미',
    },
    textSize: '글자 크기',
    textSizes: { default: '기본', large: '크게', largest: '아주 크게' },
    language: '언어',
    languages: { en: 'English', ko: '한국어' },
    signOut: '로그아웃',
  },
);
