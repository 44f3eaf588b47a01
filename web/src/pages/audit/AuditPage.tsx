import { ArchiveButton } from '../../components/ArchiveButton';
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
        actions={<ArchiveButton />}
      />
      <VerificationCard />
      <Card>
        <EntriesTable />
      </Card>
    </>
  );
}
