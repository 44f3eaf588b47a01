.office {
  --sidebar-width: 14.25rem;
  display: grid;
  grid-template-columns: var(--sidebar-width) minmax(0, 1fr);
  background: linear-gradient(to right, var(--color-card) var(--sidebar-width), transparent 0);
}

.content {
  display: flex;
  flex-direction: column;
  gap: 0.875rem;
  width: 100%;
  max-width: 96rem;
  margin-inline: auto;
  padding: 1.875rem 2rem 2.5rem;
}

.withoutSidebar {
  max-width: 76rem;
}

.sidebar {
  position: sticky;
  top: 0;
  display: flex;
  flex-direction: column;
  gap: 1.25rem;
  height: 100vh;
  padding: 1.625rem 0.875rem 0.875rem;
  overflow-y: auto;

  & .brand {
    padding-inline: 0.5rem;
  }
}

.brand {
  display: flex;
  align-items: center;
  gap: 0.75rem;
  font-size: 1.125rem;
  font-weight: 700;
  letter-spacing: -0.02em;
}

.logo {
  display: grid;
  flex-shrink: 0;
  place-items: center;
  width: 2.25rem;
  height: 2.25rem;
  border-radius: 0.75rem;
  background: linear-gradient(135deg, var(--mantine-color-accent-7), var(--mantine-color-accent-6));
  color: white;
}

.label {
  min-width: 0;
}

.navigation {
  flex: 1;
}

.navLink,
.account {
  display: flex;
  align-items: center;
  gap: 0.75rem;
  border-radius: 0.875rem;

  &:hover {
    background: var(--color-input);
  }
}

.navLink {
  min-height: 2.75rem;
  padding-inline: 0.75rem;
  color: var(--color-secondary-text);
  font-size: var(--mantine-font-size-sm);
  font-weight: 600;
  text-decoration: none;

  &[aria-current='page'] {
    background: var(--color-accent-tint);
    color: var(--color-accent);
  }
}

.account {
  padding: 0.5rem;
}

.skipLink {
  position: fixed;
  z-index: 10;
  top: 0.5rem;
  left: 0.5rem;
  padding: 0.5rem 1rem;
  border-radius: var(--mantine-radius-md);
  background: var(--color-primary);
  color: var(--color-on-primary);
  font-weight: 600;

  &:not(:focus) {
    translate: 0 -200%;
  }
}

.standalone {
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 1.5rem;
  min-height: 100vh;
  padding: 2rem 1.25rem 5rem;
}

.standaloneCard {
  width: 100%;
  padding: 2rem;
  border-radius: 1.75rem;
  background: var(--color-card);
  overflow-wrap: anywhere;
}

/* At tablet width the sidebar becomes a navigation rail. */
@media (width < 75em) {
  .office {
    --sidebar-width: 5.5rem;
  }

  .content {
    padding: 1.5rem 1.25rem 2rem;
  }

  .sidebar {
    padding-inline: 0.375rem;

    & .label {
      display: none;
    }

    & .brand,
    & .account {
      justify-content: center;
    }
  }

  .navLink {
    flex-direction: column;
    gap: 0.1875rem;
    padding: 0.5625rem 0;
    font-size: 0.6875rem;
  }
}
