import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SCREEN_GUTTER, SPACING } from '@/constants/layout';
import { useAppNavigation } from '@/hooks/core/useAppNavigation';
import { useFollowSuggestions } from '@/hooks/profiles/useFollowSuggestions';

import { FollowButton } from './FollowButton';
import { PersonRow } from './PersonRow';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { DividedRows } from '../ui/Divider';
import { EmptyState } from '../ui/EmptyState';
import { SectionTitle } from '../ui/SectionTitle';

/** The empty state of the Following tab. */
export function FollowSuggestions(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const suggestions = useFollowSuggestions();

  if (suggestions.length === 0) {
    return (
      <EmptyState
        title={t('profiles.suggestions.title')}
        message={t('profiles.suggestions.message')}
        actions={[
          {
            label: t('profiles.suggestions.findGroup'),
            onPress: () => navigation.navigate('GroupSearch'),
          },
        ]}
      />
    );
  }
  return (
    <View style={styles.container}>
      <Card style={styles.introduction}>
        <AppText role="heading" variant="subheading">
          {t('profiles.suggestions.title')}
        </AppText>
        <AppText variant="secondary" color="textSecondary">
          {t('profiles.suggestions.message')}
        </AppText>
      </Card>
      <SectionTitle title={t('profiles.suggestions.people')} />
      <DividedRows>
        {suggestions.map(({ userId, groupName }) => (
          <PersonRow key={userId} userId={userId} subtitle={groupName}>
            <FollowButton userId={userId} size="small" />
          </PersonRow>
        ))}
      </DividedRows>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: SCREEN_GUTTER, paddingTop: SPACING.lg },
  introduction: { gap: SPACING.xs },
});
