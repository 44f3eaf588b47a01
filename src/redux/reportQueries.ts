import { readRepeatableRestock } from '../db/draftEdits';
import { readDraft } from '../db/drafts';
import { readReport } from '../db/reports';
import { readSyncErrorReason } from '../db/syncQueue';
import { databaseApi, defineRead } from './databaseApi';

export const {
  useReadDraftQuery,
  useReadRepeatableRestockQuery,
  useReadReportQuery,
  useReadSyncErrorReasonQuery,
} = databaseApi.injectEndpoints({
  endpoints: (build) => ({
    readDraft: build.query(defineRead(readDraft)),
    readRepeatableRestock: build.query(defineRead(readRepeatableRestock)),
    readReport: build.query(defineRead(readReport)),
    readSyncErrorReason: build.query(defineRead(readSyncErrorReason)),
  }),
});
