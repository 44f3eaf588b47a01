import { useCombobox } from '@mantine/core';
import { useState } from 'react';

/** A Combobox store whose dropdown holds a search field. */
export function useSearchCombobox() {
  const [text, setText] = useState('');
  const combobox = useCombobox({
    onDropdownOpen: () => combobox.focusSearchInput(),
    onDropdownClose: () => {
      combobox.resetSelectedOption();
      combobox.focusTarget();
      setText('');
    },
  });
  return { combobox, search: { value: text, onChange: setText } };
}
