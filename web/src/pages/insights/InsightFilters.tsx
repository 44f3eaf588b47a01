import { EntityFilter } from '../../components/EntityFilter';
import { PeriodPicker } from '../../components/PeriodPicker';
import { useInsightFilter } from './useInsightFilter';

export function InsightFilters({ hasPeriod = true }: { hasPeriod?: boolean }) {
  const { filter, setFilter } = useInsightFilter();
  return (
    <>
      {hasPeriod && <PeriodPicker value={filter} onChange={setFilter} />}
      <EntityFilter
        entity="customers"
        label="Customer"
        value={filter.customerId}
        onChange={(customerId) => setFilter({ customerId })}
      />
    </>
  );
}
