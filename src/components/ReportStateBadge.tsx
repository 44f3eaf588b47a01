import type { ReportSummary } from '../db/reports';
import { Badge, type BadgeProps } from './Badge';

type ReportStatus = Pick<ReportSummary, 'state' | 'syncState' | 'isCorrected'>;

function describeReportState({ state, syncState, isCorrected }: ReportStatus): BadgeProps {
  if (state === 'draft') return { label: 'Draft', tone: 'neutral' };
  if (state === 'signed_employee') return { label: 'To sign', tone: 'warning' };
  if (syncState === 'error') return { label: 'Not sent', tone: 'danger' };
  if (syncState !== 'synced') return { label: 'Pending', tone: 'info' };
  if (isCorrected) return { label: 'Corrected', tone: 'neutral' };
  return { label: 'Synced', tone: 'success' };
}

export function ReportStateBadge({ report }: { report: ReportStatus }) {
  return <Badge {...describeReportState(report)} />;
}
