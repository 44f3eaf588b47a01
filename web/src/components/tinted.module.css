.badge {
  display: inline-flex;
  align-items: center;
  gap: 0.3125rem;
  padding: 0.1875rem 0.625rem;
  border-radius: 1rem;
  font-size: 0.78125rem;
  font-weight: 600;
  line-height: 1.25rem;
  white-space: nowrap;
}

.iconTile {
  display: grid;
  flex-shrink: 0;
  place-items: center;
  border-radius: 30%;
}

.notice {
  display: flex;
  align-items: center;
  gap: 0.875rem;
  padding: 0.75rem 1.125rem;
  border-radius: var(--mantine-radius-lg);
  font-size: var(--mantine-font-size-sm);
  overflow-wrap: anywhere;
}
