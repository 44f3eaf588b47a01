import { Text } from '@mantine/core';
import type { ReactNode } from 'react';

import classes from './DataTable.module.css';

export function TwoLineCell({ title, detail }: { title: string; detail?: ReactNode }) {
  return (
    <div className={classes.twoLineCell}>
      <Text size="sm" fw={600} lh={1.3} lineClamp={2} title={title}>
        {title}
      </Text>
      <Text c="dimmed" fz={13} fw={500} lh={1.3} lineClamp={2}>
        {detail}
      </Text>
    </div>
  );
}
