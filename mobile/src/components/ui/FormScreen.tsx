import type { ReactElement, ReactNode, RefObject } from 'react';
import { StyleSheet, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { SCREEN_GUTTER, SPACING } from '@/constants/layout';

import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { FieldMessage } from './FieldMessage';
import { KeyboardScrollArea } from './KeyboardScrollArea';
import { Screen } from './Screen';
import { StackHeader } from './StackHeader';

interface FormScreenProps {
  title: string;
  message?: string;
  children: ReactNode;
  submit: ButtonProps;
  /** An error that belongs to no single field; shown above the button. */
  errorMessage?: string;
  hasBackButton?: boolean;
  scrollRef?: RefObject<KeyboardAwareScrollViewRef | null>;
}

/** A large title, fields, and a submit button that stays above the keyboard. */
export function FormScreen({
  title,
  message,
  children,
  submit,
  errorMessage,
  hasBackButton = true,
  scrollRef,
}: FormScreenProps): ReactElement {
  return (
    <Screen>
      {hasBackButton && <StackHeader />}
      <KeyboardScrollArea
        scrollRef={scrollRef}
        contentStyle={!hasBackButton && styles.topSpace}
        footer={
          <View style={styles.footer}>
            <FieldMessage errorMessage={errorMessage} />
            <Button {...submit} />
          </View>
        }
      >
        <View style={styles.titles}>
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          {message && <AppText color="textSecondary">{message}</AppText>}
        </View>
        {children}
      </KeyboardScrollArea>
    </Screen>
  );
}

const styles = StyleSheet.create({
  topSpace: { paddingTop: SPACING.xxl },
  titles: { gap: SPACING.sm },
  footer: { gap: SPACING.sm, paddingHorizontal: SCREEN_GUTTER, paddingVertical: SPACING.md },
});
