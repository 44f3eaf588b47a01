import { formatCount } from '../../components/format';
import type { UnsyncedCounts } from '../../db/syncQueue';
import type { SyncState } from '../../redux/syncSlice';

export type SyncCondition =
  'signedOut' | 'paused' | 'failed' | 'offline' | 'unreachable' | 'syncing' | 'upToDate';

export interface SyncSummary {
  condition: SyncCondition;
  title: string;
  message: string;
  badgeLabel: string;
}

/** When several conditions hold, the one that needs the user comes first. */
function getCondition(status: SyncState, counts: UnsyncedCounts): SyncCondition {
  if (status.pauseReason === 'unauthenticated') return 'signedOut';
  if (status.pauseReason === 'subscriptionRequired') return 'paused';
  if (counts.errorCount > 0) return 'failed';
  if (!status.isConnected) return 'offline';
  if (status.phase === 'retrying') return 'unreachable';
  return counts.totalCount > 0 || status.lastSyncedAt === null ? 'syncing' : 'upToDate';
}

export function summarizeSync(status: SyncState, counts: UnsyncedCounts): SyncSummary {
  const condition = getCondition(status, counts);
  const texts = {
    signedOut: {
      title: 'Sign in to sync',
      message: 'Your session has ended. Your work is safe on this phone.',
      badgeLabel: 'Paused',
    },
    paused: {
      title: 'Sync is paused',
      message: 'It needs an active subscription. Your work is safe on this phone.',
      badgeLabel: 'Paused',
    },
    failed: {
      title: `${formatCount(counts.errorCount, 'item')} not sent`,
      message: "The cloud didn't accept everything. Nothing is deleted from this phone.",
      badgeLabel: 'Not sent',
    },
    offline: {
      title: "You're offline",
      message: 'Keep working. Everything is sent when you reconnect.',
      badgeLabel: 'Offline',
    },
    unreachable: {
      title: "Can't reach the server",
      message: 'Your work is safe on this phone. Vendseal keeps trying by itself.',
      badgeLabel: 'Not connected',
    },
    syncing: {
      title: 'Syncing',
      message: 'You can keep working in the meantime.',
      badgeLabel: 'Syncing',
    },
    upToDate: {
      title: 'Everything is synced',
      message: 'Your sealed reports and changes are in the cloud.',
      badgeLabel: 'Up to date',
    },
  }[condition];
  const badgeLabel = counts.totalCount > 0 ? `${counts.totalCount} pending` : texts.badgeLabel;
  return { condition, ...texts, badgeLabel };
}
