import { Button } from '@mantine/core';
import { keepPreviousData } from '@tanstack/react-query';
import { Printer, Shop } from 'iconsax-reactjs';

import { api, type Schemas } from '../../api/client';
import { useDownload } from '../../api/useDownload';
import { AddButton } from '../../components/AddButton';
import type { Column } from '../../components/DataTable';
import { EntityFilter } from '../../components/EntityFilter';
import { NameCell } from '../../components/NameCell';
import { PageHeader } from '../../components/PageHeader';
import { SearchInput } from '../../components/SearchInput';
import { StatusBadge } from '../../components/StatusBadge';
import { TextCell } from '../../components/TextCell';
import { formatDate } from '../../format/dates';
import { formatCount } from '../../format/numbers';
import { useDateFormat } from '../../format/useDateFormat';
import { useUrlParams } from '../../hooks/useUrlParams';
import { CatalogTable } from '../catalog/CatalogTable';
import { RecordDialogs } from '../catalog/RecordDialogs';
import { createLabelRequest } from './labelRequest';
import { machineEditor } from './machineEditor';
import { MachineMenu } from './MachineMenu';

type Machine = Schemas['MachineItem'];

function LastService({ machine }: { machine: Machine }) {
  const { formatDay } = useDateFormat();
  if (!machine.lastServiceAt) return <StatusBadge tone="info">No service yet</StatusBadge>;
  if (machine.isRemoved) return <StatusBadge tone="neutral">Removed</StatusBadge>;
  return formatDay(machine.lastServiceAt);
}

const COLUMNS: Column<Machine>[] = [
  {
    header: 'Machine',
    width: '38%',
    render: ({ locationLabel, qrCode, isRemoved }) => (
      <NameCell
        icon={Shop}
        tone={isRemoved ? 'neutral' : 'accent'}
        title={locationLabel}
        detail={qrCode}
      />
    ),
  },
  {
    header: 'Customer',
    render: ({ customerName }) => <TextCell text={customerName} />,
  },
  {
    header: 'Installed',
    isSecondary: true,
    width: 150,
    render: ({ installedAt }) => (installedAt ? formatDate(installedAt) : '–'),
  },
  { header: 'Last service', width: 130, render: (machine) => <LastService machine={machine} /> },
  {
    header: 'Actions',
    align: 'right',
    width: 70,
    render: (machine) => <MachineMenu machine={machine} />,
  },
];

export function MachinesPage() {
  const [{ text, customerId, page = 1 }, updateParams] = useUrlParams();
  const filter = { text, customerId };
  const query = api.useQuery(
    'get',
    '/api/office/machines',
    { params: { query: { ...filter, page: Number(page) } } },
    { placeholderData: keepPreviousData },
  );
  const download = useDownload();
  const machineCount = query.data?.totalCount;
  const addButton = <AddButton label="Add machine" />;

  return (
    <>
      <PageHeader
        title="Machines"
        subtitle={machineCount !== undefined && formatCount(machineCount, 'machine')}
        actions={
          <>
            <Button
              variant="default"
              leftSection={<Printer size={18} aria-hidden />}
              disabled={!machineCount}
              loading={download.isPending}
              onClick={() => download.mutate(createLabelRequest(filter))}
            >
              Print {machineCount ? formatCount(machineCount, 'label') : 'labels'}
            </Button>
            {addButton}
          </>
        }
      />
      <CatalogTable
        label="Machines"
        columns={COLUMNS}
        query={query}
        filter={filter}
        toolbar={
          <>
            <SearchInput
              placeholder="Search code, location or customer"
              value={text}
              onChange={(text) => updateParams({ text })}
            />
            <EntityFilter
              entity="customers"
              label="Customer"
              value={customerId}
              onChange={(customerId) => updateParams({ customerId })}
            />
          </>
        }
        empty={{
          icon: Shop,
          title: 'No machines yet',
          description: 'Add a machine and print its QR label, so that technicians can scan it.',
          action: addButton,
        }}
      />
      <RecordDialogs editor={machineEditor} />
    </>
  );
}
