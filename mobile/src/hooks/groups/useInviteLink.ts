import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { parseInviteLink } from '@streamside/domain/groups/inviteCode';

import { useAppStore } from '../core/appContexts';
import { useAppNavigation } from '../core/useAppNavigation';

/**
 * Stores the code of an invite link on the device. The app may be killed while the user fetches a
 * sign-in code from their mail app, so memory is not enough.
 */
export function useInviteLinkCapture(): void {
  const { device } = useAppStore();
  useEffect(() => {
    function handleUrl(url: string | null): void {
      const pendingInviteCode = url && parseInviteLink(url);
      if (!pendingInviteCode) return;
      clearInitialURL();
      device.setState({ pendingInviteCode });
    }
    handleUrl(getLinkingURL());
    const subscription = addEventListener('url', ({ url }) => handleUrl(url));
    return () => subscription.remove();
  }, [device]);
}

/** Opens the confirmation for a stored invitation. */
export function usePendingInvite(): void {
  const { device } = useAppStore();
  const navigation = useAppNavigation();
  const inviteCode = useStore(device, (state) => state.pendingInviteCode);
  useEffect(() => {
    if (inviteCode) navigation.navigate('JoinGroup', { inviteCode });
  }, [inviteCode, navigation]);
}

/** Clears the stored invitation when the user leaves its confirmation, so a restart there keeps it. */
export function useClearInviteOnExit(inviteCode: string): void {
  const { device } = useAppStore();
  const navigation = useAppNavigation();
  useEffect(() => {
    function clearInvite(): void {
      if (device.getState().pendingInviteCode !== inviteCode) return;
      device.setState({ pendingInviteCode: null });
    }
    const unsubscribes = [
      navigation.addListener('beforeRemove', clearInvite),
      navigation.addListener('blur', clearInvite),
    ];
    return () => unsubscribes.forEach((unsubscribe) => unsubscribe());
  }, [device, inviteCode, navigation]);
}
