import { Button, SimpleGrid, TextInput } from '@mantine/core';
import { DatePickerInput } from '@mantine/dates';
import { isNotEmpty, type UseFormReturnType } from '@mantine/form';
import { Link } from 'react-router';

import { api, client, type Schemas } from '../../api/client';
import { EntitySelect } from '../../components/EntitySelect';
import { Notice } from '../../components/Notice';
import { requireText } from '../../format/validation';
import type { RecordEditor } from '../catalog/RecordEditor';

type Values = Required<Schemas['MachineFields']>;

const PATH = '/api/office/machines/{machine_id}';
const CODE_PATTERN = /^[A-Za-z0-9_-]{1,64}$/;

function MachineFields({ form }: { form: UseFormReturnType<Values> }) {
  const { data: setup } = api.useQuery('get', '/api/office/setup');
  const initialCode = form.getInitialValues().qrCode;
  const isNewCode = form.values.qrCode.trim().toLowerCase() !== initialCode.toLowerCase();

  return (
    <>
      {setup?.hasCustomers === false && (
        <Notice
          tone="info"
          title="Every machine belongs to a customer"
          action={
            <Button component={Link} to="/customers?new=1" variant="default">
              Add customer
            </Button>
          }
        />
      )}
      <SimpleGrid cols={2} spacing="sm">
        <TextInput
          label="Machine code"
          placeholder="VM-0142"
          required
          data-autofocus
          {...form.getInputProps('qrCode')}
        />
        <DatePickerInput
          label="Install date"
          placeholder="Not set"
          valueFormat="MMM D, YYYY"
          clearable
          clearButtonProps={{ 'aria-label': 'Clear install date' }}
          {...form.getInputProps('installedAt')}
        />
      </SimpleGrid>
      {initialCode && isNewCode && (
        <Notice tone="warning" title="This machine will need a new label">
          Its current label stops working when you save.
        </Notice>
      )}
      <TextInput
        label="Location"
        placeholder="Canteen, 2nd floor"
        required
        {...form.getInputProps('locationLabel')}
      />
      <EntitySelect
        entity="customers"
        label="Customer"
        withAsterisk
        {...form.getInputProps('customerId')}
      />
    </>
  );
}

export const machineEditor: RecordEditor<Schemas['MachineRow'], Values> = {
  noun: 'machine',
  getValues: (machine) => ({
    qrCode: machine?.qrCode ?? '',
    locationLabel: machine?.locationLabel ?? '',
    customerId: machine?.customerId ?? '',
    installedAt: machine?.installedAt ?? null,
  }),
  validate: {
    qrCode: (code) =>
      CODE_PATTERN.test(code.trim()) ? null : 'Use 1 to 64 letters, digits, - or _',
    locationLabel: requireText('Enter where the machine stands'),
    customerId: isNotEmpty('Choose a customer'),
  },
  idFields: ['customerId'],
  Fields: MachineFields,
  load: (id) => client.GET(PATH, { params: { path: { machine_id: id } } }),
  create: (body) => client.POST('/api/office/machines', { body }),
  update: (id, body) => client.PUT(PATH, { params: { path: { machine_id: id } }, body }),
};
