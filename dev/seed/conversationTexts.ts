import type { Locale } from '@streamside/domain/fields';

import { MINUTES_PER_DAY } from './community';
import type { GroupKey, MemberKey } from './members';

export interface SeedMessage {
  sender: MemberKey;
  minutesAgo: number;
  /** Without a text, the message is a photo. */
  text?: Record<Locale, string>;
  /** The index of the message that this one answers. */
  replyToIndex?: number;
}

export interface SeedThread {
  /** A group's chat, or Hannah's conversation with one member. */
  audience: { group: GroupKey } | { partner: MemberKey };
  /** Oldest first. */
  messages: SeedMessage[];
  /** How many of the last messages Hannah has yet to read. */
  unreadCount: number;
}

const DAY = MINUTES_PER_DAY;

function createMessage(sender: MemberKey, minutesAgo: number, en: string, ko: string): SeedMessage {
  return { sender, minutesAgo, text: { en, ko } };
}

export const SEED_THREADS: SeedThread[] = [
  {
    audience: { group: 'tuesday' },
    unreadCount: 2,
    messages: [
      createMessage(
        'hannah',
        3 * DAY,
        'Thank you all for sharing so honestly last night.',
        '어젯밤에 솔직하게 나눠 주셔서 모두 고마워요.',
      ),
      createMessage(
        'minjun',
        3 * DAY - 20,
        'Here is the song we sang: https://example.com/hymn',
        '어제 부른 찬양이에요 https://example.com/hymn',
      ),
      createMessage(
        'sujin',
        2 * DAY,
        'We’re meeting at my place this week, at 7:30!',
        '이번 주 모임은 저희 집에서 해요. 저녁 7시 30분입니다!',
      ),
      createMessage(
        'hannah',
        2 * DAY - 3,
        'I’ll bring tangerines 🍊',
        '좋아요, 귤 한 상자 가져갈게요 🍊',
      ),
      { sender: 'grace', minutesAgo: 22 },
      createMessage('grace', 21, 'On my way back from dawn prayer', '새벽기도 다녀오는 길이에요'),
      createMessage('sujin', 9, 'How beautiful!', '와, 정말 예쁘네요!'),
      {
        ...createMessage(
          'daniel',
          7,
          'It looks just like today’s passage',
          '오늘 말씀이랑 꼭 닮았네요',
        ),
        replyToIndex: 4,
      },
    ],
  },
  {
    audience: { partner: 'grace' },
    unreadCount: 1,
    messages: [
      createMessage(
        'hannah',
        DAY + 30,
        'How is your father doing? I’ve been thinking of you all day.',
        '아버님은 좀 어떠세요? 하루 종일 생각났어요.',
      ),
      createMessage('grace', DAY + 12, 'He’s resting now.', '지금은 쉬고 계세요.'),
      createMessage(
        'grace',
        DAY + 12,
        'The doctor will tell us more tomorrow.',
        '내일 의사 선생님이 자세히 알려 주신대요.',
      ),
      createMessage('hannah', DAY + 10, 'Can I call you tonight?', '저녁에 전화해도 될까요?'),
      createMessage('grace', 39, 'Thank you for praying with me', '함께 기도해 주셔서 고마워요'),
    ],
  },
  {
    audience: { partner: 'sujin' },
    unreadCount: 0,
    messages: [
      createMessage(
        'sujin',
        DAY,
        'We may be two chairs short.',
        '의자가 두 개쯤 모자랄 것 같아요.',
      ),
    ],
  },
  {
    audience: { group: 'youngAdults' },
    unreadCount: 0,
    messages: [
      createMessage(
        'esther',
        3 * DAY + 40,
        'Does anyone have pictures from the retreat?',
        '수련회 사진 있으신 분 계세요?',
      ),
      { sender: 'joseph', minutesAgo: 3 * DAY + 15 },
    ],
  },
  {
    audience: { partner: 'daniel' },
    unreadCount: 0,
    messages: [
      createMessage('daniel', 8 * DAY + 5, 'I have your book with me.', '빌린 책 챙겨 뒀어요.'),
      createMessage('hannah', 8 * DAY, 'See you Sunday!', '주일에 봬요!'),
    ],
  },
];
