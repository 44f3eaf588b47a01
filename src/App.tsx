import { useFonts } from 'expo-font';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { Backdrop } from './components/Backdrop';
import { ToastHost } from './components/feedback';
import type { Services } from './services';
import { ServicesContext } from './services/ServicesContext';
import { FONT_ASSETS } from './theme/fonts';

export function App({ services }: { services: Services }) {
  useFonts(FONT_ASSETS);
  return (
    <ServicesContext value={services}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <Backdrop />
          <ToastHost />
        </KeyboardProvider>
      </SafeAreaProvider>
    </ServicesContext>
  );
}
