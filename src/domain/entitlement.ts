const DAY_MS = 24 * 60 * 60 * 1000;
const EXPIRY_WARNING_MS = 7 * DAY_MS;

export interface Plan {
  price: string | null;
  period: string | null;
  termsUrl: string | null;
  privacyUrl: string | null;
  contact: string | null;
}

/** The server's answer for one user. `active` and `serverTime` come from the server's clock. */
export interface Entitlement {
  userId: string;
  active: boolean;
  /** Null when the organization has never subscribed. */
  expiresAt: string | null;
  serverTime: string;
  isOwner: boolean;
  ownerName: string;
  ownerEmail: string;
  plan: Plan;
}

export type SubscriptionStatus =
  'unknown' | 'neverSubscribed' | 'active' | 'expiring' | 'expired' | 'purchasePending';

export interface EntitlementState {
  entitlement: Entitlement | null;
  /** The device time at which `entitlement` arrived, in epoch milliseconds. */
  receivedAt: number;
  /** Device time since `receivedAt`. Only this difference is used, so a wrong device clock cancels out. */
  elapsedMs: number;
  /** True when a request was answered with 402 after `entitlement` arrived. */
  isRefused: boolean;
  isPurchasePending: boolean;
}

export type EntitlementEvent =
  | { type: 'entitlementReceived'; entitlement: Entitlement; deviceTime: number }
  | { type: 'timeElapsed'; deviceTime: number }
  | { type: 'requestRefused' }
  | { type: 'purchaseDeferred' }
  | { type: 'purchaseSettled' };

export const INITIAL_ENTITLEMENT_STATE: EntitlementState = {
  entitlement: null,
  receivedAt: 0,
  elapsedMs: 0,
  isRefused: false,
  isPurchasePending: false,
};

function isRenewal(previous: Entitlement | null, next: Entitlement): boolean {
  return next.active && next.expiresAt !== previous?.expiresAt;
}

export function applyEntitlementEvent(
  state: EntitlementState,
  event: EntitlementEvent,
): EntitlementState {
  switch (event.type) {
    case 'entitlementReceived':
      return {
        entitlement: event.entitlement,
        receivedAt: event.deviceTime,
        elapsedMs: 0,
        isRefused: false,
        isPurchasePending:
          state.isPurchasePending && !isRenewal(state.entitlement, event.entitlement),
      };
    case 'timeElapsed':
      return { ...state, elapsedMs: Math.max(0, event.deviceTime - state.receivedAt) };
    case 'requestRefused':
      return { ...state, isRefused: true };
    case 'purchaseDeferred':
      return { ...state, isPurchasePending: true };
    case 'purchaseSettled':
      return { ...state, isPurchasePending: false };
  }
}

/** Estimates the time until expiry by the server's clock. Zero or less once it has passed. */
function getRemainingMs({ entitlement, elapsedMs }: EntitlementState): number {
  if (!entitlement?.expiresAt) return 0;
  return Date.parse(entitlement.expiresAt) - Date.parse(entitlement.serverTime) - elapsedMs;
}

export function getRemainingDayCount(state: EntitlementState): number {
  return Math.max(0, Math.ceil(getRemainingMs(state) / DAY_MS));
}

/** Returns null when the server refused a request before the expiry that the device knows. */
export function getKnownExpiry(state: EntitlementState): string | null {
  if (state.isRefused && getRemainingMs(state) > 0) return null;
  return state.entitlement?.expiresAt ?? null;
}

/** Only the server pauses sync. The device clock never does. */
export function isSyncPaused({ entitlement, isRefused }: EntitlementState): boolean {
  return isRefused || entitlement?.active === false;
}

export function getSubscriptionStatus(state: EntitlementState): SubscriptionStatus {
  if (state.isPurchasePending) return 'purchasePending';
  if (!state.entitlement) return state.isRefused ? 'expired' : 'unknown';
  if (state.entitlement.expiresAt === null) return 'neverSubscribed';

  const remainingMs = getRemainingMs(state);
  if (isSyncPaused(state) || remainingMs <= 0) return 'expired';
  return remainingMs <= EXPIRY_WARNING_MS ? 'expiring' : 'active';
}
