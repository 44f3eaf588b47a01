import { expect, it } from 'vitest';

import { getReportsPath, parseReportFilter, type ReportFilter } from './reportFilter';

const TODAY = '2027-01-30';

it('defaults to the last 30 days', () => {
  expect(parseReportFilter({}, TODAY)).toEqual({ from: '2027-01-01', to: TODAY });
});

it('searches all time when no period was chosen', () => {
  expect(parseReportFilter({ text: 'L2291' }, TODAY)).toEqual({ text: 'L2291' });
});

it.each<ReportFilter>([
  {},
  { customerId: 'c1', latestOnly: true },
  { from: '2026-12-01', to: '2026-12-31', task: 'repair', text: 'Café & #1' },
])('restores %j from its path', (filter) => {
  const { searchParams } = new URL(getReportsPath(filter), 'https://example.com');

  expect(parseReportFilter(Object.fromEntries(searchParams), TODAY)).toEqual(filter);
});
