import type { ReactElement } from 'react';

import { getTintForId } from '@/constants/theme';
import { useTheme } from '@/hooks/core/appContexts';

import { IconTile } from '../ui/IconTile';

/** A group has the same tint on every screen. */
export function GroupTile({ groupId, size }: { groupId: string; size?: number }): ReactElement {
  return <IconTile icon="people" tint={getTintForId(useTheme(), groupId)} size={size} />;
}
