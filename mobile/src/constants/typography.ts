import type { DisplaySettings } from '@streamside/domain/accounts/userSettings';

export const FONTS = {
  regular: 'Pretendard-Regular',
  semibold: 'Pretendard-SemiBold',
  bold: 'Pretendard-Bold',
  serif: 'Literata',
  hangulSerif: 'GowunBatang',
} as const;

export const TEXT_VARIANTS = {
  display: { fontSize: 42, lineHeight: 56, fontFamily: FONTS.serif },
  title: { fontSize: 30, lineHeight: 38, fontFamily: FONTS.bold },
  heading: { fontSize: 20, lineHeight: 27, fontFamily: FONTS.bold },
  subheading: { fontSize: 17, lineHeight: 23, fontFamily: FONTS.semibold },
  label: { fontSize: 16, lineHeight: 22, fontFamily: FONTS.semibold },
  body: { fontSize: 16, lineHeight: 24, fontFamily: FONTS.regular },
  secondary: { fontSize: 14, lineHeight: 20, fontFamily: FONTS.regular },
  caption: { fontSize: 13, lineHeight: 18, fontFamily: FONTS.regular },
  scripture: { fontSize: 18, lineHeight: 29, fontFamily: FONTS.serif },
};
export type TextVariant = keyof typeof TEXT_VARIANTS;

/** Applied on top of the system's text size. */
export const TEXT_SCALES: Record<DisplaySettings['textSize'], number> = {
  default: 1,
  large: 1.15,
  largest: 1.3,
};

/** The app's and the system's scale together stop here. */
export const MAX_TOTAL_TEXT_SCALE = 2;

const HANGUL_PATTERN = /[ᄀ-ᇿㄱ-ㆎ가-힣]/;

/** Literata has no Hangul. */
export function getSerifFont(text: string): string {
  return HANGUL_PATTERN.test(text) ? FONTS.hangulSerif : FONTS.serif;
}
