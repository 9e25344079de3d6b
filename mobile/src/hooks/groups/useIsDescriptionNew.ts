import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { z } from 'zod';

import type { Group } from '@streamside/domain/groups/group';

import { getGroupQueryKey } from '@/services/groups/groupDocuments';

import { useSession } from '../core/appContexts';

const cacheSchema = z.string();

function getShownDescriptionKey(groupId: string): string[] {
  return [...getGroupQueryKey(groupId), 'shownDescription'];
}

/** True for the whole of the first visit on which this device shows the present description. */
export function useIsDescriptionNew({ id, description }: Group): boolean {
  const { queryClient } = useSession();
  const { data } = useQuery<string>({
    queryKey: getShownDescriptionKey(id),
    queryFn: skipToken,
    meta: { cacheSchema },
  });
  const [previousDescription] = useState(data);
  useEffect(() => {
    queryClient.setQueryData(getShownDescriptionKey(id), description);
  }, [description, id, queryClient]);
  return description !== '' && description !== previousDescription;
}
