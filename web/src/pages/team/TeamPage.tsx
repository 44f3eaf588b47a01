import { Tabs } from '@mantine/core';
import { useSearchParams } from 'react-router';

import { AddButton } from '../../components/AddButton';
import { Card } from '../../components/Card';
import { PageHeader } from '../../components/PageHeader';
import { AddMemberDialog } from './AddMemberDialog';
import { LoginsTable } from './LoginsTable';
import { MembersTable } from './MembersTable';

export function TeamPage() {
  const [searchParams, setSearchParams] = useSearchParams();

  return (
    <>
      <PageHeader
        title="Team"
        subtitle="Who can use the app and the office"
        actions={<AddButton label="Add user" />}
      />
      <Card>
        <Tabs
          keepMounted={false}
          value={searchParams.get('tab') === 'logins' ? 'logins' : 'users'}
          onChange={(tab) => setSearchParams(tab === 'logins' ? { tab } : {})}
        >
          <Tabs.List mb="sm">
            <Tabs.Tab value="users">Users</Tabs.Tab>
            <Tabs.Tab value="logins">Sign-in history</Tabs.Tab>
          </Tabs.List>
          <Tabs.Panel value="users">
            <MembersTable />
          </Tabs.Panel>
          <Tabs.Panel value="logins">
            <LoginsTable />
          </Tabs.Panel>
        </Tabs>
      </Card>
      <AddMemberDialog />
    </>
  );
}
