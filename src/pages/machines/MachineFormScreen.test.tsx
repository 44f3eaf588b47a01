import { act, fireEvent, screen } from '@testing-library/react-native';

import { addCustomer, addMachine } from '../../db/testing/factories';
import { renderRoute } from '../../testing/catalogSteps';
import { enterText, pressControl } from '../../testing/reportSteps';

async function openEditForm() {
  await renderRoute('MachineDetail', {
    async seed(storage) {
      await addCustomer(storage, { name: 'Lakeview Cinema' });
      await addMachine(storage, { qrCode: 'VM-1', locationLabel: 'Foyer' });
      return { machineId: await addMachine(storage, { qrCode: 'VM-2' }) };
    },
  });
  await pressControl('Edit machine');
}

it('registers a machine together with the first customer', async () => {
  await renderRoute('MachineForm', { seed: async () => ({ qrCode: 'VM-9' }) });
  await enterText('Location', 'Reception');
  await pressControl('Customer: Not chosen');
  await pressControl('Add customer');
  await enterText('Customer name', 'Riverside Gym');
  await pressControl('Add and choose');
  await screen.findByLabelText('Customer: Riverside Gym');

  await pressControl('Save machine');

  expect(await screen.findByText('No service recorded yet')).toBeOnTheScreen();
  expect(screen.getByText('Riverside Gym')).toBeOnTheScreen();
});

it('starts a new customer from the text that was searched for', async () => {
  await renderRoute('MachineForm');
  await pressControl('Customer: Not chosen');
  await enterText('Search customers', 'Riverside Gym');

  await pressControl('Add customer');

  expect(await screen.findByLabelText('Customer name')).toHaveDisplayValue('Riverside Gym');
});

it('names each missing field', async () => {
  await renderRoute('MachineForm');

  await pressControl('Save machine');

  expect(await screen.findByText("Enter the machine's code")).toBeOnTheScreen();
  expect(screen.getByText("Enter the machine's location")).toBeOnTheScreen();
  expect(screen.getByText('Choose a customer')).toBeOnTheScreen();
});

it.each([
  ['VM 2', 'Not a machine code'],
  ['vm-1', 'The machine at Foyer already has this code'],
])('refuses the code "%s"', async (code, expectedMessage) => {
  await openEditForm();
  await enterText('Code', code);

  await pressControl('Save machine');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

it('moves a machine to another customer', async () => {
  await openEditForm();
  await pressControl('Customer: Harbor Logistics');
  await pressControl(/Lakeview Cinema/);

  await pressControl('Save machine');

  await screen.findByRole('button', { name: 'New report' });
  expect(await screen.findByText('Lakeview Cinema')).toBeOnTheScreen();
});

it('sets the install date', async () => {
  await openEditForm();
  await pressControl(/^Install date/);
  const picker = await screen.findByLabelText('Install date picker');
  await act(async () => fireEvent(picker, 'pick', '2026-12-31'));

  await pressControl('Save machine');

  expect(await screen.findByText('Installed Dec 31, 2026')).toBeOnTheScreen();
});
