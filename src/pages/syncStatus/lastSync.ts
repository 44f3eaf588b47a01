import { formatDateTime } from '../../components/format';

export function formatLastSync(lastSyncedAt: string | null): string {
  return lastSyncedAt ? `Last sync ${formatDateTime(lastSyncedAt)}` : 'Not synced yet';
}
