import { screen } from '@testing-library/react-native';

import { readDraft } from '../../../db/drafts';
import { addDraft } from '../../../db/testing/factories';
import { openTab, pressControl, renderReportScreen, takePhoto } from '../../../testing/reportSteps';

const findThumbnails = () => screen.findAllByRole('button', { name: /^View Photo/ });
const countPhotos = async (app) => (await readDraft(app.storage, app.seeded)).photos.length;

async function openPhotosTab(photoCount = 0) {
  const app = await renderReportScreen('ReportEditor', (storage) =>
    addDraft(storage, { photoCount }),
  );
  await openTab('Photos');
  return app;
}

async function restartOnPhotosTab(app) {
  await app.restart();
  await app.navigate('ReportEditor', { reportId: app.seeded });
  await openTab('Photos');
}

it('acceptance check 5: shows 5 photos and disables the add button', async () => {
  await openPhotosTab();

  await pressControl('Add photo');
  for (const photoCount of [1, 2, 3, 4, 5]) await takePhoto(photoCount);

  expect(await screen.findByRole('button', { name: 'View Photo 5' })).toBeOnTheScreen();
  expect(await findThumbnails()).toHaveLength(5);
  expect(screen.getByRole('button', { name: 'Add photo' })).toBeDisabled();
});

it('enables the add button again after a deletion', async () => {
  await openPhotosTab(5);

  await pressControl('Delete photo 2');
  await pressControl('Delete');

  expect(await screen.findByText('4 of 5')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add photo' })).toBeEnabled();
});

it('keeps the photos when the app dies while the camera is open', async () => {
  const app = await openPhotosTab();
  await pressControl('Add photo');
  await takePhoto(1);
  await takePhoto(2);

  await restartOnPhotosTab(app);

  expect(await screen.findByRole('button', { name: 'View Photo 2' })).toBeOnTheScreen();
});

it('finds the photos after an update moves the data directory', async () => {
  const app = await openPhotosTab(1);

  app.services.files.state.rootUri = 'file:///moved';
  await restartOnPhotosTab(app);

  const { source } = (await screen.findByLabelText('Photo 1')).props;
  expect(JSON.stringify(source)).toContain('file:///moved/');
});

it.each([
  ['the capture fails', ({ camera }) => (camera.state.failure = 'capture')],
  ['the disk is full', ({ files }) => (files.state.isDiskFull = true)],
])('says so and leaves the draft intact when %s', async (_name, injectFault) => {
  const app = await openPhotosTab(1);
  await pressControl('Add photo');

  injectFault(app.services);
  await pressControl('Take photo');

  expect(await screen.findByText("Couldn't save the photo")).toBeOnTheScreen();
  expect(await countPhotos(app)).toBe(1);
  expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
});

it('explains that photos need the camera when access is denied', async () => {
  const app = await openPhotosTab();
  app.services.camera.state.permission = 'denied';

  await pressControl('Add photo');

  expect(await screen.findByText(/needs the camera to take photos/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Take photo' })).toBeNull();
});
