import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { createDeviceServices } from '../src/infrastructure';
import { setUpBrowserPreview } from './browser/preview';
import { DevApp } from './controls/DevApp';
import { createDevServerClient } from './devServerClient';
import { createFakeStore } from './subscription/fakeStore';

const deviceServices = createDeviceServices(process.env.EXPO_PUBLIC_API_URL);
const preview = Platform.OS === 'web' ? setUpBrowserPreview(deviceServices) : null;
const platformServices = preview?.services ?? deviceServices;

const devServer = createDevServerClient(platformServices.apiUrl);
const store = createFakeStore(devServer.setSubscription);
const services = { ...platformServices, createSubscriptionService: store.createService };
const controls = { store, getLastCode: devServer.getLastCode, ...preview?.controls };

// Browser tests script the same controls that the overlay shows.
Object.assign(globalThis, { vendsealDev: controls });

registerRootComponent(() =>
  createElement(DevApp, { services, controls, isOverlayHidden: !!preview?.isOverlayHidden }),
);
