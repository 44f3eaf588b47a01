import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';

import { BuildingsIcon } from '../../components/icons';
import { PickerField } from '../../components/PickerField';
import { useReadCustomerQuery } from '../../redux/catalogQueries';
import { CustomerPickerSheet } from './CustomerPickerSheet';

interface Props {
  /** Empty when no customer is chosen. */
  customerId: string;
  error?: string;
  onChange: (customerId: string) => void;
}

export function CustomerField({ customerId, error, onChange }: Props) {
  const { data: customer } = useReadCustomerQuery(customerId || skipToken);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <PickerField
        label="Customer"
        icon={BuildingsIcon}
        value={customer?.name ?? null}
        placeholder="Not chosen"
        error={error}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <CustomerPickerSheet
          selectedId={customerId}
          onClose={() => setIsPickerOpen(false)}
          onPick={(pickedId) => {
            setIsPickerOpen(false);
            onChange(pickedId);
          }}
        />
      )}
    </>
  );
}
