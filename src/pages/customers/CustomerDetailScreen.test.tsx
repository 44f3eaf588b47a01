import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { addCustomer, addMachine } from '../../db/testing/factories';
import { USERS } from '../../testing/accountFactories';
import { renderRoute } from '../../testing/catalogSteps';
import { pressControl } from '../../testing/reportSteps';

async function seedCustomer(storage) {
  const contact = { phone: '+1 (555) 010-0199', email: 'site@example.com' };
  const customerId = await addCustomer(storage, contact);
  await addMachine(storage, { customerId, locationLabel: 'Loading dock' });
  return { customerId };
}

const openCustomer = (options) => renderRoute('CustomerDetail', { seed: seedCustomer, ...options });

beforeEach(() => jest.spyOn(Linking, 'openURL').mockReset().mockResolvedValue(true));

it("opens one of the customer's machines", async () => {
  await openCustomer();

  await pressControl(/Loading dock/);

  expect(await screen.findByRole('heading', { name: 'Loading dock' })).toBeOnTheScreen();
});

it('calls the phone number', async () => {
  await openCustomer();

  await pressControl(/555/);

  expect(Linking.openURL).toHaveBeenCalledWith('tel:+15550100199');
});

it('starts an email to the address', async () => {
  await openCustomer();

  await pressControl(/site@example.com/);

  expect(Linking.openURL).toHaveBeenCalledWith('mailto:site@example.com');
});

it('says so when no app can send the email', async () => {
  jest.mocked(Linking.openURL).mockRejectedValue(new Error('No handler'));
  await openCustomer();

  await pressControl(/site@example.com/);

  expect(await screen.findByText('No mail app is set up')).toBeOnTheScreen();
});

it('registers a machine with the customer already chosen', async () => {
  await openCustomer();

  await pressControl('Register a machine');

  expect(await screen.findByLabelText('Customer: Harbor Logistics')).toBeOnTheScreen();
});

it('is read-only for a technician', async () => {
  await openCustomer({ user: USERS.technician });
  await screen.findByText('Loading dock');

  expect(screen.queryByRole('button', { name: /^(Edit|Register)/ })).toBeNull();
});

it('says so when the customer does not exist', async () => {
  await openCustomer({ seed: async () => ({ customerId: 'unknown' }) });

  expect(await screen.findByText('Customer not found')).toBeOnTheScreen();
});
