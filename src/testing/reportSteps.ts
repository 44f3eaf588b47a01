import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { addDiskFault } from '../../dev/fakes/fullDisk';
import { addDraft } from '../db/testing/factories';
import { createPngDataUrl } from '../db/testing/images';
import { renderApp } from './renderApp';

export const TECHNICIAN_PAD = "Technician's signature pad";
export const CUSTOMER_PAD = "Customer's signature pad";

/** Starts the app offline on `routeName`, for the report whose id `seed` resolves to. */
export async function renderReportScreen(routeName, seed = addDraft, options = {}) {
  const app = await renderApp({ isOffline: true, seed, ...options });
  await app.navigate(routeName, { reportId: app.seeded });
  return app;
}

/** Waits until the control is present and enabled, then presses it. */
export async function pressControl(name, role = 'button') {
  await userEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export const openTab = (name) => pressControl(name, 'tab');

export async function enterText(label, text) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

export async function drawSignature(padLabel, pngDataUrl = createPngDataUrl()) {
  const pad = await screen.findByLabelText(padLabel);
  fireEvent(pad, 'strokeStart');
  fireEvent(pad, 'strokeEnd');
  fireEvent(pad, 'change', pngDataUrl);
}

export async function takePhoto(expectedPhotoCount) {
  await pressControl('Take photo');
  await screen.findByLabelText(`Photo ${expectedPhotoCount}`);
}

export function waitUntilSaved() {
  return waitFor(() => expect(screen.getByText('Saved')).toBeOnTheScreen());
}

/** Makes every SQLite write fail as on a full disk while `disk.isFull` is true. */
export function simulateDisk(services) {
  const disk = { isFull: false };
  services.sqlite = addDiskFault(services.sqlite, () => disk.isFull);
  return disk;
}
