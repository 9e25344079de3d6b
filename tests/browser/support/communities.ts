import type { Community } from '../../../dev/seed/community';

export const SCREENSHOT_COMMUNITIES = {
  english: { id: 'en', locale: 'en', textSize: 'default' },
  korean: { id: 'ko', locale: 'ko', textSize: 'default' },
  largestText: { id: 'large', locale: 'en', textSize: 'largest' },
} satisfies Record<string, Community>;
