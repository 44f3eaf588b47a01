import { afterEach, expect, it, vi } from 'vitest';

import { createDateFormat, formatDate } from './dates';

const berlin = createDateFormat('Europe/Berlin');

afterEach(() => vi.useRealTimers());

it('shows an instant on the day of the time zone across a month end', () => {
  expect(berlin.formatDateTime('2026-11-30T23:30:00.000Z')).toBe('Dec 1, 2026, 00:30');
});

it('applies daylight saving time', () => {
  expect(berlin.formatDateTime('2026-03-29T01:30:00.000Z')).toBe('Mar 29, 2026, 03:30');
});

it('takes today from the time zone', () => {
  vi.setSystemTime('2026-12-31T23:30:00.000Z');

  expect(berlin.today).toBe('2027-01-01');
});

it('omits only the current year from a short time', () => {
  vi.setSystemTime('2027-01-10T12:00:00.000Z');

  const instants = ['2027-01-09T08:00:00.000Z', '2026-01-09T08:00:00.000Z'];

  expect(instants.map(berlin.formatShortDateTime)).toEqual(['Jan 9, 09:00', 'Jan 9, 2026, 09:00']);
});

it('does not shift a plain date', () => {
  expect(formatDate('2027-03-01')).toBe('Mar 1, 2027');
});
