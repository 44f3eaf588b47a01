import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format, parseISO } from 'date-fns';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { Button } from '../components/Button';
import { TickCircleIcon } from '../components/icons';
import { Sheet } from '../components/Sheet';
import type { DatePickerProps } from '../services/datePicker';
import { useIsDarkScheme, usePalette } from '../theme';

/** Uses the local calendar day, which `toISOString` would shift by the UTC offset. */
function toPlainDate(date: Date): string {
  return format(date, 'yyyy-MM-dd');
}

function AndroidDatePicker({ initialDate, onPick, onDismiss }: DatePickerProps) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value: parseISO(initialDate),
      onValueChange: (_event, date) => onPick(toPlainDate(date)),
      onDismiss,
      onError: onDismiss,
    }),
  );
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);
  return null;
}

function IosDatePicker({ title, initialDate, onPick, onDismiss }: DatePickerProps) {
  const [date, setDate] = useState(() => parseISO(initialDate));
  const accentColor = usePalette().tones.accent.foreground;
  const themeVariant = useIsDarkScheme() ? 'dark' : 'light';
  return (
    <Sheet title={title} onClose={onDismiss}>
      <DateTimePicker
        mode="date"
        display="inline"
        value={date}
        onValueChange={(_event, selectedDate) => setDate(selectedDate)}
        accentColor={accentColor}
        themeVariant={themeVariant}
        style={styles.calendar}
      />
      <Button
        label="Use this date"
        icon={TickCircleIcon}
        onPress={() => onPick(toPlainDate(date))}
      />
    </Sheet>
  );
}

export const DeviceDatePicker = Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker;

const styles = StyleSheet.create({ calendar: { alignSelf: 'center' } });
