import type { Locale } from '@streamside/domain/fields';

/** `hannah` leads the small group and has the fullest account. */
export const MEMBER_KEYS = [
  'hannah',
  'grace',
  'daniel',
  'sujin',
  'minjun',
  'joseph',
  'esther',
] as const;
export type MemberKey = (typeof MEMBER_KEYS)[number];

export const MEMBER_NAMES: Record<MemberKey, Record<Locale, string>> = {
  hannah: { en: 'Hannah Lee', ko: '이한나' },
  grace: { en: 'Grace Kim', ko: '김은혜' },
  daniel: { en: 'Daniel Park', ko: '박다니엘' },
  sujin: { en: 'Sujin Choi', ko: '최수진' },
  minjun: { en: 'Marcus Bell', ko: '박민준' },
  joseph: { en: 'Joseph Oh', ko: '오요셉' },
  esther: { en: 'Esther Moon', ko: '문에스더' },
};

export const CHURCH_NAMES: Record<Locale, string> = { en: 'Grace Church', ko: '서울은혜교회' };

export type GroupKey = 'tuesday' | 'youngAdults' | 'dawnPrayer';

interface SeedGroup {
  name: Record<Locale, string>;
  description: Record<Locale, string>;
  /** The first is the leader. */
  members: [MemberKey, ...MemberKey[]];
}

export const SEED_GROUPS: Record<GroupKey, SeedGroup> = {
  tuesday: {
    name: { en: 'Tuesday QT', ko: '화요 큐티' },
    description: {
      en: 'We read the same passage each morning and meet on Tuesdays at 7:30.',
      ko: '아침마다 같은 본문을 묵상하고, 화요일 저녁 7시 30분에 모여요.',
    },
    members: ['hannah', 'grace', 'daniel', 'sujin', 'minjun'],
  },
  youngAdults: {
    name: { en: 'Young Adults', ko: '청년부' },
    description: {
      en: 'Students and young professionals, after the second service.',
      ko: '2부 예배 후에 모이는 대학생과 직장인 공동체예요.',
    },
    members: ['joseph', 'hannah', 'daniel', 'esther'],
  },
  dawnPrayer: {
    name: { en: 'Dawn Prayer', ko: '새벽 기도 모임' },
    description: {
      en: 'Weekdays at 5:30 in the chapel.',
      ko: '평일 새벽 5시 30분, 소예배실에서 만나요.',
    },
    members: ['esther', 'sujin'],
  },
};

export function getSeedEmail(member: MemberKey, communityId: string): string {
  return communityId === 'en' ? `${member}@example.com` : `${member}.${communityId}@example.com`;
}

export const TEST_LOGINS = [
  { email: getSeedEmail('hannah', 'en'), description: 'Leads Tuesday QT (English)' },
  { email: getSeedEmail('grace', 'en'), description: 'A member of Tuesday QT' },
  { email: getSeedEmail('hannah', 'ko'), description: 'Leads 화요 큐티 (Korean)' },
  { email: getSeedEmail('grace', 'ko'), description: 'A member of 화요 큐티' },
];
