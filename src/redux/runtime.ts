import type { ApiClient } from '../api/client';
import type { DeviceStorage } from '../db/deviceStorage';
import { createTaskQueue, type TaskQueue } from '../db/taskQueue';
import type { UserStorage } from '../db/userStorage';
import type { Services } from '../services';
import type { SubscriptionService } from '../services/subscription';
import type { SyncEngine } from '../sync/engine';

/** Everything that is bound to one user and one token. A sign-in creates it and a sign-out discards it. */
export interface UserSession {
  id: string;
  storage: UserStorage;
  token: string | null;
  api: ApiClient;
  engine: SyncEngine;
  subscription: SubscriptionService;
  /** Entitlement checks are numbered, so that a slow answer never replaces a newer one. */
  lastStartedCheck: number;
  lastRecordedCheck: number;
  stopWatching?: () => void;
}

/** The open resources, which are not serializable. Thunks receive them as their extra argument. */
export interface Runtime {
  services: Services;
  device: DeviceStorage | null;
  session: UserSession | null;
  /** Keeps start, stop, sign-in and sign-out from interleaving. */
  enqueueLifecycleTask: TaskQueue;
}

export function createRuntime(services: Services): Runtime {
  return { services, device: null, session: null, enqueueLifecycleTask: createTaskQueue() };
}

export function getDevice({ device }: Runtime): DeviceStorage {
  if (!device) throw new Error('The device database is not open');
  return device;
}

export function getSession({ session }: Runtime): UserSession {
  if (!session) throw new Error('No user is signed in');
  return session;
}
