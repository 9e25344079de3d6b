import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';

import { normalizeSearchText } from '@streamside/domain/search/normalizeSearchText';

import { AppText } from '@/components/ui/AppText';
import { FormScreen } from '@/components/ui/FormScreen';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { RowCard } from '@/components/ui/RowCard';
import { TextField } from '@/components/ui/TextField';
import { SPACING } from '@/constants/layout';
import { useAccountDeletion } from '@/hooks/accounts/useAccountDeletion';
import { useAction } from '@/hooks/core/useAction';
import type { ScreenProps } from '@/types/routes';

const EFFECTS = [
  { name: 'records', icon: 'book-outline' },
  { name: 'comments', icon: 'chatbubble-outline' },
  { name: 'groups', icon: 'people-outline' },
] as const;

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>): ReactElement {
  const { t } = useTranslation();
  const [input, setInput] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const inputRef = useRef<TextInput>(null);
  const deleteAccount = useAction(useAccountDeletion(), { errorDisplay: 'inline' });
  const word = t('accounts.deletion.confirmationWord');
  const isConfirmed = normalizeSearchText(input) === normalizeSearchText(word);
  const isMismatchShown = isSubmitted && !isConfirmed;

  function handleSubmit(): void {
    setIsSubmitted(true);
    if (isConfirmed) void deleteAccount.run();
    else inputRef.current?.focus();
  }

  return (
    <FormScreen
      title={t('accounts.deletion.title')}
      message={t('accounts.deletion.message')}
      errorMessage={deleteAccount.errorMessage}
      submit={{
        label: t('accounts.deletion.submit'),
        variant: 'danger',
        isBusy: deleteAccount.isPending,
        onPress: handleSubmit,
      }}
    >
      <RowCard>
        <ListRow
          leading={<IconTile icon="download-outline" />}
          title={t('accounts.deletion.exportTitle')}
          subtitle={t('accounts.deletion.exportMessage')}
          hasChevron
          onPress={() => navigation.navigate('Export')}
        />
      </RowCard>
      {EFFECTS.map(({ name, icon }) => (
        <View key={name} style={styles.effect}>
          <Icon name={icon} color="textSecondary" />
          <AppText style={styles.effectText}>{t(`accounts.deletion.effects.${name}`)}</AppText>
        </View>
      ))}
      <TextField
        label={t('accounts.deletion.confirmationLabel', { word })}
        ref={inputRef}
        value={input}
        errorMessage={
          isMismatchShown ? t('accounts.deletion.confirmationMismatch', { word }) : undefined
        }
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        onChangeText={setInput}
      />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  effect: { flexDirection: 'row', gap: SPACING.md },
  effectText: { flex: 1 },
});
