import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { Banner } from '../../components/Banner';
import { playErrorHaptic, showErrorToast, showSuccessToast } from '../../components/feedback';
import { formatDate } from '../../components/format';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { getSubscriptionStatus } from '../../domain/entitlement';
import { refreshEntitlement } from '../../redux/account';
import { useAppDispatch, useEntitlementState } from '../../redux/hooks';
import { runSubscriptionRequest } from '../../redux/subscriptionRequests';
import type { SubscriptionRequest } from '../../redux/subscriptionSlice';
import type { ScreenProps } from '../../routes/params';
import { HowToBuySheet } from './HowToBuySheet';
import { OwnerCard } from './OwnerCard';
import { PlanCard } from './PlanCard';
import { PlanDetails } from './PlanDetails';
import { getResultNotice, getStatusNotice, type CompletedRequest } from './resultNotices';
import { SubscriptionActions } from './SubscriptionActions';
import { WaitingWorkNotice } from './WaitingWorkNotice';

export function SubscriptionScreen({ navigation }: ScreenProps<'Subscription'>) {
  const dispatch = useAppDispatch();
  const state = useEntitlementState();
  const { entitlement } = state;
  const status = getSubscriptionStatus(state);
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const [completedRequest, setCompletedRequest] = useState<CompletedRequest | null>(null);

  useEffect(() => void dispatch(refreshEntitlement()), [dispatch]);

  // A new paid period leads to Home, whether it came from this screen, the operator or another phone.
  const paidUntil = entitlement?.active ? entitlement.expiresAt : null;
  const [initialPaidUntil] = useState(paidUntil);
  const showHome = useEffectEvent((expiresAt: string) => {
    showSuccessToast('Vendseal Cloud is active', `Your team syncs until ${formatDate(expiresAt)}.`);
    navigation.popTo('Main', { screen: 'Home' });
  });
  useEffect(() => {
    if (paidUntil && paidUntil !== initialPaidUntil) showHome(paidUntil);
  }, [paidUntil, initialPaidUntil]);

  async function runRequest(request: SubscriptionRequest) {
    setCompletedRequest(null);
    const result = await dispatch(runSubscriptionRequest(request));
    if (!result) return;
    setCompletedRequest({ request, result });
    scrollRef.current?.scrollTo({ y: 0 });
    if (result.outcome !== 'failed') return;
    if (navigation.isFocused()) playErrorHaptic();
    else showErrorToast("Your subscription wasn't updated", 'Open Subscription to try again.');
  }

  const result = completedRequest?.result;
  const isResultOutdated = result?.outcome === 'success' && !paidUntil;
  const resultNotice =
    completedRequest && !isResultOutdated ? getResultNotice(completedRequest) : null;
  const notice = resultNotice ?? getStatusNotice(status);

  return (
    <Screen
      header={<ScreenHeader title="Subscription" onBack={navigation.goBack} />}
      scrollRef={scrollRef}
      footer={
        <SubscriptionActions
          onRequest={runRequest}
          onSignIn={() => navigation.navigate('SignIn')}
          onContinue={() => navigation.popTo('Main', { screen: 'Home' })}
        />
      }
    >
      {notice && <Banner {...notice} />}
      <PlanCard plan={entitlement?.plan} />
      <WaitingWorkNotice />
      {entitlement && !entitlement.isOwner && (
        <OwnerCard entitlement={entitlement} status={status} />
      )}
      <PlanDetails plan={entitlement?.plan} />
      {result?.outcome === 'unavailable' && (
        <HowToBuySheet contact={result.contact} onClose={() => setCompletedRequest(null)} />
      )}
    </Screen>
  );
}
