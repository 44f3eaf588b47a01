/** One schedule: three phones of a new organization work under faults, heal, and are checked. */
import { addYears } from 'date-fns';

import { countUnsynced, discardSyncItem, listSyncQueue } from '../src/db/syncQueue';
import { addArticle, addMachine } from '../src/db/testing/factories';
import { RuleError } from '../src/domain/ruleError';
import { FaultInjector } from './faultInjector';
import { assertConverged, assertSyncedReportsAreOnServer, type Ledger } from './invariants';
import { Phone } from './phone';
import { createRandom, type Random } from './random';
import type { SimulationServer } from './server';
import { editCatalog, REPORT_ACTIONS, type UserContext } from './userActions';

const STEP_COUNT = 40;
const MAX_HEALING_ROUNDS = 10;
const SERVER_KILL_PROBABILITY = 0.08;
const YEAR_MS = 365 * 24 * 60 * 60 * 1000;

const STEP_WEIGHTS = {
  sealReport: 8,
  correctReport: 1,
  editCatalog: 16,
  syncNow: 8,
  fireTimers: 4,
  toggleNetwork: 3,
  deliverDelayedRequests: 2,
  killApp: 3,
  shiftClock: 2,
  endSession: 1,
  expireSubscription: 1,
  restoreAccess: 4,
};

interface Schedule {
  server: SimulationServer;
  orgId: string;
  random: Random;
  ledger: Ledger;
  phones: Phone[];
  isExpired: boolean;
  recordEvent(name: string): void;
}

async function setExpired(schedule: Schedule, isExpired: boolean): Promise<void> {
  if (schedule.isExpired === isExpired) return;
  schedule.isExpired = isExpired;
  const expiresAt = isExpired ? null : addYears(new Date(), 1).toISOString();
  await schedule.server.runWhileUp((client) => client.setSubscription(schedule.orgId, expiresAt));
}

/** What the rest of the app and its user do about a paused engine. */
async function restoreAccess(schedule: Schedule, phone: Phone): Promise<void> {
  await setExpired(schedule, false);
  if (phone.engine.getStatus().pauseReason !== 'unauthenticated') return phone.engine.resume();
  await phone.relaunchApp(await schedule.server.signIn(phone.account));
}

async function relaunchIfKilled(schedule: Schedule, phone: Phone): Promise<void> {
  if (!phone.process.isKilled) return;
  schedule.recordEvent('appKill');
  await phone.relaunchApp();
}

async function runStep(schedule: Schedule, injector: FaultInjector): Promise<void> {
  const { server, random, ledger } = schedule;
  const { phone } = injector;
  await relaunchIfKilled(schedule, phone);
  const context: UserContext = { storage: phone.storage, random, ledger };
  const steps: Record<keyof typeof STEP_WEIGHTS, () => unknown> = {
    sealReport: () => REPORT_ACTIONS.sealReport(context),
    correctReport: () => REPORT_ACTIONS.correctReport(context),
    editCatalog: () => editCatalog(context),
    syncNow: () => phone.engine.syncNow(),
    fireTimers: () => phone.fireTimers(),
    toggleNetwork: () => (injector.isOffline = !injector.isOffline),
    deliverDelayedRequests: () => injector.deliverDelayedRequests(),
    killApp: () => phone.process.killAfterSteps(random.getInteger(100)),
    shiftClock: () => (phone.clockOffsetMs = (random.getInteger(11) - 5) * YEAR_MS),
    // The session may have ended in an earlier step.
    endSession: () => server.endSession(phone.account).catch(() => undefined),
    expireSubscription: () => setExpired(schedule, true),
    restoreAccess: () => restoreAccess(schedule, phone),
  };
  try {
    await steps[random.pickWeighted(STEP_WEIGHTS)]();
  } catch (error) {
    if (!(error instanceof RuleError || phone.process.isKilled)) throw error;
  }
}

async function runWithFaults(schedule: Schedule, seed: number): Promise<void> {
  const { server, random, phones } = schedule;
  const injectors = phones.map(
    (phone, index) => new FaultInjector(phone, server, `${seed}/${index}`, schedule.recordEvent),
  );
  const killStep =
    random.getFraction() < SERVER_KILL_PROBABILITY ? random.getInteger(STEP_COUNT / 2) : null;
  for (let step = 0; step < STEP_COUNT; step++) {
    const injector = random.pickItem(injectors) as FaultInjector;
    if (step === killStep) injector.killsServer = true;
    await server.runWhileUp(async () => {});
    await runStep(schedule, injector);
  }
  for (const phone of phones) {
    phone.process.killAfterSteps(Infinity);
    await relaunchIfKilled(schedule, phone);
    await assertSyncedReportsAreOnServer(phone.storage, () =>
      server.runWhileUp((client) => client.getSnapshot(schedule.orgId)),
    );
  }
  await Promise.all(injectors.map((injector) => injector.stop()));
}

/** Resolves to whether the phone ended idle with nothing to send. It never calls `syncNow`. */
async function healPhone(schedule: Schedule, phone: Phone): Promise<boolean> {
  await schedule.server.runWhileUp(async () => {});
  await restoreAccess(schedule, phone);
  await phone.runScheduledSync();
  // An edit that lost a conflict stays in the queue until its user discards it.
  for (const item of await listSyncQueue(phone.storage, { limit: 1000 })) {
    if (!item.canDiscard) continue;
    schedule.recordEvent('discardedEdit');
    await discardSyncItem(phone.storage, item);
  }
  return (
    phone.engine.getStatus().phase === 'idle' &&
    (await countUnsynced(phone.storage)).totalCount === 0
  );
}

/** One clean round sends everything, and a second one lets every phone pull it. */
async function heal(schedule: Schedule): Promise<void> {
  let cleanRoundCount = 0;
  for (let round = 0; round < MAX_HEALING_ROUNDS && cleanRoundCount < 2; round++) {
    const results = await Promise.all(schedule.phones.map((phone) => healPhone(schedule, phone)));
    cleanRoundCount = results.every(Boolean) ? cleanRoundCount + 1 : 0;
  }
}

/** Rejects when an invariant is violated. `recordEvent` receives each fault and each sealed report. */
export async function runSchedule(
  server: SimulationServer,
  seed: number,
  recordEvent: (name: string) => void = () => {},
): Promise<void> {
  const { orgId, owner, admin, technicians } = await server.runWhileUp((client) =>
    client.createOrganization({ data: 'empty' }),
  );
  const ownerPhone = await Phone.start(server.url, owner);
  const otherPhones = await Promise.all(
    [admin, ...technicians].map((account) => Phone.start(server.url, account)),
  );
  const phones = [ownerPhone, ...otherPhones];
  const schedule = {
    server,
    orgId,
    phones,
    recordEvent,
    random: createRandom(`${seed}`),
    ledger: new Map(),
    isExpired: false,
  };
  try {
    await addMachine(ownerPhone.storage);
    await addArticle(ownerPhone.storage);
    await ownerPhone.engine.syncNow();
    await Promise.all(otherPhones.map((phone) => phone.engine.syncNow()));

    await runWithFaults(schedule, seed);
    await heal(schedule);

    const snapshot = await server.runWhileUp((client) => client.getSnapshot(orgId));
    await assertConverged(
      phones.map((phone) => phone.storage),
      snapshot,
      schedule.ledger,
    );
    snapshot.reports.forEach(() => recordEvent('sealedReport'));
    snapshot.machines
      .filter((machine) => machine.mergedIntoId)
      .forEach(() => recordEvent('mergedMachine'));
  } finally {
    await Promise.all(phones.map((phone) => phone.dispose()));
  }
}
