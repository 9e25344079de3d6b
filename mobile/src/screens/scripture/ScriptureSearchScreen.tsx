import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { Translation } from '@streamside/domain/scripture/scriptureText';
import type { TranslationManifest } from '@streamside/domain/scripture/translationManifest';

import { DownloadControl } from '@/components/scripture/DownloadControl';
import { VerseResults } from '@/components/scripture/VerseResults';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { PendingState } from '@/components/ui/LoadStates';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { RowCard } from '@/components/ui/RowCard';
import { KeyboardScreen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { StackHeader } from '@/components/ui/StackHeader';
import { SCREEN_GUTTER, SPACING } from '@/constants/layout';
import { useIsDownloaded } from '@/hooks/scripture/useDownload';
import { useManifests } from '@/hooks/scripture/useManifests';
import type { ScreenProps } from '@/types/routes';

function SearchForm({ translation }: { translation: Translation }): ReactElement {
  const { t } = useTranslation();
  const [input, setInput] = useState('');
  return (
    <>
      <View style={styles.field}>
        <SearchField
          autoFocus
          placeholder={t('reader.search.placeholder')}
          value={input}
          onChangeText={setInput}
        />
      </View>
      <VerseResults translation={translation} input={input} />
    </>
  );
}

function DownloadOffer({ manifest }: { manifest: TranslationManifest }): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollView>
      <EmptyState title={t('reader.search.offerTitle')} message={t('reader.search.offerMessage')} />
      <View style={styles.field}>
        <RowCard>
          <ListRow
            title={manifest.translation.name}
            subtitle={manifest.translation.attribution}
            leading={<IconTile icon="book" size={40} />}
          />
          <DownloadControl manifest={manifest} />
        </RowCard>
      </View>
    </ScrollView>
  );
}

export function ScriptureSearchScreen({ route }: ScreenProps<'ScriptureSearch'>): ReactElement {
  const { t } = useTranslation();
  const { locale } = route.params;
  const { manifests, currentManifest, error, retry } = useManifests(locale);
  const isDownloaded = useIsDownloaded(currentManifest);

  function renderContent(): ReactElement {
    if (!manifests) return <PendingState error={error} onRetry={retry} />;
    if (!currentManifest) {
      return (
        <EmptyState
          icon="book-outline"
          title={t('reader.search.unavailableTitle')}
          message={t(`reader.translations.missing.${locale}`)}
        />
      );
    }
    return isDownloaded ? (
      <SearchForm translation={currentManifest.translation} />
    ) : (
      <DownloadOffer manifest={currentManifest} />
    );
  }

  return (
    <KeyboardScreen>
      <StackHeader title={t('reader.search.title')} />
      {!isDownloaded && <OfflineBanner />}
      {renderContent()}
    </KeyboardScreen>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: SCREEN_GUTTER, paddingBottom: SPACING.sm },
});
