.pageHeader {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0.75rem;
}

.heading {
  flex: 1 1 8rem;
  min-width: 0;
  overflow-wrap: anywhere;
}

.card {
  min-width: 0;
  padding: 1.125rem 1.25rem;
  border-radius: var(--mantine-radius-xl);
  background: var(--color-card);
}

.tiles {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(9rem, 1fr));
  gap: 0.75rem;
}

.tile {
  composes: card;
  margin: 0;
  padding-block: 0.875rem;

  & dt {
    color: var(--color-secondary-text);
    font-size: 0.8125rem;
    font-weight: 500;
    white-space: nowrap;
  }

  & dd {
    margin: 0;
    font-size: 1.4375rem;
    font-weight: 700;
    line-height: 1.875rem;
  }
}

.detailList {
  margin: 0;
  font-size: var(--mantine-font-size-sm);

  & > div {
    display: flex;
    justify-content: space-between;
    gap: 1rem;
    padding-block: 0.5625rem;
  }

  & > div + div {
    border-top: 1px solid var(--color-divider);
  }

  & dt {
    flex-shrink: 0;
    color: var(--color-secondary-text);
  }

  & dd {
    margin: 0;
    font-weight: 500;
    text-align: right;
    overflow-wrap: anywhere;
  }
}

.iconRow {
  display: flex;
  align-items: center;
  gap: 0.875rem;
  padding-block: 0.75rem;
  overflow-wrap: anywhere;
  white-space: pre-line;

  & + & {
    border-top: 1px solid var(--color-divider);
  }
}

.hash {
  display: block;
  margin-top: 0.25rem;
  padding: 0.625rem 0.75rem;
  border-radius: var(--mantine-radius-md);
  background: var(--color-input);
  font-family: var(--mantine-font-family-monospace);
  font-size: 0.8125rem;
  overflow-wrap: anywhere;
  user-select: all;
}
