import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RecipientList } from '@/components/conversations/RecipientList';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { KeyboardScreen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { StackHeader } from '@/components/ui/StackHeader';
import { SCREEN_GUTTER, SPACING } from '@/constants/layout';

export function NewMessageScreen(): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  return (
    <KeyboardScreen>
      <StackHeader title={t('conversations.newMessage.title')} />
      <OfflineBanner />
      <View style={styles.search}>
        <SearchField
          value={searchText}
          placeholder={t('conversations.newMessage.search')}
          onChangeText={setSearchText}
        />
      </View>
      <RecipientList searchText={searchText} />
    </KeyboardScreen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SCREEN_GUTTER, paddingBottom: SPACING.sm },
});
