import { isApiError } from '../api/apiError';
import { listPendingKeys, recordUploadOutcome } from '../db/uploads';
import { MISSING_FILE, REFUSED_FILE } from '../domain/syncErrors';
import type { SyncContext } from './context';
import { ensureSyncEpoch } from './pull';

const CONCURRENT_UPLOAD_COUNT = 8;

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

/**
 * Each worker stops at its first failure. So an outage costs one request per worker, and a file
 * that keeps failing does not hold up the others.
 */
export async function uploadPendingFiles(context: SyncContext): Promise<void> {
  const keys = await listPendingKeys(context.storage);
  if (keys.length === 0) return;
  await ensureSyncEpoch(context);

  async function runWorker(): Promise<void> {
    for (let key = keys.shift(); key; key = keys.shift()) {
      await recordUploadOutcome(context.storage, key, await uploadFile(context, key));
    }
  }

  const results = await Promise.allSettled(
    Array.from({ length: CONCURRENT_UPLOAD_COUNT }, runWorker),
  );
  const failure = results.find((result) => result.status === 'rejected');
  if (failure) throw failure.reason;
}
