import { Group, Text } from '@mantine/core';
import { Eye, LockSlash, PauseCircle } from 'iconsax-reactjs';
import type { ComponentProps } from 'react';
import { ScrollRestoration, useLocation } from 'react-router';

import { api } from '../../api/client';
import { hasStatus } from '../../api/errors';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { LoadingState } from '../../components/LoadingState';
import { StatusBadge } from '../../components/StatusBadge';
import { createDateFormat } from '../../format/dates';
import { TimeZoneContext } from '../../format/useDateFormat';
import { Brand } from '../../layout/Brand';
import layoutClasses from '../../layout/layout.module.css';
import { StandaloneLayout } from '../../layout/StandaloneLayout';
import { type ReportSource, ReportSourceContext } from '../reports/ReportSource';
import { SharedReports } from './SharedReports';

/** `hash` is the URL fragment, which holds the link's secret and so is kept in every path. */
function createSharedSource(hash: string): ReportSource {
  return {
    basePath: '/api/shared',
    headers: { 'X-Share-Secret': hash.slice(1) },
    getReportPath: (reportId, search) => {
      const params = new URLSearchParams(search);
      params.set('report', reportId);
      return { search: params.toString(), hash };
    },
  };
}

export function SharedPage() {
  const source = createSharedSource(useLocation().hash);
  const {
    data: overview,
    error,
    refetch,
  } = api.useQuery('get', '/api/shared/overview', {
    headers: source.headers,
  });

  if (error) {
    return (
      <StandaloneLayout width={520}>
        <title>Shared reports · Vendseal</title>
        <LinkErrorState error={error} onRetry={refetch} />
      </StandaloneLayout>
    );
  }
  if (!overview) return <LoadingState />;

  return (
    <ReportSourceContext value={source}>
      <TimeZoneContext value={overview.timeZone}>
        <main className={`${layoutClasses.content} ${layoutClasses.withoutSidebar}`}>
          <Group mb="sm" wrap="nowrap">
            <Brand />
            <Text c="dimmed" size="sm" ta="right" flex={1} truncate>
              Shared by {overview.orgName}
            </Text>
            <StatusBadge tone="info" icon={Eye}>
              Read-only until {createDateFormat(overview.timeZone).formatDay(overview.expiresAt)}
            </StatusBadge>
          </Group>
          <SharedReports overview={overview} />
        </main>
        <ScrollRestoration />
      </TimeZoneContext>
    </ReportSourceContext>
  );
}

function LinkErrorState({ error, onRetry }: ComponentProps<typeof ErrorState>) {
  if (hasStatus(error, 402)) {
    return (
      <EmptyState
        icon={PauseCircle}
        tone="warning"
        title="This link is paused"
        description="The sender's subscription is not active. The link works again once they renew it."
      />
    );
  }
  if (hasStatus(error, 401)) {
    return (
      <EmptyState
        icon={LockSlash}
        tone="neutral"
        title="This link no longer works"
        description="It has expired, was revoked or was not copied in full. Ask the sender for a new one."
      />
    );
  }
  return <ErrorState error={error} onRetry={onRetry} />;
}
