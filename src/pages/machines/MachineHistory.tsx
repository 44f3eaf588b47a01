import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Card, RowCard } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { formatDate, formatDateTime } from '../../components/format';
import { ArrowRight2Icon, ClockIcon, ShieldTickIcon } from '../../components/icons';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { OutOfDateBadge } from '../../components/OutOfDateBadge';
import { TASK_LABELS } from '../../components/reportLabels';
import { RestockList } from '../../components/RestockList';
import { SectionHeader } from '../../components/SectionHeader';
import { SpringPressable } from '../../components/SpringPressable';
import { TaskChips } from '../../components/TaskChips';
import type { MachineDetail } from '../../db/machineDetail';
import type { ReportSummary } from '../../db/reports';
import type { ReportContent } from '../../domain/report';
import { usePalette } from '../../theme';

function LastServiceCard({ report }: { report: ReportContent }) {
  const navigation = useNavigation();
  const palette = usePalette();
  return (
    <SpringPressable
      accessibilityHint="Opens the report"
      onPress={() => navigation.navigate('ReportDetail', { reportId: report.id })}
    >
      <Card>
        <View style={styles.visit}>
          <View style={styles.visitText}>
            <AppText variant="strong">{formatDateTime(report.sealedAt)}</AppText>
            <AppText variant="caption">{`by ${report.technicianName}`}</AppText>
          </View>
          <ArrowRight2Icon size={16} color={palette.secondaryText} />
        </View>
        <TaskChips tasks={report.tasks} />
        {!!report.notes && (
          <AppText tone="neutral" numberOfLines={3}>
            {report.notes}
          </AppText>
        )}
      </Card>
    </SpringPressable>
  );
}

function EarlierVisitRow({ report }: { report: ReportSummary }) {
  const navigation = useNavigation();
  const taskNames = report.taskTypes.map((type) => TASK_LABELS[type]).join(', ');
  return (
    <ListRow
      title={formatDate(report.occurredAt)}
      subtitle={taskNames}
      leading={<IconTile icon={ShieldTickIcon} tone="success" />}
      accessory={report.isCorrected && <Badge tone="neutral" label="Corrected" />}
      onPress={() => navigation.navigate('ReportDetail', { reportId: report.id })}
    />
  );
}

export function MachineHistory({ detail }: { detail: MachineDetail }) {
  const { lastService, lastRestock, history } = detail;
  return (
    <>
      <SectionHeader title="Last service" trailing={<OutOfDateBadge />} />
      {lastService ? (
        <LastServiceCard report={lastService} />
      ) : (
        <EmptyState
          icon={ClockIcon}
          title="No service recorded yet"
          message="The first sealed report appears here, with what was restocked."
        />
      )}
      {lastRestock && (
        <>
          <SectionHeader title="Last restock" caption={formatDate(lastRestock.sealedAt)} />
          <RestockList lines={lastRestock.restockLines} />
        </>
      )}
      {history.length > 0 && (
        <>
          <SectionHeader title="History" caption="On this phone" />
          <RowCard>
            {history.map((report) => (
              <EarlierVisitRow key={report.id} report={report} />
            ))}
          </RowCard>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  visit: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  visitText: { flex: 1 },
});
