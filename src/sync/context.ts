import type { ApiClient } from '../api/client';
import type { DeviceStorage } from '../db/deviceStorage';
import type { UserStorage } from '../db/userStorage';

/** What one run of a sync step works with. `signal` aborts its requests. */
export interface SyncContext {
  storage: UserStorage;
  device: DeviceStorage;
  api: ApiClient;
  signal: AbortSignal;
}
