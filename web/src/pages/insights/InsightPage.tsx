import { useParams } from 'react-router';

import { client } from '../../api/client';
import { type ExportFormat, ExportMenu } from '../../components/ExportMenu';
import { PageHeader } from '../../components/PageHeader';
import { formatDate } from '../../format/dates';
import { formatPeriod } from '../../format/periods';
import { useDateFormat } from '../../format/useDateFormat';
import { NotFoundPage } from '../../layout/ErrorPages';
import { InsightFilters } from './InsightFilters';
import { INSIGHTS } from './insights';
import { useInsightFilter } from './useInsightFilter';

export function InsightPage() {
  const { insightName } = useParams();
  const { filter, search } = useInsightFilter();
  const { today, timeZone } = useDateFormat();
  const insight = INSIGHTS.find(({ name }) => name === insightName);
  if (!insight) return <NotFoundPage />;

  const { name, title, Chart, Table, exports = [{ name }], ignoresPeriod } = insight;
  const period = ignoresPeriod ? formatDate(today) : formatPeriod(filter);
  const exportRequests = exports.map((entry) => ({
    title: entry.title,
    request: (extension: ExportFormat) =>
      client.GET('/api/office/insights/{name}/export.{extension}', {
        params: { path: { name: entry.name, extension }, query: filter },
        parseAs: 'blob',
      }),
  }));

  return (
    <>
      <PageHeader
        title={title}
        subtitle={`${period} · days in ${timeZone}`}
        backLink={{ to: { pathname: '/insights', search }, label: 'Back to Insights' }}
        actions={
          <>
            <InsightFilters hasPeriod={!ignoresPeriod} />
            <ExportMenu exports={exportRequests} />
          </>
        }
      />
      <Chart name={name} title={title} table={<Table />} />
    </>
  );
}
