import { useState } from 'react';

import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { FormTextField } from '../../components/form/FormTextField';
import { SaveButton } from '../../components/form/SaveButton';
import { useSaveForm } from '../../components/form/useSaveForm';
import { AddIcon, BuildingsIcon, TickCircleIcon } from '../../components/icons';
import { SearchList } from '../../components/list/SearchList';
import { usePaging } from '../../components/list/usePaging';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { saveCustomer } from '../../db/customers';
import { customerSchema } from '../../domain/schemas';
import { useSearchCustomersQuery } from '../../redux/catalogQueries';
import { useUserStorage } from '../../redux/hooks';
import { usePalette } from '../../theme';

interface NewCustomerProps {
  initialName: string;
  onSaved: (customerId: string) => void;
}

function NewCustomerForm({ initialName, onSaved }: NewCustomerProps) {
  const storage = useUserStorage();
  const form = useSaveForm({
    initialValues: { name: initialName },
    schema: customerSchema,
    save: async (values) => onSaved(await saveCustomer(storage, values)),
  });
  return (
    <>
      <Card>
        <FormTextField
          form={form}
          name="name"
          label="Customer name"
          hint="Add contact and billing details later, under Customers."
          icon={BuildingsIcon}
          autoFocus
          autoCapitalize="words"
          returnKeyType="done"
          onSubmitEditing={form.submit}
        />
      </Card>
      <SaveButton form={form} label="Add and choose" />
    </>
  );
}

interface Props {
  selectedId: string;
  onPick: (customerId: string) => void;
  onClose: () => void;
}

export function CustomerPickerSheet({ selectedId, onPick, onClose }: Props) {
  const accentColor = usePalette().tones.accent.foreground;
  const paging = usePaging();
  const result = useSearchCustomersQuery(paging.request);
  const [isAdding, setIsAdding] = useState(false);

  if (isAdding) {
    return (
      <Sheet title="New customer" onClose={() => setIsAdding(false)}>
        <NewCustomerForm initialName={paging.request.query.trim()} onSaved={onPick} />
      </Sheet>
    );
  }
  return (
    <Sheet hasList title="Choose a customer" onClose={onClose}>
      <SearchList
        searchPlaceholder="Search customers"
        paging={paging}
        result={result}
        header={
          <Button
            variant="secondary"
            icon={AddIcon}
            label="Add customer"
            onPress={() => setIsAdding(true)}
          />
        }
        renderRow={(customer) => (
          <ListRow
            title={customer.name}
            subtitle={customer.contactName}
            leading={<Avatar name={customer.name} size={38} />}
            trailing={
              customer.id === selectedId && (
                <TickCircleIcon aria-label="Chosen" size={22} variant="Bold" color={accentColor} />
              )
            }
            onPress={() => onPick(customer.id)}
          />
        )}
        emptyState={
          <EmptyState
            icon={BuildingsIcon}
            title="No customers yet"
            message="Add the business that hosts this machine. Its name is enough for now."
          />
        }
      />
    </Sheet>
  );
}
