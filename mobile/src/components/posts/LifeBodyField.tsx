import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { LIMITS } from '@streamside/domain/limits';

import type { Composer } from '@/stores/posts/composerStore';

import { AppTextInput } from '../ui/AppTextInput';
import { FieldMessage } from '../ui/FieldMessage';

export function LifeBodyField({ composer }: { composer: Composer }): ReactElement {
  const { t } = useTranslation();
  const body = useStore(composer.state, ({ content }) => content.body);
  const category = useStore(composer.state, ({ content }) => content.category ?? 'grace');
  return (
    <View>
      <AppTextInput
        aria-label={t('lifePosts.body')}
        multiline
        scrollEnabled={false}
        placeholder={t(`lifePosts.prompts.${category}`)}
        value={body}
        onChangeText={(text) => composer.updateContent({ body: text })}
        style={styles.input}
      />
      <FieldMessage text={body} maxLength={LIMITS.postTextLength} />
    </View>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 160 },
});
