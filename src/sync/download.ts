import { storeDownloadedFile } from '../db/mediaFiles';
import { hashBytes } from '../domain/hashing';
import type { MediaDirectory } from '../services/files';
import type { SyncContext } from './context';

async function downloadFile({ storage, api, signal }: SyncContext, key: string): Promise<void> {
  const { media } = storage;
  const temporaryName = `${storage.createUuid()}.download`;
  try {
    await api.downloadFile(media, key, temporaryName, signal);
    const bytes = await media.readTemporaryFile(await requireFileUri(media, temporaryName));
    const sha256 = await hashBytes(bytes);
    if (!key.startsWith(sha256)) throw new Error(`The download of ${key} has the hash ${sha256}`);
    await storeDownloadedFile(storage, key, bytes);
  } finally {
    await media.deleteFile(temporaryName);
  }
}

async function requireFileUri(media: MediaDirectory, name: string): Promise<string> {
  const uri = await media.getFileUri(name);
  if (!uri) throw new Error(`File ${name} is not in the media directory`);
  return uri;
}

/** Resolves to the URI of the local file, which it first downloads and verifies when it is absent. */
export async function loadFileUri(context: SyncContext, key: string): Promise<string> {
  const { media } = context.storage;
  if (!(await media.getFileUri(key))) await downloadFile(context, key);
  return requireFileUri(media, key);
}
