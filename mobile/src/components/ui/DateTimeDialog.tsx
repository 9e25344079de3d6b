import DateTimePicker from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { toLocalDate } from '@streamside/domain/dates/localDate';
import { createZonedTimeParser, formatZonedTime } from '@streamside/domain/notifications/zonedTime';

import { useTheme } from '@/hooks/core/appContexts';
import { useLocale } from '@/hooks/core/useLocale';
import { getDeviceTimezone } from '@/platform/deviceLocale';

import { Button } from './Button';
import { Sheet } from './Sheet';

export interface DateTimeDialogProps {
  isOpen: boolean;
  mode: 'date' | 'time';
  title: string;
  value: Date;
  onChange(value: Date): void;
  onClose(): void;
}

type AndroidDialogProps = Omit<DateTimeDialogProps, 'isOpen' | 'title'>;

// The native picker works in the device's current zone, and `Date` in the zone that the app started
// in. These two convert between them, and keep the wall clock.

function toPickerDate(date: Date): Date {
  const parseZonedTime = createZonedTimeParser(getDeviceTimezone());
  return new Date(parseZonedTime(toLocalDate(date), lightFormat(date, 'HH:mm')));
}

function fromPickerDate(date: Date): Date {
  return parseISO(formatZonedTime(date.getTime(), getDeviceTimezone()));
}

/** The library resets its open dialog whenever `value` or a callback changes, so none of them does. */
function AndroidDialog({ mode, value, onChange, onClose }: AndroidDialogProps): ReactElement {
  const [initialValue] = useState(() => toPickerDate(value));
  const callbacksRef = useRef({ onChange, onClose });
  useEffect(() => {
    callbacksRef.current = { onChange, onClose };
  });

  const handleDismiss = useCallback(() => callbacksRef.current.onClose(), []);
  const handleValueChange = useCallback((_event: unknown, date: Date) => {
    callbacksRef.current.onClose();
    callbacksRef.current.onChange(fromPickerDate(date));
  }, []);

  return (
    <DateTimePicker
      mode={mode}
      value={initialValue}
      onValueChange={handleValueChange}
      onDismiss={handleDismiss}
    />
  );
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
  // A closed dialog renders with its screen, and the conversion creates an Intl formatter.
  const pickerDate = isOpen ? toPickerDate(value) : value;

  if (Platform.OS === 'android') {
    if (!isOpen) return null;
    return <AndroidDialog mode={mode} value={value} onChange={onChange} onClose={onClose} />;
  }
  return (
    <Sheet isOpen={isOpen} title={title} onClose={onClose}>
      <DateTimePicker
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={pickerDate}
        locale={locale}
        accentColor={colors.accent}
        themeVariant={colorScheme}
        onValueChange={(_event, date) => onChange(fromPickerDate(date))}
        style={styles.picker}
      />
      <Button label={t('common.done')} onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
