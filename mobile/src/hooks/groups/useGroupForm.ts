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
import { selectChangedFields, useTextForm, type TextForm } from '../core/useTextForm';
import { useProfile } from '../profiles/useProfile';

interface GroupForm {
  form: TextForm<keyof GroupInput>;
  isListed: boolean;
  setIsListed(isListed: boolean): void;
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
  const [wasListed] = useState(group?.isListed ?? true);
  const [isListed, setIsListed] = useState(wasListed);
  const leaveScreen = useDiscardGuard(form.hasChanges || isListed !== wasListed);

  async function submitNewGroup(input: GroupInput): Promise<void> {
    const created = await invokeCallable(session, createGroupContract, {
      ...input,
      isListed,
      requestId,
    });
    leaveScreen(() => {
      navigation.replace('GroupDetail', created);
      navigation.navigate('GroupInvite', created);
    });
  }

  async function submitChanges(editedGroupId: string, input: GroupInput): Promise<void> {
    const changes = selectChangedFields(
      { ...input, isListed },
      { ...initialValues, isListed: wasListed },
    );
    await invokeCallable(session, updateGroupContract, { ...changes, groupId: editedGroupId });
    showToast(t('groups.form.saved'));
    leaveScreen();
  }

  const submit = useAction(
    async () => {
      const input = form.validate();
      if (input) await (groupId ? submitChanges(groupId, input) : submitNewGroup(input));
    },
    { errorDisplay: 'inline' },
  );
  return { form, isListed, setIsListed, submit };
}
