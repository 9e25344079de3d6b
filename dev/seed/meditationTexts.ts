import type { Locale } from '@streamside/domain/fields';

export type MeditationText = [rhema: string, observation: string, application: string];

/** The first is on today's reading of Tuesday QT. */
export const MEDITATION_TEXTS: ({ passageRef: string } & Record<Locale, MeditationText>)[] = [
  {
    passageRef: 'Mark.1.35-Mark.1.45',
    en: [
      'He rose early, even after the busiest day.',
      'Everyone was looking for him, and he still chose where to go next.',
      'Ten quiet minutes before the first email.',
    ],
    ko: [
      '가장 바쁜 날 다음에도 새벽에 일어나셨다',
      '모두가 찾을 때에도 예수님은 기도하시고 갈 곳을 정하셨어요.',
      '첫 메일을 열기 전에 10분 먼저 기도하기.',
    ],
  },
  {
    passageRef: 'Ps.1.1-Ps.1.6',
    en: [
      'Planted, not just passing by.',
      'The tree doesn’t go looking for water. It stays where it was put.',
      'This week I’ll read before I open my phone.',
    ],
    ko: [
      '열매는 철을 따라 맺힌다',
      '조급했던 마음을 내려놓습니다. 나무는 물을 찾아다니지 않고 심긴 자리에 머물러요.',
      '오늘은 결과보다 뿌리내리는 일에 마음을 두겠습니다.',
    ],
  },
  {
    passageRef: 'John.15.4-John.15.8',
    en: [
      'Abiding is slower than achieving, and it lasts longer.',
      'The branch has one job, and it isn’t making fruit.',
      'I’ll take one thing off this week’s list.',
    ],
    ko: [
      '이루는 것보다 머무는 것이 오래간다',
      '가지가 할 일은 열매를 만드는 게 아니라 붙어 있는 것이네요.',
      '이번 주 할 일에서 하나를 덜어 내겠습니다.',
    ],
  },
  {
    passageRef: 'Phil.4.4-Phil.4.9',
    en: [
      'Peace comes before the answer does.',
      'Paul writes this from prison. The promise is a guard for my heart, not a change of address.',
      'Turn the three things I keep rehearsing into three requests.',
    ],
    ko: [
      '응답보다 평강이 먼저 온다',
      '바울은 감옥에서 이 편지를 썼어요. 상황이 아니라 마음을 지켜 주신다고 하십니다.',
      '계속 곱씹던 걱정 세 가지를 기도로 바꿔 적기.',
    ],
  },
  {
    passageRef: 'Luke.10.38-Luke.10.42',
    en: [
      'He says her name twice.',
      'Martha isn’t scolded for serving, only for being pulled apart by it.',
      'When friends come on Friday, I’ll order in and sit down.',
    ],
    ko: [
      '이름을 두 번 불러 주신다',
      '섬김이 아니라 섬기느라 나뉜 마음을 짚어 주시는 것 같아요.',
      '금요일 모임에는 음식을 줄이고 자리에 함께 앉겠습니다.',
    ],
  },
  {
    passageRef: 'Exod.16.13-Exod.16.21',
    en: [
      'Enough for today.',
      'Whatever they hoarded went bad. The next morning there was more.',
      'I’ll stop checking my balance every night.',
    ],
    ko: [
      '오늘 먹을 만큼',
      '쌓아 둔 것은 상했고, 다음 날 아침이면 또 내려 있었어요.',
      '밤마다 잔고를 확인하던 습관을 멈춰 보겠습니다.',
    ],
  },
  {
    passageRef: 'Ps.23.1-Ps.23.6',
    en: [
      'In the valley, “he” becomes “you”.',
      'David talks about God until it gets dark, then he talks to him.',
      'Pray out loud on the drive to the hospital.',
    ],
    ko: [
      '골짜기에서는 “주께서”라고 부른다',
      '하나님에 대해 말하던 다윗이 어두워지자 하나님께 직접 말해요.',
      '병원 가는 길에 소리 내어 기도하기.',
    ],
  },
  {
    passageRef: 'Luke.15.11-Luke.15.24',
    en: [
      'The father ran.',
      'The son never gets to finish the speech he practiced.',
      'Call my brother, without a speech.',
    ],
    ko: [
      '아버지가 달려가셨다',
      '아들은 준비한 말을 끝까지 하지도 못했어요.',
      '동생에게 먼저 전화하겠습니다. 변명은 빼고요.',
    ],
  },
  {
    passageRef: '1Kgs.19.3-1Kgs.19.13',
    en: [
      'First a nap and a meal.',
      'God doesn’t correct Elijah until he has slept and eaten, twice.',
      'In bed by eleven, as an act of trust.',
    ],
    ko: [
      '먼저 재우시고 먹이셨다',
      '하나님은 지친 엘리야를 두 번이나 먹이신 뒤에야 말씀하세요.',
      '믿음으로 11시에는 눕겠습니다.',
    ],
  },
  {
    passageRef: 'Matt.6.25-Matt.6.34',
    en: [
      'Look at the birds.',
      'It’s an instruction to go outside and pay attention.',
      'Lunch in the park today, no earbuds.',
    ],
    ko: [
      '공중의 새를 보라',
      '걱정을 멈추라는 말씀이 눈을 들어 보라는 말씀으로 시작해요.',
      '점심에는 이어폰을 빼고 공원을 걷기.',
    ],
  },
  {
    passageRef: 'Jas.1.19-Jas.1.25',
    en: [
      'Quick to listen.',
      'I was already writing my reply while my daughter was still talking.',
      'Ask one more question before I give an opinion.',
    ],
    ko: [
      '듣기는 속히 하고',
      '아이가 말하는 동안 저는 벌써 대답을 준비하고 있었어요.',
      '의견을 말하기 전에 질문을 하나 더 하겠습니다.',
    ],
  },
  {
    passageRef: 'Isa.40.27-Isa.40.31',
    en: [
      'Walking is on the list too.',
      'It goes from flying to running to walking. Maybe not fainting is the miracle.',
      'Do the next small thing at work without resenting it.',
    ],
    ko: [
      '걸어가도 피곤치 않게',
      '날다가 달리다가 걷는 순서예요. 오늘을 걸어 내는 것도 은혜네요.',
      '회사에서 맡은 작은 일을 불평 없이 하기.',
    ],
  },
  {
    passageRef: 'Mark.4.35-Mark.4.41',
    en: [
      'He was in the same boat.',
      'They took his sleep for not caring.',
      'Tell the group about the thing I’ve been bailing out alone.',
    ],
    ko: [
      '같은 배에 타고 계셨다',
      '제자들은 주무시는 모습을 무관심으로 오해했어요.',
      '혼자 버티던 일을 이번 모임에서 나누겠습니다.',
    ],
  },
  {
    passageRef: 'Rom.12.9-Rom.12.18',
    en: [
      'As much as it is up to you.',
      'I’m responsible for my half of the peace, and only that half.',
      'Thank my coworker in front of the team.',
    ],
    ko: [
      '할 수 있거든',
      '화목의 절반은 제 몫이고, 나머지는 맡겨도 된다는 위로를 받아요.',
      '동료에게 고맙다는 말을 먼저 하겠습니다.',
    ],
  },
  {
    passageRef: 'Lam.3.19-Lam.3.26',
    en: [
      'New every morning.',
      'The best-known line of hope sits in the middle of the saddest book.',
      'Write down one mercy before breakfast.',
    ],
    ko: [
      '아침마다 새로우니',
      '가장 슬픈 책의 한가운데에 가장 큰 소망이 있어요.',
      '아침 먹기 전에 감사 한 줄 적기.',
    ],
  },
  {
    passageRef: 'Gen.28.10-Gen.28.17',
    en: [
      'God was here, and I didn’t know it.',
      'Jacob is on the run, with a rock for a pillow.',
      'Look for him on my commute.',
    ],
    ko: [
      '여기 계시거늘 내가 알지 못하였다',
      '도망가던 길, 돌베개를 벤 자리에 찾아오셨어요.',
      '출근길 지하철에서도 하나님을 의식하기.',
    ],
  },
  {
    passageRef: 'John.21.15-John.21.19',
    en: [
      'Three denials, three questions.',
      'Jesus cooks breakfast before he brings it up.',
      'Say yes to the kids’ class I’ve felt unfit for.',
    ],
    ko: [
      '세 번의 부인, 세 번의 질문',
      '예수님은 그 이야기를 꺼내시기 전에 아침부터 차려 주세요.',
      '자격 없다고 미뤄 온 주일학교 섬김에 답하겠습니다.',
    ],
  },
];
