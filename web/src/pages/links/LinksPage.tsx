import { Button } from '@mantine/core';
import { keepPreviousData } from '@tanstack/react-query';
import { Clock, CloseCircle, Link21, TickCircle } from 'iconsax-reactjs';
import { Link } from 'react-router';

import { api, type Schemas } from '../../api/client';
import { Card } from '../../components/Card';
import { type Column, DataTable } from '../../components/DataTable';
import { NameCell } from '../../components/NameCell';
import { PageHeader } from '../../components/PageHeader';
import { StatusBadge } from '../../components/StatusBadge';
import { formatCount } from '../../format/numbers';
import { useDateFormat } from '../../format/useDateFormat';
import { useUrlParams } from '../../hooks/useUrlParams';
import { RevokeButton } from './RevokeButton';

const STATE_BADGES = {
  active: { tone: 'success', icon: TickCircle, children: 'Active' },
  expired: { tone: 'neutral', icon: Clock, children: 'Expired' },
  revoked: { tone: 'danger', icon: CloseCircle, children: 'Revoked' },
} as const;

export function LinksPage() {
  const [params, updateParams] = useUrlParams();
  const { formatShortDateTime } = useDateFormat();
  const query = api.useQuery(
    'get',
    '/api/office/links',
    { params: { query: { page: Number(params.page ?? 1) } } },
    { placeholderData: keepPreviousData },
  );
  const columns: Column<Schemas['ShareLinkItem']>[] = [
    {
      header: 'Link',
      render: (link) => (
        <NameCell
          icon={Link21}
          tone={link.state === 'active' ? 'accent' : 'neutral'}
          title={link.name}
          detail={formatCount(link.reportCount, 'report')}
        />
      ),
    },
    { header: 'Created by', isSecondary: true, render: (link) => link.createdByName },
    { header: 'Created', isSecondary: true, render: (link) => formatShortDateTime(link.createdAt) },
    { header: 'Expires', width: 130, render: (link) => formatShortDateTime(link.expiresAt) },
    { header: 'Status', render: (link) => <StatusBadge {...STATE_BADGES[link.state]} /> },
    {
      header: 'Action',
      align: 'right',
      render: (link) => link.state === 'active' && <RevokeButton link={link} />,
    },
  ];

  return (
    <>
      <PageHeader title="Shared links" subtitle="Read-only access for people without an account" />
      <Card>
        <DataTable
          label="Shared links"
          columns={columns}
          rows={query.data?.items}
          query={query}
          getRowKey={(link) => link.id}
          paging={{ page: query.data, onChange: (page) => updateParams({ page }) }}
          empty={{
            icon: Link21,
            title: 'Nothing shared yet',
            description: 'Open a report or filter the reports table, then choose Share.',
            action: (
              <Button component={Link} to="/reports">
                Go to reports
              </Button>
            ),
          }}
        />
      </Card>
    </>
  );
}
