import { Button } from '@mantine/core';
import { ArrowSwapHorizontal, Clock, CloudChange, Edit2, ShieldCross } from 'iconsax-reactjs';
import { Link, useLocation } from 'react-router';

import type { Schemas } from '../../api/client';
import { Notice } from '../../components/Notice';
import { formatCount } from '../../format/numbers';
import { useReportSource } from '../reports/ReportSource';

const CLOCK_EXPLANATIONS: Record<Schemas['ClockFlag'], string> = {
  sealedAfterReceipt:
    'The report says it was sealed after the server received it, so it counts on the day it was received.',
  sealedBeforeStart: 'The report says it was sealed before it was started.',
  sealedLongBeforeReceipt: 'The report says it was sealed months before the server received it.',
};

function ReportLink({ reportId, label }: { reportId: string | null; label: string }) {
  const { getReportPath } = useReportSource();
  const { search } = useLocation();
  if (!reportId) return null;
  return (
    <Button component={Link} to={getReportPath(reportId, search)} variant="default">
      {label}
    </Button>
  );
}

export function ReportNotices({ report }: { report: Schemas['ReportDetail'] }) {
  const { content, status } = report;
  const missingCount = status.missingMediaKeys.length;

  return (
    <>
      {!status.isHashValid && (
        <Notice
          tone="danger"
          icon={ShieldCross}
          title="This report was altered after it was sealed"
        >
          Its content no longer matches its hash. Do not rely on it.
        </Notice>
      )}
      {status.isCorrected && (
        <Notice
          tone="warning"
          icon={Edit2}
          title="A correction replaces this report"
          action={<ReportLink reportId={report.correctionId} label="Open correction" />}
        >
          It stays on record, but only the correction counts.
        </Notice>
      )}
      {content.correctsReportId && (
        <Notice
          tone="info"
          icon={Edit2}
          title="This report corrects an earlier one"
          action={<ReportLink reportId={report.originalId} label="Open original" />}
        />
      )}
      {status.clockFlag && (
        <Notice tone="warning" icon={Clock} title="The phone's clock may have been wrong">
          {CLOCK_EXPLANATIONS[status.clockFlag]}
        </Notice>
      )}
      {status.hasCustomerMismatch && (
        <Notice
          tone="warning"
          icon={ArrowSwapHorizontal}
          title="The machine had moved to another customer"
        >
          This report was signed for {content.customerName}. When it arrived, the machine was
          registered to someone else.
        </Notice>
      )}
      {missingCount > 0 && (
        <Notice
          tone="info"
          icon={CloudChange}
          title={`${formatCount(missingCount, 'file')} still uploading`}
        >
          Photos and signatures appear here once the technician&apos;s phone has sent them.
        </Notice>
      )}
    </>
  );
}
