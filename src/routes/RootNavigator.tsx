import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { SignInCodeScreen } from '../pages/auth/SignInCodeScreen';
import { SignInScreen } from '../pages/auth/SignInScreen';
import { ReportDetailScreen } from '../pages/reportDetail/ReportDetailScreen';
import { PhotoCaptureScreen } from '../pages/reportEditor/PhotoCaptureScreen';
import { ReportEditorScreen } from '../pages/reportEditor/ReportEditorScreen';
import { ScannerScreen } from '../pages/scanner/ScannerScreen';
import { SigningScreen } from '../pages/signing/SigningScreen';
import { SubscriptionScreen } from '../pages/subscription/SubscriptionScreen';
import { MainTabs } from './MainTabs';
import type { RootStackParams } from './params';

const Stack = createNativeStackNavigator<RootStackParams>();

export function RootNavigator({ isSignedIn }: { isSignedIn: boolean }) {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {isSignedIn && (
        <Stack.Group>
          <Stack.Screen name="Main" component={MainTabs} />
          <Stack.Screen name="Subscription" component={SubscriptionScreen} />
          <Stack.Screen name="Scanner" component={ScannerScreen} />
          <Stack.Screen name="ReportEditor" component={ReportEditorScreen} />
          <Stack.Screen name="PhotoCapture" component={PhotoCaptureScreen} />
          <Stack.Screen
            name="Signing"
            component={SigningScreen}
            // A stroke on the signature pad must not start the back swipe.
            options={{ gestureEnabled: false, fullScreenGestureEnabled: false }}
          />
          <Stack.Screen name="ReportDetail" component={ReportDetailScreen} />
        </Stack.Group>
      )}
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
    </Stack.Navigator>
  );
}
