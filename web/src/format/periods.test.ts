import { expect, it } from 'vitest';

import { describePeriod, getPresetPeriod } from './periods';

it('counts today as one of the last 30 days', () => {
  expect(getPresetPeriod('last30Days', '2027-01-30')).toEqual({
    from: '2027-01-01',
    to: '2027-01-30',
  });
});

it('ends last month on its last day', () => {
  expect(getPresetPeriod('lastMonth', '2028-03-31')).toEqual({
    from: '2028-02-01',
    to: '2028-02-29',
  });
});

it.each([
  [{}, 'All time'],
  [{ from: '2026-12-01', to: '2026-12-31' }, 'Last month'],
  [{ from: '2026-12-02', to: '2026-12-03' }, 'Dec 2, 2026 – Dec 3, 2026'],
  [{ from: '2026-12-02', to: '2026-12-02' }, 'Dec 2, 2026'],
  [{ to: '2026-12-02' }, 'Until Dec 2, 2026'],
  [{ from: '2026-02-30' }, 'Since 2026-02-30'],
])('describes %j as "%s"', (period, expectedText) => {
  expect(describePeriod(period, '2027-01-10')).toBe(expectedText);
});
