import { keepPreviousData } from '@tanstack/react-query';
import { Clock, CloseCircle, Mobile, Monitor, TickCircle } from 'iconsax-reactjs';

import { api, type Schemas } from '../../api/client';
import { ChoiceFilter } from '../../components/ChoiceFilter';
import { type Column, DataTable } from '../../components/DataTable';
import { EntityFilter } from '../../components/EntityFilter';
import { NameCell } from '../../components/NameCell';
import { StatusBadge } from '../../components/StatusBadge';
import { TwoLineCell } from '../../components/TwoLineCell';
import { useDateFormat } from '../../format/useDateFormat';
import { useUrlParams } from '../../hooks/useUrlParams';

type Login = Schemas['LoginItem'];
type Outcome = Schemas['LoginOutcome'];

const OUTCOME_LABELS = { success: 'Signed in', failure: 'Failed' };
const OUTCOME_BADGES = {
  success: { tone: 'success', icon: TickCircle },
  failure: { tone: 'danger', icon: CloseCircle },
} as const;
const DEVICE_NAME_LENGTH = 4;

function describeDevice({ kind, deviceId }: Login): string {
  if (kind === 'office') return 'Office';
  return `Phone ${deviceId.slice(-DEVICE_NAME_LENGTH).toUpperCase()}`;
}

export function LoginsTable() {
  const [params, updateParams] = useUrlParams();
  const { formatShortDateTime } = useDateFormat();
  const filter = { userId: params.userId, outcome: params.outcome as Outcome | undefined };
  const query = api.useQuery(
    'get',
    '/api/office/team/logins',
    { params: { query: { ...filter, page: Number(params.page ?? 1) } } },
    { placeholderData: keepPreviousData },
  );
  const columns: Column<Login>[] = [
    {
      header: 'User',
      render: ({ kind, displayName, email }) => (
        <NameCell icon={kind === 'office' ? Monitor : Mobile} title={displayName} detail={email} />
      ),
    },
    {
      header: 'Time',
      width: '26%',
      render: ({ at, isDeviceReported }) => (
        <TwoLineCell
          title={formatShortDateTime(at)}
          detail={isDeviceReported && 'Reported by the phone'}
        />
      ),
    },
    { header: 'Device', width: 130, render: describeDevice },
    {
      header: 'Result',
      width: 120,
      render: ({ outcome }) => (
        <StatusBadge {...OUTCOME_BADGES[outcome]}>{OUTCOME_LABELS[outcome]}</StatusBadge>
      ),
    },
  ];

  return (
    <DataTable
      label="Sign-in history"
      columns={columns}
      rows={query.data?.items}
      query={query}
      getRowKey={(login) => login.id}
      isFiltered={Boolean(filter.userId ?? filter.outcome)}
      onClearFilters={() => updateParams({ userId: undefined, outcome: undefined })}
      paging={{ page: query.data, onChange: (page) => updateParams({ page }) }}
      toolbar={
        <>
          <EntityFilter
            entity="technicians"
            label="User"
            allLabel="All users"
            value={filter.userId}
            onChange={(userId) => updateParams({ userId })}
          />
          <ChoiceFilter
            label="Result"
            allLabel="All results"
            labels={OUTCOME_LABELS}
            value={filter.outcome}
            onChange={(outcome) => updateParams({ outcome })}
          />
        </>
      }
      empty={{
        icon: Clock,
        title: 'No sign-ins yet',
        description: 'Every attempt to sign in, on a phone or in the office, appears here.',
      }}
    />
  );
}
