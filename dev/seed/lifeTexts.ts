import type { Locale } from '@streamside/domain/fields';
import type { LifeCategory } from '@streamside/domain/posts/post';

export const LIFE_TEXTS: ({ category: LifeCategory } & Record<Locale, string>)[] = [
  {
    category: 'prayer',
    en: 'My father’s surgery is on Thursday at nine. Please pray for steady hands and a calm heart for my mom.',
    ko: '목요일 아침 9시에 아버지 수술이 있어요. 의료진의 손과 어머니의 마음을 위해 기도 부탁드려요.',
  },
  {
    category: 'thanks',
    en: 'Walked home from dawn prayer along the river. After a heavy month, I noticed I was humming again.',
    ko: '새벽기도를 마치고 강변을 걸어왔어요. 힘든 한 달이었는데 어느새 찬양을 흥얼거리고 있더라고요.',
  },
  {
    category: 'grace',
    en: 'I was forgiven before I found the words to ask. My sister just set another plate.',
    ko: '미안하다는 말을 꺼내기도 전에 용서받았어요. 언니가 말없이 수저를 하나 더 놓아 주었어요.',
  },
  {
    category: 'prayer',
    en: 'Wisdom about the job offer in Busan. I have to answer by the end of the month.',
    ko: '부산에서 온 이직 제안을 두고 지혜를 구해요. 이달 말까지 답을 해야 해요.',
  },
  {
    category: 'thanks',
    en: 'A slow evening, and a long call with Mom.',
    ko: '엄마의 검사 결과가 좋게 나왔어요. 함께 기도해 주셔서 고맙습니다.',
  },
  {
    category: 'grace',
    en: 'My neighbor asked why I seemed lighter lately. We talked on the stairs for an hour.',
    ko: '이웃이 요즘 얼굴이 밝아졌다며 이유를 물었어요. 계단에 앉아 한 시간을 이야기했네요.',
  },
  {
    category: 'prayer',
    en: 'Our son starts at a new school on Monday. Pray he finds one good friend.',
    ko: '아들이 월요일에 전학을 가요. 좋은 친구 한 명을 만나도록 기도해 주세요.',
  },
  {
    category: 'thanks',
    en: 'Someone left soup at our door. Whoever you are, it was exactly what we needed.',
    ko: '누가 문 앞에 죽을 두고 가셨어요. 누구신지 몰라도 꼭 필요한 때였어요.',
  },
];
