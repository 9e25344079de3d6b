import { useQueries } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { getProfileQuery } from '@/services/profiles/profileQuery';

import { useSession } from '../core/appContexts';

/** "You", "You and Daniel Park" or "You, Daniel Park and 4 others". */
export function useReactionSummary(userIds: string[]): string {
  const { t } = useTranslation();
  const session = useSession();
  const namedIds = userIds.slice(0, 2);
  const profiles = useQueries({ queries: namedIds.map((id) => getProfileQuery(session, id)) });
  const [first = '', second] = profiles.map(({ data: profile }, index) => {
    if (namedIds[index] === session.userId) return t('common.you');
    return profile === null ? t('common.deletedUser') : (profile?.displayName ?? '…');
  });

  const count = userIds.length - namedIds.length;
  if (second === undefined) return first;
  return count === 0
    ? t('reactions.summary.pair', { first, second })
    : t('reactions.summary.many', { first, second, count });
}
