import { formatCount, formatDate } from '../../components/format';
import {
  getKnownExpiry,
  getRemainingDayCount,
  getSubscriptionStatus,
  type EntitlementState,
} from '../../domain/entitlement';
import { useEntitlementState } from '../../redux/hooks';
import type { Tone } from '../../theme';

export interface SubscriptionSummary {
  label: string;
  tone: Tone;
  /** The relevant date as a sentence, when there is one. */
  detail: string | null;
}

function summarizeSubscription(state: EntitlementState): SubscriptionSummary {
  const expiresAt = getKnownExpiry(state);
  const describeDate = (prefix: string) => expiresAt && `${prefix} ${formatDate(expiresAt)}`;
  switch (getSubscriptionStatus(state)) {
    case 'unknown':
      return { label: 'Not checked', tone: 'neutral', detail: null };
    case 'neverSubscribed':
      return { label: 'Not subscribed', tone: 'neutral', detail: null };
    case 'active':
      return { label: 'Active', tone: 'success', detail: describeDate('Active until') };
    case 'expiring': {
      const label = `${formatCount(getRemainingDayCount(state), 'day')} left`;
      return { label, tone: 'warning', detail: describeDate('Active until') };
    }
    case 'expired':
      return { label: 'Expired', tone: 'warning', detail: describeDate('Ended on') };
    case 'purchasePending':
      return { label: 'Awaiting approval', tone: 'info', detail: null };
  }
}

export function useSubscriptionSummary(): SubscriptionSummary {
  return summarizeSubscription(useEntitlementState());
}
