import { Button } from '@mantine/core';
import { Link } from 'react-router';

import { FilterErrorState } from './FilterErrorState';

/** The error of a query whose filters are all in the page's URL. */
export function PageErrorState({ query }: { query: { error: unknown; refetch: () => unknown } }) {
  const clearButton = (
    <Button component={Link} to={{ search: '' }} variant="default">
      Clear filters
    </Button>
  );
  return <FilterErrorState error={query.error} onRetry={query.refetch} clearButton={clearButton} />;
}
