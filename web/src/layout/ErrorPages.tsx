import { Button } from '@mantine/core';
import { SearchStatus, Warning2 } from 'iconsax-reactjs';
import { Link } from 'react-router';

import { Card } from '../components/Card';
import { EmptyState } from '../components/EmptyState';

export function NotFoundPage() {
  return (
    <Card>
      <title>Page not found · Vendseal</title>
      <EmptyState
        icon={SearchStatus}
        title="Page not found"
        description="Check the address, or start again from the reports."
        action={
          <Button component={Link} to="/reports">
            Go to reports
          </Button>
        }
      />
    </Card>
  );
}

export function CrashPage() {
  return (
    <Card>
      <EmptyState
        icon={Warning2}
        tone="danger"
        title="This page stopped working"
        description="Your data is safe. Reload the page to continue."
        action={<Button onClick={() => location.reload()}>Reload</Button>}
      />
    </Card>
  );
}
