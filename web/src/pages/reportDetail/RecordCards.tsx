import { Anchor, SimpleGrid } from '@mantine/core';
import { ShieldCross, ShieldTick } from 'iconsax-reactjs';
import { Link } from 'react-router';

import type { Schemas } from '../../api/client';
import { AuditHashes } from '../../components/AuditHashes';
import { Card } from '../../components/Card';
import { DetailList } from '../../components/DetailList';
import { StatusBadge } from '../../components/StatusBadge';
import { TwoLineCell } from '../../components/TwoLineCell';
import { useDateFormat } from '../../format/useDateFormat';
import classes from './reportDetail.module.css';
import { ReportImage } from './ReportImage';

interface ReportProps {
  report: Schemas['ReportDetail'];
}

const ROLE_LABELS = { employee: 'Technician', customer: 'Customer' };

function BatchLink({ batch }: { batch: Schemas['BatchReference'] }) {
  return (
    <Anchor component={Link} to={`/invoicing/batches/${batch.id}`} inherit>
      Batch {batch.number}
    </Anchor>
  );
}

export function VisitCard({ report: { content, receivedAt, invoiceBatch } }: ReportProps) {
  const { formatDateTime, timeZone } = useDateFormat();
  return (
    <Card title="Visit" description={`Times in ${timeZone}`}>
      <DetailList
        items={[
          { label: 'Customer', value: content.customerName },
          { label: 'Machine', value: content.machineCode },
          { label: 'Technician', value: content.technicianName },
          { label: 'Started on phone', value: formatDateTime(content.startedAt) },
          { label: 'Sealed on phone', value: formatDateTime(content.sealedAt) },
          { label: 'Received by server', value: formatDateTime(receivedAt) },
          ...(invoiceBatch
            ? [{ label: 'Invoiced in', value: <BatchLink batch={invoiceBatch} /> }]
            : []),
        ]}
      />
    </Card>
  );
}

export function SignaturesCard({ report }: ReportProps) {
  const { formatDateTime } = useDateFormat();
  return (
    <Card title="Signatures">
      <SimpleGrid cols={2} spacing="sm">
        {report.content.signatures.map(({ id, role, signerName, signedAt, sha256 }) => (
          <div key={id}>
            <ReportImage
              report={report}
              mediaKey={`${sha256}.png`}
              alt={`${ROLE_LABELS[role]}'s signature`}
              className={classes.signature}
            />
            <TwoLineCell
              title={signerName}
              detail={`${ROLE_LABELS[role]} · ${formatDateTime(signedAt)}`}
            />
          </div>
        ))}
      </SimpleGrid>
    </Card>
  );
}

export function RecordCard({ report: { status, contentHash, auditProof } }: ReportProps) {
  const badge = status.isHashValid ? (
    <StatusBadge tone="success" icon={ShieldTick}>
      Hash verified
    </StatusBadge>
  ) : (
    <StatusBadge tone="danger" icon={ShieldCross}>
      Hash mismatch
    </StatusBadge>
  );

  return (
    <Card title="Record" actions={badge}>
      <AuditHashes contentHash={contentHash} auditProof={auditProof} />
    </Card>
  );
}
