import type { Customer } from '../domain/entities';
import type { ReportContent } from '../domain/report';
import { selectCustomer } from './customers';
import { findOpenDraftId } from './drafts';
import { type MachineSummary, selectMachineSummary } from './machines';
import {
  isReportOf,
  LATEST_VISIT_FIRST,
  type ReportSummary,
  selectLastRestock,
  selectReports,
  summarizeReport,
} from './reports';
import type { UserStorage } from './userStorage';

const HISTORY_LENGTH = 20;

export interface MachineDetail {
  machine: MachineSummary;
  customer: Customer | null;
  lastService: ReportContent | null;
  lastRestock: ReportContent | null;
  /** The visits before the last service that this phone holds, newest first. */
  history: ReportSummary[];
  openDraftId: string | null;
}

export function readMachineDetail(storage: UserStorage, id: string): Promise<MachineDetail | null> {
  return storage.database.read(async (db) => {
    const machine = await selectMachineSummary(db, id);
    if (!machine) return null;
    const [lastService, ...earlierVisits] = await selectReports(db, isReportOf(machine.id))
      .orderBy(...LATEST_VISIT_FIRST)
      .limit(1 + HISTORY_LENGTH);
    return {
      machine,
      customer: await selectCustomer(db, machine.customerId),
      lastService: lastService?.content ?? null,
      lastRestock: await selectLastRestock(db, machine.id),
      history: earlierVisits.map(summarizeReport),
      openDraftId: await findOpenDraftId(db, machine.id),
    };
  });
}
