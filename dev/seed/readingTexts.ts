import type { Locale } from '@streamside/domain/fields';

type ReadingText = [passageRef: string, title: string, koreanTitle: string];

/** Consecutive days in Mark. */
export const READING_TEXTS: ReadingText[] = [
  ['Mark.1.1-Mark.1.8', 'A voice in the wilderness', '광야의 소리'],
  ['Mark.1.9-Mark.1.15', 'My beloved Son', '내 사랑하는 아들'],
  ['Mark.1.16-Mark.1.20', 'They left their nets', '그물을 버려두고'],
  ['Mark.1.21-Mark.1.34', 'A day in Capernaum', '가버나움의 하루'],
  ['Mark.1.35-Mark.1.45', 'Before daylight', '새벽의 기도'],
  ['Mark.2.1-Mark.2.12', 'Through the roof', '지붕을 뚫은 믿음'],
  ['Mark.2.13-Mark.2.17', 'At Levi’s table', '세리를 부르시다'],
  ['Mark.2.18-Mark.2.28', 'New wine', '새 포도주는 새 부대에'],
  ['Mark.3.1-Mark.3.12', 'Stretch out your hand', '네 손을 내밀라'],
  ['Mark.3.13-Mark.3.19', 'The twelve', '열둘을 세우시다'],
  ['Mark.3.20-Mark.3.35', 'Who is my family?', '누가 내 가족인가'],
  ['Mark.4.1-Mark.4.20', 'Four soils', '네 가지 땅'],
  ['Mark.4.21-Mark.4.34', 'The smallest seed', '겨자씨 한 알'],
  ['Mark.4.35-Mark.4.41', 'Peace, be still', '잠잠하라, 고요하라'],
  ['Mark.5.1-Mark.5.20', 'Go home and tell', '집으로 돌아가 알리라'],
  ['Mark.5.21-Mark.5.34', 'The edge of his cloak', '옷자락에 닿은 손'],
  ['Mark.5.35-Mark.5.43', 'Only believe', '믿기만 하라'],
  ['Mark.6.1-Mark.6.13', 'Two by two', '둘씩 둘씩'],
];

export const TODAY_READING_INDEX = 4;

export const TODAY_QUESTION: Record<Locale, string> = {
  en: 'Where is your quiet place to pray?',
  ko: '나에게 한적한 기도의 자리는 어디인가요?',
};

export const NOTICE_TEXT: Record<Locale, string> = {
  en: 'Tuesday 7:30 at Sujin’s. Bring this month’s booklet.',
  ko: '화요일 7시 30분, 수진 자매 집에서 모여요. 이달 큐티 책을 가져오세요.',
};
