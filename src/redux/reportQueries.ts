import { readRepeatableRestock } from '../db/draftEdits';
import { readDraft } from '../db/drafts';
import { readReport } from '../db/reports';
import { readSyncErrorReason } from '../db/syncQueue';
import { databaseApi, defineRead } from './databaseApi';

export const {
  useReadDraftForSigningQuery,
  useReadDraftQuery,
  useReadRepeatableRestockQuery,
  useReadReportQuery,
  useReadSyncErrorReasonQuery,
} = databaseApi.injectEndpoints({
  endpoints: (build) => ({
    readDraft: build.query(defineRead(readDraft)),
    // A signature covers what is shown, so the summary never starts from the editor's cached copy.
    readDraftForSigning: build.query({ ...defineRead(readDraft), keepUnusedDataFor: 0 }),
    readRepeatableRestock: build.query(defineRead(readRepeatableRestock)),
    readReport: build.query(defineRead(readReport)),
    readSyncErrorReason: build.query(defineRead(readSyncErrorReason)),
  }),
});
