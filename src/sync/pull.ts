import { readValue, writeValue } from '../db/keyValues';
import { adoptSyncEpoch, PULL_POSITION, storePulledPage } from '../db/pullState';
import type { SyncContext } from './context';

/** Precedes the first push or upload. Without a known epoch, a later restore would go unnoticed. */
export async function ensureSyncEpoch({ storage, api, signal }: SyncContext): Promise<void> {
  if (await readValue(storage, PULL_POSITION)) return;
  const { syncEpoch } = await api.pullChanges({ limit: 1 }, signal);
  await writeValue(storage, PULL_POSITION, { syncEpoch });
}

/** Pulls until the phone is current. Resolves to false when a new epoch requires another push and pull. */
export async function pullChanges({ storage, api, signal }: SyncContext): Promise<boolean> {
  const position = await readValue(storage, PULL_POSITION);
  let page = await api.pullChanges({ since: position?.cursor }, signal);
  const knownEpoch = position?.syncEpoch ?? page.syncEpoch;

  while (page.syncEpoch === knownEpoch) {
    if (!page.hasMore) {
      if (page.cursor !== position?.cursor) await storePulledPage(storage, page);
      return true;
    }
    // The next page downloads while this one is written.
    [page] = await Promise.all([
      api.pullChanges({ since: page.cursor }, signal),
      storePulledPage(storage, page),
    ]);
  }
  await adoptSyncEpoch(storage, page.syncEpoch);
  return false;
}
