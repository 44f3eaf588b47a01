import dayjs from 'dayjs';

import { formatDate } from './dates';

/** Inclusive `YYYY-MM-DD` days in the organization's time zone. A missing end is open. */
export interface Period {
  from?: string;
  to?: string;
}

export const PRESET_LABELS = {
  today: 'Today',
  last7Days: 'Last 7 days',
  last30Days: 'Last 30 days',
  thisMonth: 'This month',
  lastMonth: 'Last month',
  thisYear: 'This year',
  last12Months: 'Last 12 months',
  allTime: 'All time',
} as const;

export type PeriodPreset = keyof typeof PRESET_LABELS;

export const PERIOD_PRESETS = Object.keys(PRESET_LABELS) as PeriodPreset[];

export function getPresetPeriod(
  preset: Exclude<PeriodPreset, 'allTime'>,
  today: string,
): Required<Period>;
export function getPresetPeriod(preset: PeriodPreset, today: string): Period;
export function getPresetPeriod(preset: PeriodPreset, today: string): Period {
  if (preset === 'allTime') return { from: undefined, to: undefined };

  const day = dayjs(today);
  const previousMonth = day.subtract(1, 'month');
  const firstDays = {
    today: day,
    last7Days: day.subtract(6, 'day'),
    last30Days: day.subtract(29, 'day'),
    thisMonth: day.startOf('month'),
    lastMonth: previousMonth.startOf('month'),
    thisYear: day.startOf('year'),
    last12Months: day.subtract(11, 'month').startOf('month'),
  };
  const lastDay = preset === 'lastMonth' ? previousMonth.endOf('month') : day;
  return { from: firstDays[preset].format('YYYY-MM-DD'), to: lastDay.format('YYYY-MM-DD') };
}

export function isValidDate(text: string): boolean {
  return /^\d{4}-/.test(text) && dayjs(text).format('YYYY-MM-DD') === text;
}

/** Names the period by its preset if it equals one, otherwise by its dates. */
export function describePeriod(period: Period, today: string): string {
  const preset = PERIOD_PRESETS.find((candidate) => {
    const { from, to } = getPresetPeriod(candidate, today);
    return from === period.from && to === period.to;
  });
  return preset ? PRESET_LABELS[preset] : formatPeriod(period);
}

export function formatPeriod(period: Period): string {
  // A period from the URL may hold any text.
  const [from, to] = [period.from, period.to].map((date) =>
    date && isValidDate(date) ? formatDate(date) : date,
  );
  if (from && to) return from === to ? from : `${from} – ${to}`;
  if (from) return `Since ${from}`;
  return to ? `Until ${to}` : PRESET_LABELS.allTime;
}
