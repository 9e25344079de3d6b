import { openURL } from 'expo-linking';
import { tokenize } from 'linkifyjs';
import type { ReactElement } from 'react';
import { Text, StyleSheet } from 'react-native';

import { i18n } from '@/i18n/i18n';
import { showToast } from '@/stores/overlayStore';

import { AppText, type AppTextProps } from './AppText';

const WEB_URL_PATTERN = /^https?:\/\//i;

function openLink(url: string): void {
  openURL(url).catch(() => showToast(i18n.t('errors.unknown')));
}

/** A user's text, with its web addresses tappable. Other schemes stay plain text. */
export function LinkedText({ text, ...textProps }: AppTextProps & { text: string }): ReactElement {
  return (
    <AppText {...textProps}>
      {tokenize(text).map((token, index) => {
        const url = token.toHref('https');
        if (!token.isLink || !WEB_URL_PATTERN.test(url)) return token.toString();
        return (
          <Text key={index} role="link" onPress={() => openLink(url)} style={styles.link}>
            {token.toString()}
          </Text>
        );
      })}
    </AppText>
  );
}

const styles = StyleSheet.create({
  link: { textDecorationLine: 'underline' },
});
