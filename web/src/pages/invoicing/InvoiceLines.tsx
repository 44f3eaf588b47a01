import { Group, Table } from '@mantine/core';

import type { Schemas } from '../../api/client';
import { StatusBadge } from '../../components/StatusBadge';
import { formatQuantity, TASK_LABELS } from '../../format/labels';
import { formatCount, formatNumber } from '../../format/numbers';
import classes from './invoicing.module.css';

interface Line {
  name: string;
  sku?: string | null;
  reportCount?: number;
  /** Without its sign. */
  quantityText: string;
  isReversal: boolean;
}

export function InvoiceLines({ statement }: { statement: Schemas['Statement'] }) {
  const goods = statement.goods.map((line) => ({
    ...line,
    quantityText: formatQuantity(Math.abs(line.quantity), line.unit),
    isReversal: line.quantity < 0,
  }));
  const services = statement.services.map(({ taskType, quantity }) => ({
    name: TASK_LABELS[taskType],
    quantityText: formatCount(Math.abs(quantity), 'visit'),
    isReversal: quantity < 0,
  }));

  return (
    <>
      {goods.length > 0 && <LineTable title="Filled goods" lines={goods} hasArticleColumns />}
      <LineTable title="Services" lines={services} />
    </>
  );
}

interface LineTableProps {
  title: string;
  lines: Line[];
  hasArticleColumns?: boolean;
}

function LineTable({ title, lines, hasArticleColumns }: LineTableProps) {
  return (
    <Table
      aria-label={title}
      className={classes.lines}
      layout="fixed"
      verticalSpacing={9}
      tabularNums
    >
      <Table.Thead>
        <Table.Tr>
          <Table.Th>{title}</Table.Th>
          {hasArticleColumns && (
            <>
              <Table.Th w="22%">SKU</Table.Th>
              <Table.Th w={72} ta="right">
                Reports
              </Table.Th>
            </>
          )}
          <Table.Th w={136} ta="right">
            Quantity
          </Table.Th>
        </Table.Tr>
      </Table.Thead>
      <Table.Tbody>
        {lines.map(({ name, sku, reportCount = 0, quantityText, isReversal }, index) => (
          <Table.Tr key={index}>
            <Table.Td>
              <Group gap="2px 8px" fw={500}>
                {name}
                {isReversal && <StatusBadge tone="danger">Reversal</StatusBadge>}
              </Group>
            </Table.Td>
            {hasArticleColumns && (
              <>
                <Table.Td c="dimmed">{sku ?? '–'}</Table.Td>
                <Table.Td c="dimmed" ta="right">
                  {formatNumber(reportCount)}
                </Table.Td>
              </>
            )}
            <Table.Td ta="right" fw={600} c={isReversal ? 'var(--color-danger)' : undefined}>
              {isReversal && '−'}
              {quantityText}
            </Table.Td>
          </Table.Tr>
        ))}
      </Table.Tbody>
    </Table>
  );
}
