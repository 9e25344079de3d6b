import type { Locale } from '@streamside/domain/fields';
import type { ServiceType } from '@streamside/domain/journal/sermonNote';

type NoteText = [title: string, preacher: string, body: string];

interface SeedNote extends Record<Locale, NoteText> {
  /** Counted back from the last Sunday before today. */
  daysBeforeSunday: number;
  serviceType: ServiceType;
  passageRef: string;
}

export const NOTE_TEXTS: SeedNote[] = [
  {
    daysBeforeSunday: 0,
    serviceType: 'sundayMorning',
    passageRef: 'John.10.11-John.10.18',
    en: [
      'Good Shepherd',
      'Pastor John Jung',
      'The shepherd knows each sheep by name.\n\n1. He goes ahead of us. He doesn’t drive from behind.\n2. A hired hand leaves when staying costs something.\n3. We learn his voice by hearing it often.\n\nBefore I plan the week, choose a time and a chair for listening.',
    ],
    ko: [
      '선한 목자',
      '정요한 목사',
      '목자는 양의 이름을 안다.\n\n1. 뒤에서 몰지 않고 앞서 가신다.\n2. 삯꾼은 손해 볼 때가 되면 떠난다.\n3. 자주 들어야 음성을 알아듣는다.\n\n한 주의 계획보다 먼저 그 음성을 듣는 자리를 정하자.',
    ],
  },
  {
    daysBeforeSunday: 2,
    serviceType: 'fridayPrayer',
    passageRef: 'Matt.7.7-Matt.7.12',
    en: [
      'Ask, Seek, Knock',
      'Pastor John Jung',
      'Prayer is trusting the Father in front of a closed door.',
    ],
    ko: [
      '구하라, 찾으라, 두드리라',
      '정요한 목사',
      '기도는 닫힌 문 앞에서 아버지를 신뢰하는 일이다.',
    ],
  },
  {
    daysBeforeSunday: 4,
    serviceType: 'wednesday',
    passageRef: 'Deut.8.1-Deut.8.10',
    en: [
      'What the Wilderness Teaches',
      'Rev. Hope Han',
      'Manna came one day at a time. Tomorrow’s grace is given tomorrow. A shepherd leads through the dry places too, and never loses count.',
    ],
    ko: [
      '광야에서 배우는 것',
      '한소망 전도사',
      '만나는 하루치만 주어졌다. 내일의 은혜는 내일 주신다. 메마른 길에서도 목자는 양의 수를 놓치지 않는다.',
    ],
  },
  {
    daysBeforeSunday: 21,
    serviceType: 'sundayMorning',
    passageRef: '1Sam.7.12',
    en: ['Ebenezer', 'Pastor John Jung', 'List, one by one, the ways he has helped so far.'],
    ko: ['에벤에셀', '정요한 목사', '여기까지 도우신 일을 하나씩 적어 보기.'],
  },
  {
    daysBeforeSunday: 28,
    serviceType: 'sundayAfternoon',
    passageRef: 'Luke.10.25-Luke.10.37',
    en: [
      'Who Is My Neighbor?',
      'Elder Paul Kim',
      'The question turns around: not who counts as my neighbor, but whose neighbor I will be.',
    ],
    ko: [
      '누가 내 이웃인가',
      '김바울 장로',
      '누가 내 이웃인지가 아니라, 내가 누구의 이웃이 될지를 물으신다.',
    ],
  },
  {
    daysBeforeSunday: 47,
    serviceType: 'dawn',
    passageRef: 'Ps.130.1-Ps.130.8',
    en: [
      'Waiting for Morning',
      'Rev. Hope Han',
      'A watchman can’t hurry the dawn, and never doubts it.',
    ],
    ko: ['아침을 기다리며', '한소망 전도사', '파수꾼은 새벽을 앞당길 수 없지만 의심하지도 않는다.'],
  },
];
