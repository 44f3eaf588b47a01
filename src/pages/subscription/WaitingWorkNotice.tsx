import { Banner } from '../../components/Banner';
import { MobileIcon } from '../../components/icons';
import { isSyncPaused } from '../../domain/entitlement';
import { useEntitlementState, useSyncStatus } from '../../redux/hooks';
import { BacklogBanner } from './BacklogBanner';
import { describeWaitingWork, useWaitingWork } from './useWaitingWork';

export function WaitingWorkNotice() {
  const waitingWork = useWaitingWork();
  const { phase } = useSyncStatus();
  const isPaused = isSyncPaused(useEntitlementState());

  if (!waitingWork) return null;
  if (phase === 'syncing') return <BacklogBanner waitingWork={waitingWork} />;
  const subject = waitingWork.isPlural ? 'They upload' : 'It uploads';
  return (
    <Banner
      tone="info"
      icon={MobileIcon}
      title={describeWaitingWork(waitingWork, 'waiting on this phone')}
      message={`${subject} ${isPaused ? 'once the subscription is active' : 'with the next sync'}.`}
    />
  );
}
