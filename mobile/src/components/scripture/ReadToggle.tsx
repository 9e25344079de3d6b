import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';

import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

/** The "Read" label at the end of a control that shows or hides a passage's text. */
export function ReadToggle({ isExpanded }: { isExpanded: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.toggle}>
      <AppText variant="secondary" color="textSecondary">
        {t(isExpanded ? 'scripture.hide' : 'scripture.read')}
      </AppText>
      <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={15} color="textSecondary" />
    </View>
  );
}

const styles = StyleSheet.create({
  toggle: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
