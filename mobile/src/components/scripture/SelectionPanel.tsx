import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { formatPassageRef, toPassageRef } from '@streamside/domain/scripture/passage';
import type { PassageEntry } from '@streamside/domain/scripture/passageEntries';
import { formatQuote } from '@streamside/domain/scripture/verseQuotes';
import { formatSelection, type VerseSelection } from '@streamside/domain/scripture/verseSelection';
import { isOverlapping } from '@streamside/domain/search/passageMatch';

import type { IconName } from '@/constants/icons';
import { RADIUS, SCREEN_GUTTER, SIZE, SPACING } from '@/constants/layout';
import { useSession } from '@/hooks/core/appContexts';
import { createThemedStyles } from '@/hooks/core/createThemedStyles';
import { copyText } from '@/hooks/core/menuActions';
import { useAction } from '@/hooks/core/useAction';
import { useAppNavigation } from '@/hooks/core/useAppNavigation';
import { useLocale } from '@/hooks/core/useLocale';

import { HighlightPicker } from './HighlightPicker';
import { PassageEntryRow } from './PassageEntryRow';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

/** Two rows and the top of a third, which shows that the list scrolls. */
const MAX_ENTRIES_HEIGHT = 124;

interface SelectionPanelProps {
  selection: VerseSelection;
  /** The user's entries on the whole chapter. */
  entries: PassageEntry[];
  onClose(): void;
}

function PanelAction({
  icon,
  label,
  onPress,
}: {
  icon: IconName;
  label: string;
  onPress(): void;
}): ReactElement {
  const styles = useStyles();
  return (
    <Touchable onPress={() => onPress()} style={styles.action}>
      <Icon name={icon} />
      <AppText variant="caption" weight="semibold" isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

export function SelectionPanel({ selection, entries, onClose }: SelectionPanelProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const navigation = useAppNavigation();
  const { shareSheet } = useSession().dependencies;
  const shareAction = useAction(() => shareSheet.shareText(formatSelection(selection)), {
    worksOffline: true,
  });
  const passageRef = toPassageRef(selection.passage);
  const reference = formatPassageRef(passageRef, useLocale());
  const coveringEntries = entries.filter(({ passage }) =>
    isOverlapping(passage, selection.passage),
  );

  function openComposer(): void {
    const quotation = selection.verses.map(formatQuote).join('\n');
    navigation.navigate('MeditationComposer', {
      passageRef,
      passageLocale: selection.translation.locale,
      quotation,
    });
    onClose();
  }

  function copySelection(): void {
    void copyText(formatSelection(selection));
    onClose();
  }

  return (
    // It extends under the home indicator, into the screen's bottom padding.
    <View style={[styles.panel, { marginBottom: -bottom, paddingBottom: bottom + SPACING.xs }]}>
      <View style={styles.titleRow}>
        <Touchable
          aria-label={t('reader.clearSelection', { reference })}
          onPress={onClose}
          style={styles.title}
        >
          <AppText variant="label" style={styles.reference}>
            {reference}
          </AppText>
          <Icon name="close-circle" size={18} color="textSecondary" />
        </Touchable>
        <HighlightPicker selection={selection} onDone={onClose} />
      </View>
      {coveringEntries.length > 0 && (
        <ScrollView style={styles.entries} contentContainerStyle={styles.entryRows}>
          {coveringEntries.map((entry) => (
            <PassageEntryRow key={entry.id} entry={entry} />
          ))}
        </ScrollView>
      )}
      <View style={styles.actions}>
        <PanelAction
          icon="create-outline"
          label={t('scripture.today.meditate')}
          onPress={openComposer}
        />
        <PanelAction icon="copy-outline" label={t('common.copy')} onPress={copySelection} />
        <PanelAction icon="share-outline" label={t('reader.share')} onPress={shareAction.run} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: {
    gap: 6,
    paddingHorizontal: SCREEN_GUTTER,
    paddingTop: 10,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surfaceRaised,
    boxShadow: `0 -4px 20px -10px ${colors.backdrop}`,
  },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  title: {
    minHeight: SIZE.touchTarget,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
  reference: { flexShrink: 1 },
  entries: { flexGrow: 0, maxHeight: MAX_ENTRIES_HEIGHT },
  entryRows: { gap: 6 },
  actions: { flexDirection: 'row' },
  action: {
    flex: 1,
    minHeight: SIZE.button,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
}));
