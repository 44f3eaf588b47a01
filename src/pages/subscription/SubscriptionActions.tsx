import { Button } from '../../components/Button';
import { Refresh2Icon } from '../../components/icons';
import { getSubscriptionStatus, isSyncPaused } from '../../domain/entitlement';
import { useAppSelector, useEntitlementState } from '../../redux/hooks';
import type { SubscriptionRequest } from '../../redux/subscriptionSlice';

interface Props {
  onRequest: (request: SubscriptionRequest) => void;
  onSignIn: () => void;
  onContinue: () => void;
}

export function SubscriptionActions({ onRequest, onSignIn, onContinue }: Props) {
  const state = useEntitlementState();
  const status = getSubscriptionStatus(state);
  const runningRequest = useAppSelector(({ subscription }) => subscription.runningRequest);
  const isSessionExpired = useAppSelector(({ session }) => session.isExpired);

  function getRequestProps(request: SubscriptionRequest) {
    return {
      isBusy: runningRequest === request,
      isDisabled: runningRequest !== null && runningRequest !== request,
      onPress: () => onRequest(request),
    };
  }

  function renderRequestButtons() {
    if (isSessionExpired) return <Button label="Sign in again" onPress={onSignIn} />;
    if (status === 'purchasePending' || !state.entitlement?.isOwner) {
      // Only the store knows whether a pending purchase was declined.
      const request = status === 'purchasePending' ? 'restore' : 'check';
      return <Button label="Check again" icon={Refresh2Icon} {...getRequestProps(request)} />;
    }
    const purchaseLabel = status === 'neverSubscribed' ? 'Subscribe' : 'Renew subscription';
    return (
      <>
        <Button
          label={status === 'active' ? 'Extend subscription' : purchaseLabel}
          {...getRequestProps('purchase')}
        />
        <Button variant="secondary" label="Restore purchase" {...getRequestProps('restore')} />
      </>
    );
  }

  return (
    <>
      {renderRequestButtons()}
      {isSyncPaused(state) && (
        <Button variant="link" label="Continue without cloud" onPress={onContinue} />
      )}
    </>
  );
}
