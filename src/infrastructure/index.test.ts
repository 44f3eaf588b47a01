import { createDeviceServices } from '.';
import { createOperatorSubscriptionService } from './operatorSubscription';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

it('names the setting when the server address is missing', () => {
  expect(() => createDeviceServices(undefined)).toThrow('EXPO_PUBLIC_API_URL');
});

it('drops a trailing slash from the server address', () => {
  expect(createDeviceServices('https://example.com/').apiUrl).toBe('https://example.com');
});

it('uses the subscription service that never charges', () => {
  expect(createDeviceServices('https://example.com').createSubscriptionService).toBe(
    createOperatorSubscriptionService,
  );
});
