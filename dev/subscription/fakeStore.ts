import { addDays } from 'date-fns';

import type {
  SubscriptionAccount,
  SubscriptionResult,
  SubscriptionService,
} from '../../src/services/subscription';

const PERIOD_DAYS = 30;
const DAYS_UNTIL_EXPIRY = { active: PERIOD_DAYS, expiring: 3 };

export type FakeSubscriptionState = 'active' | 'expiring' | 'expired';
export type FakeOutcome = SubscriptionResult['outcome'];

export interface FakeStoreSettings {
  /** Applies to the next purchase or restore only. With null, a purchase succeeds and a restore asks the server. */
  nextOutcome: FakeOutcome | null;
  delayMs: number;
}

/** Sets the organization's expiry on the server. An `expiresAt` of null revokes the subscription. */
type WriteExpiry = (orgId: string, expiresAt: string | null) => Promise<void>;

/** Stands in for an app store. It holds no entitlement: it writes to the server, whose real gate decides. */
export function createFakeStore(writeExpiry: WriteExpiry) {
  const settings: FakeStoreSettings = { nextOutcome: null, delayMs: 0 };
  let currentAccount: SubscriptionAccount | null = null;
  let isApprovalPending = false;

  async function extendSubscription(account: SubscriptionAccount): Promise<SubscriptionResult> {
    const { active, expiresAt, serverTime } = await account.fetchEntitlement();
    const periodStart = active && expiresAt ? expiresAt : serverTime;
    await writeExpiry(account.orgId, addDays(periodStart, PERIOD_DAYS).toISOString());
    return { outcome: 'success', entitlement: await account.fetchEntitlement() };
  }

  async function resolveOutcome(
    account: SubscriptionAccount,
    outcome: FakeOutcome,
  ): Promise<SubscriptionResult> {
    if (outcome === 'success') return extendSubscription(account);
    const entitlement = await account.fetchEntitlement();
    switch (outcome) {
      case 'nothingToRestore':
        return { outcome: entitlement.active ? 'success' : outcome, entitlement };
      case 'unavailable':
        return { outcome, contact: entitlement.plan.contact };
      case 'failed':
        return { outcome, reason: 'declined' };
      default:
        return { outcome };
    }
  }

  async function runTransaction(
    account: SubscriptionAccount,
    defaultOutcome: FakeOutcome,
  ): Promise<SubscriptionResult> {
    const outcome = settings.nextOutcome ?? defaultOutcome;
    settings.nextOutcome = null;
    await new Promise((resolve) => setTimeout(resolve, settings.delayMs));
    try {
      const result = await resolveOutcome(account, outcome);
      isApprovalPending = result.outcome === 'pending';
      return result;
    } catch {
      return { outcome: 'failed', reason: 'unreachable' };
    }
  }

  function createService(account: SubscriptionAccount): SubscriptionService {
    currentAccount = account;
    return {
      getEntitlement: account.fetchEntitlement,
      purchase: () => runTransaction(account, 'success'),
      restore: () => runTransaction(account, isApprovalPending ? 'pending' : 'nothingToRestore'),
    };
  }

  async function setState(state: FakeSubscriptionState): Promise<void> {
    if (!currentAccount) throw new Error('Sign in before setting the subscription state');
    const { serverTime } = await currentAccount.fetchEntitlement();
    const expiresAt =
      state === 'expired' ? null : addDays(serverTime, DAYS_UNTIL_EXPIRY[state]).toISOString();
    await writeExpiry(currentAccount.orgId, expiresAt);
    isApprovalPending = false;
  }

  return { settings, createService, setState };
}

export type FakeStore = ReturnType<typeof createFakeStore>;
