import { SegmentedControl } from '@mantine/core';
import { Box } from 'iconsax-reactjs';
import { useState } from 'react';

import { api } from '../../api/client';
import { TextCell } from '../../components/TextCell';
import { TwoLineCell } from '../../components/TwoLineCell';
import { formatQuantity } from '../../format/labels';
import { BarList } from './BarList';
import { ChartCard, type ChartProps, getTopRows, NO_VISITS } from './ChartCard';
import { InsightTable } from './InsightTable';
import { useInsightFilter } from './useInsightFilter';
import { useInsightRequest } from './useInsightRequest';

const UNIT_OPTIONS = [
  { value: 'piece', label: 'Pieces' },
  { value: 'box', label: 'Boxes' },
  { value: 'kg', label: 'kg' },
];

/** It shows one unit at a time, because bars of different units cannot be compared. */
export function RestockChart(props: ChartProps) {
  const { getDrillDownPath } = useInsightFilter();
  const query = api.useQuery('get', '/api/office/insights/articles', ...useInsightRequest());
  const [chosenUnit, setChosenUnit] = useState<string>();
  const totals = query.data ?? [];
  const options = UNIT_OPTIONS.filter(({ value }) => totals.some(({ unit }) => unit === value));
  const shownUnit = (options.find(({ value }) => value === chosenUnit) ?? options[0])?.value;
  const unitTotals = totals.filter(({ unit }) => unit === shownUnit);
  const bars = getTopRows(unitTotals, props).map(({ articleId, name, sku, unit, quantity }) => ({
    key: articleId,
    label: name,
    detail: sku,
    valueText: formatQuantity(quantity, unit),
    segments: [{ value: quantity, color: 'accent.6' }],
    path: getDrillDownPath({ articleId }),
  }));

  return (
    <ChartCard
      {...props}
      description="Most restocked articles"
      query={query}
      isEmpty={bars.length === 0}
      empty={{ ...NO_VISITS, icon: Box, title: 'Nothing restocked in this period' }}
      controls={
        <SegmentedControl
          aria-label="Unit"
          size="xs"
          data={options}
          value={shownUnit}
          onChange={setChosenUnit}
        />
      }
    >
      <BarList bars={bars} />
    </ChartCard>
  );
}

export function RestockTable() {
  const { page, getDrillDownPath } = useInsightFilter();
  const query = api.useQuery('get', '/api/office/insights/restocks', ...useInsightRequest(page));

  return (
    <InsightTable
      label="Restocked per article and customer"
      query={query}
      columns={[
        { header: 'Article', render: ({ name, sku }) => <TwoLineCell title={name} detail={sku} /> },
        {
          header: 'Customer',
          render: ({ customerName }) => <TextCell text={customerName} />,
        },
        {
          header: 'Quantity',
          align: 'right',
          width: 120,
          render: ({ quantity, unit }) => <b>{formatQuantity(quantity, unit)}</b>,
        },
      ]}
      getRowKey={({ articleId, customerId, unit }) => `${articleId} ${customerId} ${unit}`}
      getRowPath={({ articleId, customerId }) => getDrillDownPath({ articleId, customerId })}
    />
  );
}
