import { Button, Group, Popover, Stack } from '@mantine/core';
import { DatePicker, type DatesRangeValue } from '@mantine/dates';
import { useState } from 'react';

import {
  describePeriod,
  getPresetPeriod,
  isValidDate,
  type Period,
  PERIOD_PRESETS,
  type PeriodPreset,
  PRESET_LABELS,
} from '../format/periods';
import { useDateFormat } from '../format/useDateFormat';
import { FilterButton } from './FilterButton';

interface PeriodPickerProps {
  value: Period;
  onChange: (period: Period) => void;
  presets?: PeriodPreset[];
}

export function PeriodPicker({ value, onChange, presets = PERIOD_PRESETS }: PeriodPickerProps) {
  const { today } = useDateFormat();
  // The range shown in the calendar; null while the dropdown is closed.
  const [range, setRange] = useState<DatesRangeValue<string> | null>(null);
  const label = describePeriod(value, today);

  function selectPeriod(period: Period) {
    setRange(null);
    onChange(period);
  }

  return (
    <Popover opened={range !== null} onDismiss={() => setRange(null)} trapFocus returnFocus>
      <Popover.Target>
        <FilterButton
          aria-label={`Period: ${label}`}
          onClick={() => setRange(range ? null : toRange(value))}
        >
          {label}
        </FilterButton>
      </Popover.Target>
      <Popover.Dropdown>
        <Group align="flex-start" wrap="nowrap">
          <Stack gap={2}>
            {presets.map((preset) => (
              <Button
                key={preset}
                h={34}
                justify="flex-start"
                variant={PRESET_LABELS[preset] === label ? 'light' : 'subtle'}
                color={PRESET_LABELS[preset] === label ? 'accent' : 'neutral'}
                onClick={() => selectPeriod(getPresetPeriod(preset, today))}
              >
                {PRESET_LABELS[preset]}
              </Button>
            ))}
          </Stack>
          <DatePicker
            type="range"
            allowSingleDateInRange
            weekendDays={[]}
            ariaLabels={{ previousMonth: 'Previous month', nextMonth: 'Next month' }}
            defaultDate={range?.[1] ?? today}
            value={range ?? toRange(value)}
            onChange={([from, to]) =>
              from && to ? selectPeriod({ from, to }) : setRange([from, to])
            }
          />
        </Group>
      </Popover.Dropdown>
    </Popover>
  );
}

function toRange({ from = '', to = '' }: Period): DatesRangeValue<string> {
  return isValidDate(from) && isValidDate(to) ? [from, to] : [null, null];
}
