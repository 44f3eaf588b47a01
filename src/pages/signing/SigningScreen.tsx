import { RecordFallbackScreen } from '../../components/RecordFallbackScreen';
import { useReadDraftOrReportQuery } from '../../redux/reportQueries';
import type { ScreenProps } from '../../routes/params';
import { CustomerStep } from './CustomerStep';
import { EmployeeStep } from './EmployeeStep';
import { SealedStep } from './SealedStep';

export function SigningScreen({ route, navigation }: ScreenProps<'Signing'>) {
  const { reportId } = route.params;
  const query = useReadDraftOrReportQuery(reportId);
  const report = query.currentData;
  const openHome = () => navigation.popTo('Main', { screen: 'Home' });

  if (!report) return <RecordFallbackScreen recordName="Report" result={query} />;
  if ('content' in report) return <SealedStep report={report} onDone={openHome} />;
  if (report.employeeSignature) {
    return (
      <CustomerStep
        draft={report}
        employeeSignature={report.employeeSignature}
        onLeave={openHome}
      />
    );
  }
  return (
    <EmployeeStep draft={report} onEdit={() => navigation.popTo('ReportEditor', { reportId })} />
  );
}
