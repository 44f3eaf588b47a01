import { Backdrop } from '../../components/Backdrop';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { DocumentTextIcon, ScanIcon } from '../../components/icons';
import { PagedList } from '../../components/list/PagedList';
import { usePaging } from '../../components/list/usePaging';
import { ReportRow } from '../../components/ReportRow';
import { ScreenHeader } from '../../components/ScreenHeader';
import { listOwnReports } from '../../db/reports';
import { selectReadResult } from '../../redux/catalogQueries';
import { databaseApi, defineRead } from '../../redux/databaseApi';
import type { ScreenProps } from '../../routes/params';

const { useListOwnReportsQuery } = databaseApi.injectEndpoints({
  endpoints: (build) => ({ listOwnReports: build.query(defineRead(listOwnReports)) }),
});

export function ReportsScreen({ navigation }: ScreenProps<'Reports'>) {
  const paging = usePaging();
  const result = useListOwnReportsQuery(paging.request, { selectFromResult: selectReadResult });
  return (
    <Backdrop>
      <ScreenHeader title="My reports" subtitle="Sealed, newest first" onBack={navigation.goBack} />
      <PagedList
        paging={paging}
        result={result}
        renderRow={(report) => <ReportRow report={report} />}
        emptyState={
          <EmptyState
            icon={DocumentTextIcon}
            title="No sealed reports yet"
            message="A report is listed here once you and the customer have signed it."
          >
            <Button
              variant="link"
              icon={ScanIcon}
              label="Scan a machine"
              onPress={() => navigation.navigate('Scanner')}
            />
          </EmptyState>
        }
      />
    </Backdrop>
  );
}
