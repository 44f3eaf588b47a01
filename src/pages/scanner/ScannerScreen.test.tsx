import { act, screen } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { AppState, Linking } from 'react-native';

import { addCustomer, addMachine } from '../../db/testing/factories';
import { USERS } from '../../testing/accountFactories';
import { renderApp } from '../../testing/renderApp';
import { enterText, pressControl } from '../../testing/reportSteps';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(),
}));

const seedMachine = (storage) =>
  addMachine(storage, { qrCode: 'VM-0142', locationLabel: 'Canteen, 2nd floor' });

async function openScanner({ cameraState = {}, ...options } = {}) {
  const app = await renderApp({ seed: seedMachine, ...options });
  const { camera } = app.services;
  Object.assign(camera.state, cameraState);
  await app.navigate('Scanner');
  return { camera, scan: (payload) => act(async () => camera.scan(payload)) };
}

const findMachineDetail = () => screen.findByRole('heading', { name: 'Canteen, 2nd floor' });

it('acceptance check 1: an admin registers a scanned new code', async () => {
  const { scan } = await openScanner({ user: USERS.admin, seed: addCustomer });

  await scan('VM-0999');
  await pressControl('Register machine');
  expect(await screen.findByDisplayValue('VM-0999')).toBeOnTheScreen();
  await enterText('Location', 'Main lobby');
  await pressControl(/^Customer/);
  await pressControl(/Harbor Logistics/);
  await pressControl(/^(Save|Register)/);

  expect(await screen.findByText('No service recorded yet')).toBeOnTheScreen();
});

it('acceptance check 2: a scan shows a technician the location and customer', async () => {
  const { scan } = await openScanner();

  await scan('VM-0142');

  expect(await findMachineDetail()).toBeOnTheScreen();
  expect(screen.getAllByText('Harbor Logistics')).not.toHaveLength(0);
});

it('acceptance check 11: with the camera denied, a typed code opens the machine', async () => {
  await openScanner({ cameraState: { promptResult: 'denied' } });
  expect(await screen.findByText(/needs the camera to scan QR codes/)).toBeOnTheScreen();
  expect(screen.queryByLabelText(/Camera preview/)).toBeNull();

  await enterText('Machine code', 'VM-0142');
  await pressControl('Open machine');

  expect(await findMachineDetail()).toBeOnTheScreen();
});

it('ignores the case of a code and the spaces around it', async () => {
  const { scan } = await openScanner();

  await scan('  vm-0142\n');

  expect(await findMachineDetail()).toBeOnTheScreen();
});

it('rejects a scanned payload that is not a machine code', async () => {
  const { scan } = await openScanner();

  await scan('https://example.com/menu');

  expect(await screen.findByText('Not a machine code')).toBeOnTheScreen();
});

it('keeps a typed code that it rejects', async () => {
  await openScanner();

  await enterText('Machine code', 'VM 0142');
  await pressControl('Open machine');

  expect(await screen.findByText('Not a machine code')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('VM 0142')).toBeOnTheScreen();
});

it('tells a technician whom to ask about an unknown code', async () => {
  const { scan } = await openScanner();

  await scan('VM-0999');

  expect(await screen.findByText(/Ask Demo Owner or another admin/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Register machine' })).toBeNull();
});

it('scans another code after an unknown one', async () => {
  const { scan } = await openScanner();
  await scan('VM-0999');
  await screen.findByText("VM-0999 isn't registered");

  await scan('VM-0142');

  expect(await findMachineDetail()).toBeOnTheScreen();
});

it('responds once to a code that stays in view', async () => {
  const { scan } = await openScanner();
  notificationAsync.mockClear();

  await scan('VM-0999');
  await screen.findByText("VM-0999 isn't registered");
  await scan('VM-0999');

  expect(notificationAsync).toHaveBeenCalledTimes(1);
});

it('turns the torch on', async () => {
  await openScanner();

  await pressControl('Turn torch on');

  expect(screen.getByLabelText('Camera preview, torch on')).toBeOnTheScreen();
});

it('opens the phone settings when the system no longer prompts', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await openScanner({ cameraState: { permission: 'blocked' } });

  await pressControl('Open phone settings');

  expect(openSettings).toHaveBeenCalled();
});

it('starts the camera on return from settings that granted access', async () => {
  const { camera } = await openScanner({ cameraState: { permission: 'blocked' } });
  const [, notifyAppState] = AppState.addEventListener.mock.lastCall;

  camera.state.permission = 'granted';
  await act(async () => notifyAppState('active'));

  expect(screen.getByLabelText(/Camera preview/)).toBeOnTheScreen();
});

it('restarts a camera that failed to start', async () => {
  const { camera } = await openScanner({ cameraState: { failure: 'mount' } });
  await screen.findByText("The camera didn't start");

  camera.state.failure = 'none';
  await pressControl('Try again');

  expect(await screen.findByLabelText(/Camera preview/)).toBeOnTheScreen();
});
