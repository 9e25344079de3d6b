import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { SPACING } from '@/constants/layout';
import type { Autosave } from '@/stores/core/autosave';

import { AppText } from './AppText';
import { Icon } from './Icon';

interface SaveStatusProps {
  autosave: Autosave;
  savedLabel?: string;
}

/** The line under an editor's title. */
export function SaveStatus({ autosave, savedLabel }: SaveStatusProps): ReactElement | null {
  const { t } = useTranslation();
  const saveState = useStore(autosave.state);
  if (saveState === 'untouched') return null;
  const color = saveState === 'failed' ? 'danger' : 'textSecondary';
  return (
    <View style={styles.row}>
      {saveState === 'saved' && <Icon name="checkmark-circle" size={13} color={color} />}
      <AppText variant="caption" color={color} numberOfLines={1}>
        {(saveState === 'saved' && savedLabel) || t(`common.saveState.${saveState}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
