import {
  CloudChangeIcon,
  CloudCrossIcon,
  LockIcon,
  PauseCircleIcon,
  TickCircleIcon,
  Warning2Icon,
  type Icon,
} from '../../components/icons';
import { useCountUnsyncedQuery } from '../../redux/databaseApi';
import { useSyncStatus } from '../../redux/hooks';
import type { Tone } from '../../theme';
import { summarizeSync, type SyncCondition } from './syncSummary';

const CONDITION_STYLES: Record<SyncCondition, { tone: Tone; icon: Icon }> = {
  signedOut: { tone: 'warning', icon: LockIcon },
  paused: { tone: 'warning', icon: PauseCircleIcon },
  failed: { tone: 'danger', icon: Warning2Icon },
  offline: { tone: 'warning', icon: CloudCrossIcon },
  unreachable: { tone: 'warning', icon: CloudCrossIcon },
  syncing: { tone: 'info', icon: CloudChangeIcon },
  upToDate: { tone: 'success', icon: TickCircleIcon },
};

/** Null until the unsynced work has been counted. */
export function useSyncSummary() {
  const status = useSyncStatus();
  const { data: counts } = useCountUnsyncedQuery();
  if (!counts) return null;
  const summary = summarizeSync(status, counts);
  return { ...summary, ...CONDITION_STYLES[summary.condition], counts };
}
