import { screen } from '@testing-library/react-native';
import { subDays } from 'date-fns';

import { addCustomer, addMachine, sealTestReport } from '../../db/testing/factories';
import { setClock } from '../../db/testing/storage';
import { USERS } from '../../testing/accountFactories';
import { renderTab, waitUntilAbsent } from '../../testing/catalogSteps';
import { enterText } from '../../testing/reportSteps';

const findRow = () => screen.findByRole('button', { name: /Canteen/ });

it.each(['vm-0777', 'foyer', 'lakeview'])('finds a machine by "%s"', async (query) => {
  await renderTab('Machines', {
    async seed(storage) {
      const customerId = await addCustomer(storage, { name: 'Lakeview Cinema' });
      await addMachine(storage, { qrCode: 'VM-0777', locationLabel: 'Foyer', customerId });
      await addMachine(storage, { qrCode: 'VM-0001' });
    },
  });
  await findRow();

  await enterText('Code, location or customer', query);

  await waitUntilAbsent('Canteen');
  expect(screen.getByText('Foyer')).toBeOnTheScreen();
});

it('shows how long ago a machine was serviced', async () => {
  await renderTab('Machines', {
    seed(storage) {
      setClock(storage, subDays(new Date(), 12));
      return sealTestReport(storage);
    },
  });

  expect(await findRow()).toHaveTextContent(/12 days ago/);
});

it('marks a machine that was never serviced', async () => {
  await renderTab('Machines', { seed: addMachine });

  expect(await findRow()).toHaveTextContent(/No service/);
});

it('marks a machine whose last service removed it', async () => {
  await renderTab('Machines', {
    seed: (storage) => sealTestReport(storage, { tasks: ['removal'] }),
  });

  expect(await findRow()).toHaveTextContent(/Removed/);
});

it('offers a technician no way to add a machine', async () => {
  await renderTab('Machines', { user: USERS.technician, seed: addMachine });
  await findRow();

  expect(screen.queryByRole('button', { name: /^Add/ })).toBeNull();
});
