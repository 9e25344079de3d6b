import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useAppNavigation } from '@/hooks/core/useAppNavigation';
import { useInviteCodeForm } from '@/hooks/groups/useJoinGroup';

import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { FormScreen } from '../ui/FormScreen';
import { TextField } from '../ui/TextField';

// Android has no `ascii-capable`, and would open the Hangul keyboard.
const LATIN_KEYBOARD_TYPE = Platform.OS === 'android' ? 'visible-password' : 'ascii-capable';

export function InviteCodeForm(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const form = useInviteCodeForm();
  return (
    <FormScreen
      title={t('groups.join.title')}
      message={t('groups.join.message')}
      submit={{ label: t('groups.join.submit'), isBusy: form.isPending, onPress: form.submit }}
    >
      <View style={styles.field}>
        <TextField
          label={t('groups.inviteCode')}
          variant="heading"
          value={form.input}
          errorMessage={form.errorMessage}
          autoFocus
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          keyboardType={LATIN_KEYBOARD_TYPE}
          returnKeyType="join"
          onChangeText={form.changeInput}
          onSubmitEditing={form.submit}
          style={styles.input}
        />
        {form.isMalformed && (
          <AppText variant="secondary" color="textSecondary">
            {t('groups.join.codeFormat')}
          </AppText>
        )}
      </View>
      <View style={styles.alternatives}>
        <Button
          label={t('groups.join.paste')}
          icon="clipboard-outline"
          variant="outline"
          size="small"
          onPress={form.paste}
        />
        <Button
          label={t('groups.join.searchInstead')}
          variant="text"
          size="small"
          onPress={() => navigation.replace('GroupSearch')}
        />
      </View>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  input: { minHeight: 64, letterSpacing: 4, textAlign: 'center' },
  alternatives: { alignItems: 'center', gap: SPACING.sm },
});
