import { useNavigation } from '@react-navigation/native';

import type { ReadResult } from '../redux/catalogQueries';
import { Button } from './Button';
import { EmptyState, LoadingState, ReadErrorState } from './EmptyState';
import { SearchNormal1Icon } from './icons';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';

interface Props {
  recordName: 'Article' | 'Customer' | 'Machine' | 'Report';
  result: ReadResult<unknown>;
  missingText?: { title: string; message: string };
}

/** Stands in for the screen of a record that is loading, failed to load or does not exist. */
export function RecordFallbackScreen({
  recordName,
  result,
  missingText = {
    title: `${recordName} not found`,
    message: "It was deleted, or it hasn't reached this phone yet.",
  },
}: Props) {
  const navigation = useNavigation();

  function renderState() {
    if (result.isError) return <ReadErrorState onRetry={result.refetch} />;
    if (result.currentData === undefined) return <LoadingState />;
    return (
      <EmptyState icon={SearchNormal1Icon} tone="neutral" {...missingText}>
        <Button variant="link" label="Go back" onPress={navigation.goBack} />
      </EmptyState>
    );
  }

  return (
    <Screen header={<ScreenHeader title={recordName} onBack={navigation.goBack} />}>
      {renderState()}
    </Screen>
  );
}
