import { openURL } from 'expo-linking';
import { tokenize } from 'linkifyjs';
import type { ReactElement } from 'react';
import { Text, StyleSheet } from 'react-native';

import { i18n } from '@/i18n/i18n';
import { showToast } from '@/stores/overlayStore';

import { AppText, type AppTextProps } from './AppText';

const WEB_URL_PATTERN = /^https?:\/\//i;

interface LinkedTextProps extends AppTextProps {
  text: string;
  /** A link captures the touch, so an ancestor's `onLongPress` does not fire on it. */
  onLinkLongPress?(): void;
}

export function openLink(url: string): void {
  openURL(url).catch(() => showToast(i18n.t('errors.unknown')));
}

function splitLinks(text: string): { content: string; url: string | null }[] {
  return tokenize(text).map((token) => {
    const url = token.toHref('https');
    const isWebLink = token.isLink && WEB_URL_PATTERN.test(url);
    return { content: token.toString(), url: isWebLink ? url : null };
  });
}

/** The distinct addresses that `LinkedText` makes tappable in `text`. */
export function listLinkUrls(text: string): string[] {
  return [...new Set(splitLinks(text).flatMap(({ url }) => url ?? []))];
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
