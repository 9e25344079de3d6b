import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isPrivatePost } from '@streamside/domain/posts/postTargets';

import type { IconName } from '@/constants/icons';
import { SIZE, SPACING } from '@/constants/layout';
import { useAudienceSummary } from '@/hooks/posts/useAudienceLabel';

import { Icon } from '../ui/Icon';
import { IconCaption } from '../ui/IconCaption';
import { Touchable } from '../ui/Touchable';

const HIT_SLOP = { top: SPACING.sm, bottom: SPACING.sm };

interface AudienceProps {
  /** Empty while the user has not chosen. */
  targetGroupIds: string[];
  /** Opens a picker. Without it, a press lists the groups that do not fit. */
  onChange?(): void;
}

function getIcon(targetGroupIds: string[]): IconName {
  if (targetGroupIds.length === 0) return 'help-circle';
  return isPrivatePost({ targetGroupIds }) ? 'lock-closed' : 'people';
}

/** Names who can read something, wherever it is written or shown. It wraps, and never scrolls. */
export function Audience({ targetGroupIds, onChange }: AudienceProps): ReactElement {
  const { t } = useTranslation();
  const { label, isComplete, showList } = useAudienceSummary(targetGroupIds);
  const caption = (
    <IconCaption icon={getIcon(targetGroupIds)} text={label} color="accent" weight="semibold" />
  );
  if (isComplete && !onChange) return <View style={styles.row}>{caption}</View>;
  return (
    <Touchable
      aria-label={t('audience.label', { audience: label })}
      hitSlop={HIT_SLOP}
      onPress={() => (onChange ?? showList)()}
      style={[styles.row, styles.control]}
    >
      {caption}
      <Icon name="chevron-down" size={14} color="accent" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  control: { minHeight: SIZE.touchTarget - HIT_SLOP.top - HIT_SLOP.bottom },
});
