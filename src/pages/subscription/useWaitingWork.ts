import { formatCount } from '../../components/format';
import { useCountUnsyncedQuery } from '../../redux/databaseApi';

export interface WaitingWork {
  /** For example "3 reports and 1 change". */
  label: string;
  isPlural: boolean;
}

/** Describes what this phone has not yet uploaded. Returns null when nothing waits. */
export function useWaitingWork(): WaitingWork | null {
  const { data: counts } = useCountUnsyncedQuery();
  if (!counts?.totalCount) return null;
  const changeCount = counts.totalCount - counts.reportCount;
  const parts = [
    counts.reportCount > 0 && formatCount(counts.reportCount, 'report'),
    changeCount > 0 && formatCount(changeCount, 'change'),
  ];
  return { label: parts.filter(Boolean).join(' and '), isPlural: counts.totalCount > 1 };
}

export function describeWaitingWork({ label, isPlural }: WaitingWork, predicate: string): string {
  return `${label} ${isPlural ? 'are' : 'is'} ${predicate}`;
}
