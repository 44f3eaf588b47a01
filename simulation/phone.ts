import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { Account } from '../dev/devServerClient';
import { createApiClient } from '../src/api/client';
import { createManualScheduler } from '../src/api/testing/manualScheduler';
import { openDeviceStorage } from '../src/db/deviceStorage';
import { createNodeServices } from '../src/db/testing/storage';
import { openUserStorage, type UserStorage } from '../src/db/userStorage';
import { createSyncEngine, type SyncEngine } from '../src/sync/engine';
import { waitUntilSettled } from '../src/sync/testing/waitForStatus';
import { AppProcess } from './appProcess';
import { type Proxy, startProxy } from './proxy';

const MAX_SYNC_DELAY_MS = 300_000;

/** The app without its screens: the real database and sync engine, behind a network of its own. */
export class Phone {
  dataDirectory = mkdtempSync(path.join(tmpdir(), 'vendseal-phone-'));
  clockOffsetMs = 0;
  // `launchApp` assigns these.
  process!: AppProcess;
  storage!: UserStorage;
  engine!: SyncEngine;
  private readonly scheduler = createManualScheduler();

  private constructor(
    public account: Account,
    readonly network: Proxy,
  ) {}

  static async start(serverUrl: string, account: Account): Promise<Phone> {
    const phone = new Phone(account, await startProxy(serverUrl));
    await phone.launchApp();
    return phone;
  }

  async launchApp(): Promise<void> {
    const getCurrentTime = () => new Date(Date.now() + this.clockOffsetMs);
    const services = { ...createNodeServices(this.dataDirectory), getCurrentTime };
    this.process = new AppProcess(services, () => void this.engine.stop());
    this.storage = await openUserStorage(this.process.services, this.account.user);
    this.engine = createSyncEngine({
      storage: this.storage,
      device: await openDeviceStorage(this.process.services),
      api: createApiClient({ apiUrl: this.network.url, token: this.account.token }),
      scheduler: this.scheduler,
    });
    await this.engine.start();
  }

  async quitApp(): Promise<void> {
    await this.engine.stop();
    this.process.kill();
  }

  /** With `account`, this is a sign-out followed by that user's sign-in. */
  async relaunchApp(account = this.account): Promise<void> {
    await this.quitApp();
    this.account = account;
    await this.launchApp();
  }

  /** Fires the engine's backoff and poll timers, as five minutes without a user would. */
  fireTimers(): void {
    this.scheduler.fireTimers(MAX_SYNC_DELAY_MS);
  }

  /** Lets the engine finish its run, and then one more that only its own timers start. */
  async runScheduledSync(): Promise<void> {
    await waitUntilSettled(this.engine);
    this.fireTimers();
    await waitUntilSettled(this.engine);
  }

  async dispose(): Promise<void> {
    await this.quitApp();
    this.network.close();
    rmSync(this.dataDirectory, { recursive: true, force: true });
  }
}
