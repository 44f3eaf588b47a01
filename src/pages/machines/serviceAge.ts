import { differenceInCalendarDays, formatDistanceStrict } from 'date-fns';

const MAX_DAYS_SHOWN = 60;

/** Counts local calendar days. A time in the future, from a phone with a fast clock, reads as today. */
export function formatServiceAge(lastServiceAt: string, currentTime: Date): string {
  const dayCount = differenceInCalendarDays(currentTime, lastServiceAt);
  if (dayCount <= 0) return 'Today';
  if (dayCount === 1) return 'Yesterday';
  if (dayCount <= MAX_DAYS_SHOWN) return `${dayCount} days ago`;
  return formatDistanceStrict(lastServiceAt, currentTime, { addSuffix: true });
}
