import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { RowCard } from '../../components/Card';
import { playSuccessHaptic } from '../../components/feedback';
import { formatDateTime } from '../../components/format';
import { Home2Icon, ScanBarcodeIcon } from '../../components/icons';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { joinDetails } from '../../components/reportLabels';
import { Screen } from '../../components/Screen';
import { SyncStateRow } from '../../components/SyncStateRow';
import type { SealedReport } from '../../db/reports';
import { SealMark } from './SealMark';
import { useBackOverride } from './useBackOverride';

/** Shows nothing but this report until the technician has the phone back. */
export function SealedStep({ report, onDone }: { report: SealedReport; onDone: () => void }) {
  const { content } = report;
  const topInset = useSafeAreaInsets().top;
  // Done replaces Finish, so the second tap of a double tap would open Home for the customer.
  const [isDoneEnabled, setIsDoneEnabled] = useState(false);
  useBackOverride(onDone);
  useEffect(playSuccessHaptic, []);

  return (
    <Screen
      header={<View style={{ height: topInset }} />}
      footer={<Button label="Done" icon={Home2Icon} isDisabled={!isDoneEnabled} onPress={onDone} />}
    >
      <View style={styles.hero}>
        <SealMark onSettled={() => setIsDoneEnabled(true)} />
        <AppText variant="title" role="heading" aria-live="polite" style={styles.title}>
          Report sealed
        </AppText>
        <AppText tone="neutral" style={styles.message}>
          {`Thank you. Please hand the phone back to ${content.technicianName}.`}
        </AppText>
      </View>
      <RowCard>
        <ListRow
          title={content.locationLabel}
          subtitle={joinDetails(content.machineCode, formatDateTime(content.sealedAt))}
          leading={<IconTile icon={ScanBarcodeIcon} />}
        />
        <SyncStateRow report={report} />
      </RowCard>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, justifyContent: 'center', gap: 8, paddingVertical: 24 },
  title: { marginTop: 16, textAlign: 'center' },
  message: { paddingHorizontal: 24, textAlign: 'center' },
});
