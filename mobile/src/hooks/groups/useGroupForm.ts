import type { GroupInput } from '@streamside/domain/groups/group';
import { LIMITS } from '@streamside/domain/limits';

import { createGroup } from '@/services/groups/groupActions';

import { useSession } from '../core/appContexts';
import { useAction, type Action } from '../core/useAction';
import { useAppNavigation } from '../core/useAppNavigation';
import { useTextForm, type TextForm } from '../core/useTextForm';

export function useGroupForm(): { form: TextForm<keyof GroupInput>; submit: Action<[]> } {
  const session = useSession();
  const navigation = useAppNavigation();
  const form = useTextForm(
    { name: '', churchName: '', description: '' },
    {
      name: [LIMITS.groupNameMinLength, LIMITS.groupNameLength],
      churchName: [0, LIMITS.churchNameLength],
      description: [0, LIMITS.groupDescriptionLength],
    },
  );
  const submit = useAction(
    async () => {
      const input = form.validate();
      if (input) navigation.replace('GroupDetail', { groupId: await createGroup(session, input) });
    },
    { errorDisplay: 'inline' },
  );
  return { form, submit };
}
