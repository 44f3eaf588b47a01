import { Text } from '@mantine/core';
import { CloseCircle, Crown1, People, ShieldTick, TickCircle, User } from 'iconsax-reactjs';

import { api, type Schemas } from '../../api/client';
import { type Column, DataTable } from '../../components/DataTable';
import { NameCell } from '../../components/NameCell';
import { StatusBadge } from '../../components/StatusBadge';
import { useDateFormat } from '../../format/useDateFormat';
import { useSession } from '../../session/SessionContext';
import { MemberMenu } from './MemberMenu';
import { ROLES } from './roles';

type Member = Schemas['TeamMember'];

const ACTIVE_BADGE = { tone: 'success', icon: TickCircle, children: 'Active' } as const;
const INACTIVE_BADGE = { tone: 'neutral', icon: CloseCircle, children: 'Deactivated' } as const;

function getRoleIcon({ isOwner, role }: Member) {
  if (isOwner) return Crown1;
  return role === 'admin' ? ShieldTick : User;
}

export function MembersTable() {
  const { user } = useSession();
  const { formatShortDateTime } = useDateFormat();
  const query = api.useQuery('get', '/api/office/team/members');
  const columns: Column<Member>[] = [
    {
      header: 'Name',
      render: (member) => (
        <NameCell
          icon={getRoleIcon(member)}
          tone={member.isActive ? 'accent' : 'neutral'}
          title={member.displayName + (member.id === user.id ? ' (you)' : '')}
          detail={member.email}
        />
      ),
    },
    { header: 'Role', render: ({ isOwner, role }) => (isOwner ? 'Owner' : ROLES[role].label) },
    {
      header: 'Last sync',
      render: ({ lastSyncAt }) => (
        <Text inherit c={lastSyncAt ? undefined : 'dimmed'} textWrap="nowrap">
          {lastSyncAt ? formatShortDateTime(lastSyncAt) : 'Never'}
        </Text>
      ),
    },
    {
      header: 'Status',
      render: ({ isActive }) => <StatusBadge {...(isActive ? ACTIVE_BADGE : INACTIVE_BADGE)} />,
    },
    {
      header: 'Actions',
      align: 'right',
      width: 70,
      render: (member) => <MemberMenu member={member} />,
    },
  ];

  return (
    <DataTable
      label="Users"
      columns={columns}
      rows={query.data}
      query={query}
      getRowKey={(member) => member.id}
      empty={{
        icon: People,
        title: 'No users',
        description: 'Add the people who service your machines.',
      }}
    />
  );
}
