import { Button, Stack } from '@mantine/core';
import { DocumentDownload, SearchStatus } from 'iconsax-reactjs';
import type { ComponentProps, ReactNode } from 'react';

import { api, client, type Schemas } from '../../api/client';
import { hasStatus } from '../../api/errors';
import { useDownload } from '../../api/useDownload';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { LoadingState } from '../../components/LoadingState';
import { PageHeader } from '../../components/PageHeader';
import { useDateFormat } from '../../format/useDateFormat';
import { useReportSource } from '../reports/ReportSource';
import { PhotoGallery } from './PhotoGallery';
import { RecordCard, SignaturesCard, VisitCard } from './RecordCards';
import classes from './reportDetail.module.css';
import { ReportNotices } from './ReportNotices';
import { NotesCard, RestockCard, TasksCard } from './WorkCards';

interface ReportViewProps {
  reportId: string;
  backLink?: ComponentProps<typeof PageHeader>['backLink'];
  renderActions?: (content: Schemas['ReportContent']) => ReactNode;
}

/** One report, for an admin or for the holder of a share link. */
export function ReportView({ reportId, backLink, renderActions }: ReportViewProps) {
  const { basePath, headers } = useReportSource();
  const { formatDateTime } = useDateFormat();
  const download = useDownload();
  const request = { headers, params: { path: { report_id: reportId } } };
  const {
    data: report,
    error,
    refetch,
  } = api.useQuery('get', `${basePath}/reports/{report_id}`, request);

  if (!report) {
    return (
      <>
        <PageHeader title="Service report" backLink={backLink} />
        <Card>
          <UnavailableState error={error} onRetry={refetch} />
        </Card>
      </>
    );
  }

  const { content } = report;
  const requestPdf = () =>
    client.GET(`${basePath}/reports/{report_id}/pdf`, { ...request, parseAs: 'blob' });

  return (
    <>
      <PageHeader
        title={content.locationLabel}
        subtitle={`${content.machineCode} · ${content.customerName} · ${formatDateTime(content.sealedAt)}`}
        backLink={backLink}
        actions={
          <>
            {renderActions?.(content)}
            <Button
              leftSection={<DocumentDownload size={18} aria-hidden />}
              loading={download.isPending}
              onClick={() => download.mutate(requestPdf)}
            >
              Download PDF
            </Button>
          </>
        }
      />
      <ReportNotices report={report} />
      <div className={classes.columns}>
        <Stack gap={14} miw={0}>
          <TasksCard content={content} />
          {content.restockLines.length > 0 && <RestockCard content={content} />}
          {content.notes && <NotesCard notes={content.notes} />}
          {content.photos.length > 0 && <PhotoGallery report={report} />}
          <SignaturesCard report={report} />
        </Stack>
        <Stack gap={14} miw={0}>
          <VisitCard report={report} />
          <RecordCard report={report} />
        </Stack>
      </div>
    </>
  );
}

function UnavailableState({ error, onRetry }: ComponentProps<typeof ErrorState>) {
  if (!error) return <LoadingState />;
  if (!hasStatus(error, 404, 422)) return <ErrorState error={error} onRetry={onRetry} />;
  return (
    <EmptyState
      icon={SearchStatus}
      title="Report not found"
      description="Check the address. If the report was just sealed, its phone may not have sent it yet."
    />
  );
}
