import { format } from 'date-fns';
import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useServices } from '../services/ServicesContext';
import type { FieldProps } from './Field';
import { formatDate } from './format';
import { IconButton } from './IconButton';
import { CalendarIcon, CloseCircleIcon } from './icons';
import { PickerField } from './PickerField';

interface Props extends Pick<FieldProps, 'label'> {
  /** A plain date, `YYYY-MM-DD`. */
  value: string | null;
  onChange: (value: string | null) => void;
}

export function DateField({ label, value, onChange }: Props) {
  const { DatePicker, getCurrentTime } = useServices();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <View>
      <View style={styles.row}>
        <View style={styles.field}>
          <PickerField
            label={label}
            icon={CalendarIcon}
            value={value && formatDate(value)}
            placeholder="Choose a date"
            onPress={() => {
              Keyboard.dismiss();
              setIsPickerOpen(true);
            }}
          />
        </View>
        {!!value && (
          <View style={styles.clearButton}>
            <IconButton
              variant="plain"
              icon={CloseCircleIcon}
              accessibilityLabel={`Clear ${label.toLowerCase()}`}
              onPress={() => onChange(null)}
            />
          </View>
        )}
      </View>
      {isPickerOpen && (
        <DatePicker
          title={label}
          initialDate={value ?? format(getCurrentTime(), 'yyyy-MM-dd')}
          onPick={(date) => {
            setIsPickerOpen(false);
            onChange(date);
          }}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end' },
  field: { flex: 1 },
  clearButton: { marginBottom: 4, marginLeft: 4 },
});
