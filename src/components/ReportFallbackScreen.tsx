import type { ReadResult } from '../redux/catalogQueries';
import { RecordFallbackScreen } from './RecordFallbackScreen';

const MISSING_TEXT = {
  title: "This report isn't on this phone",
  message: 'Phones keep recent reports only. Your office can open every synced report.',
};

export function ReportFallbackScreen({ query }: { query: ReadResult<unknown> }) {
  return <RecordFallbackScreen recordName="Report" result={query} missingText={MISSING_TEXT} />;
}
