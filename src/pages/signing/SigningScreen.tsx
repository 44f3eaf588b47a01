import { showSuccessToast } from '../../components/feedback';
import { RecordFallbackScreen } from '../../components/RecordFallbackScreen';
import { useReadDraftForSigningQuery } from '../../redux/reportQueries';
import type { ScreenProps } from '../../routes/params';
import { CustomerStep } from './CustomerStep';
import { EmployeeStep } from './EmployeeStep';

export function SigningScreen({ route, navigation }: ScreenProps<'Signing'>) {
  const { reportId } = route.params;
  const query = useReadDraftForSigningQuery(reportId);
  const draft = query.currentData;
  const openHome = () => navigation.popTo('Main', { screen: 'Home' });

  if (!draft) return <RecordFallbackScreen recordName="Report" result={query} />;
  if (!draft.employeeSignature) {
    return (
      <EmployeeStep draft={draft} onEdit={() => navigation.popTo('ReportEditor', { reportId })} />
    );
  }
  return (
    <CustomerStep
      draft={draft}
      employeeSignature={draft.employeeSignature}
      onLeave={openHome}
      onSealed={() => {
        showSuccessToast('Report sealed', `Please hand the phone back to ${draft.technicianName}.`);
        openHome();
      }}
    />
  );
}
