import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

import { splitLinks } from '@streamside/domain/text/links';

import { i18n } from '@/i18n/i18n';
import { showToast } from '@/stores/overlayStore';

import { AppText, type AppTextProps } from './AppText';

interface LinkedTextProps extends AppTextProps {
  text: string;
  /** A link captures the touch, so an ancestor's `onLongPress` does not fire on it. */
  onLinkLongPress?(): void;
}

export function openLink(url: string): void {
  openURL(url).catch(() => showToast(i18n.t('errors.unknown')));
}

/** A user's text, with its web addresses tappable. Other schemes stay plain text. */
export function LinkedText({ text, onLinkLongPress, ...textProps }: LinkedTextProps): ReactElement {
  return (
    <AppText {...textProps}>
      {splitLinks(text).map(({ content, url }, index) => {
        if (url === null) return content;
        return (
          <Text
            key={index}
            role="link"
            onPress={() => openLink(url)}
            onLongPress={onLinkLongPress}
            style={styles.link}
          >
            {content}
          </Text>
        );
      })}
    </AppText>
  );
}

const styles = StyleSheet.create({
  link: { textDecorationLine: 'underline' },
});
