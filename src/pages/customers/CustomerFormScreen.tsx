import { skipToken } from '@reduxjs/toolkit/query';

import { Card } from '../../components/Card';
import { DeleteButton } from '../../components/form/DeleteButton';
import { FormTextField } from '../../components/form/FormTextField';
import { RecordFormScreen } from '../../components/form/RecordFormScreen';
import { useLastRecord } from '../../components/form/useLastRecord';
import { useRecordForm } from '../../components/form/useRecordForm';
import {
  BuildingsIcon,
  CallIcon,
  ReceiptItemIcon,
  SmsIcon,
  UserIcon,
} from '../../components/icons';
import { RecordFallbackScreen } from '../../components/RecordFallbackScreen';
import { SectionHeader } from '../../components/SectionHeader';
import { deleteCustomer, saveCustomer } from '../../db/customers';
import type { Customer } from '../../domain/entities';
import { customerSchema } from '../../domain/schemas';
import {
  useReadCustomerDeletionProblemQuery,
  useReadCustomerQuery,
} from '../../redux/catalogQueries';
import { useUserStorage } from '../../redux/hooks';
import type { ScreenProps } from '../../routes/params';

type Props = ScreenProps<'CustomerForm'>;

function CustomerForm({ customer, navigation }: Props & { customer: Customer | null }) {
  const storage = useUserStorage();
  const { data: deletionProblem } = useReadCustomerDeletionProblemQuery(customer?.id ?? skipToken);
  const form = useRecordForm({
    recordName: 'Customer',
    recordId: customer?.id,
    storedValues: {
      name: customer?.name ?? '',
      contactName: customer?.contactName ?? '',
      phone: customer?.phone ?? '',
      email: customer?.email ?? '',
      billingRef: customer?.billingRef ?? '',
      notes: customer?.notes ?? '',
    },
    schema: customerSchema,
    save: (values) => saveCustomer(storage, values, customer?.id),
    onCreated: (customerId) => navigation.replace('CustomerDetail', { customerId }),
  });

  return (
    <RecordFormScreen form={form} title={customer ? 'Edit customer' : 'New customer'}>
      <Card>
        <FormTextField
          form={form}
          name="name"
          label="Name"
          icon={BuildingsIcon}
          autoCapitalize="words"
          autoCorrect={false}
          hasNext
        />
      </Card>
      <SectionHeader title="Contact" caption="Optional" />
      <Card>
        <FormTextField
          form={form}
          name="contactName"
          label="Contact person"
          icon={UserIcon}
          autoCapitalize="words"
          autoCorrect={false}
          hasNext
        />
        <FormTextField
          form={form}
          name="phone"
          label="Phone"
          icon={CallIcon}
          keyboardType="phone-pad"
          hasNext
        />
        <FormTextField
          form={form}
          name="email"
          label="Email"
          icon={SmsIcon}
          keyboardType="email-address"
          autoCapitalize="none"
          autoCorrect={false}
          hasNext
        />
      </Card>
      <SectionHeader title="Billing and notes" caption="Optional" />
      <Card>
        <FormTextField
          form={form}
          name="billingRef"
          label="Billing reference"
          icon={ReceiptItemIcon}
          autoCorrect={false}
          hasNext
        />
        <FormTextField form={form} name="notes" label="Notes" multiline />
      </Card>
      {customer && (
        <DeleteButton
          recordName="customer"
          blockedReason={deletionProblem}
          onDelete={async () => {
            await deleteCustomer(storage, customer.id);
            form.finish('Customer deleted', navigation.popToTop);
          }}
        />
      )}
    </RecordFormScreen>
  );
}

export function CustomerFormScreen(props: Props) {
  const { customerId } = props.route.params;
  const result = useReadCustomerQuery(customerId ?? skipToken);
  const customer = useLastRecord(result);
  if (customerId && !customer) {
    return <RecordFallbackScreen recordName="Customer" result={result} />;
  }
  return <CustomerForm {...props} customer={customer} />;
}
