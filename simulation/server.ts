import { execFileSync } from 'node:child_process';
import { Agent } from 'node:http';

import axios from 'axios';

import { type Account, createDevServerClient, type DevServerClient } from '../dev/devServerClient';
import { startTemporaryServer } from '../scripts/temporaryServer';
import { createApiClient } from '../src/api/client';
import { createTaskQueue } from '../src/db/taskQueue';

// A kept-alive connection can close just as it is reused, which would fail a call outside the faults.
axios.defaults.httpAgent = new Agent({ keepAlive: false });

/** Holds a quarter of the transactions that write an audit entry for 50 ms at their commit. */
const SLOW_COMMIT_TRIGGER = `
  create function delay_commit() returns trigger language plpgsql as
    $$ begin perform pg_sleep(0.05); return null; end $$;
  create constraint trigger delay_commit after update of audit_sequence on organizations
    deferrable initially deferred for each row when (new.audit_sequence % 4 = 0)
    execute function delay_commit();`;

export type SimulationServer = Awaited<ReturnType<typeof startSimulationServer>>;

/** The real server with slow commits. Schedules that run in parallel share it. */
export async function startSimulationServer() {
  const server = await startTemporaryServer();
  execFileSync('psql', [server.databaseUrl, '--quiet', '--command', SLOW_COMMIT_TRIGGER]);
  const devClient = createDevServerClient(server.url);
  const enqueue = createTaskQueue();

  /** Runs `task` while the server is up, with no kill in between. */
  function runWhileUp<Result>(task: (client: DevServerClient) => Promise<Result>): Promise<Result> {
    return enqueue(() => task(devClient));
  }

  return {
    url: server.url,
    runWhileUp,
    /** `startRequest` is called just before the kill, so that its write is cut short. */
    killAndRestart: (startRequest: () => Promise<unknown>) =>
      enqueue(async () => {
        await startRequest();
        await server.kill();
        await server.restart();
      }),
    endSession: ({ token }: Account) =>
      runWhileUp(() => createApiClient({ apiUrl: server.url, token }).signOut()),
    signIn: ({ user: { email } }: Account): Promise<Account> =>
      runWhileUp(async () => {
        const api = createApiClient({ apiUrl: server.url });
        await api.requestCode(email);
        return api.verifyCode({
          email,
          code: await devClient.getLastCode(email),
          deviceId: 'simulation',
        });
      }),
    dispose: () => enqueue(() => server.dispose()),
  };
}
