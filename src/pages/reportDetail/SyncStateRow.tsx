import { Button } from '../../components/Button';
import { formatDateTime } from '../../components/format';
import { CloudChangeIcon, CloudCrossIcon, CloudIcon, MobileIcon } from '../../components/icons';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { useUserAction } from '../../components/useUserAction';
import type { SealedReport } from '../../db/reports';
import { retrySyncItem } from '../../db/syncQueue';
import { useSyncNow, useSyncStatus, useUserStorage } from '../../redux/hooks';
import { useReadSyncErrorReasonQuery } from '../../redux/reportQueries';
import type { SyncState } from '../../redux/syncSlice';

function describeWait({ pauseReason, isConnected, phase }: SyncState): string {
  if (pauseReason === 'subscriptionRequired') return 'It syncs once cloud use is active.';
  if (pauseReason === 'unauthenticated') return 'It syncs after the next sign-in.';
  if (!isConnected) return 'It syncs when this phone is back online.';
  if (phase === 'retrying') return "The cloud isn't answering. It retries by itself.";
  return 'Sending it to the cloud.';
}

function SyncErrorRow({ reportId }: { reportId: string }) {
  const storage = useUserStorage();
  const syncNow = useSyncNow();
  const { runAction, isRunning } = useUserAction();
  const reason = useReadSyncErrorReasonQuery(reportId).currentData;
  const retrySync = () =>
    runAction("Couldn't retry", () => retrySyncItem(storage, { id: reportId }).then(syncNow));
  return (
    <ListRow
      title="Not sent"
      subtitle={reason}
      leading={<IconTile icon={CloudCrossIcon} tone="danger" />}
      accessory={<Button variant="link" label="Retry" isBusy={isRunning} onPress={retrySync} />}
    />
  );
}

/** Where a sealed report is stored, and why it has not reached the cloud if it has not. */
export function SyncStateRow({ report }: { report: SealedReport }) {
  const status = useSyncStatus();
  if (report.syncState === 'error') return <SyncErrorRow reportId={report.content.id} />;
  if (report.syncState === 'synced') {
    return (
      <ListRow
        title="Safe in the cloud"
        subtitle={report.receivedAt && `Received ${formatDateTime(report.receivedAt)}`}
        leading={<IconTile icon={CloudIcon} tone="success" />}
      />
    );
  }
  const icon = status.phase === 'syncing' ? CloudChangeIcon : MobileIcon;
  return (
    <ListRow
      title="Saved on this phone"
      subtitle={describeWait(status)}
      leading={<IconTile icon={icon} tone="info" />}
    />
  );
}
