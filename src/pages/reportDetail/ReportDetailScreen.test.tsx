import { screen, waitFor } from '@testing-library/react-native';

import { startCorrection } from '../../db/drafts';
import { readReport } from '../../db/reports';
import { sealTestReport, signAndSeal } from '../../db/testing/factories';
import { getPhotoKey } from '../../domain/report';
import { renderApp } from '../../testing/renderApp';
import { pressControl, renderReportScreen } from '../../testing/reportSteps';

const seedReport = (storage) => sealTestReport(storage, { tasks: ['repair'], photoCount: 2 });
const openReport = (options) => renderReportScreen('ReportDetail', seedReport, options);

it('acceptance check 7: a sealed report has no edit controls', async () => {
  await openReport();
  await screen.findByRole('button', { name: 'View Photo 2' });

  const buttonLabels = screen.getAllByRole('button').map(({ props }) => props.accessibilityLabel);

  expect(buttonLabels).toEqual(['Back', 'More', 'View Photo 1', 'View Photo 2']);
  expect(screen.queryByRole('checkbox')).toBeNull();
  expect(screen.queryByDisplayValue(/.*/)).toBeNull();
});

it('shows both signatures', async () => {
  await openReport();

  expect(await screen.findByLabelText("Technician's signature")).toBeOnTheScreen();
  expect(await screen.findByLabelText("Customer's signature")).toBeOnTheScreen();
});

it('shows the whole content hash', async () => {
  const app = await openReport();
  const { contentHash } = await readReport(app.storage, app.seeded);

  const normalizer = (text) => text.replaceAll(' ', '');

  expect(await screen.findByText(contentHash, { normalizer })).toBeOnTheScreen();
});

it('opens the gallery on the pressed photo', async () => {
  await openReport();

  await pressControl('View Photo 2');

  expect(await screen.findByRole('heading', { name: 'Photo 2 of 2' })).toBeOnTheScreen();
});

it('says when the report is not on this phone', async () => {
  await renderReportScreen('ReportDetail', async () => 'absent-id');

  expect(await screen.findByText("This report isn't on this phone")).toBeOnTheScreen();
});

describe('a photo that is only in the cloud', () => {
  async function openReportWithoutPhoto() {
    const app = await renderApp({ seed: seedReport });
    const readSealedReport = () => readReport(app.storage, app.seeded);
    await waitFor(async () => expect((await readSealedReport()).syncState).toBe('synced'));
    await app.storage.media.deleteFile(getPhotoKey((await readSealedReport()).content.photos[0]));
    await app.setOffline(true);
    await app.navigate('ReportDetail', { reportId: app.seeded });
    return app;
  }

  it('shows as unavailable while offline', async () => {
    await openReportWithoutPhoto();

    expect(await screen.findByLabelText(/Photo 1 isn't on this phone/)).toBeOnTheScreen();
  });

  it('is downloaded when the connection returns', async () => {
    const app = await openReportWithoutPhoto();

    await app.setOffline(false);

    expect(await screen.findByRole('button', { name: 'View Photo 1' })).toBeOnTheScreen();
  });
});

describe('sync state', () => {
  it('says why an offline report waits', async () => {
    await openReport();

    expect(await screen.findByText('It syncs when this phone is back online.')).toBeOnTheScreen();
  });

  it('shows the audit proof once the report has synced', async () => {
    const app = await openReport();

    await app.setOffline(false);

    expect(await screen.findByText('Safe in the cloud')).toBeOnTheScreen();
    expect(screen.getByText(/Audit trail entry \d/)).toBeOnTheScreen();
  });

  it('gives the reason for a refusal and retries it', async () => {
    const { server, setOffline } = await openReport();
    server.refuseRow = (entity) =>
      entity === 'report' ? { status: 403, code: 'forbidden' } : undefined;
    await setOffline(false);
    await screen.findByText(/Your account isn't allowed/);

    server.refuseRow = () => undefined;
    await pressControl('Retry');

    expect(await screen.findByText('Safe in the cloud')).toBeOnTheScreen();
  });
});

describe('corrections', () => {
  it('starts a prefilled correction from the menu', async () => {
    await openReport();

    await pressControl('More');
    await pressControl('Start a correction');

    expect(await screen.findByRole('heading', { name: 'Correction' })).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: 'Repair' })).toBeChecked();
  });

  async function openCorrectedReport() {
    await renderReportScreen('ReportDetail', async (storage) => {
      const id = await seedReport(storage);
      await signAndSeal(storage, await startCorrection(storage, id));
      return id;
    });
  }

  it('links a corrected report and its correction', async () => {
    await openCorrectedReport();

    await pressControl(/This report was corrected/);

    expect(await screen.findByRole('button', { name: /corrects an earlier/ })).toBeOnTheScreen();
  });

  it('offers no second correction of the same report', async () => {
    await openCorrectedReport();

    await pressControl('More');

    expect(screen.queryByRole('button', { name: 'Start a correction' })).toBeNull();
  });
});
