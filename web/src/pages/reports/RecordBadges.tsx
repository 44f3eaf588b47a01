import { Group } from '@mantine/core';
import {
  ArrowSwapHorizontal,
  Clock,
  CloudChange,
  Edit2,
  ShieldCross,
  ShieldTick,
} from 'iconsax-reactjs';

import type { Schemas } from '../../api/client';
import { StatusBadge } from '../../components/StatusBadge';

function IntegrityBadge({ status }: { status: Schemas['RecordStatus'] }) {
  if (!status.isHashValid) {
    return (
      <StatusBadge tone="danger" icon={ShieldCross}>
        Altered
      </StatusBadge>
    );
  }
  if (status.missingMediaKeys.length > 0) {
    return (
      <StatusBadge tone="info" icon={CloudChange}>
        Files uploading
      </StatusBadge>
    );
  }
  return (
    <StatusBadge tone="success" icon={ShieldTick}>
      Verified
    </StatusBadge>
  );
}

export function RecordBadges({ status }: { status: Schemas['RecordStatus'] }) {
  return (
    <Group gap={4}>
      <IntegrityBadge status={status} />
      {status.isCorrected && (
        <StatusBadge tone="neutral" icon={Edit2}>
          Corrected
        </StatusBadge>
      )}
      {status.clockFlag && (
        <StatusBadge tone="warning" icon={Clock}>
          Phone clock
        </StatusBadge>
      )}
      {status.hasCustomerMismatch && (
        <StatusBadge tone="warning" icon={ArrowSwapHorizontal}>
          Machine moved
        </StatusBadge>
      )}
    </Group>
  );
}
