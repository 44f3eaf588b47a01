import { SimpleGrid, Textarea, TextInput } from '@mantine/core';
import type { UseFormReturnType } from '@mantine/form';

import { client, type Schemas } from '../../api/client';
import {
  limitLength,
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  requireText,
  validateOptionalEmail,
} from '../../format/validation';
import type { RecordEditor } from '../catalog/RecordEditor';

type Values = Record<keyof Schemas['CustomerFields'], string>;

const PATH = '/api/office/customers/{customer_id}';

function CustomerFields({ form }: { form: UseFormReturnType<Values> }) {
  return (
    <>
      <TextInput label="Name" required data-autofocus {...form.getInputProps('name')} />
      <SimpleGrid cols={2} spacing="sm">
        <TextInput label="Contact person" {...form.getInputProps('contactName')} />
        <TextInput label="Phone" type="tel" {...form.getInputProps('phone')} />
        <TextInput label="Email" inputMode="email" {...form.getInputProps('email')} />
        <TextInput label="Billing reference" {...form.getInputProps('billingRef')} />
      </SimpleGrid>
      <Textarea label="Notes" rows={3} resize="vertical" {...form.getInputProps('notes')} />
    </>
  );
}

export const customerEditor: RecordEditor<Schemas['CustomerRow'], Values> = {
  noun: 'customer',
  getValues: (customer) => ({
    name: customer?.name ?? '',
    contactName: customer?.contactName ?? '',
    phone: customer?.phone ?? '',
    email: customer?.email ?? '',
    billingRef: customer?.billingRef ?? '',
    notes: customer?.notes ?? '',
  }),
  validate: {
    name: requireText("Enter the customer's name"),
    contactName: limitLength(MAX_NAME_LENGTH),
    phone: limitLength(MAX_NAME_LENGTH),
    email: validateOptionalEmail,
    billingRef: limitLength(MAX_NAME_LENGTH),
    notes: limitLength(MAX_NOTES_LENGTH),
  },
  Fields: CustomerFields,
  load: (id) => client.GET(PATH, { params: { path: { customer_id: id } } }),
  create: (body) => client.POST('/api/office/customers', { body }),
  update: (id, body) => client.PUT(PATH, { params: { path: { customer_id: id } }, body }),
};
