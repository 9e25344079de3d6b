import type Ionicons from '@expo/vector-icons/Ionicons';

import type { PostTopic } from '@streamside/domain/posts/postContent';

export type IconName = keyof typeof Ionicons.glyphMap;

export const TOPIC_ICONS = {
  meditation: 'book',
  grace: 'leaf',
  thanks: 'sunny',
  prayer: 'flame',
} as const satisfies Record<PostTopic, IconName>;

export const BIOMETRIC_ICONS = {
  face: 'scan-outline',
  fingerprint: 'finger-print',
} as const satisfies Record<string, IconName>;
