import type { BannerProps } from '../../components/Banner';
import {
  ClockIcon,
  CloseCircleIcon,
  CloudCrossIcon,
  SearchNormal1Icon,
  TickCircleIcon,
  Warning2Icon,
} from '../../components/icons';
import type { SubscriptionStatus } from '../../domain/entitlement';
import type { SubscriptionRequest } from '../../redux/subscriptionSlice';
import type { SubscriptionResult } from '../../services/subscription';

export interface CompletedRequest {
  request: SubscriptionRequest;
  result: SubscriptionResult;
}

const PENDING_NOTICE: BannerProps = {
  tone: 'info',
  icon: ClockIcon,
  title: 'Your purchase is waiting for approval',
  message: 'The subscription starts by itself once it is approved. No need to buy again.',
};

const UNKNOWN_NOTICE: BannerProps = {
  tone: 'warning',
  icon: CloudCrossIcon,
  title: 'Subscription not checked yet',
  message: 'That needs a connection to the server. You can keep working meanwhile.',
};

export function getStatusNotice(status: SubscriptionStatus): BannerProps | null {
  if (status === 'purchasePending') return PENDING_NOTICE;
  return status === 'unknown' ? UNKNOWN_NOTICE : null;
}

/** Returns null for `unavailable`, which opens a sheet. */
export function getResultNotice({ request, result }: CompletedRequest): BannerProps | null {
  switch (result.outcome) {
    case 'success':
      return {
        tone: 'success',
        icon: TickCircleIcon,
        title: 'Your subscription is active',
        message: 'Checked just now.',
      };
    case 'cancelled':
      return {
        tone: 'info',
        icon: CloseCircleIcon,
        title: request === 'purchase' ? 'Purchase cancelled' : 'Restore cancelled',
        message: "You weren't charged. Nothing changed.",
      };
    case 'failed':
      return result.reason === 'declined'
        ? {
            tone: 'danger',
            icon: Warning2Icon,
            title: "The payment didn't go through",
            message: "You weren't charged. Check your payment method and try again.",
          }
        : {
            tone: 'danger',
            icon: CloudCrossIcon,
            title: "Can't reach server, try again",
            message: "The status updates once you're online.",
          };
    case 'pending':
      return request === 'purchase'
        ? PENDING_NOTICE
        : { ...PENDING_NOTICE, title: 'Still waiting for approval' };
    case 'nothingToRestore':
      return {
        tone: 'warning',
        icon: SearchNormal1Icon,
        title: request === 'check' ? 'Not active yet' : 'Nothing to restore',
        message: 'We checked just now and found no active subscription for your team.',
      };
    case 'unavailable':
      return null;
  }
}
