import { saveScreenshot, test } from '../../support/fixtures';
import { saveWhenLoaded, signInToOffice } from '../../support/office';

const INSIGHT_NAMES = ['visits', 'workers', 'machines', 'restocks', 'unserviced'];

test.use({ contextOptions: { reducedMotion: 'reduce' } });

test('insights', async ({ page, devServer, organization }) => {
  await signInToOffice(page, devServer, organization.admin, '/insights');
  await page.locator('.recharts-bar-rectangle path').last().hover();
  await saveWhenLoaded(page, 'insights', true);

  for (const name of INSIGHT_NAMES) {
    await page.goto(`/office/insights/${name}?period=all`);
    await page.getByRole('table').waitFor();
    await saveWhenLoaded(page, `insights-${name}`, true);
  }

  await page.goto('/office/insights?from=2020-01-01&to=2020-01-31');
  await page.getByText('Tasks per worker').waitFor({ state: 'detached' });
  await page.getByText('Changing rooms').waitFor();
  await saveWhenLoaded(page, 'insights-empty-period', true);
  await page.goto('/office/insights?from=2020-02-01&to=2020-01-01');
  await page.getByText('Check the filters').waitFor();
  await saveWhenLoaded(page, 'insights-invalid-filter');

  const insightRequests = /\/api\/office\/(insights|reports)/;
  await page.route(insightRequests, (route) => route.abort());
  await page.goto('/office/insights/workers');
  await page.getByRole('button', { name: 'Try again' }).waitFor();
  await saveScreenshot(page, 'insights-error');
  await page.route(insightRequests, () => {});
  await page.goto('/office/insights');
  await page.getByText('Tasks per worker').waitFor();
  await saveScreenshot(page, 'insights-loading');
});

test('insights of a new organization', async ({ page, devServer }) => {
  const { admin } = await devServer.createOrganization({ data: 'empty' });
  await signInToOffice(page, devServer, admin, '/insights');
  await page.getByText('Insights start with the first report').waitFor();
  await saveScreenshot(page, 'insights-setup');
});
