import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import { PAGE_SIZE } from '../../components/list/usePaging';
import { readCustomer } from '../../db/customers';
import { addArticle, addCustomer, addMachine } from '../../db/testing/factories';
import { USERS } from '../../testing/accountFactories';
import {
  renderTab,
  sendOfficeEdit,
  simulateReadFailure,
  waitUntilAbsent,
} from '../../testing/catalogSteps';
import { renderApp } from '../../testing/renderApp';
import { enterText, openTab, pressControl } from '../../testing/reportSteps';

const SEARCH_LABEL = 'Name or contact person';

async function addTwoCustomers(storage) {
  await addCustomer(storage, { name: 'Harbor Logistics' });
  await addCustomer(storage, { name: 'Café Belvédère' });
}

it('shows each customer with its number of machines', async () => {
  await renderTab('Customers', { seed: addMachine });

  expect(await screen.findByRole('button', { name: /Harbor/ })).toHaveTextContent(/1 machine/);
});

it('searches without regard to case, accents and stray spaces', async () => {
  await renderTab('Customers', { seed: addTwoCustomers });
  await screen.findByText('Harbor Logistics');

  await enterText(SEARCH_LABEL, '  CAFE   belvedere ');

  await waitUntilAbsent('Harbor Logistics');
  expect(screen.getByText('Café Belvédère')).toBeOnTheScreen();
});

it('offers to show all after a search without a match', async () => {
  await renderTab('Customers', { seed: addTwoCustomers });
  await enterText(SEARCH_LABEL, 'lighthouse');

  await pressControl('Show all');

  expect(await screen.findByText('Harbor Logistics')).toBeOnTheScreen();
});

it('reads one page, and the next at the end of the list', async () => {
  await renderTab('Customers', {
    async seed(storage) {
      for (let index = 0; index <= PAGE_SIZE; index++) await addCustomer(storage);
    },
  });
  const getList = () => screen.UNSAFE_getByType(FlatList);
  await waitFor(() => expect(getList().props.data).toHaveLength(PAGE_SIZE));

  fireEvent(getList(), 'endReached');

  await waitFor(() => expect(getList().props.data).toHaveLength(PAGE_SIZE + 1));
});

it('does not render the list again after a write that leaves it unchanged', async () => {
  const { storage } = await renderTab('Customers', { seed: addCustomer });
  await screen.findByText('Harbor Logistics');
  const propsBeforeWrite = screen.UNSAFE_getByType(FlatList).props;

  await act(async () => void (await addArticle(storage)));

  await screen.findByLabelText('Sync status: 2 pending', { includeHiddenElements: true });
  expect(screen.UNSAFE_getByType(FlatList).props === propsBeforeWrite).toBe(true);
});

it('leads an admin from the empty list to the form', async () => {
  await renderTab('Customers');

  await pressControl('Add the first customer');

  expect(await screen.findByRole('heading', { name: 'New customer' })).toBeOnTheScreen();
});

it('tells a technician whose phone has never synced why the list is empty', async () => {
  await renderTab('Customers', { user: USERS.technician });

  expect(await screen.findByText(/appear after this phone's first sync/)).toBeOnTheScreen();
});

it('offers a technician no way to add a customer', async () => {
  await renderTab('Customers', { user: USERS.technician, seed: addCustomer });
  await screen.findByText('Harbor Logistics');

  expect(screen.queryByRole('button', { name: /^Add/ })).toBeNull();
});

it('says that the list may be out of date while offline', async () => {
  await renderTab('Customers');

  expect(await screen.findByText(/may be out of date/)).toBeOnTheScreen();
});

it('shows an office edit without a refresh', async () => {
  const { server, storage, seeded } = await renderApp({ seed: addCustomer });
  await screen.findByLabelText('Sync status: Up to date');
  await openTab('Customers');
  const customer = await readCustomer(storage, seeded);

  await sendOfficeEdit(server, { customers: [{ ...customer, name: 'Harbor Freight' }] });

  expect(await screen.findByText('Harbor Freight')).toBeOnTheScreen();
});

it('reads again on request after a read error', async () => {
  let database;
  await renderApp({
    seed: addCustomer,
    arrange: ({ services }) => void (database = simulateReadFailure(services)),
  });
  await screen.findByLabelText('Sync status: Up to date');
  database.isUnreadable = true;
  await openTab('Customers');
  await screen.findByText("Couldn't load this");
  database.isUnreadable = false;

  await pressControl('Try again');

  expect(await screen.findByText('Harbor Logistics')).toBeOnTheScreen();
});
