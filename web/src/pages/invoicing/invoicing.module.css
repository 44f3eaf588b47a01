.browser {
  display: grid;
  grid-template-columns: 20rem minmax(0, 1fr);
  align-items: start;
  gap: 0.875rem;

  @media (width < 64em) {
    grid-template-columns: minmax(0, 1fr);
  }
}

.customers {
  position: sticky;
  top: 0.875rem;
  max-height: calc(100vh - 1.75rem);
  padding: 0.5rem;
  overflow-y: auto;
  border-radius: var(--mantine-radius-xl);
  background: var(--color-card);

  @media (width < 64em) {
    position: static;
    max-height: 14.5rem;
  }
}

.customer {
  display: grid;
  grid-template-columns: minmax(0, 1fr) auto;
  align-items: center;
  gap: 0.5rem;
  width: 100%;
  padding: 0.6875rem 0.75rem;
  border-radius: var(--mantine-radius-lg);
  overflow-wrap: anywhere;

  &:hover {
    background: color-mix(in srgb, var(--color-input) 50%, transparent);
  }

  &[aria-current='true'] {
    background: var(--color-accent-tint);
    color: var(--color-accent);
  }
}

.lines {
  --table-border-color: var(--color-divider);
  overflow-wrap: anywhere;

  & + & {
    margin-top: 1rem;
  }

  & th {
    color: var(--color-secondary-text);
    font-size: 0.78125rem;
    font-weight: 600;
  }

  & th:first-child {
    color: var(--color-text);
    font-size: var(--mantine-font-size-md);
    font-weight: 700;
  }
}
