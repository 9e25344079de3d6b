import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { PASSCODE_LENGTH } from '@streamside/domain/accounts/appLock';

import type { IconName } from '@/constants/icons';
import { RADIUS, SCREEN_GUTTER, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/core/createThemedStyles';
import { playLightHaptic } from '@/platform/haptics';

import { AppText } from '../ui/AppText';
import { Emblem } from '../ui/Emblem';
import { IconButton } from '../ui/IconButton';
import { Touchable } from '../ui/Touchable';

const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];
const COMPACT_WINDOW_HEIGHT = 740;
const KEY_SIZES = { regular: 74, compact: 60 };
const DOT_SIZE = 14;

export interface PasscodePadProps {
  title: string;
  message: string;
  /** Replaces `message`. */
  errorMessage?: string;
  isDisabled?: boolean;
  /** Takes the empty position beside 0. */
  cornerKey?: { icon: IconName; label: string; onPress(): void };
  footer?: ReactNode;
  /** Called at the last digit. The pad is cleared once it settles. */
  onSubmit(passcode: string): Promise<unknown>;
}

/** The app's own keypad, so that no keyboard sees or suggests the passcode. */
export function PasscodePad({
  title,
  message,
  errorMessage,
  isDisabled = false,
  cornerKey,
  footer,
  onSubmit,
}: PasscodePadProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [digits, setDigits] = useState('');
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
  const keySize = isCompact ? KEY_SIZES.compact : KEY_SIZES.regular;
  const keyStyle = [styles.key, { width: keySize, height: keySize }];

  async function appendDigit(digit: string): Promise<void> {
    if (digits.length === PASSCODE_LENGTH) return;
    const passcode = digits + digit;
    playLightHaptic();
    setDigits(passcode);
    if (passcode.length < PASSCODE_LENGTH) return;
    await onSubmit(passcode);
    setDigits('');
  }

  const renderDigitKey = (digit: string): ReactElement => (
    <Touchable
      key={digit}
      aria-label={digit}
      disabled={isDisabled}
      onPress={() => appendDigit(digit)}
      style={[keyStyle, styles.digitKey]}
    >
      <AppText allowFontScaling={false} style={styles.digit}>
        {digit}
      </AppText>
    </Touchable>
  );

  return (
    <ScrollView bounces={false} contentContainerStyle={styles.content}>
      {!isCompact && <Emblem size={92} />}
      <View style={styles.titles}>
        <AppText role="heading" variant="heading" isCentered>
          {title}
        </AppText>
        <AppText variant="secondary" color={errorMessage ? 'danger' : 'textSecondary'} isCentered>
          {errorMessage ?? message}
        </AppText>
      </View>
      <View
        accessible
        aria-label={t('appLock.digitCount', { count: digits.length, total: PASSCODE_LENGTH })}
        style={styles.dots}
      >
        {Array.from({ length: PASSCODE_LENGTH }, (_, index) => (
          <View key={index} style={[styles.dot, index < digits.length && styles.filledDot]} />
        ))}
      </View>
      <View style={styles.keys}>
        {DIGIT_ROWS.map((row) => (
          <View key={row[0]} style={styles.row}>
            {row.map(renderDigitKey)}
          </View>
        ))}
        <View style={styles.row}>
          {cornerKey ? (
            <IconButton {...cornerKey} size={30} color="accent" style={keyStyle} />
          ) : (
            <View style={keyStyle} />
          )}
          {renderDigitKey('0')}
          <IconButton
            icon="backspace-outline"
            label={t('appLock.deleteDigit')}
            onPress={() => setDigits(digits.slice(0, -1))}
            style={keyStyle}
          />
        </View>
      </View>
      {footer}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SCREEN_GUTTER,
    paddingVertical: SPACING.md,
  },
  titles: { gap: SPACING.xs },
  dots: {
    flexDirection: 'row',
    gap: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.lg,
  },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: RADIUS.pill,
    borderWidth: 1.5,
    borderColor: colors.textSecondary,
  },
  filledDot: { borderColor: colors.accent, backgroundColor: colors.accent },
  keys: { gap: SPACING.lg - 2 },
  row: { flexDirection: 'row', gap: SPACING.xxl },
  key: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
  digitKey: { backgroundColor: colors.surface },
  digit: { fontSize: 28, lineHeight: 36 },
}));
