import { useIsFocused } from '@react-navigation/native';

import { useIsAppConcealed } from '../accounts/useAppLock';

/** The screen is the focused one, and the app lock does not hide it. */
export function useIsScreenVisible(): boolean {
  const isFocused = useIsFocused();
  const isConcealed = useIsAppConcealed();
  return isFocused && !isConcealed;
}
