import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { SCREEN_GUTTER, SPACING } from '@/constants/layout';
import { useAppStore } from '@/hooks/core/appContexts';
import type { ScreenProps } from '@/types/routes';

export function PolicyScreen({ route }: ScreenProps<'Policy'>): ReactElement {
  const { t } = useTranslation();
  const { supportEmail } = useAppStore().dependencies.operatorConfig;
  const { title, sections } = t(`policies.${route.params.document}`, { returnObjects: true });

  return (
    <Screen>
      <StackHeader />
      <ScrollView contentContainerStyle={styles.content}>
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        {sections.map(({ heading, body }) => (
          <View key={heading} style={styles.section}>
            <AppText role="heading" variant="subheading">
              {heading}
            </AppText>
            <AppText color="textSecondary">{body}</AppText>
          </View>
        ))}
        <AppText variant="secondary" selectable>
          {t('policies.contact', { email: supportEmail })}
        </AppText>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.xxl, paddingHorizontal: SCREEN_GUTTER, paddingBottom: SPACING.xxxl },
  section: { gap: SPACING.sm },
});
