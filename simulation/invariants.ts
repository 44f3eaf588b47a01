import assert from 'node:assert/strict';

import type { OrganizationSnapshot } from '../dev/devServerClient';
import { readDraft } from '../src/db/drafts';
import { readMachineDetail } from '../src/db/machineDetail';
import { listOwnReports, readReport, type SealedReport } from '../src/db/reports';
import { articles, customers, machines } from '../src/db/schema/user';
import { listSyncQueue } from '../src/db/syncQueue';
import type { UserStorage } from '../src/db/userStorage';
import { listFileKeys } from '../src/domain/report';

/** What the app confirmed to its users, by report id. It is kept outside the app. */
export type Ledger = Map<
  string,
  { technicianId: string; minPhotoCount: number; contentHash?: string }
>;

const ALL_ROWS = { limit: 10_000 };

async function readOwnReports(storage: UserStorage): Promise<SealedReport[]> {
  const summaries = await listOwnReports(storage, ALL_ROWS);
  const reports = await Promise.all(summaries.map(({ id }) => readReport(storage, id)));
  return reports.filter((report) => report !== null);
}

function assertOnServer(
  { content, contentHash }: SealedReport,
  snapshot: OrganizationSnapshot,
): void {
  const { id, technicianId } = content;
  assert.deepEqual(
    snapshot.reports.filter((report) => report.id === id),
    [{ id, technicianId, contentHash, auditEntryCount: 1 }],
    `Report ${id} is not on the server exactly once`,
  );
  for (const key of listFileKeys(content)) {
    assert.equal(snapshot.fileHashes[key], key.split('.')[0], `File ${key} is not on the server`);
  }
}

/** Holds at any moment, faults or not. `loadSnapshot` is called after the phone has been read. */
export async function assertSyncedReportsAreOnServer(
  storage: UserStorage,
  loadSnapshot: () => Promise<OrganizationSnapshot>,
): Promise<void> {
  const syncedReports = (await readOwnReports(storage)).filter(
    (report) => report.syncState === 'synced',
  );
  if (syncedReports.length === 0) return;
  const snapshot = await loadSnapshot();
  for (const report of syncedReports) assertOnServer(report, snapshot);
}

async function assertConfirmedWorkIsKept(storage: UserStorage, ledger: Ledger): Promise<void> {
  for (const [id, { technicianId, minPhotoCount, contentHash }] of ledger) {
    if (technicianId !== storage.user.id) continue;
    const report = await readReport(storage, id);
    const body = report?.content ?? (await readDraft(storage, id));
    assert.ok(
      body && body.photos.length >= minPhotoCount,
      `Report ${id} or one of its photos is lost`,
    );
    if (contentHash)
      assert.equal(report?.contentHash, contentHash, `Report ${id} has changed since sealing`);
  }
}

async function assertCatalogEqualsServer(
  storage: UserStorage,
  snapshot: OrganizationSnapshot,
): Promise<void> {
  const tables = { customers, articles, machines };
  for (const name of ['customers', 'articles', 'machines'] as const) {
    const rows = await storage.database.read((db) => db.select().from(tables[name]));
    assert.equal(
      rows.length,
      snapshot[name].length,
      `The phone and the server differ in their number of ${name}`,
    );
    for (const row of rows) {
      const serverRow = snapshot[name].find(({ id }) => id === row.id);
      const message = `The phone and the server differ: ${JSON.stringify([row, serverRow])}`;
      assert.deepEqual({ ...serverRow, ...row }, serverRow, message);
    }
  }
}

async function assertLastVisitsEqualServer(
  storage: UserStorage,
  snapshot: OrganizationSnapshot,
): Promise<void> {
  for (const machine of snapshot.machines.filter(({ mergedIntoId }) => !mergedIntoId)) {
    const detail = await readMachineDetail(storage, machine.id);
    assert.deepEqual(
      [detail?.lastService?.id ?? null, detail?.lastRestock?.id ?? null],
      [machine.lastServiceReportId, machine.lastRestockReportId],
      `The phone and the server differ in the last visits of machine ${machine.id}`,
    );
  }
}

/** Holds once the faults have ended and every phone has synced. */
export async function assertConverged(
  storages: UserStorage[],
  snapshot: OrganizationSnapshot,
  ledger: Ledger = new Map(),
): Promise<void> {
  const sealedReports: SealedReport[] = [];
  for (const storage of storages) {
    const queue = await listSyncQueue(storage, ALL_ROWS);
    assert.equal(queue.length, 0, `The sync queue is not empty: ${JSON.stringify(queue)}`);
    await assertConfirmedWorkIsKept(storage, ledger);
    await assertCatalogEqualsServer(storage, snapshot);
    await assertLastVisitsEqualServer(storage, snapshot);
    sealedReports.push(...(await readOwnReports(storage)));
  }
  for (const report of sealedReports) assertOnServer(report, snapshot);
  assert.equal(
    snapshot.reports.length,
    sealedReports.length,
    'The server has a report that no phone sealed',
  );
  assert.deepEqual(snapshot.auditProblems, []);
}
