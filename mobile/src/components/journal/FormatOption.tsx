import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ExportFormat } from '@streamside/domain/journal/journalExport';

import type { IconName } from '@/constants/icons';
import { RADIUS, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/core/createThemedStyles';

import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { Touchable } from '../ui/Touchable';

const FORMAT_ICONS: Record<ExportFormat, IconName> = {
  pdf: 'print',
  markdown: 'document-text',
  json: 'code-slash',
  zip: 'images',
};

interface FormatOptionProps {
  format: ExportFormat;
  isSelected: boolean;
  isDisabled: boolean;
  onSelect(format: ExportFormat): void;
}

export function FormatOption({
  format,
  isSelected,
  isDisabled,
  onSelect,
}: FormatOptionProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onSelect(format)}
      style={[styles.option, isSelected && styles.selected]}
    >
      <IconTile icon={FORMAT_ICONS[format]} />
      <View style={styles.texts}>
        <AppText variant="label">{t(`journal.export.formats.${format}`)}</AppText>
        <AppText variant="secondary" color="textSecondary">
          {t(`journal.export.formatHints.${format}`)}
        </AppText>
      </View>
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        size={24}
        color={isSelected ? 'accent' : 'textSecondary'}
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADIUS.card,
    borderWidth: 1.5,
    borderColor: colors.border,
  },
  selected: { borderColor: colors.accent },
  texts: { flex: 1, gap: 2 },
}));
