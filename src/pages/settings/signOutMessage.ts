import { formatCount } from '../../components/format';
import type { UnsyncedCounts } from '../../db/syncQueue';

export function describeSignOut({ totalCount, reportCount, draftCount }: UnsyncedCounts): string {
  const changeCount = totalCount - reportCount;
  const waitingWork = [
    reportCount > 0 && formatCount(reportCount, 'report'),
    changeCount > 0 && formatCount(changeCount, 'change'),
    draftCount > 0 && formatCount(draftCount, 'draft'),
  ].filter(Boolean);
  if (waitingWork.length === 0) {
    return 'All your work is in the cloud. You need a connection to sign in again.';
  }
  return (
    `Not in the cloud yet: ${waitingWork.join(', ')}. ` +
    'Your work stays on this phone, hidden from other users, until you sign in here again.'
  );
}
