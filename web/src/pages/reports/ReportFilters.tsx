import { Button } from '@mantine/core';
import { CloseCircle } from 'iconsax-reactjs';

import { ChoiceFilter } from '../../components/ChoiceFilter';
import { EntityFilter } from '../../components/EntityFilter';
import { PeriodPicker } from '../../components/PeriodPicker';
import { SearchInput } from '../../components/SearchInput';
import { TASK_LABELS } from '../../format/labels';
import { useUrlParams } from '../../hooks/useUrlParams';
import { type ReportFilter, toUrlParams } from './reportFilter';

const ENTITY_FILTERS = [
  { name: 'customerId', entity: 'customers', label: 'Customer' },
  { name: 'machineId', entity: 'machines', label: 'Machine' },
  { name: 'technicianId', entity: 'technicians', label: 'Technician' },
  { name: 'articleId', entity: 'articles', label: 'Article' },
] as const;

// Insights and Invoicing set these. Here they can only be removed.
const LINKED_FILTERS = [
  { name: 'latestOnly', label: 'Without corrected reports' },
  { name: 'invoiceBatchId', label: 'One invoice batch' },
] as const;

export function ReportFilters({ filter }: { filter: ReportFilter }) {
  const [, updateParams] = useUrlParams();

  return (
    <>
      <SearchInput
        placeholder="Search code, location, customer or batch"
        value={filter.text}
        onChange={(text) => updateParams({ text })}
      />
      <PeriodPicker
        value={{ from: filter.from ?? undefined, to: filter.to ?? undefined }}
        onChange={(period) => updateParams(toUrlParams(period))}
      />
      {ENTITY_FILTERS.map(({ name, entity, label }) => (
        <EntityFilter
          key={name}
          entity={entity}
          label={label}
          value={filter[name] ?? undefined}
          onChange={(id) => updateParams({ [name]: id })}
        />
      ))}
      <ChoiceFilter
        label="Task"
        allLabel="All tasks"
        labels={TASK_LABELS}
        value={filter.task ?? undefined}
        onChange={(task) => updateParams({ task })}
      />
      {LINKED_FILTERS.filter(({ name }) => filter[name]).map(({ name, label }) => (
        <Button
          key={name}
          variant="light"
          aria-label={`Remove filter: ${label}`}
          rightSection={<CloseCircle size={16} aria-hidden />}
          onClick={() => updateParams({ [name]: undefined })}
        >
          {label}
        </Button>
      ))}
    </>
  );
}
