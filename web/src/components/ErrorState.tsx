import { Button } from '@mantine/core';
import { CloudCross } from 'iconsax-reactjs';

import { getErrorMessage } from '../api/errors';
import { EmptyState } from './EmptyState';

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => unknown }) {
  return (
    <div role="alert">
      <EmptyState
        icon={CloudCross}
        tone="danger"
        title="This didn't load"
        description={getErrorMessage(error)}
        action={<Button onClick={() => onRetry()}>Try again</Button>}
      />
    </div>
  );
}
