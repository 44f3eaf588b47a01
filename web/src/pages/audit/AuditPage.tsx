import { Button } from '@mantine/core';
import { DocumentDownload } from 'iconsax-reactjs';

import { Card } from '../../components/Card';
import { PageHeader } from '../../components/PageHeader';
import { EntriesTable } from './EntriesTable';
import { VerificationCard } from './VerificationCard';

export function AuditPage() {
  return (
    <>
      <PageHeader
        title="Audit trail"
        subtitle="Every report and change, in the order it arrived"
        actions={
          // A link, so that the browser streams the archive to disk instead of into memory.
          <Button
            component="a"
            href="/api/office/archive"
            download
            variant="default"
            leftSection={<DocumentDownload size={18} aria-hidden />}
          >
            Download all data
          </Button>
        }
      />
      <VerificationCard />
      <Card>
        <EntriesTable />
      </Card>
    </>
  );
}
