import type { CameraService } from './camera';
import type { DatePicker } from './datePicker';
import type { FileService } from './files';
import type { NetworkService } from './network';
import type { SignaturePad } from './signaturePad';
import type { SqliteService } from './sqlite';
import type { SubscriptionAccount, SubscriptionService } from './subscription';
import type { TokenStore } from './tokenStore';

/** Everything that the app needs from outside itself. An entry point passes one implementation to `App`. */
export interface Services {
  apiUrl: string;
  getCurrentTime(): Date;
  createUuid(): string;
  createSubscriptionService(account: SubscriptionAccount): SubscriptionService;
  camera: CameraService;
  DatePicker: DatePicker;
  SignaturePad: SignaturePad;
  files: FileService;
  network: NetworkService;
  sqlite: SqliteService;
  tokenStore: TokenStore;
}
