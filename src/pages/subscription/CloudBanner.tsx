import { useNavigation } from '@react-navigation/native';

import { Banner } from '../../components/Banner';
import { formatCount } from '../../components/format';
import { ClockIcon, CloudChangeIcon, CloudCrossIcon, LockIcon } from '../../components/icons';
import {
  getRemainingDayCount,
  getSubscriptionStatus,
  isSyncPaused,
  type EntitlementState,
} from '../../domain/entitlement';
import { useCurrentUser, useEntitlementState, useSyncStatus } from '../../redux/hooks';
import { BacklogBanner } from './BacklogBanner';
import { describeWaitingWork, useWaitingWork } from './useWaitingWork';

function describePause(state: EntitlementState): string | null {
  switch (getSubscriptionStatus(state)) {
    case 'neverSubscribed':
      return 'Your team has no subscription yet.';
    case 'expired':
      return 'Your subscription expired.';
    case 'purchasePending':
      return isSyncPaused(state) ? 'Your purchase is waiting for approval.' : null;
    default:
      return null;
  }
}

/** Home's one message about the cloud: the most urgent that applies, or none. */
export function CloudBanner() {
  const navigation = useNavigation();
  const { role } = useCurrentUser();
  const state = useEntitlementState();
  const sync = useSyncStatus();
  const waitingWork = useWaitingWork();
  const status = getSubscriptionStatus(state);
  const pauseCause = describePause(state);
  const hasNeverSynced = sync.lastSyncedAt === null;
  const safetyNote = waitingWork
    ? describeWaitingWork(waitingWork, 'safe on this phone.')
    : 'New reports stay safe on this phone.';
  const openSubscription = () => navigation.navigate('Subscription');

  if (sync.pauseReason === 'unauthenticated') {
    return (
      <Banner
        tone="warning"
        icon={LockIcon}
        title="Sign in again to sync"
        message={`Your session ended. ${safetyNote}`}
        onPress={() => navigation.navigate('SignIn')}
      />
    );
  }

  if (pauseCause) {
    // An admin who has never subscribed has nothing in the cloud and registers machines on the phone.
    const canStartLocally = role === 'admin' && status === 'neverSubscribed';
    const isMissingData = hasNeverSynced && !waitingWork && !canStartLocally;
    const emptyNote = 'Machines and customers arrive once it is active.';
    const pausedTitle = status === 'neverSubscribed' ? 'Cloud sync is off' : 'Cloud sync is paused';
    return (
      <Banner
        tone="warning"
        icon={CloudCrossIcon}
        title={isMissingData ? 'This phone has no team data yet' : pausedTitle}
        message={`${pauseCause} ${isMissingData ? emptyNote : safetyNote}`}
        onPress={openSubscription}
      />
    );
  }

  if (waitingWork && sync.hasBacklog && sync.phase === 'syncing' && sync.isConnected) {
    return (
      <BacklogBanner waitingWork={waitingWork} onPress={() => navigation.navigate('SyncStatus')} />
    );
  }

  if (hasNeverSynced) {
    return sync.phase === 'retrying' ? (
      <Banner
        tone="warning"
        icon={CloudCrossIcon}
        title="This phone has no team data yet"
        message="Machines and customers arrive as soon as the server can be reached."
        onPress={() => navigation.navigate('SyncStatus')}
      />
    ) : (
      <Banner
        tone="info"
        icon={CloudChangeIcon}
        title="Setting up this phone"
        message="Loading your team's machines, customers and articles."
      />
    );
  }

  if (status !== 'expiring') return null;
  return (
    <Banner
      tone="warning"
      icon={ClockIcon}
      title={`Subscription ends in ${formatCount(getRemainingDayCount(state), 'day')}`}
      message={
        state.entitlement?.isOwner
          ? 'Renew to keep backing up your reports.'
          : `Ask ${state.entitlement?.ownerName} to renew it.`
      }
      onPress={openSubscription}
    />
  );
}
