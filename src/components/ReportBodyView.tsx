import { StyleSheet, View } from 'react-native';

import { MAX_PHOTO_COUNT } from '../domain/limits';
import type { ReportBody } from '../domain/report';
import { AppText } from './AppText';
import { Card, Divider } from './Card';
import { ScanBarcodeIcon } from './icons';
import { IconTile } from './IconTile';
import { PhotoGrid } from './media/PhotoGrid';
import { joinDetails, TASK_LABELS } from './reportLabels';
import { RestockList } from './RestockList';
import { TaskChips } from './TaskChips';

function Note({ label, text }: { label: string; text: string }) {
  return (
    <View style={styles.note}>
      <AppText variant="label">{label}</AppText>
      <AppText>{text}</AppText>
    </View>
  );
}

interface Props {
  report: ReportBody;
  /** The default keeps the photos on one row. */
  photoColumnCount?: number;
}

/** Everything that the signatures cover. */
export function ReportBodyView({ report, photoColumnCount = MAX_PHOTO_COUNT }: Props) {
  return (
    <>
      <Card>
        <View style={styles.site}>
          <IconTile icon={ScanBarcodeIcon} />
          <View style={styles.siteText}>
            <AppText variant="strong">{report.locationLabel}</AppText>
            <AppText variant="caption">
              {joinDetails(report.machineCode, report.customerName)}
            </AppText>
          </View>
        </View>
        <Divider />
        <TaskChips tasks={report.tasks} />
        {report.tasks.map(
          ({ id, type, note }) => !!note && <Note key={id} label={TASK_LABELS[type]} text={note} />,
        )}
        {!!report.notes && <Note label="Notes" text={report.notes} />}
      </Card>
      {report.restockLines.length > 0 && <RestockList lines={report.restockLines} />}
      {report.photos.length > 0 && (
        <PhotoGrid photos={report.photos} columnCount={photoColumnCount} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  site: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  siteText: { flex: 1 },
  note: { gap: 2 },
});
