import { Text } from '@mantine/core';
import {
  Box,
  BoxAdd,
  BoxRemove,
  Broom,
  type Icon,
  More,
  SearchStatus,
  Setting2,
  Shop,
} from 'iconsax-reactjs';

import type { Schemas } from '../../api/client';
import { Card } from '../../components/Card';
import { type Column, DataTable } from '../../components/DataTable';
import { IconRow } from '../../components/IconRow';
import { TwoLineCell } from '../../components/TwoLineCell';
import { formatDate } from '../../format/dates';
import { formatQuantity, TASK_LABELS } from '../../format/labels';
import classes from './reportDetail.module.css';

const TASK_ICONS: Record<Schemas['TaskType'], Icon> = {
  cleaning: Broom,
  installation: Shop,
  refill: BoxAdd,
  repair: Setting2,
  inspection: SearchStatus,
  removal: BoxRemove,
  other: More,
};

const RESTOCK_COLUMNS: Column<Schemas['RestockLineContent']>[] = [
  {
    header: 'Article',
    render: (line) => <TwoLineCell title={line.articleName} detail={line.sku} />,
  },
  { header: 'Batch', render: (line) => line.batch ?? '–' },
  { header: 'Expiry', width: 116, render: (line) => (line.expiry ? formatDate(line.expiry) : '–') },
  {
    header: 'Quantity',
    align: 'right',
    width: 116,
    render: (line) => <b>{formatQuantity(line.quantity, line.unit)}</b>,
  },
];

export function TasksCard({ content }: { content: Schemas['ReportContent'] }) {
  return (
    <Card title="Tasks">
      <div className={classes.tasks}>
        {content.tasks.map(({ id, type, note }) => (
          <IconRow key={id} icon={TASK_ICONS[type]} title={TASK_LABELS[type]} description={note} />
        ))}
      </div>
    </Card>
  );
}

export function RestockCard({ content }: { content: Schemas['ReportContent'] }) {
  return (
    <Card title="Restock">
      <DataTable
        label="Restock lines"
        columns={RESTOCK_COLUMNS}
        rows={content.restockLines}
        getRowKey={(line) => line.id}
        empty={{ icon: Box, title: 'Nothing restocked', description: 'This visit had no refill.' }}
      />
    </Card>
  );
}

export function NotesCard({ notes }: { notes: string }) {
  return (
    <Card title="Notes">
      <Text className={classes.notes}>{notes}</Text>
    </Card>
  );
}
