.grid {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(max(26rem, 40%), 1fr));
  gap: 0.875rem;

  & > :first-child,
  & > :last-child:nth-child(even) {
    grid-column: 1 / -1;
  }
}

.chart[aria-busy='true'] {
  opacity: 0.6;
}

.barList {
  margin: 0 -0.625rem;
  padding: 0;
  list-style: none;
}

.bar {
  display: grid;
  grid-template-columns: minmax(0, 1fr) auto;
  gap: 0.25rem 1rem;
  padding: 0.375rem 0.625rem 0.5625rem;
  border-radius: var(--mantine-radius-md);
  color: inherit;
  font-size: var(--mantine-font-size-sm);
  font-weight: 600;
  text-decoration: none;

  &:hover {
    background: color-mix(in srgb, var(--color-input) 50%, transparent);
  }
}

.barLabel {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;

  & span {
    margin-left: 0.25rem;
    color: var(--color-secondary-text);
    font-size: 0.8125rem;
    font-weight: 500;
  }
}

.barValue {
  font-variant-numeric: tabular-nums;
}

.barTrack {
  grid-column: 1 / -1;
  gap: 2px;
  background: var(--color-input);

  & > :only-child {
    border-radius: inherit;
  }
}
