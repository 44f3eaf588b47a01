import { screen } from '@testing-library/react-native';

import { countUnsynced } from '../../db/syncQueue';
import { addArticle, addDraft, addMachine, sealTestReport } from '../../db/testing/factories';
import { setClock } from '../../db/testing/storage';
import { USERS } from '../../testing/accountFactories';
import { renderRoute, waitUntilAbsent } from '../../testing/catalogSteps';
import { pressControl } from '../../testing/reportSteps';

function openMachine(addHistory = async (_storage, _machineId) => {}, options = {}) {
  return renderRoute('MachineDetail', {
    user: USERS.technician,
    async seed(storage) {
      const machineId = await addMachine(storage, { qrCode: 'VM-7', installedAt: '2025-03-03' });
      await addHistory(storage, machineId);
      return { machineId };
    },
    ...options,
  });
}

async function addRefillThenRepair(storage, machineId) {
  const restockLines = [{ articleId: await addArticle(storage), quantity: 18 }];
  setClock(storage, new Date(2025, 5, 2, 9, 0));
  await sealTestReport(storage, { machineId, tasks: ['refill'], restockLines });
  setClock(storage, new Date(2025, 5, 9, 10, 12));
  await sealTestReport(storage, { machineId, tasks: ['repair'] });
}

it('shows the code and the install date', async () => {
  await openMachine();

  expect(await screen.findByText('VM-7')).toBeOnTheScreen();
  expect(screen.getByText('Installed Mar 3, 2025')).toBeOnTheScreen();
});

it('shows the date, technician and tasks of the last service', async () => {
  await openMachine(addRefillThenRepair);

  const card = await screen.findByRole('button', { name: /Jun 9, 2025 · 10:12/ });

  expect(card).toHaveTextContent(/by Demo Technician.*Repair/);
});

it('shows the last restock when a later service had none', async () => {
  await openMachine(addRefillThenRepair);

  expect(await screen.findByText('Mint drops')).toBeOnTheScreen();
  expect(screen.getByText('18 pieces')).toBeOnTheScreen();
});

it('opens an earlier visit', async () => {
  await openMachine(addRefillThenRepair);

  await pressControl(/^Jun 2, 2025/);

  expect(await screen.findByText('Site contact')).toBeOnTheScreen();
});

it('says "May be out of date" until the phone has reconnected', async () => {
  const { setOffline } = await openMachine();
  await screen.findByText('May be out of date');

  await setOffline(false);

  await waitUntilAbsent('May be out of date');
});

it('says "May be out of date" while sync is paused', async () => {
  await openMachine(undefined, {
    isOffline: false,
    arrange: ({ server }) => server.setExpiry(null),
  });

  expect(await screen.findByText('May be out of date')).toBeOnTheScreen();
});

it('starts a new report', async () => {
  await openMachine();

  await pressControl('New report');

  expect(await screen.findByRole('checkbox', { name: /Cleaning/ })).not.toBeChecked();
});

it('continues the open draft instead of starting another', async () => {
  const { storage } = await openMachine((storage, machineId) => addDraft(storage, { machineId }));

  await pressControl('Continue draft');

  expect(await screen.findByRole('checkbox', { name: /Cleaning/ })).toBeChecked();
  expect(await countUnsynced(storage)).toMatchObject({ draftCount: 1 });
});

it('offers a technician no edit control', async () => {
  await openMachine();
  await screen.findByText('VM-7');

  expect(screen.queryByRole('button', { name: 'Edit machine' })).toBeNull();
});
