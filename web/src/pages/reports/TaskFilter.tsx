import { CheckIcon, Menu } from '@mantine/core';

import type { Schemas } from '../../api/client';
import { FilterButton } from '../../components/FilterButton';
import { TASK_LABELS } from '../../format/labels';

type TaskType = Schemas['TaskType'];

const CHOICES = [undefined, ...(Object.keys(TASK_LABELS) as TaskType[])];

interface TaskFilterProps {
  value: TaskType | undefined;
  onChange: (task: TaskType | undefined) => void;
}

export function TaskFilter({ value, onChange }: TaskFilterProps) {
  const label = value && TASK_LABELS[value];

  return (
    <Menu width={190}>
      <Menu.Target>
        <FilterButton isActive={value !== undefined} aria-label={`Task: ${label ?? 'all'}`}>
          {label ?? 'Task'}
        </FilterButton>
      </Menu.Target>
      <Menu.Dropdown>
        {CHOICES.map((task) => (
          <Menu.Item
            key={task ?? 'all'}
            rightSection={task === value && <CheckIcon size={11} color="var(--color-accent)" />}
            onClick={() => onChange(task)}
          >
            {task ? TASK_LABELS[task] : 'All tasks'}
          </Menu.Item>
        ))}
      </Menu.Dropdown>
    </Menu>
  );
}
