import type { Entitlement } from '../domain/entitlement';

export type SubscriptionResult =
  /** The server reports an active entitlement. */
  | { outcome: 'success'; entitlement: Entitlement }
  | { outcome: 'cancelled' }
  /** `declined`: the payment was refused. `unreachable`: no answer, so the result is not known. */
  | { outcome: 'failed'; reason: 'declined' | 'unreachable' }
  /** The payment awaits approval outside the app. */
  | { outcome: 'pending' }
  | { outcome: 'nothingToRestore'; entitlement: Entitlement }
  /** The subscription cannot be bought in the app. `contact` names who sells it. */
  | { outcome: 'unavailable'; contact: string | null };

export interface SubscriptionService {
  /** Resolves to the server's current answer. Rejects when there is none. */
  getEntitlement(): Promise<Entitlement>;
  /** Never rejects. */
  purchase(): Promise<SubscriptionResult>;
  /** Never rejects and never charges. */
  restore(): Promise<SubscriptionResult>;
}

/** The signed-in account for which a `SubscriptionService` is created. */
export interface SubscriptionAccount {
  orgId: string;
  /** Sends `GET /entitlement` with the session's token. */
  fetchEntitlement(): Promise<Entitlement>;
}
