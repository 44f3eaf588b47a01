import { useLocation, useParams } from 'react-router';

import { ShareButton } from '../links/ShareButton';
import { ReportView } from './ReportView';

export function ReportPage() {
  const { reportId = '' } = useParams();
  const { search } = useLocation();

  return (
    <ReportView
      reportId={reportId}
      backLink={{ to: { pathname: '/reports', search }, label: 'Back to reports' }}
      renderActions={(content) => (
        <ShareButton
          scope={{ reportId }}
          defaultName={`Service report, ${content.machineCode}`}
          reportCount={1}
        />
      )}
    />
  );
}
