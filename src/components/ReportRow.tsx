import { useNavigation } from '@react-navigation/native';
import { isSameDay } from 'date-fns';

import type { ReportSummary } from '../db/reports';
import { useServices } from '../services/ServicesContext';
import { formatDate, formatTime } from './format';
import { ClockIcon, Edit2Icon, ShieldTickIcon } from './icons';
import { IconTile } from './IconTile';
import { ListRow } from './ListRow';
import { joinDetails } from './reportLabels';
import { ReportStateBadge } from './ReportStateBadge';

const STATES = {
  draft: { route: 'ReportEditor', icon: Edit2Icon, tone: 'accent' },
  signed_employee: { route: 'Signing', icon: ClockIcon, tone: 'warning' },
  sealed: { route: 'ReportDetail', icon: ShieldTickIcon, tone: 'success' },
} as const;

/** Opens the editor, the signatures or the read-only report, as the report's state requires. */
export function ReportRow({ report }: { report: ReportSummary }) {
  const navigation = useNavigation();
  const { getCurrentTime } = useServices();
  const { route, icon, tone } = STATES[report.state];
  const formatMoment = isSameDay(report.occurredAt, getCurrentTime()) ? formatTime : formatDate;
  const subtitle =
    report.state === 'signed_employee'
      ? "Awaiting the customer's signature"
      : joinDetails(
          formatMoment(report.occurredAt),
          report.isCorrection && 'Correction',
          report.customerName,
        );
  return (
    <ListRow
      title={report.locationLabel}
      subtitle={subtitle}
      leading={<IconTile icon={icon} tone={tone} />}
      accessory={<ReportStateBadge report={report} />}
      onPress={() => navigation.navigate(route, { reportId: report.id })}
    />
  );
}
