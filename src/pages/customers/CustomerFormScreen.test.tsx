import { act, fireEvent, screen } from '@testing-library/react-native';

import { readCustomer, saveCustomer, searchCustomers } from '../../db/customers';
import { addCustomer, addMachine } from '../../db/testing/factories';
import { USERS } from '../../testing/accountFactories';
import { renderRoute, waitUntilAbsent } from '../../testing/catalogSteps';
import { enterText, pressControl, simulateDisk } from '../../testing/reportSteps';

const seedCustomer = async (storage) => ({ customerId: await addCustomer(storage) });
const listCustomers = (storage) => searchCustomers(storage, { query: '', limit: 10 });

describe('saving', () => {
  it('stores every field', async () => {
    const { storage } = await renderRoute('CustomerForm');
    await enterText('Name', ' Riverside Gym ');
    await enterText('Contact person', 'Site contact');
    await enterText('Phone', '555 0100');
    await enterText('Email', 'site@example.com');
    await enterText('Billing reference', 'RG-1');
    await enterText('Notes', 'Use the side door.');

    await pressControl('Save customer');

    await screen.findByText('Customer saved');
    expect(await listCustomers(storage)).toMatchObject([
      {
        name: 'Riverside Gym',
        contactName: 'Site contact',
        phone: '555 0100',
        email: 'site@example.com',
        billingRef: 'RG-1',
        notes: 'Use the side door.',
      },
    ]);
  });

  it('creates one customer on a double tap', async () => {
    const { storage } = await renderRoute('CustomerForm');
    await enterText('Name', 'Riverside Gym');
    const button = screen.getByRole('button', { name: 'Save customer' });

    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    await screen.findByText('Customer saved');
    expect(await listCustomers(storage)).toHaveLength(1);
  });

  it.each([
    ['Name', '   ', "Enter the customer's name"],
    ['Name', 'x'.repeat(201), 'Name can have at most 200 characters'],
    ['Email', 'site@', 'Enter an email like name@example.com'],
  ])('explains an invalid %s and keeps what was typed', async (label, text, expectedMessage) => {
    await renderRoute('CustomerForm', { seed: seedCustomer });
    await enterText(label, text);

    await pressControl('Save customer');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByLabelText(label)).toHaveProp('value', text);
  });

  it('saves the same input after a full disk has been cleared', async () => {
    let disk;
    const { storage } = await renderRoute('CustomerForm', {
      arrange: ({ services }) => void (disk = simulateDisk(services)),
    });
    await enterText('Name', 'Riverside Gym');
    disk.isFull = true;
    await pressControl('Save customer');
    await screen.findByText(/free storage/);
    disk.isFull = false;

    await pressControl('Save customer');

    await screen.findByText('Customer saved');
    expect(await listCustomers(storage)).toMatchObject([{ name: 'Riverside Gym' }]);
  });

  it('keeps an edit to another field that arrived while the form was open', async () => {
    const { storage, seeded } = await renderRoute('CustomerForm', { seed: seedCustomer });
    await enterText('Notes', 'Use the side door.');
    await act(async () => {
      await saveCustomer(storage, { name: 'Harbor Freight' }, seeded.customerId);
    });

    await pressControl('Save customer');

    await screen.findByText('Customer saved');
    expect(await readCustomer(storage, seeded.customerId)).toMatchObject({
      name: 'Harbor Freight',
      notes: 'Use the side door.',
    });
  });

  it('is not offered to a technician', async () => {
    await renderRoute('CustomerForm', { user: USERS.technician });

    expect(await screen.findByText('Only admins change customers')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Save customer' })).toBeNull();
  });
});

describe('leaving', () => {
  it('asks nothing when nothing changed', async () => {
    await renderRoute('CustomerForm');

    await pressControl('Back');

    await waitUntilAbsent('New customer');
  });

  it('keeps the input when the user keeps editing', async () => {
    await renderRoute('CustomerForm');
    await enterText('Name', 'Riverside Gym');
    await pressControl('Back');

    await pressControl('Keep editing');

    expect(screen.getByDisplayValue('Riverside Gym')).toBeOnTheScreen();
  });

  it('saves nothing when the user discards the input', async () => {
    const { storage } = await renderRoute('CustomerForm');
    await enterText('Name', 'Riverside Gym');
    await pressControl('Back');

    await pressControl('Discard changes');

    await waitUntilAbsent('New customer');
    expect(await listCustomers(storage)).toEqual([]);
  });
});

describe('deleting', () => {
  it('deletes a customer without machines after confirmation', async () => {
    const { storage } = await renderRoute('CustomerForm', { seed: seedCustomer });
    await pressControl('Delete customer');

    await pressControl('Delete');

    await screen.findByText('Customer deleted');
    expect(await listCustomers(storage)).toEqual([]);
  });

  it('is blocked by a machine, which the message names', async () => {
    await renderRoute('CustomerForm', {
      async seed(storage) {
        const customerId = await addCustomer(storage);
        await addMachine(storage, { customerId, qrCode: 'VM-7', locationLabel: 'Foyer' });
        return { customerId };
      },
    });

    await pressControl('Delete customer');

    expect(await screen.findByText(/VM-7 \(Foyer\)/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
  });
});
