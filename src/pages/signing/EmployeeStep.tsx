import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { formatDateTime } from '../../components/format';
import { ReportBodyView } from '../../components/ReportBodyView';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionHeader } from '../../components/SectionHeader';
import { signAsEmployee } from '../../db/signing';
import type { Draft } from '../../domain/report';
import { useUserStorage } from '../../redux/hooks';
import { SignatureField } from './SignatureField';
import { useSignature } from './useSignature';
import { useSignatureSubmit } from './useSignatureSubmit';

export function EmployeeStep({ draft, onEdit }: { draft: Draft; onEdit: () => void }) {
  const storage = useUserStorage();
  const signature = useSignature();
  const { scrollRef, isSubmitting, submit, getError } = useSignatureSubmit(
    "Couldn't save your signature",
    () => signAsEmployee(storage, draft.id, signature.pngDataUrl),
  );

  return (
    <Screen
      scrollRef={scrollRef}
      isScrollEnabled={!signature.isDrawing}
      header={
        <ScreenHeader
          title={draft.correctsReportId ? 'Review the correction' : 'Review and sign'}
          subtitle={formatDateTime(draft.startedAt)}
          onBack={onEdit}
        />
      }
      footer={
        <Button
          label="Sign and hand over"
          isDisabled={signature.isPending}
          isBusy={isSubmitting}
          onPress={submit}
        />
      }
    >
      <ReportBodyView report={draft} />
      <SectionHeader title="Technician" caption="Step 1 of 2" />
      <Card>
        <SignatureField
          signature={signature}
          accessibilityLabel="Technician's signature pad"
          statement={`I, ${draft.technicianName}, did the work listed above.`}
          error={getError('signature')}
        />
      </Card>
    </Screen>
  );
}
