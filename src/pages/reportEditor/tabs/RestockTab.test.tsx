import { fireEvent, screen } from '@testing-library/react-native';

import { setArticleArchived } from '../../../db/articles';
import { readDraft } from '../../../db/drafts';
import { addArticle, addDraft, addMachine, sealTestReport } from '../../../db/testing/factories';
import {
  enterText,
  openTab,
  pressControl,
  renderReportScreen,
  waitUntilSaved,
} from '../../../testing/reportSteps';

const QUANTITY_MESSAGE = 'Quantity must be a whole number from 1 to 9999';

async function seedOneLine(storage) {
  const articleId = await addArticle(storage, { name: 'Mint drops' });
  await addArticle(storage, { name: 'Crème caramels' });
  return addDraft(storage, { tasks: ['refill'], restockLines: [{ articleId, quantity: 18 }] });
}

async function openRestockTab(seed = seedOneLine) {
  const app = await renderReportScreen('ReportEditor', seed);
  await openTab('Restock');
  return {
    async readLines() {
      await waitUntilSaved();
      return (await readDraft(app.storage, app.seeded)).restockLines;
    },
  };
}

it('adds an article found without its accents', async () => {
  await openRestockTab();

  await pressControl('Add article');
  await enterText('Search articles', ' CREME ');
  await pressControl(/Crème caramels/);

  expect(await screen.findByLabelText('Quantity of Crème caramels')).toHaveDisplayValue('1');
});

it('says when no article matches', async () => {
  await openRestockTab();

  await pressControl('Add article');
  await enterText('Search articles', 'licorice');

  expect(await screen.findByText('No matches')).toBeOnTheScreen();
});

it('saves every step of the quantity', async () => {
  const { readLines } = await openRestockTab();

  await pressControl('Increase Mint drops');
  await pressControl('Increase Mint drops');
  await pressControl('Decrease Mint drops');

  expect(await readLines()).toMatchObject([{ quantity: 19 }]);
});

it('saves a typed quantity', async () => {
  const { readLines } = await openRestockTab();

  await enterText('Quantity of Mint drops', '9999');

  expect(await readLines()).toMatchObject([{ quantity: 9999 }]);
});

it.each(['', '10000', '1.5'])('shows an error beside the quantity "%s"', async (quantity) => {
  await openRestockTab();

  await enterText('Quantity of Mint drops', quantity);

  expect(await screen.findByText(QUANTITY_MESSAGE)).toBeOnTheScreen();
  expect(screen.getByLabelText('Quantity of Mint drops')).toHaveDisplayValue(quantity);
});

it('returns to an invalid quantity in place of the review', async () => {
  await openRestockTab();
  await enterText('Quantity of Mint drops', '0');
  await openTab('Notes');

  await pressControl('Review');

  expect(await screen.findByRole('tab', { name: 'Restock', selected: true })).toBeOnTheScreen();
  expect(screen.getByText(QUANTITY_MESSAGE)).toBeOnTheScreen();
});

it('saves the batch and the expiry date', async () => {
  const { readLines } = await openRestockTab();

  await pressControl(/^Mint drops/);
  await enterText('Batch', 'L2291');
  await pressControl(/^Expiry date/);
  fireEvent(screen.getByLabelText('Expiry date picker'), 'pick', '2027-08-31');

  expect(await readLines()).toMatchObject([{ batch: 'L2291', expiry: '2027-08-31' }]);
});

it('removes a line together with its error', async () => {
  const { readLines } = await openRestockTab();
  await enterText('Quantity of Mint drops', '0');

  await pressControl(/^Mint drops/);
  await pressControl('Remove line');

  expect(await screen.findByText('Nothing restocked yet')).toBeOnTheScreen();
  expect(await readLines()).toEqual([]);
});

it('repeats the last restock without batch, expiry and archived articles', async () => {
  const { readLines } = await openRestockTab(async (storage) => {
    const machineId = await addMachine(storage);
    const articleId = await addArticle(storage, { name: 'Mint drops' });
    const archivedId = await addArticle(storage, { name: 'Winter mix' });
    const restockLines = [
      { articleId, quantity: 24, batch: 'L2291', expiry: '2027-08-31' },
      { articleId: archivedId, quantity: 6 },
    ];
    await sealTestReport(storage, { machineId, restockLines });
    await setArticleArchived(storage, archivedId, true);
    return addDraft(storage, { machineId });
  });

  await pressControl(/Repeat last restock/);

  expect(await screen.findByLabelText('Quantity of Mint drops')).toHaveDisplayValue('24');
  expect(await readLines()).toMatchObject([{ quantity: 24, batch: null, expiry: null }]);
});
