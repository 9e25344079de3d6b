import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { GroupInput } from '@streamside/domain/groups/group';
import { createGroupContract, updateGroupContract } from '@streamside/domain/groups/groupCallables';
import { LIMITS } from '@streamside/domain/limits';

import { createRandomId } from '@/platform/randomId';
import { invokeCallable } from '@/services/firebase/requests';
import { showToast } from '@/stores/overlayStore';

import { useGroup } from './useMyGroups';
import { useSession } from '../core/appContexts';
import { useAction, type Action } from '../core/useAction';
import { useAppNavigation } from '../core/useAppNavigation';
import { useDiscardGuard } from '../core/useDiscardGuard';
import { useTextForm, type TextForm } from '../core/useTextForm';
import { useProfile } from '../profiles/useProfile';

interface GroupForm {
  form: TextForm<keyof GroupInput>;
  submit: Action<[]>;
}

/** Edits the group with `groupId`, or creates one that starts with the user's church. */
export function useGroupForm(groupId: string | undefined): GroupForm {
  const { t } = useTranslation();
  const session = useSession();
  const navigation = useAppNavigation();
  const group = useGroup(groupId);
  const profile = useProfile(session.userId);
  const [requestId] = useState(createRandomId);
  const [initialValues] = useState<GroupInput>({
    name: group?.name ?? '',
    churchName: group?.churchName ?? profile?.churchName ?? '',
    description: group?.description ?? '',
  });
  const form = useTextForm(initialValues, {
    name: [LIMITS.groupNameMinLength, LIMITS.groupNameLength],
    churchName: [0, LIMITS.churchNameLength],
    description: [0, LIMITS.groupDescriptionLength],
  });
  const allowLeaving = useDiscardGuard(form.hasChanges);

  async function submitNewGroup(input: GroupInput): Promise<void> {
    const created = await invokeCallable(session, createGroupContract, { ...input, requestId });
    if (!navigation.isFocused()) return;
    allowLeaving();
    // The Admin tab has the invite code, which a new leader needs first.
    navigation.replace('GroupDetail', { groupId: created.groupId, tab: 'admin' });
  }

  async function submitChanges(editedGroupId: string, input: GroupInput): Promise<void> {
    await invokeCallable(session, updateGroupContract, { ...input, groupId: editedGroupId });
    showToast(t('groups.form.saved'));
    allowLeaving();
    if (navigation.isFocused()) navigation.goBack();
  }

  const submit = useAction(
    async () => {
      const input = form.validate();
      if (input) await (groupId ? submitChanges(groupId, input) : submitNewGroup(input));
    },
    { errorDisplay: 'inline' },
  );
  return { form, submit };
}
