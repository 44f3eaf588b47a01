import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '../../src/components/Button';
import { useControlStyle } from '../../src/components/Field';
import { TickCircleIcon } from '../../src/components/icons';
import { Sheet } from '../../src/components/Sheet';
import type { DatePickerProps } from '../../src/services/datePicker';
import { FONT, useIsDarkScheme } from '../../src/theme';

export function BrowserDatePicker({ title, initialDate, onPick, onDismiss }: DatePickerProps) {
  const [date, setDate] = useState(initialDate);
  const controlStyle = useControlStyle(false);
  const colorScheme = useIsDarkScheme() ? 'dark' : 'light';
  return (
    <Sheet title={title} onClose={onDismiss}>
      <View style={controlStyle}>
        <input
          type="date"
          aria-label={`${title} picker`}
          max="9999-12-31"
          value={date}
          onChange={(event) => setDate(event.target.value)}
          style={{
            flex: 1,
            border: 0,
            background: 'none',
            font: `16px ${FONT.regular}`,
            colorScheme,
          }}
        />
      </View>
      <Button
        label="Use this date"
        icon={TickCircleIcon}
        isDisabled={date === ''}
        onPress={() => onPick(date)}
      />
    </Sheet>
  );
}
