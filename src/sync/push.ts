import { isApiError } from '../api/apiError';
import type { Schemas } from '../api/client';
import { splitIntoChunks } from '../db/bulk';
import { type CatalogChange, groupCatalogRows } from '../db/catalog';
import { listUnpushedLoginEvents, markLoginEventsPushed } from '../db/loginEvents';
import {
  applyPushOutcomes,
  listBlockedSequences,
  listPendingSequences,
  type OutboxEntry,
  type PushOutcome,
  readEntries,
} from '../db/outbox';
import type { SyncContext } from './context';
import { ensureSyncEpoch } from './pull';

const MAX_BATCH_ROWS = 100;
/** UTF-16 code units of JSON. It keeps a request under 1 MB, which a slow link sends within the timeout. */
const MAX_BATCH_LENGTH = 300_000;

function buildRequest(entries: OutboxEntry[]): Schemas['PushRequest'] {
  const changes = entries.map((entry) => entry.change);
  const reports = changes.filter((change) => change.entity === 'report').map(({ row }) => row);
  return { ...groupCatalogRows(changes), reports };
}

function buildOutcome(entry: OutboxEntry, result: Schemas['PushResult'] | undefined): PushOutcome {
  if (!result) throw new Error(`The push response has no result for row ${entry.rowId}`);
  const { status, code, storedRow, receivedAt, auditProof } = result;
  const { entity, row } = entry.change;
  const outcome: PushOutcome = { entry, errorCode: status === 200 ? null : code };
  if (entity === 'report' && receivedAt && auditProof) {
    outcome.storedReport = { ...row, receivedAt, auditProof };
  } else if (storedRow) {
    outcome.storedChange = { entity, row: storedRow } as CatalogChange;
  }
  return outcome;
}

async function pushInHalves(context: SyncContext, entries: OutboxEntry[]): Promise<void> {
  for (const half of splitIntoChunks(entries, Math.ceil(entries.length / 2)))
    await pushBatch(context, half);
}

/** A request that is refused as a whole is halved until the row at fault fails alone. */
async function pushBatch(context: SyncContext, entries: OutboxEntry[]): Promise<void> {
  const { storage, api, signal } = context;
  const request = buildRequest(entries);
  const isDivisible = entries.length > 1;
  if (isDivisible && JSON.stringify(request).length > MAX_BATCH_LENGTH)
    return pushInHalves(context, entries);

  try {
    const { results } = await api.pushRows(request, signal);
    const resultsById = new Map(results.map((result) => [result.id, result]));
    await applyPushOutcomes(
      storage,
      entries.map((entry) => buildOutcome(entry, resultsById.get(entry.rowId))),
    );
  } catch (error) {
    if (!isApiError(error, 'rejected')) throw error;
    if (isDivisible) return pushInHalves(context, entries);
    await applyPushOutcomes(
      storage,
      entries.map((entry) => ({ entry, errorCode: error.code })),
    );
  }
}

async function pushEntries(context: SyncContext, sequences: number[]): Promise<void> {
  for (const chunk of splitIntoChunks(sequences, MAX_BATCH_ROWS)) {
    await ensureSyncEpoch(context);
    const entries = await readEntries(context.storage, chunk);
    if (entries.length > 0) await pushBatch(context, entries);
  }
}

/** Sends each pending change once, and then each change that was waiting for another row. */
export async function pushChanges(context: SyncContext): Promise<void> {
  await pushEntries(context, await listPendingSequences(context.storage));
  await pushEntries(context, await listBlockedSequences(context.storage));
}

/** An event that the server refuses is not sent again, because no user action can repair it. */
export async function pushLoginEvents(context: SyncContext): Promise<void> {
  const { storage, device, api, signal } = context;
  const events = await listUnpushedLoginEvents(device, storage.user.id);
  for (const loginEvents of splitIntoChunks(events, MAX_BATCH_ROWS)) {
    await api.pushRows({ loginEvents }, signal);
    await markLoginEventsPushed(
      device,
      loginEvents.map((event) => event.id),
    );
  }
}
