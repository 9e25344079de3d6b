import type { Locale } from '@streamside/domain/fields';

import type { GroupKey, MemberKey } from './members';

export interface SeedRequest {
  author: MemberKey;
  target: GroupKey;
  daysAgo: number;
  body: Record<Locale, string>;
  update?: Record<Locale, string>;
  answerNote?: Record<Locale, string>;
}

export const SEED_REQUESTS = {
  updated: {
    author: 'grace',
    target: 'tuesday',
    daysAgo: 3,
    body: {
      en: 'I move to a new team next week. Pray that I listen well and find my footing.',
      ko: '다음 주에 새 부서로 옮겨요. 잘 듣고 좋은 관계를 맺도록 기도해 주세요.',
    },
    update: {
      en: 'I met my new manager today, and she was kinder than I feared.',
      ko: '오늘 새 팀장님을 뵈었는데, 걱정한 것보다 따뜻한 분이셨어요.',
    },
  },
  meeting: {
    author: 'joseph',
    target: 'youngAdults',
    daysAgo: 5,
    body: {
      en: 'Young Adults, Sunday\nEsther Moon: Calm for her licensing exam\nDaniel Park: Time to rest\nMina: A room near her new job',
      ko: '주일 청년부 모임\n문에스더: 자격증 시험을 차분히 준비하도록\n박다니엘: 쉴 시간을 지킬 수 있도록\n민아: 직장 가까이에 집을 구하도록',
    },
  },
  answered: {
    author: 'sujin',
    target: 'tuesday',
    daysAgo: 18,
    body: {
      en: 'We have to move by spring and nothing is within reach. Please pray for a home.',
      ko: '봄까지 이사해야 하는데 마땅한 집이 없어요. 집을 위해 기도해 주세요.',
    },
    answerNote: {
      en: 'We signed yesterday, ten minutes from church.',
      ko: '어제 계약했어요. 교회에서 10분 거리예요.',
    },
  },
  earlier: {
    author: 'hannah',
    target: 'tuesday',
    daysAgo: 35,
    body: {
      en: 'My brother and I haven’t spoken since autumn. Pray for an open door.',
      ko: '가을부터 동생과 연락이 끊겼어요. 다시 이야기할 길이 열리도록 기도해 주세요.',
    },
  },
} satisfies Record<string, SeedRequest>;
