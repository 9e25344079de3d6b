import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { TranslationManifest } from '@streamside/domain/scripture/translationManifest';

import { RADIUS, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/core/createThemedStyles';
import { describeError } from '@/hooks/core/describeError';
import { useIsOnline } from '@/hooks/core/useIsOnline';
import { useDownload } from '@/hooks/scripture/useDownload';

import { AppText, Caption } from '../ui/AppText';
import { Button } from '../ui/Button';

function formatMegabytes(byteCount: number): string {
  return (Math.ceil(byteCount / 100_000) / 10).toFixed(1);
}

/** A translation's download: its size, its progress, and the actions that its state allows. */
export function DownloadControl({ manifest }: { manifest: TranslationManifest }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const download = useDownload(manifest);
  const { status, storedByteCount, totalByteCount } = download;
  const { name } = manifest.translation;
  const sizes = {
    size: formatMegabytes(totalByteCount),
    storedSize: formatMegabytes(storedByteCount),
  };
  const percent = Math.floor((100 * storedByteCount) / totalByteCount);
  const isUnfinished = status === 'downloading' || status === 'stopped';

  function describeStopReason(): string | null {
    if (status === 'absent' && !isOnline) return t('reader.download.needsConnection');
    if (status !== 'stopped') return null;
    return isOnline ? describeError(download.error) : t('reader.download.continuesOnline');
  }
  const stopReason = describeStopReason();

  return (
    <View style={styles.control}>
      <View style={styles.row}>
        <AppText variant="secondary" color="textSecondary" style={styles.status}>
          {t(`reader.download.statuses.${status}`, sizes)}
        </AppText>
        {status === 'absent' && (
          <Button
            label={t('reader.download.start')}
            accessibilityLabel={t('reader.download.startNamed', { name })}
            icon="download-outline"
            size="small"
            isDisabled={!isOnline}
            onPress={download.startDownload}
          />
        )}
        {status === 'stopped' && isOnline && (
          <Button
            label={t('reader.download.resume')}
            size="small"
            onPress={download.resumeDownload}
          />
        )}
        {status !== 'absent' && (
          <Button
            label={t(isUnfinished ? 'common.cancel' : 'reader.download.remove')}
            variant="outline"
            size="small"
            onPress={download.removeDownload}
          />
        )}
      </View>
      {isUnfinished && (
        <View
          accessible
          role="progressbar"
          aria-label={t('reader.download.startNamed', { name })}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          style={styles.track}
        >
          <View style={[styles.fill, { width: `${percent}%` }]} />
        </View>
      )}
      {stopReason && <Caption>{stopReason}</Caption>}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  control: { gap: SPACING.sm, paddingVertical: SPACING.md },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  status: { flexGrow: 1, flexShrink: 1 },
  track: {
    height: 6,
    borderRadius: RADIUS.pill,
    overflow: 'hidden',
    backgroundColor: colors.border,
  },
  fill: { height: '100%', backgroundColor: colors.accent },
}));
