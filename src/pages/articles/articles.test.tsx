import { screen } from '@testing-library/react-native';

import { readArticle, setArticleArchived } from '../../db/articles';
import { addArticle, sealTestReport } from '../../db/testing/factories';
import { USERS } from '../../testing/accountFactories';
import { renderTab, waitUntilAbsent } from '../../testing/catalogSteps';
import { enterText, pressControl } from '../../testing/reportSteps';

async function addArchivedArticle(storage) {
  const articleId = await addArticle(storage);
  await setArticleArchived(storage, articleId, true);
  return articleId;
}

describe('the list', () => {
  it('finds an article by its SKU', async () => {
    await renderTab('Articles', {
      async seed(storage) {
        await addArticle(storage);
        await addArticle(storage, { name: 'Gumballs', sku: '00417' });
      },
    });
    await screen.findByText('Mint drops');

    await enterText('Name or SKU', '417');

    await waitUntilAbsent('Mint drops');
    expect(screen.getByText('Gumballs')).toBeOnTheScreen();
  });

  it('keeps archived articles apart', async () => {
    await renderTab('Articles', { seed: addArchivedArticle });
    await screen.findByText('No articles yet');

    await pressControl('Archived', 'radio');

    expect(await screen.findByText('Mint drops')).toBeOnTheScreen();
  });

  it('is read-only for a technician', async () => {
    await renderTab('Articles', { user: USERS.technician, seed: addArticle });
    await screen.findByText('Mint drops');

    expect(screen.queryByRole('button', { name: /Mint drops|^Add/ })).toBeNull();
  });
});

describe('the form', () => {
  it('adds an article that the list then shows', async () => {
    await renderTab('Articles');
    await pressControl('Add article');
    await enterText('Name', 'Gumballs');
    await enterText('SKU', '00417');
    await pressControl('Boxes', 'radio');

    await pressControl('Save article');

    const row = await screen.findByRole('button', { name: /Gumballs/ });
    expect(row).toHaveTextContent(/00417.*Boxes/);
  });

  it('requires a name', async () => {
    await renderTab('Articles');
    await pressControl('Add article');

    await pressControl('Save article');

    expect(await screen.findByText("Enter the article's name")).toBeOnTheScreen();
  });

  it('archives an article', async () => {
    await renderTab('Articles', { seed: addArticle });
    await pressControl(/Mint drops/);

    await pressControl('Archive article');

    expect(await screen.findByText('This article is archived')).toBeOnTheScreen();
  });

  it('unarchives an article', async () => {
    const { storage, seeded } = await renderTab('Articles', { seed: addArchivedArticle });
    await pressControl('Archived', 'radio');
    await pressControl(/Mint drops/);

    await pressControl('Unarchive article');

    await screen.findByText('Article unarchived');
    expect(await readArticle(storage, seeded)).toMatchObject({ archived: false });
  });

  it('deletes an unused article after confirmation', async () => {
    await renderTab('Articles', { seed: addArticle });
    await pressControl(/Mint drops/);
    await pressControl('Delete article');

    await pressControl('Delete');

    expect(await screen.findByText('No articles yet')).toBeOnTheScreen();
  });

  it('advises archiving instead of deleting a used article', async () => {
    await renderTab('Articles', {
      async seed(storage) {
        const restockLines = [{ articleId: await addArticle(storage), quantity: 1 }];
        await sealTestReport(storage, { restockLines });
      },
    });
    await pressControl(/Mint drops/);

    await pressControl('Delete article');

    expect(await screen.findByText(/Archive it instead/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
  });
});
