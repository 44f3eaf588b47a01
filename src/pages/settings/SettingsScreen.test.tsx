import { screen } from '@testing-library/react-native';

import { addDraft, addMachine, sealTestReport } from '../../db/testing/factories';
import { USERS } from '../../testing/accountFactories';
import { renderApp } from '../../testing/renderApp';
import { pressControl } from '../../testing/reportSteps';
import { signInAs } from '../../testing/signInSteps';
import { DARK_PALETTE } from '../../theme';

jest.mock('expo-constants', () => ({ expoConfig: { version: '1.2.3' } }));

async function openSettings(options = {}) {
  const app = await renderApp(options);
  await pressControl('Settings');
  return app;
}

it('shows the user, the organization and the version', async () => {
  await openSettings();

  expect(await screen.findByText(USERS.technician.email)).toBeOnTheScreen();
  expect(screen.getByText('Demo Vending')).toBeOnTheScreen();
  expect(screen.getByText('Vendseal 1.2.3')).toBeOnTheScreen();
});

it('shows the time of the last sync', async () => {
  await openSettings();

  expect(await screen.findByText(/^Last sync .* · \d\d:\d\d$/)).toBeOnTheScreen();
});

it('pulls on "Sync now"', async () => {
  const { server } = await openSettings();
  await screen.findByText('Everything is synced');
  server.requests.length = 0;

  await pressControl('Sync now');

  await screen.findByText('Sync finished');
  expect(server.listRequests('/sync/pull')).not.toHaveLength(0);
});

it('opens Subscription', async () => {
  await openSettings();

  await pressControl(/^Subscription/);

  expect(await screen.findByText('Vendseal Cloud')).toBeOnTheScreen();
});

it('switches to the dark appearance', async () => {
  await openSettings();

  await pressControl('Dark', 'radio');

  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({
    color: DARK_PALETTE.text,
  });
});

it('says how much work is waiting before signing out', async () => {
  await openSettings({
    isOffline: true,
    async seed(storage) {
      const machineId = await addMachine(storage);
      await sealTestReport(storage, { machineId });
      await addDraft(storage, { machineId });
    },
  });

  await pressControl('Sign out');

  expect(await screen.findByText(/1 report, 2 changes, 1 draft/)).toBeOnTheScreen();
});

it("hides a signed-out user's draft from the next user", async () => {
  await openSettings({ seed: addDraft });
  await pressControl('Sign out');
  await pressControl('Yes, sign out');

  await signInAs(USERS.admin);

  expect(await screen.findByLabelText('Drafts: 0')).toBeOnTheScreen();
});

it('has the draft again when its author signs back in', async () => {
  await openSettings({ seed: addDraft });
  await pressControl('Sign out');
  await pressControl('Yes, sign out');

  await signInAs(USERS.technician);

  expect(await screen.findByLabelText('Drafts: 1')).toBeOnTheScreen();
});
