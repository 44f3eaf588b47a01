import { Text } from '@mantine/core';
import { keepPreviousData } from '@tanstack/react-query';
import { Buildings } from 'iconsax-reactjs';

import { api, type Schemas } from '../../api/client';
import { AddButton } from '../../components/AddButton';
import type { Column } from '../../components/DataTable';
import { PageHeader } from '../../components/PageHeader';
import { SearchInput } from '../../components/SearchInput';
import { TextCell } from '../../components/TextCell';
import { formatCount, formatNumber } from '../../format/numbers';
import { useUrlParams } from '../../hooks/useUrlParams';
import { CatalogTable } from '../catalog/CatalogTable';
import { NameCell } from '../../components/NameCell';
import { RecordDialogs } from '../catalog/RecordDialogs';
import { customerEditor } from './customerEditor';
import { CustomerMenu } from './CustomerMenu';

const COLUMNS: Column<Schemas['CustomerItem']>[] = [
  {
    header: 'Customer',
    width: '38%',
    render: ({ name, contactName }) => (
      <NameCell icon={Buildings} title={name} detail={contactName} />
    ),
  },
  {
    header: 'Contact',
    isSecondary: true,
    render: ({ email, phone }) => (
      <>
        <Text size="sm" lh={1.3} truncate>
          {email ?? phone ?? '–'}
        </Text>
        <Text c="dimmed" fz={13} lh={1.3} truncate>
          {email && phone}
        </Text>
      </>
    ),
  },
  {
    header: 'Billing reference',
    width: '22%',
    render: ({ billingRef }) => <TextCell text={billingRef} />,
  },
  { header: 'Machines', align: 'right', render: (customer) => formatNumber(customer.machineCount) },
  {
    header: 'Actions',
    align: 'right',
    width: 70,
    render: (customer) => <CustomerMenu customer={customer} />,
  },
];

export function CustomersPage() {
  const [{ text, page = 1 }, updateParams] = useUrlParams();
  const query = api.useQuery(
    'get',
    '/api/office/customers',
    { params: { query: { text, page: Number(page) } } },
    { placeholderData: keepPreviousData },
  );
  const addButton = <AddButton label="Add customer" />;

  return (
    <>
      <PageHeader
        title="Customers"
        subtitle={query.data && formatCount(query.data.totalCount, 'customer')}
        actions={addButton}
      />
      <CatalogTable
        label="Customers"
        columns={COLUMNS}
        query={query}
        filter={{ text }}
        toolbar={
          <SearchInput
            placeholder="Search name, contact or billing reference"
            value={text}
            onChange={(text) => updateParams({ text })}
          />
        }
        empty={{
          icon: Buildings,
          title: 'No customers yet',
          description: 'Start with the businesses that host your machines.',
          action: addButton,
        }}
      />
      <RecordDialogs editor={customerEditor} />
    </>
  );
}
