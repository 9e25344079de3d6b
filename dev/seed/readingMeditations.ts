import type { Locale } from '@streamside/domain/fields';

import type { MeditationText } from './meditationTexts';

/** What members wrote on each of READING_TEXTS, up to today's. */
export const READING_MEDITATIONS: Record<Locale, MeditationText>[][] = [
  [
    {
      en: [
        'He made the road ready for someone else.',
        'John had a crowd, and pointed away from himself.',
        'I’ll give Tom the credit in tomorrow’s meeting.',
      ],
      ko: [
        '길을 예비하는 사람',
        '요한은 무리를 모으고도 자기가 아닌 분을 가리켰어요.',
        '내일 회의에서 동료의 수고를 먼저 말하겠습니다.',
      ],
    },
    {
      en: [
        'Good news begins in the wilderness.',
        'Nobody went out there by accident.',
        'I’ll stop calling this season wasted.',
      ],
      ko: [
        '복음은 광야에서 시작된다',
        '사람들은 일부러 광야까지 찾아 나갔어요.',
        '지금 이 시간을 낭비라고 부르지 않기.',
      ],
    },
  ],
  [
    {
      en: [
        'Loved before he had done anything.',
        'The voice comes first, and the work comes after.',
        'I’ll tell my son I’m proud of him, for no reason.',
      ],
      ko: [
        '아무것도 하기 전에 사랑받으셨다',
        '사역보다 하늘의 음성이 먼저였어요.',
        '아이에게 이유 없이 사랑한다고 말해 주기.',
      ],
    },
    {
      en: [
        'The angels were in the desert too.',
        'The same Spirit that rested on him led him there.',
        'I’ll name one mercy from this hard week.',
      ],
      ko: [
        '광야에도 천사가 있었다',
        '임하신 그 성령이 광야로도 이끄셨어요.',
        '힘들었던 이번 주의 은혜 하나를 적어 보겠습니다.',
      ],
    },
  ],
  [
    {
      en: [
        'Immediately they left their nets.',
        'He called them in the middle of an ordinary shift.',
        'I’ll make the call that I keep putting off.',
      ],
      ko: [
        '곧 그물을 버려두고',
        '평범하게 일하던 자리로 찾아오셨어요.',
        '미루던 전화를 오늘 걸겠습니다.',
      ],
    },
    {
      en: [
        'I will make you.',
        'They only had to follow. The making was his part.',
        'One small yes today, without the whole plan.',
      ],
      ko: [
        '내가 되게 하리라',
        '제자들은 따라가기만 했고, 빚으시는 건 주님 몫이었어요.',
        '계획이 다 보이지 않아도 작은 순종 하나.',
      ],
    },
  ],
  [
    {
      en: [
        'He took her by the hand.',
        'After the whole synagogue, one sick woman in a back room.',
        'I’ll bring soup to Mrs. Alvarez on Thursday.',
      ],
      ko: [
        '그 손을 잡아 일으키시니',
        '회당의 무리 다음에 방 안의 한 사람을 찾으셨어요.',
        '목요일에 편찮으신 권사님께 죽을 가져다드리기.',
      ],
    },
    {
      en: [
        'They told him about her.',
        'That was all that they did, and it was enough.',
        'I’ll pray for my mother by name each morning.',
      ],
      ko: [
        '그 여자에 대하여 예수께 여짜온대',
        '그저 말씀드렸을 뿐인데 그것으로 충분했어요.',
        '아침마다 어머니의 이름을 부르며 기도하겠습니다.',
      ],
    },
  ],
  [
    {
      en: [
        'I am willing.',
        'He touched the man before he healed him.',
        'I’ll sit with the new colleague at lunch.',
      ],
      ko: [
        '내가 원하노니',
        '고치시기 전에 먼저 손을 대셨어요.',
        '점심시간에 새로 온 동료 옆에 앉겠습니다.',
      ],
    },
    {
      en: [
        'Everyone is looking for you.',
        'He did not let the crowd set his course.',
        'I’ll say no to one good thing this week.',
      ],
      ko: [
        '모든 사람이 주를 찾나이다',
        '무리의 기대가 주님의 길을 정하지 않았어요.',
        '이번 주에는 좋은 일 하나를 거절해 보기.',
      ],
    },
  ],
];
