import { randomUUID } from 'expo-crypto';

import type { Services } from '../services';
import { deviceCamera } from './camera/deviceCamera';
import { DeviceDatePicker } from './DeviceDatePicker';
import { deviceFiles } from './deviceFiles';
import { DeviceSignaturePad } from './DeviceSignaturePad';
import { createNetworkService } from './network';
import { createOperatorSubscriptionService } from './operatorSubscription';
import { sqlite } from './sqlite';
import { tokenStore } from './tokenStore';

export function createDeviceServices(apiUrl: string | undefined): Services {
  if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set to the address of the server');
  return {
    apiUrl: apiUrl.replace(/\/+$/, ''),
    getCurrentTime: () => new Date(),
    createUuid: randomUUID,
    createSubscriptionService: createOperatorSubscriptionService,
    camera: deviceCamera,
    DatePicker: DeviceDatePicker,
    SignaturePad: DeviceSignaturePad,
    files: deviceFiles,
    network: createNetworkService(),
    sqlite,
    tokenStore,
  };
}
