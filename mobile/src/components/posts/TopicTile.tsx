import type { ReactElement } from 'react';

import type { PostTopic } from '@streamside/domain/posts/postContent';

import { TOPIC_ICONS } from '@/constants/icons';
import { useTheme } from '@/hooks/core/appContexts';

import { IconTile } from '../ui/IconTile';

export function TopicTile({ topic }: { topic: PostTopic }): ReactElement {
  return <IconTile icon={TOPIC_ICONS[topic]} tint={useTheme().tints[topic]} />;
}
