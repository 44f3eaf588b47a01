import { CheckIcon, Menu } from '@mantine/core';

import { FilterButton } from './FilterButton';

interface ChoiceFilterProps<Value extends string> {
  label: string;
  /** The label of the choice that removes the filter. */
  allLabel: string;
  labels: Record<Value, string>;
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

/** A toolbar filter for one of a few fixed values. */
export function ChoiceFilter<Value extends string>(props: ChoiceFilterProps<Value>) {
  const { label, allLabel, labels, value, onChange } = props;
  const selectedLabel = value && labels[value];

  return (
    <Menu width={190}>
      <Menu.Target>
        <FilterButton
          isActive={value !== undefined}
          aria-label={`${label}: ${selectedLabel ?? 'all'}`}
        >
          {selectedLabel ?? label}
        </FilterButton>
      </Menu.Target>
      <Menu.Dropdown>
        {[undefined, ...(Object.keys(labels) as Value[])].map((choice) => (
          <Menu.Item
            key={choice ?? 'all'}
            rightSection={choice === value && <CheckIcon size={11} color="var(--color-accent)" />}
            onClick={() => onChange(choice)}
          >
            {choice ? labels[choice] : allLabel}
          </Menu.Item>
        ))}
      </Menu.Dropdown>
    </Menu>
  );
}
