import { screen } from '@testing-library/react-native';
import { subDays } from 'date-fns';

import { addMachine, sealTestReport } from '../../db/testing/factories';
import { setClock } from '../../db/testing/storage';
import { renderApp } from '../../testing/renderApp';
import { pressControl } from '../../testing/reportSteps';

async function sealReportDaysAgo(storage, dayCount, locationLabel) {
  setClock(storage, subDays(new Date(), dayCount));
  await sealTestReport(storage, { machineId: await addMachine(storage, { locationLabel }) });
}

async function openReports(seed) {
  await renderApp({ seed });
  await pressControl('All my reports');
}

it('says how a report gets here when there is none', async () => {
  await openReports(undefined);

  expect(await screen.findByText('No sealed reports yet')).toBeOnTheScreen();
});

it('lists earlier reports, newest first', async () => {
  await openReports(async (storage) => {
    await sealReportDaysAgo(storage, 9, 'Floor 1');
    await sealReportDaysAgo(storage, 2, 'Floor 2');
  });

  const titles = await screen.findAllByText(/^Floor/);

  expect(titles.map((title) => title.props.children)).toEqual(['Floor 2', 'Floor 1']);
});

it('opens a report', async () => {
  await openReports((storage) => sealReportDaysAgo(storage, 2, 'Floor 2'));

  await pressControl(/Floor 2/);

  expect(await screen.findByText('Site contact')).toBeOnTheScreen();
});
