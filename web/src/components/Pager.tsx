import { ActionIcon, Group, Text } from '@mantine/core';
import { ArrowLeft2, ArrowRight2 } from 'iconsax-reactjs';

import { formatNumber } from '../format/numbers';
import classes from './DataTable.module.css';

export interface Paging {
  /** The server's reply; undefined while loading. */
  page: { page: number; pageSize: number; hasMore: boolean } | undefined;
  totalCount?: number;
  onChange: (page: number) => void;
}

export function Pager({ page, totalCount, onChange, rowCount }: Paging & { rowCount: number }) {
  if (!page || (page.page === 1 && !page.hasMore)) return null;

  const offset = (page.page - 1) * page.pageSize;
  const range = `${formatNumber(offset + 1)}–${formatNumber(offset + rowCount)}`;
  const total = totalCount === undefined ? '' : ` of ${formatNumber(totalCount)}`;

  return (
    <Group component="nav" aria-label="Pages" className={classes.pager} gap="xs">
      <Text c="dimmed" size="sm" flex={1}>
        {rowCount > 0 && range + total}
      </Text>
      <ActionIcon
        variant="default"
        size={40}
        aria-label="Previous page"
        disabled={page.page === 1}
        onClick={() => onChange(rowCount > 0 ? page.page - 1 : 1)}
      >
        <ArrowLeft2 size={16} />
      </ActionIcon>
      <ActionIcon
        variant="default"
        size={40}
        aria-label="Next page"
        disabled={!page.hasMore}
        onClick={() => onChange(page.page + 1)}
      >
        <ArrowRight2 size={16} />
      </ActionIcon>
    </Group>
  );
}
