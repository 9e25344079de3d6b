import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { formatInviteCode } from '@streamside/domain/groups/inviteCode';

import { useFittedTextStyle } from '@/hooks/core/useTextScale';

import { AppText } from '../ui/AppText';

/** The label makes a screen reader spell the code. */
export function InviteCodeText({ inviteCode }: { inviteCode: string }): ReactElement {
  const fittedStyle = useFittedTextStyle('title', 0.08);
  return (
    <AppText
      aria-label={[...inviteCode].join(' ')}
      variant="title"
      numberOfLines={1}
      adjustsFontSizeToFit
      isCentered
      style={[styles.code, fittedStyle]}
    >
      {formatInviteCode(inviteCode)}
    </AppText>
  );
}

const styles = StyleSheet.create({
  code: { flexShrink: 1, letterSpacing: 4 },
});
