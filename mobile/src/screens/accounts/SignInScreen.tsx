import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SignInButtons } from '@/components/accounts/SignInButtons';
import { PendingInvitation } from '@/components/groups/PendingInvitation';
import { AppText, Caption } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Illustration, LANDSCAPE_HEIGHT_RATIO } from '@/components/ui/Illustration';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SCREEN_GUTTER, SIZE, SPACING } from '@/constants/layout';
import { useDisplayMenus, useUpdateDeviceDisplay } from '@/hooks/accounts/useDisplayMenus';
import { createThemedStyles } from '@/hooks/core/createThemedStyles';
import { useFittedTextStyle } from '@/hooks/core/useTextScale';
import type { ScreenProps } from '@/types/routes';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const { display, showLanguageMenu } = useDisplayMenus(useUpdateDeviceDisplay());
  const language = t(`settings.languages.${display.locale}`);
  const { top, bottom } = useSafeAreaInsets();
  // Both lines are part of the picture, and must stay within its sky.
  const nameStyle = useFittedTextStyle('display', 0.135);
  const taglineStyle = useFittedTextStyle('body', 0.052);

  return (
    <ScrollView bounces={false} style={styles.screen} contentContainerStyle={styles.content}>
      <View
        style={[styles.hero, { paddingTop: top, paddingBottom: width * LANDSCAPE_HEIGHT_RATIO }]}
      >
        <View style={StyleSheet.absoluteFill}>
          <Illustration crop="full" />
        </View>
        <Touchable
          aria-label={`${t('settings.language')}: ${language}`}
          onPress={showLanguageMenu}
          style={styles.language}
        >
          <Icon name="globe-outline" size={18} />
          <AppText variant="secondary" weight="semibold" maxFontSizeMultiplier={1}>
            {language}
          </AppText>
        </Touchable>
        <AppText
          role="heading"
          variant="display"
          isCentered
          maxFontSizeMultiplier={1}
          style={nameStyle}
        >
          {t('common.appName')}
        </AppText>
        <AppText isCentered maxFontSizeMultiplier={1} style={taglineStyle}>
          {t('auth.tagline')}
        </AppText>
      </View>
      <View style={[styles.panel, { paddingBottom: bottom + SPACING.sm }]}>
        <SignInButtons onPressEmail={() => navigation.navigate('Email')} />
        <PendingInvitation />
        <View>
          <Caption isCentered>{t('auth.agreement')}</Caption>
          <View style={styles.links}>
            {(['guidelines', 'privacy'] as const).map((document) => (
              <Button
                key={document}
                label={t(`policies.${document}.title`)}
                variant="text"
                size="small"
                onPress={() => navigation.navigate('Policy', { document })}
              />
            ))}
          </View>
        </View>
      </View>
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { backgroundColor: colors.background },
  content: { flexGrow: 1 },
  hero: { flexGrow: 1, paddingHorizontal: SCREEN_GUTTER },
  language: {
    alignSelf: 'flex-end',
    minHeight: SIZE.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
  panel: {
    gap: SPACING.md,
    marginTop: -RADIUS.sheet,
    padding: SPACING.xxl,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.background,
  },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
}));
