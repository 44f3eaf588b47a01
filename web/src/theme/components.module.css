/* Overrides for Mantine's components; theme.ts applies them. */

.button {
  --button-height-sm: 2.5rem;
  --button-padding-x-sm: 1rem;
  transition: background-color 120ms;

  &[data-size='lg'] {
    font-size: 1rem;
  }
}

.inputWrapper {
  --input-height-sm: 2.5rem;
}

.inputLabel {
  margin-bottom: 0.25rem;
  font-size: var(--mantine-font-size-sm);
  font-weight: 600;
}

.inputError {
  font-size: 0.8125rem;
  font-weight: 500;
}

.menuItem {
  padding: 0.5rem 0.75rem;
  font-weight: 500;
}

.modalTitle {
  font-size: var(--mantine-font-size-xl);
  font-weight: 700;
  line-height: 1.25;
  overflow-wrap: anywhere;
}

.segmentedControl {
  background: var(--color-input);
}

:global([data-mantine-color-scheme='dark']) .segmentedIndicator {
  background: var(--mantine-color-gray-7);
}

.segmentedLabel,
.tab {
  font-weight: 600;
}
