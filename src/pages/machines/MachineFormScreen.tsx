import { skipToken } from '@reduxjs/toolkit/query';

import { Card } from '../../components/Card';
import { DateField } from '../../components/DateField';
import { FormTextField } from '../../components/form/FormTextField';
import { RecordFormScreen } from '../../components/form/RecordFormScreen';
import { useLastRecord } from '../../components/form/useLastRecord';
import { useRecordForm } from '../../components/form/useRecordForm';
import { LocationIcon, ScanBarcodeIcon } from '../../components/icons';
import { RecordFallbackScreen } from '../../components/RecordFallbackScreen';
import { saveMachine } from '../../db/machines';
import type { Machine } from '../../domain/entities';
import { machineSchema } from '../../domain/schemas';
import { useReadMachineQuery } from '../../redux/catalogQueries';
import { useUserStorage } from '../../redux/hooks';
import type { ScreenProps } from '../../routes/params';
import { CustomerField } from './CustomerField';

type Props = ScreenProps<'MachineForm'>;

function MachineForm({ machine, navigation, route }: Props & { machine: Machine | null }) {
  const storage = useUserStorage();
  const form = useRecordForm({
    recordName: 'Machine',
    recordId: machine?.id,
    storedValues: {
      qrCode: machine?.qrCode ?? route.params.qrCode ?? '',
      locationLabel: machine?.locationLabel ?? '',
      customerId: machine?.customerId ?? route.params.customerId ?? '',
      installedAt: machine?.installedAt ?? null,
    },
    schema: machineSchema,
    save: (values) => saveMachine(storage, values, machine?.id),
    onCreated: (machineId) => navigation.replace('MachineDetail', { machineId }),
  });

  return (
    <RecordFormScreen form={form} title={machine ? 'Edit machine' : 'Register machine'}>
      <Card>
        <FormTextField
          form={form}
          name="qrCode"
          label="Code"
          hint="As on its QR label: letters, digits, - and _"
          icon={ScanBarcodeIcon}
          autoCapitalize="characters"
          autoCorrect={false}
          hasNext
        />
        <FormTextField
          form={form}
          name="locationLabel"
          label="Location"
          placeholder="Where it stands on site"
          icon={LocationIcon}
          returnKeyType="done"
        />
        <CustomerField
          customerId={form.values.customerId}
          error={form.getFieldError('customerId')}
          onChange={(customerId) => form.setFieldValue('customerId', customerId)}
        />
      </Card>
      <Card>
        <DateField
          label="Install date"
          value={form.values.installedAt}
          onChange={(date) => form.setFieldValue('installedAt', date)}
        />
      </Card>
    </RecordFormScreen>
  );
}

export function MachineFormScreen(props: Props) {
  const { machineId } = props.route.params;
  const result = useReadMachineQuery(machineId ?? skipToken);
  const machine = useLastRecord(result);
  if (machineId && !machine) return <RecordFallbackScreen recordName="Machine" result={result} />;
  return <MachineForm {...props} machine={machine} />;
}
