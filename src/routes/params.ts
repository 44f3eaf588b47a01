import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type MainTabParams = {
  Home: undefined;
  Customers: undefined;
  Machines: undefined;
  Articles: undefined;
};

export type RootStackParams = {
  SignIn: undefined;
  SignInCode: { email: string };
  Main: NavigatorScreenParams<MainTabParams> | undefined;
  Subscription: undefined;
  Scanner: undefined;
  MachineDetail: { machineId: string };
  /** Without `machineId` the form registers a machine, prefilled with `qrCode` and `customerId`. */
  MachineForm: { machineId?: string; qrCode?: string; customerId?: string };
  CustomerDetail: { customerId: string };
  CustomerForm: { customerId?: string };
  ArticleForm: { articleId?: string };
  ReportEditor: { reportId: string };
  PhotoCapture: { reportId: string };
  Signing: { reportId: string };
  ReportDetail: { reportId: string };
  Reports: undefined;
  SyncStatus: undefined;
  Settings: undefined;
};

export type ScreenProps<Name extends keyof RootStackParams> = NativeStackScreenProps<
  RootStackParams,
  Name
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging types useNavigation
    interface RootParamList extends RootStackParams {}
  }
}
