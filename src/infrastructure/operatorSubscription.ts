import type { Entitlement } from '../domain/entitlement';
import type {
  SubscriptionAccount,
  SubscriptionResult,
  SubscriptionService,
} from '../services/subscription';

/** The server's operator sells and grants the subscription, so this service only reads and never charges. */
export function createOperatorSubscriptionService({
  fetchEntitlement,
}: SubscriptionAccount): SubscriptionService {
  function fetchResult(createResult: (entitlement: Entitlement) => SubscriptionResult) {
    return fetchEntitlement().then(createResult, (): SubscriptionResult => ({
      outcome: 'failed',
      reason: 'unreachable',
    }));
  }

  return {
    getEntitlement: fetchEntitlement,
    purchase: () => fetchResult(({ plan }) => ({ outcome: 'unavailable', contact: plan.contact })),
    restore: () =>
      fetchResult((entitlement) => ({
        outcome: entitlement.active ? 'success' : 'nothingToRestore',
        entitlement,
      })),
  };
}
