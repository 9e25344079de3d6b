import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RADIUS, SPACING } from '@/constants/layout';
import { useDisplayMenus } from '@/hooks/accounts/useDisplayMenus';
import { useSession } from '@/hooks/core/appContexts';
import { createThemedStyles } from '@/hooks/core/createThemedStyles';
import { useAppNavigation } from '@/hooks/core/useAppNavigation';
import { useFittedTextStyle } from '@/hooks/core/useTextScale';
import type { Reader } from '@/hooks/scripture/useReader';
import { formatChapterReference } from '@/i18n/referenceText';
import { showMenu } from '@/stores/overlayStore';

import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { StackHeader } from '../ui/StackHeader';
import { Touchable } from '../ui/Touchable';

interface ReaderHeaderProps {
  reader: Reader;
  onOpenChapters(): void;
  onOpenTranslations(): void;
}

export function ReaderHeader({
  reader,
  onOpenChapters,
  onOpenTranslations,
}: ReaderHeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { showTextSizeMenu } = useDisplayMenus(useSession().settings.updateFields);
  const fittedStyle = useFittedTextStyle('label', 0.05);
  const reference = formatChapterReference(reader.position);

  function showReaderMenu(): void {
    showMenu({
      actions: [
        {
          label: t('reader.highlights.title'),
          icon: 'color-wand-outline',
          onPress: () => navigation.navigate('Highlights'),
        },
        {
          label: t('reader.translations.menuLabel'),
          icon: 'language-outline',
          onPress: onOpenTranslations,
        },
        { label: t('settings.textSize'), icon: 'text-outline', onPress: showTextSizeMenu },
      ],
    });
  }

  return (
    <StackHeader
      subtitle={
        <Touchable
          aria-label={t('reader.changeChapter', { reference })}
          hitSlop={SPACING.xs}
          onPress={onOpenChapters}
          style={styles.chapterButton}
        >
          <AppText
            variant="label"
            numberOfLines={1}
            adjustsFontSizeToFit
            minimumFontScale={0.7}
            style={[styles.reference, fittedStyle]}
          >
            {reference}
          </AppText>
          <Icon name="chevron-down" size={16} />
        </Touchable>
      }
      trailing={
        <>
          <IconButton
            icon="search"
            label={t('reader.search.title')}
            onPress={() => navigation.navigate('ScriptureSearch', { locale: reader.locale })}
          />
          <IconButton
            icon="ellipsis-horizontal"
            label={t('common.more')}
            onPress={showReaderMenu}
          />
        </>
      }
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chapterButton: {
    maxWidth: '100%',
    minHeight: 38,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md + 2,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
  },
  reference: { flexShrink: 1 },
}));
