.scroller {
  position: relative;
  overflow-x: auto;
}

.table {
  width: 100%;
  border-collapse: collapse;
  font-size: var(--mantine-font-size-sm);

  &[aria-busy='true'] {
    opacity: 0.6;
  }

  & th,
  & td {
    padding: 0.5rem;
    text-align: left;
  }

  & th {
    color: var(--color-secondary-text);
    font-size: 0.78125rem;
    font-weight: 600;
    white-space: nowrap;
  }

  & td {
    height: 3.5rem;
    max-width: 20rem;
    border-top: 1px solid var(--color-divider);
    overflow-wrap: break-word;
  }

  & [data-align='right'] {
    font-variant-numeric: tabular-nums;
    text-align: right;
  }

  @media (width < 64em) {
    & [data-secondary='true'] {
      display: none;
    }
  }
}

.twoLineCell {
  min-width: 7.5rem;
  overflow-wrap: anywhere;
}

.linkedRow {
  cursor: pointer;

  &:hover,
  &:focus-within {
    background: color-mix(in srgb, var(--color-input) 50%, transparent);
  }
}

.rowLink {
  display: block;
  border-radius: 0.25rem;
  color: inherit;
  text-decoration: none;
}

.sortButton {
  display: inline-flex;
  align-items: center;
  gap: 0.25rem;
  font: inherit;

  &:hover {
    color: var(--color-text);
  }
}

.pager {
  padding: 0.75rem 0 0 0.5rem;
  border-top: 1px solid var(--color-divider);
}
