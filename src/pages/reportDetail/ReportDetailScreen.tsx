import { useState } from 'react';

import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { RowCard } from '../../components/Card';
import { formatDateTime } from '../../components/format';
import { IconButton } from '../../components/IconButton';
import { ArrowRotateLeftIcon, Edit2Icon, MoreIcon, ShopIcon } from '../../components/icons';
import { RecordFallbackScreen } from '../../components/RecordFallbackScreen';
import { ReportBodyView } from '../../components/ReportBodyView';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionHeader } from '../../components/SectionHeader';
import { Sheet } from '../../components/Sheet';
import { useUserAction } from '../../components/useUserAction';
import { startCorrection } from '../../db/drafts';
import { useUserStorage } from '../../redux/hooks';
import { useReadReportQuery } from '../../redux/reportQueries';
import type { ScreenProps } from '../../routes/params';
import { SealCard } from './SealCard';
import { SignatureCard } from './SignatureCard';
import { SyncStateRow } from './SyncStateRow';

const MISSING_TEXT = {
  title: "This report isn't on this phone",
  message: 'Phones keep recent reports only. Your office can open every synced report.',
};

export function ReportDetailScreen({ route, navigation }: ScreenProps<'ReportDetail'>) {
  const storage = useUserStorage();
  const { runAction } = useUserAction();
  const query = useReadReportQuery(route.params.reportId);
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  const report = query.currentData;
  if (!report)
    return <RecordFallbackScreen recordName="Report" result={query} missingText={MISSING_TEXT} />;
  const { content, correctedByReportId } = report;
  const { correctsReportId } = content;

  function openCorrectionDraft() {
    setIsMenuOpen(false);
    void runAction("Couldn't start the correction", async () =>
      navigation.navigate('ReportEditor', { reportId: await startCorrection(storage, content.id) }),
    );
  }

  function openMachine() {
    setIsMenuOpen(false);
    navigation.navigate('MachineDetail', { machineId: content.machineId });
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title="Service report"
          subtitle={formatDateTime(content.sealedAt)}
          onBack={navigation.goBack}
          trailing={
            <IconButton
              icon={MoreIcon}
              accessibilityLabel="More"
              onPress={() => setIsMenuOpen(true)}
            />
          }
        />
      }
    >
      {correctedByReportId && (
        <Banner
          tone="warning"
          title="This report was corrected"
          message="Open the correction that replaces it"
          onPress={() => navigation.push('ReportDetail', { reportId: correctedByReportId })}
        />
      )}
      {correctsReportId && (
        <Banner
          tone="info"
          icon={ArrowRotateLeftIcon}
          title="This corrects an earlier report"
          message="Open the original"
          onPress={() => navigation.push('ReportDetail', { reportId: correctsReportId })}
        />
      )}
      <RowCard>
        <SyncStateRow report={report} />
      </RowCard>
      <ReportBodyView report={content} photoColumnCount={3} />
      <SectionHeader title="Signatures" />
      {content.signatures.map((signature) => (
        <SignatureCard key={signature.id} signature={signature} />
      ))}
      <SectionHeader title="Seal" />
      <SealCard report={report} />
      {isMenuOpen && (
        <Sheet title="Report options" onClose={() => setIsMenuOpen(false)}>
          <AppText tone="neutral">
            {correctedByReportId
              ? 'This report already has a correction. Open that one to correct it again.'
              : "A sealed report can't be changed. A correction is a new, prefilled report that you and the customer sign."}
          </AppText>
          {!correctedByReportId && (
            <Button label="Start a correction" icon={Edit2Icon} onPress={openCorrectionDraft} />
          )}
          <Button variant="secondary" icon={ShopIcon} label="Open machine" onPress={openMachine} />
        </Sheet>
      )}
    </Screen>
  );
}
