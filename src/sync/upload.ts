import { isApiError } from '../api/apiError';
import { listPendingKeys, recordUploadOutcomes, type UploadOutcome } from '../db/uploads';
import { MISSING_FILE, REFUSED_FILE } from '../domain/syncErrors';
import type { SyncContext } from './context';
import { ensureSyncEpoch } from './pull';
import { runWorkerPool } from './workerPool';

/** A commit flushes the disk and refreshes the screens, so outcomes are recorded in groups. */
const RECORD_DELAY_MS = 250;

/** Resolves to an error code when a retry cannot help, and to null once the server has the file. */
async function uploadFile(
  { storage, api, signal }: SyncContext,
  key: string,
): Promise<string | null> {
  if (!(await storage.media.getFileUri(key))) return MISSING_FILE;
  try {
    await api.uploadFile(storage.media, key, signal);
    return null;
  } catch (error) {
    if (isApiError(error, 'rejected')) return REFUSED_FILE;
    throw error;
  }
}

export async function uploadPendingFiles(context: SyncContext): Promise<void> {
  const keys = await listPendingKeys(context.storage);
  if (keys.length === 0) return;
  await ensureSyncEpoch(context);
  const unrecordedOutcomes = new Set<UploadOutcome>();
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function recordOutcomes(): Promise<void> {
    clearTimeout(timer);
    timer = undefined;
    const outcomes = [...unrecordedOutcomes];
    await recordUploadOutcomes(context.storage, outcomes);
    outcomes.forEach((outcome) => unrecordedOutcomes.delete(outcome));
  }

  try {
    await runWorkerPool(keys, async (key) => {
      unrecordedOutcomes.add({ key, errorCode: await uploadFile(context, key) });
      // After a failure the outcomes stay unrecorded, and the last call reports the error.
      timer ??= setTimeout(() => recordOutcomes().catch(() => undefined), RECORD_DELAY_MS);
    });
  } finally {
    await recordOutcomes();
  }
}
