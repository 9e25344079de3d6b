import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { useTheme } from '@/hooks/core/appContexts';
import { useLocale } from '@/hooks/core/useLocale';

import { Button } from './Button';
import { Sheet } from './Sheet';

interface DateTimeDialogProps {
  isOpen: boolean;
  mode: 'date' | 'time';
  title: string;
  value: Date;
  onChange(value: Date): void;
  onClose(): void;
}

/** The system's picker: Android's own dialog, or iOS's control in a sheet. */
export function DateTimeDialog({
  isOpen,
  mode,
  title,
  value,
  onChange,
  onClose,
}: DateTimeDialogProps): ReactElement | null {
  const { t } = useTranslation();
  const { colors, colorScheme } = useTheme();
  const locale = useLocale();

  function handleAndroidChange(_event: unknown, date: Date): void {
    onClose();
    onChange(date);
  }

  if (Platform.OS === 'android') {
    if (!isOpen) return null;
    return (
      <DateTimePicker
        mode={mode}
        value={value}
        onValueChange={handleAndroidChange}
        onDismiss={onClose}
      />
    );
  }
  return (
    <Sheet isOpen={isOpen} title={title} onClose={onClose}>
      <DateTimePicker
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={value}
        locale={locale}
        accentColor={colors.accent}
        themeVariant={colorScheme}
        onValueChange={(_event, date) => onChange(date)}
        style={styles.picker}
      />
      <Button label={t('common.done')} onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
