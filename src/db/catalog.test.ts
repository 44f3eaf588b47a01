import { deleteArticle, readArticle, searchArticles, setArticleArchived } from './articles';
import { deleteCustomer, readCustomer, saveCustomer, searchCustomers } from './customers';
import { searchMachines } from './machines';
import { addArticle, addCustomer, addDraft, addMachine, sealTestReport } from './testing/factories';
import { openTestStorage, removeTestDirectories, setClock } from './testing/storage';

const ALL = { query: '', limit: 10 };

let storage;
beforeEach(async () => {
  storage = await openTestStorage();
});
afterAll(removeTestDirectories);

describe('search', () => {
  beforeEach(async () => {
    const customerId = await addCustomer(storage, { name: 'Café Größe' });
    await addMachine(storage, { qrCode: 'VM-0142', locationLabel: 'Łódź 東京駅', customerId });
    await addMachine(storage, { qrCode: 'XK-7', locationLabel: 'canteen' });
  });

  it.each(['vm-0142', 'VM0142', '142', ' CAFE  ', 'grosse lodz', 'łód', '京駅'])(
    'finds a machine by %j',
    async (query) => {
      expect(await searchMachines(storage, { ...ALL, query })).toMatchObject([
        { qrCode: 'VM-0142' },
      ]);
    },
  );

  it.each(['%', '_', "' or 1=1 --", 'cafe canteen'])('finds nothing by %j', async (query) => {
    expect(await searchMachines(storage, { ...ALL, query })).toEqual([]);
  });

  it('lists alphabetically without regard to case and accents', async () => {
    expect(await searchMachines(storage, ALL)).toMatchObject([
      { qrCode: 'XK-7' },
      { qrCode: 'VM-0142' },
    ]);
  });

  it.each(['kantine', 'BALL', 'kanti gum'])('finds %j inside a word', async (query) => {
    await addArticle(storage, { name: 'Gumballs Betriebskantine' });

    expect(await searchArticles(storage, { ...ALL, query })).toHaveLength(1);
  });

  it.each(['an', '42'])('matches %j only at the start of a word', async (query) => {
    expect(await searchMachines(storage, { ...ALL, query })).toEqual([]);
  });

  it('lists a row once when several of its words match', async () => {
    await addCustomer(storage, { name: 'North Northside' });

    expect(await searchCustomers(storage, { ...ALL, query: 'nor' })).toHaveLength(1);
  });

  it("finds a machine by its customer's new name", async () => {
    const [customer] = await searchCustomers(storage, { ...ALL, query: 'cafe' });

    await saveCustomer(storage, { name: 'Bistro' }, customer.id);

    expect(await searchMachines(storage, { ...ALL, query: 'bistro' })).toHaveLength(1);
  });
});

describe('edits', () => {
  it('refuses a technician', async () => {
    await expect(addCustomer(await openTestStorage({ role: 'technician' }))).rejects.toThrow(
      'Only an admin',
    );
  });

  it('stamps an edit above the edited version when the clock is slow', async () => {
    setClock(storage, '2027-01-04T08:00:00.000Z');
    const id = await addCustomer(storage);
    setClock(storage, '2020-01-01T00:00:00.000Z');

    await saveCustomer(storage, { name: 'Renamed' }, id);

    expect(await readCustomer(storage, id)).toMatchObject({
      updatedAt: '2027-01-04T08:00:00.001Z',
    });
  });
});

describe('deleting a customer', () => {
  it('removes it from the list', async () => {
    await deleteCustomer(storage, await addCustomer(storage));

    expect(await searchCustomers(storage, ALL)).toEqual([]);
  });

  it('is refused with the names of its machines', async () => {
    const customerId = await addCustomer(storage);
    await addMachine(storage, { customerId, qrCode: 'VM-1', locationLabel: 'Lobby' });

    await expect(deleteCustomer(storage, customerId)).rejects.toThrow('VM-1 (Lobby)');
  });
});

describe('articles', () => {
  it('lists an archived article apart from the active ones', async () => {
    await setArticleArchived(storage, await addArticle(storage), true);

    expect(await searchArticles(storage, ALL)).toEqual([]);
    expect(await searchArticles(storage, { ...ALL, archived: true })).toHaveLength(1);
  });

  it('deletes an unused article', async () => {
    const id = await addArticle(storage);

    await deleteArticle(storage, id);

    expect(await readArticle(storage, id)).toBeNull();
  });

  it.each([
    ['draft', addDraft],
    ['sealed report', sealTestReport],
  ])('refuses to delete an article that a %s uses', async (_name, addReport) => {
    const articleId = await addArticle(storage);
    await addReport(storage, { restockLines: [{ articleId, quantity: 1 }] });

    await expect(deleteArticle(storage, articleId)).rejects.toThrow('Archive it instead');
  });
});
