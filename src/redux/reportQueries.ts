import { readRepeatableRestock } from '../db/draftEdits';
import { readDraft } from '../db/drafts';
import { readReport } from '../db/reports';
import { readSyncErrorReason } from '../db/syncQueue';
import type { UserStorage } from '../db/userStorage';
import { databaseApi, defineRead } from './databaseApi';

/** One query covers both, so a screen sees no gap when sealing turns the draft into a report. */
async function readDraftOrReport(storage: UserStorage, id: string) {
  return (await readDraft(storage, id)) ?? readReport(storage, id);
}

export const {
  useReadDraftQuery,
  useReadDraftOrReportQuery,
  useReadRepeatableRestockQuery,
  useReadReportQuery,
  useReadSyncErrorReasonQuery,
} = databaseApi.injectEndpoints({
  endpoints: (build) => ({
    readDraft: build.query(defineRead(readDraft)),
    readDraftOrReport: build.query(defineRead(readDraftOrReport)),
    readRepeatableRestock: build.query(defineRead(readRepeatableRestock)),
    readReport: build.query(defineRead(readReport)),
    readSyncErrorReason: build.query(defineRead(readSyncErrorReason)),
  }),
});
