import type { Community } from '../../../dev/seed/community';

const SEED_SUFFIX = process.env.SEED_SUFFIX ?? '';

export const SCREENSHOT_COMMUNITIES = {
  english: { id: `en${SEED_SUFFIX}`, locale: 'en', textSize: 'default' },
  korean: { id: `ko${SEED_SUFFIX}`, locale: 'ko', textSize: 'default' },
  largestText: { id: `large${SEED_SUFFIX}`, locale: 'en', textSize: 'largest' },
} satisfies Record<string, Community>;
