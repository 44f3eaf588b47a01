import { TextInput } from '@mantine/core';
import { useDebouncedCallback } from '@mantine/hooks';
import { SearchNormal1 } from 'iconsax-reactjs';
import { useState } from 'react';

const DEBOUNCE_MS = 250;

interface SearchInputProps {
  placeholder: string;
  value: string | undefined;
  onChange: (text: string) => void;
}

/** Calls `onChange` once typing pauses. */
export function SearchInput({ placeholder, value = '', onChange }: SearchInputProps) {
  // Holds the typed text while the field has focus; otherwise the field shows `value`.
  const [typedText, setTypedText] = useState<string | null>(null);
  const reportChange = useDebouncedCallback(onChange, DEBOUNCE_MS);

  return (
    <TextInput
      type="search"
      aria-label="Search"
      flex={{ base: '1 1 21rem', lg: '1 1 15rem' }}
      maxLength={200}
      placeholder={placeholder}
      leftSection={<SearchNormal1 size={17} aria-hidden />}
      value={typedText ?? value}
      onChange={({ target }) => {
        setTypedText(target.value);
        reportChange(target.value);
      }}
      onBlur={() => {
        reportChange.flush();
        setTypedText(null);
      }}
    />
  );
}
