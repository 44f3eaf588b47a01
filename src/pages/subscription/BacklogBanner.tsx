import { Banner } from '../../components/Banner';
import { CloudChangeIcon } from '../../components/icons';
import { ProgressBar } from '../../components/ProgressBar';
import { useSyncStatus } from '../../redux/hooks';
import type { WaitingWork } from './useWaitingWork';

interface Props {
  waitingWork: WaitingWork;
  onPress?: () => void;
}

export function BacklogBanner({ waitingWork, onPress }: Props) {
  const { progress } = useSyncStatus();
  return (
    <Banner
      tone="info"
      icon={CloudChangeIcon}
      title="Uploading your work"
      message={`${waitingWork.label} to go. You can keep working.`}
      onPress={onPress}
    >
      <ProgressBar
        accessibilityLabel="Upload progress"
        completedCount={progress?.completedCount ?? 0}
        totalCount={progress?.totalCount ?? 1}
      />
    </Banner>
  );
}
