import { Combobox, Input, InputBase } from '@mantine/core';
import { ArrowDown2 } from 'iconsax-reactjs';
import type { ReactNode } from 'react';

import { OptionDropdown } from './OptionDropdown';
import { type Entity, useEntityOptions } from './useEntityOptions';
import { useSearchCombobox } from './useSearchCombobox';

interface EntitySelectProps {
  entity: Entity;
  label: string;
  placeholder?: string;
  error?: ReactNode;
  withAsterisk?: boolean;
  value?: string | null;
  onChange: (id: string) => void;
}

/** A form field for one customer, machine, technician or article. It takes `form.getInputProps`. */
export function EntitySelect(props: EntitySelectProps) {
  const { entity, label, placeholder = 'Choose', error, withAsterisk, value, onChange } = props;
  const selectedId = value || undefined;
  const { combobox, search } = useSearchCombobox();
  const { options, selectedOption, emptyMessage } = useEntityOptions(
    entity,
    search.value,
    selectedId,
    combobox.dropdownOpened,
  );

  return (
    <Combobox
      store={combobox}
      keepMounted={false}
      onOptionSubmit={(id) => {
        onChange(id);
        combobox.closeDropdown();
      }}
    >
      <Combobox.Target targetType="button">
        <InputBase
          component="button"
          type="button"
          pointer
          multiline
          label={label}
          error={error}
          withAsterisk={withAsterisk}
          rightSection={<ArrowDown2 size={14} aria-hidden />}
          rightSectionPointerEvents="none"
          onClick={() => combobox.toggleDropdown()}
        >
          {selectedOption?.label ?? <Input.Placeholder>{placeholder}</Input.Placeholder>}
        </InputBase>
      </Combobox.Target>
      <OptionDropdown
        options={options}
        selectedId={selectedId}
        emptyMessage={emptyMessage}
        search={search}
      />
    </Combobox>
  );
}
