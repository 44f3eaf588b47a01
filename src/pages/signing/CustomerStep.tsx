import { useState } from 'react';

import { Button } from '../../components/Button';
import { Card, RowCard } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { formatDateTime } from '../../components/format';
import { ShieldTickIcon, TickCircleIcon, UserIcon } from '../../components/icons';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { ReportBodyView } from '../../components/ReportBodyView';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionHeader } from '../../components/SectionHeader';
import { TextField } from '../../components/TextField';
import { useUserAction } from '../../components/useUserAction';
import { clearEmployeeSignature, sealReport } from '../../db/signing';
import type { Draft, Signature } from '../../domain/report';
import { useUserStorage } from '../../redux/hooks';
import { SignatureField } from './SignatureField';
import { useBackOverride } from './useBackOverride';
import { useSignature } from './useSignature';
import { useSignatureSubmit } from './useSignatureSubmit';

interface Props {
  draft: Draft;
  employeeSignature: Signature;
  onLeave: () => void;
  onSealed: () => void;
}

/** The customer holds the phone here, so every exit asks first. */
export function CustomerStep({ draft, employeeSignature, onLeave, onSealed }: Props) {
  const storage = useUserStorage();
  const signature = useSignature();
  const { runAction } = useUserAction();
  const [signerName, setSignerName] = useState('');
  const [openSheet, setOpenSheet] = useState<'leave' | 'clear' | null>(null);
  const { scrollRef, isSubmitting, submit, getError, clearError } = useSignatureSubmit(
    "Couldn't seal the report",
    () =>
      sealReport(storage, draft.id, { signerName, pngDataUrl: signature.pngDataUrl }).then(
        onSealed,
      ),
  );
  const confirmLeaving = () => setOpenSheet('leave');
  const closeSheet = () => setOpenSheet(null);
  useBackOverride(confirmLeaving);

  function clearSignature() {
    closeSheet();
    void runAction("Couldn't clear the signature", () => clearEmployeeSignature(storage, draft.id));
  }

  const confirmedWork = draft.restockLines.length > 0 ? 'tasks and the refill' : 'tasks';
  return (
    <Screen
      scrollRef={scrollRef}
      isScrollEnabled={!signature.isDrawing}
      header={
        <ScreenHeader
          title={draft.correctsReportId ? 'Confirm the correction' : 'Confirm the visit'}
          subtitle={formatDateTime(draft.startedAt)}
          onBack={confirmLeaving}
        />
      }
      footer={
        <Button
          label="Finish"
          icon={ShieldTickIcon}
          isDisabled={signature.isPending}
          isBusy={isSubmitting}
          onPress={submit}
        />
      }
    >
      <ReportBodyView report={draft} />
      <RowCard>
        <ListRow
          title={`Signed by ${employeeSignature.signerName}`}
          subtitle={formatDateTime(employeeSignature.signedAt)}
          leading={<IconTile icon={TickCircleIcon} tone="success" />}
          accessory={
            <Button
              variant="link"
              label="Clear"
              accessibilityLabel="Clear the technician's signature"
              onPress={() => setOpenSheet('clear')}
            />
          }
        />
      </RowCard>
      <SectionHeader title="Customer" caption="Step 2 of 2" />
      <Card>
        <TextField
          label="Name"
          icon={UserIcon}
          placeholder="Your name"
          value={signerName}
          error={getError('signerName')}
          onChangeText={(text) => {
            setSignerName(text);
            clearError();
          }}
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="done"
        />
        <SignatureField
          signature={signature}
          accessibilityLabel="Customer's signature pad"
          statement={`I confirm the ${confirmedWork} listed above.`}
          error={getError('signature')}
        />
      </Card>
      <Button variant="link" label="Customer away? Sign later" onPress={confirmLeaving} />
      {openSheet === 'leave' && (
        <ConfirmSheet
          title="Sign later?"
          message="The report keeps the technician's signature and waits on Home until the customer signs."
          confirmLabel="Sign later"
          cancelLabel="Stay here"
          isDestructive={false}
          onConfirm={onLeave}
          onCancel={closeSheet}
        />
      )}
      {openSheet === 'clear' && (
        <ConfirmSheet
          title="Clear the technician's signature?"
          message="The report becomes a draft that can be changed and must be signed again."
          confirmLabel="Clear signature"
          onConfirm={clearSignature}
          onCancel={closeSheet}
        />
      )}
    </Screen>
  );
}
