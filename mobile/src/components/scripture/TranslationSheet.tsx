import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LOCALES, type Locale } from '@streamside/domain/fields';
import { findManifest } from '@streamside/domain/scripture/translationManifest';

import { SPACING } from '@/constants/layout';
import { useManifests } from '@/hooks/scripture/useManifests';
import type { Reader } from '@/hooks/scripture/useReader';

import { DownloadControl } from './DownloadControl';
import { AppText, Caption } from '../ui/AppText';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { PendingState } from '../ui/LoadStates';
import { RowCard } from '../ui/RowCard';
import { Sheet } from '../ui/Sheet';

interface TranslationSheetProps {
  reader: Reader;
  onClose(): void;
}

function TranslationCards({ reader, onClose }: TranslationSheetProps): ReactElement {
  const { t } = useTranslation();
  const { manifests, currentManifest, error, retry } = useManifests(reader.locale);
  if (!manifests) return <PendingState error={error} onRetry={retry} />;

  function selectLocale(locale: Locale): void {
    reader.selectLocale(locale);
    onClose();
  }

  function renderCard(locale: Locale): ReactElement {
    const manifest = findManifest(manifests, locale);
    const language = t(`settings.languages.${locale}`);
    if (!manifest) {
      return (
        <Card key={locale} style={styles.missing}>
          <AppText color="textSecondary">{language}</AppText>
          <AppText variant="secondary" color="textSecondary">
            {t(`reader.translations.missing.${locale}`)}
          </AppText>
        </Card>
      );
    }
    const { name, attribution } = manifest.translation;
    return (
      <RowCard key={locale}>
        <ListRow
          title={name}
          subtitle={attribution ? `${language} · ${attribution}` : language}
          leading={<IconTile icon="book" size={40} />}
          isSelected={manifest === currentManifest}
          onPress={() => selectLocale(locale)}
        />
        <DownloadControl manifest={manifest} />
      </RowCard>
    );
  }

  return (
    <View style={styles.cards}>
      {LOCALES.map(renderCard)}
      {manifests.length > 0 && <Caption>{t('reader.download.explanation')}</Caption>}
    </View>
  );
}

/** Switches between the imported translations, and manages their downloads. */
export function TranslationSheet({
  isOpen,
  ...contentProps
}: TranslationSheetProps & { isOpen: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet isOpen={isOpen} title={t('reader.translations.title')} onClose={contentProps.onClose}>
      <TranslationCards {...contentProps} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  cards: { gap: SPACING.md, paddingTop: SPACING.xs },
  missing: { gap: SPACING.xs },
});
