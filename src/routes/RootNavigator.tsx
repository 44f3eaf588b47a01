import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { ArticleFormScreen } from '../pages/articles/ArticleFormScreen';
import { SignInCodeScreen } from '../pages/auth/SignInCodeScreen';
import { SignInScreen } from '../pages/auth/SignInScreen';
import { CustomerDetailScreen } from '../pages/customers/CustomerDetailScreen';
import { CustomerFormScreen } from '../pages/customers/CustomerFormScreen';
import { MachineDetailScreen } from '../pages/machines/MachineDetailScreen';
import { MachineFormScreen } from '../pages/machines/MachineFormScreen';
import { ReportDetailScreen } from '../pages/reportDetail/ReportDetailScreen';
import { PhotoCaptureScreen } from '../pages/reportEditor/PhotoCaptureScreen';
import { ReportEditorScreen } from '../pages/reportEditor/ReportEditorScreen';
import { ReportsScreen } from '../pages/reports/ReportsScreen';
import { ScannerScreen } from '../pages/scanner/ScannerScreen';
import { SettingsScreen } from '../pages/settings/SettingsScreen';
import { SigningScreen } from '../pages/signing/SigningScreen';
import { SubscriptionScreen } from '../pages/subscription/SubscriptionScreen';
import { SyncStatusScreen } from '../pages/syncStatus/SyncStatusScreen';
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
          <Stack.Screen name="ArticleForm" component={ArticleFormScreen} />
          <Stack.Screen name="CustomerDetail" component={CustomerDetailScreen} />
          <Stack.Screen name="CustomerForm" component={CustomerFormScreen} />
          <Stack.Screen name="MachineDetail" component={MachineDetailScreen} />
          <Stack.Screen name="MachineForm" component={MachineFormScreen} />
          <Stack.Screen name="Reports" component={ReportsScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="SyncStatus" component={SyncStatusScreen} />
        </Stack.Group>
      )}
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
    </Stack.Navigator>
  );
}
