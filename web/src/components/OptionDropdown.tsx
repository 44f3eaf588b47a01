import { CheckIcon, Combobox, Group, Text } from '@mantine/core';

export interface Option {
  id: string;
  label: string;
  detail?: string | null;
}

interface OptionDropdownProps {
  options: Option[];
  selectedId: string | undefined;
  emptyMessage?: string;
  search?: { value: string; onChange: (text: string) => void };
}

/** The dropdown of a Combobox, with a search field if `search` is given. */
export function OptionDropdown({ options, selectedId, emptyMessage, search }: OptionDropdownProps) {
  return (
    <Combobox.Dropdown>
      {search && (
        <Combobox.Search
          aria-label="Search options"
          placeholder="Search"
          maxLength={200}
          value={search.value}
          onChange={({ target }) => search.onChange(target.value)}
        />
      )}
      <Combobox.Options mah={300} style={{ overflowY: 'auto', overflowWrap: 'anywhere' }}>
        {options.map(({ id, label, detail }) => (
          <Combobox.Option key={id} value={id} active={id === selectedId}>
            <Group justify="space-between" wrap="nowrap" gap="xs">
              <Text size="sm" fw={500} lineClamp={2}>
                {label}{' '}
                <Text span inherit c="dimmed" fw={400}>
                  {detail}
                </Text>
              </Text>
              {id === selectedId && <CheckIcon size={11} color="var(--color-accent)" />}
            </Group>
          </Combobox.Option>
        ))}
        {options.length === 0 && <Combobox.Empty>{emptyMessage}</Combobox.Empty>}
      </Combobox.Options>
    </Combobox.Dropdown>
  );
}
