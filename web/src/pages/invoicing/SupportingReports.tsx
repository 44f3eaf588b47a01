import { DocumentText } from 'iconsax-reactjs';
import { useState } from 'react';

import type { Schemas } from '../../api/client';
import { DataTable } from '../../components/DataTable';
import { StatusBadge } from '../../components/StatusBadge';
import { TwoLineCell } from '../../components/TwoLineCell';
import { TASK_LABELS } from '../../format/labels';
import { useDateFormat } from '../../format/useDateFormat';
import type { Tone } from '../../theme/theme';

const PAGE_SIZE = 25;

const ENTRY_BADGES: Record<Schemas['EntryKind'], { tone: Tone; label: string }> = {
  charge: { tone: 'neutral', label: 'Charge' },
  late: { tone: 'warning', label: 'Synced late' },
  correction: { tone: 'info', label: 'Correction' },
  reversal: { tone: 'danger', label: 'Reversal' },
};

export function SupportingReports({ reports }: { reports: Schemas['SupportingReport'][] }) {
  const { formatShortDateTime } = useDateFormat();
  const [page, setPage] = useState(1);
  const endIndex = page * PAGE_SIZE;

  return (
    <DataTable
      label="Supporting reports"
      rows={reports.slice(endIndex - PAGE_SIZE, endIndex)}
      columns={[
        {
          header: 'Serviced',
          width: 168,
          render: ({ serviceAt, technicianName }) => (
            <TwoLineCell title={formatShortDateTime(serviceAt)} detail={technicianName} />
          ),
        },
        {
          header: 'Machine',
          render: ({ locationLabel, machineCode }) => (
            <TwoLineCell title={locationLabel} detail={machineCode} />
          ),
        },
        {
          header: 'Tasks',
          isSecondary: true,
          render: ({ taskTypes }) => taskTypes.map((type) => TASK_LABELS[type]).join(', '),
        },
        {
          header: 'Entry',
          align: 'right',
          render: ({ kind }) => (
            <StatusBadge tone={ENTRY_BADGES[kind].tone}>{ENTRY_BADGES[kind].label}</StatusBadge>
          ),
        },
      ]}
      getRowKey={({ id }) => id}
      getRowPath={({ id }) => `/reports/${id}`}
      paging={{
        page: { page, pageSize: PAGE_SIZE, hasMore: endIndex < reports.length },
        totalCount: reports.length,
        onChange: setPage,
      }}
      empty={{ icon: DocumentText, title: 'No more reports', description: 'Go back one page.' }}
    />
  );
}
