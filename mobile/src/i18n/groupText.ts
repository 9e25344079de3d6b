import type { Group } from '@streamside/domain/groups/group';

import { i18n } from './i18n';

/** "Grace Church · 8 members". */
export function formatGroupSummary({ churchName, memberIds }: Group): string {
  const memberCount = i18n.t('groups.memberCount', { count: memberIds.length });
  return churchName === '' ? memberCount : `${churchName} · ${memberCount}`;
}
