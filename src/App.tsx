import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { ToastHost } from './components/feedback';
import { useAppSelector } from './redux/hooks';
import { startApp, stopApp } from './redux/sessionLifecycle';
import { createStore } from './redux/store';
import { SessionRouter } from './routes/SessionRouter';
import type { Services } from './services';
import { ServicesContext } from './services/ServicesContext';
import { ThemeProvider, useIsDarkScheme } from './theme';
import { FONT_ASSETS } from './theme/fonts';

void SplashScreen.preventAutoHideAsync();

function ThemedStatusBar() {
  return <StatusBar style={useIsDarkScheme() ? 'light' : 'dark'} />;
}

function AppContent() {
  const preference = useAppSelector((state) => state.appearance);
  const isSessionLoading = useAppSelector((state) => state.session.phase === 'loading');
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const canDrawText = areFontsLoaded || fontError !== null;

  useEffect(() => {
    if (canDrawText && !isSessionLoading) void SplashScreen.hideAsync();
  }, [canDrawText, isSessionLoading]);

  return (
    <ThemeProvider preference={preference}>
      <ThemedStatusBar />
      {canDrawText && <SessionRouter />}
      <ToastHost />
    </ThemeProvider>
  );
}

export function App({ services }: { services: Services }) {
  const [store] = useState(() => createStore(services));

  useEffect(() => {
    void store.dispatch(startApp());
    return () => void store.dispatch(stopApp());
  }, [store]);

  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <KeyboardProvider>
              <AppContent />
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </Provider>
    </ServicesContext>
  );
}
