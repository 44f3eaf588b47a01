import { Combobox } from '@mantine/core';

import { FilterButton } from './FilterButton';
import { OptionDropdown } from './OptionDropdown';
import { type Entity, useEntityOptions } from './useEntityOptions';
import { useSearchCombobox } from './useSearchCombobox';

const ALL_ID = 'all';

interface EntityFilterProps {
  entity: Entity;
  label: string;
  allLabel?: string;
  value: string | undefined;
  onChange: (id: string | undefined) => void;
}

/** A toolbar filter for one customer, machine, technician or article. */
export function EntityFilter(props: EntityFilterProps) {
  const { entity, label, allLabel = `All ${entity}`, value, onChange } = props;
  const { combobox, search } = useSearchCombobox();
  const { options, selectedOption, emptyMessage } = useEntityOptions(
    entity,
    search.value,
    value,
    combobox.dropdownOpened,
  );
  const selectedLabel = value && selectedOption?.label;

  return (
    <Combobox
      store={combobox}
      width={300}
      position="bottom-start"
      keepMounted={false}
      onOptionSubmit={(id) => {
        onChange(id === ALL_ID ? undefined : id);
        combobox.closeDropdown();
      }}
    >
      <Combobox.Target targetType="button" withAriaAttributes={false}>
        <FilterButton
          isActive={value !== undefined}
          aria-label={`${label}: ${selectedLabel ?? 'all'}`}
          onClick={() => combobox.toggleDropdown()}
        >
          {selectedLabel ?? label}
        </FilterButton>
      </Combobox.Target>
      <OptionDropdown
        options={search.value ? options : [{ id: ALL_ID, label: allLabel }, ...options]}
        selectedId={value ?? ALL_ID}
        emptyMessage={emptyMessage}
        search={search}
      />
    </Combobox>
  );
}
