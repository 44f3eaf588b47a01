import { FilterSearch } from 'iconsax-reactjs';
import type { ReactNode } from 'react';

import { getErrorMessageWithField, hasStatus } from '../api/errors';
import { EmptyState } from './EmptyState';
import { ErrorState } from './ErrorState';

interface FilterErrorStateProps {
  error: unknown;
  onRetry: () => unknown;
  clearButton?: ReactNode;
}

/** The error of a query with filters. A retry cannot fix an invalid filter, so it names that. */
export function FilterErrorState({ error, onRetry, clearButton }: FilterErrorStateProps) {
  if (!hasStatus(error, 422)) return <ErrorState error={error} onRetry={onRetry} />;
  return (
    <EmptyState
      icon={FilterSearch}
      tone="warning"
      title="Check the filters"
      description={getErrorMessageWithField(error)}
      action={clearButton}
    />
  );
}
