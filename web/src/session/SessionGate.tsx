import { useQuery } from '@tanstack/react-query';

import { sessionQuery } from '../api/queryClient';
import { ErrorState } from '../components/ErrorState';
import { LoadingState } from '../components/LoadingState';
import { TimeZoneContext } from '../format/useDateFormat';
import { OfficeLayout } from '../layout/OfficeLayout';
import { StandaloneLayout } from '../layout/StandaloneLayout';
import { SignInPage } from '../pages/signIn/SignInPage';
import { SubscriptionPage } from '../pages/subscription/SubscriptionPage';
import { type Session, SessionContext } from './SessionContext';
import { LiveContext, useLiveUpdates } from './useLiveUpdates';

/** Shows sign-in, the subscription page or the requested page, without changing the URL. */
export function SessionGate() {
  const { data: session, error, refetch } = useQuery(sessionQuery);

  if (session) return <SignedInContent session={session} />;
  if (session === null) return <SignInPage />;
  if (!error) return <LoadingState />;
  return (
    <StandaloneLayout>
      <ErrorState error={error} onRetry={refetch} />
    </StandaloneLayout>
  );
}

function SignedInContent({ session }: { session: Session }) {
  const isLive = useLiveUpdates();
  return (
    <SessionContext value={session}>
      <TimeZoneContext value={session.timeZone}>
        <LiveContext value={isLive}>
          {session.entitlement.active ? <OfficeLayout /> : <SubscriptionPage />}
        </LiveContext>
      </TimeZoneContext>
    </SessionContext>
  );
}
