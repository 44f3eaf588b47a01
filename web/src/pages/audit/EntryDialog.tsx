import { Button, Modal, Stack } from '@mantine/core';
import { Link } from 'react-router';

import type { Schemas } from '../../api/client';
import { AuditHashes } from '../../components/AuditHashes';
import { DetailList } from '../../components/DetailList';
import { useDateFormat } from '../../format/useDateFormat';
import { describeActor, describeEvent } from './auditTexts';

interface EntryDialogProps {
  entry: Schemas['AuditItem'];
  onClose: () => void;
}

export function EntryDialog({ entry, onClose }: EntryDialogProps) {
  const { formatDateTime } = useDateFormat();

  return (
    <Modal opened title={`Entry ${entry.sequence}`} size={600} onClose={onClose}>
      <Stack gap="sm">
        <DetailList
          items={[
            { label: 'Event', value: describeEvent(entry) },
            { label: 'Record', value: entry.recordName },
            { label: 'By', value: describeActor(entry) },
            { label: 'Recorded', value: formatDateTime(entry.recordedAt) },
          ]}
        />
        <AuditHashes contentHash={entry.contentHash} auditProof={entry} />
        {entry.entity === 'report' && (
          <Button component={Link} to={`/reports/${entry.entityId}`} mt="xs" ml="auto">
            Open report
          </Button>
        )}
      </Stack>
    </Modal>
  );
}
