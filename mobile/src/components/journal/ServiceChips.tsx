import { isThisYear } from 'date-fns/isThisYear';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { parseLocalDate, toLocalDate } from '@streamside/domain/dates/localDate';
import { SERVICE_TYPES } from '@streamside/domain/journal/sermonNote';

import { SPACING } from '@/constants/layout';
import { formatDate } from '@/i18n/dateText';
import type { NoteEditor } from '@/stores/journal/noteEditorStore';
import { showMenu } from '@/stores/overlayStore';

import { Chip } from '../ui/Chip';
import { DateTimeDialog } from '../ui/DateTimeDialog';

/** The date and the type of the service. */
export function ServiceChips({ editor }: { editor: NoteEditor }): ReactElement {
  const { t } = useTranslation();
  const date = parseLocalDate(useStore(editor.content, (content) => content.serviceDate));
  const selectedType = useStore(editor.content, (content) => content.serviceType);
  const [isDateDialogOpen, setIsDateDialogOpen] = useState(false);

  function openTypeMenu(): void {
    showMenu({
      title: t('notes.editor.serviceType'),
      actions: SERVICE_TYPES.map((serviceType) => ({
        label: t(`notes.serviceTypes.${serviceType}`),
        isSelected: serviceType === selectedType,
        onPress: () => editor.updateContent({ serviceType }),
      })),
    });
  }

  return (
    <View style={styles.row}>
      <Chip
        label={formatDate(date, isThisYear(date) ? 'weekdayMonthDay' : 'fullDate')}
        icon="calendar-outline"
        trailingIcon="chevron-down"
        onPress={() => setIsDateDialogOpen(true)}
      />
      <Chip
        label={t(`notes.serviceTypes.${selectedType}`)}
        trailingIcon="chevron-down"
        onPress={openTypeMenu}
      />
      <DateTimeDialog
        isOpen={isDateDialogOpen}
        mode="date"
        title={t('notes.editor.serviceDate')}
        value={date}
        onChange={(nextDate) => editor.updateContent({ serviceDate: toLocalDate(nextDate) })}
        onClose={() => setIsDateDialogOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm + 2 },
});
