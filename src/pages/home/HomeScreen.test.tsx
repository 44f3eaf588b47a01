import { act, screen } from '@testing-library/react-native';
import { subDays } from 'date-fns';
import { AppState } from 'react-native';

import { addArticle, addDraft, addMachine, sealTestReport } from '../../db/testing/factories';
import { setClock } from '../../db/testing/storage';
import { renderApp } from '../../testing/renderApp';
import { pressControl } from '../../testing/reportSteps';

const DAY_MS = 24 * 60 * 60 * 1000;

it('invites the first scan when there is no report today', async () => {
  await renderApp();

  expect(await screen.findByText('No reports today')).toBeOnTheScreen();
});

it('opens the scanner from the scan card', async () => {
  await renderApp();

  await pressControl('Scan a machine');

  expect(await screen.findByLabelText('Machine code')).toBeOnTheScreen();
});

it("lists today's reports with their states", async () => {
  await renderApp({
    isOffline: true,
    async seed(storage) {
      await addDraft(storage, { machineId: await addMachine(storage, { locationLabel: 'Gate' }) });
      await sealTestReport(storage);
    },
  });

  expect(await screen.findByRole('button', { name: /Gate/ })).toHaveTextContent(/Draft/);
  expect(screen.getByRole('button', { name: /Canteen/ })).toHaveTextContent(/Pending/);
});

it("totals today's reports, restock lines and drafts", async () => {
  await renderApp({
    async seed(storage) {
      const line = { articleId: await addArticle(storage), quantity: 4 };
      await sealTestReport(storage, { restockLines: [line, { ...line, batch: 'L2' }] });
    },
  });

  expect(await screen.findByLabelText('Sealed today: 1')).toBeOnTheScreen();
  expect(screen.getByLabelText('Lines restocked: 2')).toBeOnTheScreen();
  expect(screen.getByLabelText('Drafts: 0')).toBeOnTheScreen();
});

it.each([
  ['a draft', addDraft],
  ['an unsynced report', sealTestReport],
])('keeps %s of an earlier day visible', async (_description, addReport) => {
  await renderApp({
    isOffline: true,
    seed(storage) {
      setClock(storage, subDays(new Date(), 3));
      return addReport(storage);
    },
  });

  expect(await screen.findByText('From earlier days')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Canteen/ })).toBeOnTheScreen();
});

it('starts a new day on returning to the foreground after midnight', async () => {
  jest.mocked(AppState.addEventListener).mockClear();
  const { clock } = await renderApp({ isOffline: true, seed: addDraft });
  await screen.findByText('Canteen');

  clock.offsetMs = DAY_MS;
  const listeners = jest.mocked(AppState.addEventListener).mock.calls.map((call) => call[1]);
  await act(async () => listeners.forEach((listener) => listener('active')));

  expect(await screen.findByText('From earlier days')).toBeOnTheScreen();
});

it('counts the report, its machine and its customer as pending while offline', async () => {
  await renderApp({ isOffline: true, seed: sealTestReport });

  expect(await screen.findByLabelText('Sync status: 3 pending')).toBeOnTheScreen();
});

it('shows the badge as up to date after reconnecting', async () => {
  const { setOffline } = await renderApp({ isOffline: true, seed: sealTestReport });

  await setOffline(false);

  expect(await screen.findByLabelText('Sync status: Up to date')).toBeOnTheScreen();
});

it('opens the sync view from the badge', async () => {
  await renderApp();

  await pressControl(/^Sync status/);

  expect(await screen.findByRole('heading', { name: 'Waiting to be sent' })).toBeOnTheScreen();
});
