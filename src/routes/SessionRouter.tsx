import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Backdrop } from '../components/Backdrop';
import { LoadingState } from '../components/EmptyState';
import { CrashBoundary } from '../pages/recovery/CrashBoundary';
import { DatabaseErrorScreen } from '../pages/recovery/DatabaseErrorScreen';
import { SessionContext, useAppDispatch, useAppSelector, useSignOut } from '../redux/hooks';
import { getOpenSession, startApp } from '../redux/sessionLifecycle';
import { useIsDarkScheme, usePalette } from '../theme';
import { RootNavigator } from './RootNavigator';

const SUBSCRIPTION_OVER_HOME = { routes: [{ name: 'Main' }, { name: 'Subscription' }] };

function useNavigationTheme() {
  const baseTheme = useIsDarkScheme() ? DarkTheme : DefaultTheme;
  const { background } = usePalette();
  return useMemo(
    () => ({ ...baseTheme, colors: { ...baseTheme.colors, background } }),
    [baseTheme, background],
  );
}

/** Chooses what the session's phase shows. Every session starts with a new navigation state. */
export function SessionRouter() {
  const dispatch = useAppDispatch();
  const signOut = useSignOut();
  const theme = useNavigationTheme();
  const { phase, user, startsAtSubscription } = useAppSelector((state) => state.session);
  const sessionValue = useMemo(
    () => user && { user, session: dispatch(getOpenSession()) },
    [dispatch, user],
  );

  if (phase === 'loading') {
    return (
      <Backdrop>
        <View style={styles.loading}>
          <LoadingState />
        </View>
      </Backdrop>
    );
  }
  if (phase === 'deviceDatabaseError' || phase === 'userDatabaseError') {
    return (
      <DatabaseErrorScreen
        onRetry={() => dispatch(startApp())}
        onSignOut={phase === 'userDatabaseError' ? signOut : undefined}
      />
    );
  }
  return (
    <SessionContext key={sessionValue?.session.id} value={sessionValue}>
      <CrashBoundary>
        <NavigationContainer
          theme={theme}
          initialState={startsAtSubscription ? SUBSCRIPTION_OVER_HOME : undefined}
          documentTitle={{ enabled: false }}
        >
          <RootNavigator isSignedIn={phase === 'signedIn'} />
        </NavigationContainer>
      </CrashBoundary>
    </SessionContext>
  );
}

const styles = StyleSheet.create({ loading: { flex: 1, justifyContent: 'center' } });
