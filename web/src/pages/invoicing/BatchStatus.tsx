import { CloseCircle, TickCircle } from 'iconsax-reactjs';

import type { Schemas } from '../../api/client';
import { StatusBadge } from '../../components/StatusBadge';

export function BatchStatus({ batch }: { batch: Schemas['BatchItem'] }) {
  return batch.voidedAt ? (
    <StatusBadge tone="neutral" icon={CloseCircle}>
      Voided
    </StatusBadge>
  ) : (
    <StatusBadge tone="success" icon={TickCircle}>
      Invoiced
    </StatusBadge>
  );
}
