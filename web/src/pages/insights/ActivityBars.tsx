import { ColorSwatch, Group, Text } from '@mantine/core';

import type { Schemas } from '../../api/client';
import type { Column } from '../../components/DataTable';
import { TASK_LABELS } from '../../format/labels';
import { formatCount, formatNumber } from '../../format/numbers';
import { type Bar, BarList } from './BarList';

type Activity = Pick<Schemas['WorkerActivity'], 'visitCount' | 'taskCount' | 'taskCounts'>;
type ActivityBar = Activity & Omit<Bar, 'segments' | 'valueText'>;

// The order of the segments in a bar.
const TASK_COLORS: [Schemas['TaskType'], string][] = [
  ['refill', 'accent.6'],
  ['cleaning', 'accent.3'],
  ['inspection', 'teal.7'],
  ['repair', 'yellow.5'],
  ['installation', 'blue.6'],
  ['removal', 'grape.6'],
  ['other', 'gray.5'],
];

function getTaskCount(activity: Activity, type: Schemas['TaskType']): number {
  return activity.taskCounts[type] ?? 0;
}

export const ACTIVITY_COLUMNS: Column<Activity>[] = [
  { header: 'Visits', align: 'right', render: (row) => formatNumber(row.visitCount) },
  { header: 'Tasks', align: 'right', render: (row) => <b>{formatNumber(row.taskCount)}</b> },
  ...TASK_COLORS.map(([type], index): Column<Activity> => ({
    header: TASK_LABELS[type],
    align: 'right',
    isSecondary: index > 2,
    render: (row) => (getTaskCount(row, type) ? formatNumber(getTaskCount(row, type)) : '–'),
  })),
];

/** Bars that are split by task, with their legend. */
export function ActivityBars({ rows }: { rows: ActivityBar[] }) {
  const shownTasks = TASK_COLORS.filter(([type]) => rows.some((row) => getTaskCount(row, type)));
  const bars = rows.map((row) => ({
    ...row,
    valueText: formatCount(row.taskCount, 'task'),
    segments: shownTasks
      .map(([type, color]) => {
        const value = getTaskCount(row, type);
        return { value, color, tooltip: `${TASK_LABELS[type]}: ${formatNumber(value)}` };
      })
      .filter((segment) => segment.value > 0),
  }));

  return (
    <>
      <BarList bars={bars} />
      <Group gap="4px 14px" mt="sm" aria-hidden>
        {shownTasks.map(([type, color]) => (
          <Group key={type} gap={6}>
            <ColorSwatch
              size={10}
              withShadow={false}
              color={`var(--mantine-color-${color.replace('.', '-')})`}
            />
            <Text c="dimmed" fz={13} fw={500}>
              {TASK_LABELS[type]}
            </Text>
          </Group>
        ))}
      </Group>
    </>
  );
}
