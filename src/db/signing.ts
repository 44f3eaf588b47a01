import { eq } from 'drizzle-orm';

import { hashContent } from '../domain/hashing';
import { MAX_SIGNER_NAME_LENGTH } from '../domain/limits';
import {
  getSignatureKey,
  listFileKeys,
  type ReportContent,
  type Signature,
} from '../domain/report';
import { addEmployeeSignature, removeEmployeeSignature, sealDraft } from '../domain/reportRules';
import { parseInput, signerNameSchema } from '../domain/schemas';
import { decodeSignatureImage } from '../domain/signatureImage';
import { truncateText } from '../domain/text';
import { replaceRows } from './bulk';
import type { Executor } from './database';
import { requireDraft, updateDraft } from './drafts';
import { deleteUnreferencedFiles, storeFile } from './mediaFiles';
import { enqueueChange } from './outbox';
import { readReport, selectReport, storeReports } from './reports';
import { drafts, uploads } from './schema/user';
import type { UserStorage } from './userStorage';

export interface SignatureInput {
  signerName: string;
  /** Null when the pad is empty. */
  pngDataUrl: string | null;
}

async function storeSignature(
  storage: UserStorage,
  role: Signature['role'],
  input: SignatureInput,
): Promise<Signature> {
  const signerName = parseInput(signerNameSchema, input.signerName, 'signerName');
  const sha256 = await storeFile(storage, decodeSignatureImage(input.pngDataUrl), getSignatureKey);
  return {
    id: storage.createUuid(),
    role,
    signerName,
    signedAt: storage.getCurrentTime().toISOString(),
    sha256,
  };
}

/** Locks the draft and freezes its names. */
export function signAsEmployee(
  storage: UserStorage,
  id: string,
  pngDataUrl: string | null,
): Promise<void> {
  const signerName = truncateText(storage.user.displayName, MAX_SIGNER_NAME_LENGTH);
  return storage.enqueueFileTask(async () => {
    const signature = await storeSignature(storage, 'employee', { signerName, pngDataUrl });
    await updateDraft(storage, id, (draft) => addEmployeeSignature(draft, signature));
  });
}

export function clearEmployeeSignature(storage: UserStorage, id: string): Promise<void> {
  return storage.enqueueFileTask(async () => {
    const previous = await updateDraft(storage, id, removeEmployeeSignature);
    await deleteUnreferencedFiles(storage, listFileKeys(previous));
  });
}

/** Skips a photo that a correction inherits and this phone does not hold: the original report supplies it. */
async function listKeysToUpload(
  db: Executor,
  storage: UserStorage,
  content: ReportContent,
): Promise<string[]> {
  const original = content.correctsReportId
    ? await selectReport(db, content.correctsReportId)
    : null;
  const keys = new Set(listFileKeys(content));
  for (const key of original ? listFileKeys(original.content) : []) {
    if (!(await storage.media.getFileUri(key))) keys.delete(key);
  }
  return [...keys];
}

/**
 * Stores the customer's signature, then turns the draft into a queued, sealed report with the same
 * id in one transaction. Does nothing when the report is already sealed.
 */
export function sealReport(storage: UserStorage, id: string, input: SignatureInput): Promise<void> {
  return storage.enqueueFileTask(async () => {
    if (await readReport(storage, id)) return;
    const signature = await storeSignature(storage, 'customer', input);
    await storage.database.write(async (db) => {
      const content = sealDraft(await requireDraft(db, id), signature);
      const row = { content, contentHash: hashContent(content) };
      const keys = await listKeysToUpload(db, storage, content);
      await storeReports(db, [{ ...row, receivedAt: null, auditProof: null }]);
      await enqueueChange(db, { entity: 'report', row });
      await replaceRows(
        db,
        uploads,
        keys.map((key) => ({ reportId: id, key, uploadedAt: null, errorCode: null })),
      );
      await db.delete(drafts).where(eq(drafts.id, id));
    });
  });
}
