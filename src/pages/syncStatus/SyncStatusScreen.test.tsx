import { screen } from '@testing-library/react-native';

import { addCustomer, addDraft, sealTestReport } from '../../db/testing/factories';
import { renderRoute } from '../../testing/catalogSteps';
import { createDeferred } from '../../testing/deferred';
import { createErrorReply } from '../../testing/fakeServer';
import { pressControl } from '../../testing/reportSteps';

function openSyncView({ addWork = undefined, arrangeServer = undefined, isOffline = false } = {}) {
  return renderRoute('SyncStatus', {
    isOffline,
    arrange: ({ server }) => void arrangeServer?.(server),
    seed: async (storage) => void (await addWork?.(storage)),
  });
}

function openWithRefusedCustomer(describeRefusal = (_row) => ({})) {
  return openSyncView({
    addWork: addCustomer,
    arrangeServer(server) {
      server.refuseRow = (_entity, row) => ({
        status: 403,
        code: 'forbidden',
        ...describeRefusal(row),
      });
    },
  });
}

it('says that everything is synced', async () => {
  await openSyncView({ addWork: sealTestReport });

  expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
  expect(await screen.findByText('Nothing is waiting')).toBeOnTheScreen();
});

it('lists what is waiting while offline', async () => {
  await openSyncView({ addWork: sealTestReport, isOffline: true });

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  expect(await screen.findByText('Report · 0 of 2 files sent')).toBeOnTheScreen();
  expect(screen.getByText('Harbor Logistics')).toBeOnTheScreen();
});

it('explains that a draft is not sent', async () => {
  await openSyncView({ addWork: addDraft });

  expect(await screen.findByText('1 draft on this phone')).toBeOnTheScreen();
});

it('shows progress while files upload', async () => {
  await openSyncView({
    addWork: sealTestReport,
    arrangeServer(server) {
      server.intercept = ({ method }) => (method === 'put' ? createDeferred().promise : undefined);
    },
  });

  expect(await screen.findByText('3 of 5 sent')).toBeOnTheScreen();
});

it('gives the reason for a refused row in plain words', async () => {
  await openWithRefusedCustomer();

  expect(await screen.findByText(/isn't allowed to make this change/)).toBeOnTheScreen();
});

it('sends a refused row again on Retry', async () => {
  const { server } = await openWithRefusedCustomer();
  await screen.findByText('1 item not sent');
  server.refuseRow = () => undefined;

  await pressControl('Retry Harbor Logistics');

  await screen.findByText('Everything is synced');
  expect(server.listPushedRows('customer')).toHaveLength(1);
});

it('discards a refused change that the stored row replaced', async () => {
  await openWithRefusedCustomer((row) => ({ storedRow: { ...row, name: 'Harbor Freight' } }));
  await pressControl('Discard change');

  await pressControl('Discard');

  expect(await screen.findByText('Nothing is waiting')).toBeOnTheScreen();
});

it('reports an unreachable server after "Sync now"', async () => {
  await openSyncView({
    arrangeServer: (server) => (server.intercept = () => createErrorReply(503, 'unavailable')),
  });

  await pressControl('Sync now');

  expect(await screen.findByText("Can't reach server, try again")).toBeOnTheScreen();
});

it('leads to Subscription while sync is paused', async () => {
  await openSyncView({ arrangeServer: (server) => server.setExpiry(null) });

  await pressControl('View subscription');

  expect(await screen.findByText('Vendseal Cloud')).toBeOnTheScreen();
});

it('leads to sign-in after the session has expired', async () => {
  await openSyncView({ arrangeServer: (server) => server.userIdsByToken.clear() });

  await pressControl('Sign in again');

  expect(await screen.findByRole('button', { name: 'Send code' })).toBeOnTheScreen();
});
