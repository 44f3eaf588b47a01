import { act, fireEvent, screen } from '@testing-library/react-native';
import { createHash } from 'node:crypto';
import { Keyboard } from 'react-native';

import { setNotes, setTaskNote } from '../../db/draftEdits';
import { readDraft } from '../../db/drafts';
import { listOwnReports, readReport } from '../../db/reports';
import { signAsEmployee } from '../../db/signing';
import { addArticle, addDraft, addMachine, sealTestReport } from '../../db/testing/factories';
import { createPngDataUrl } from '../../db/testing/images';
import { renderApp } from '../../testing/renderApp';
import {
  CUSTOMER_PAD,
  drawSignature,
  enterText,
  pressControl,
  renderReportScreen,
  TECHNICIAN_PAD,
} from '../../testing/reportSteps';

const hashDataUrl = (dataUrl) =>
  createHash('sha256')
    .update(Buffer.from(dataUrl.split(',')[1], 'base64'))
    .digest('hex');

async function seedSignedDraft(storage) {
  const id = await addDraft(storage, { tasks: ['repair'], photoCount: 1 });
  await setTaskNote(storage, id, 'repair', 'Replaced the spring');
  await setNotes(storage, id, 'Door hinge is loose');
  await signAsEmployee(storage, id, createPngDataUrl());
  return id;
}

const openEmployeeStep = () => renderReportScreen('Signing');
const openCustomerStep = () => renderReportScreen('Signing', seedSignedDraft);

async function fillCustomerForm(pngDataUrl) {
  await enterText('Name', 'Site contact');
  await drawSignature(CUSTOMER_PAD, pngDataUrl);
}

async function signAndFinish(technicianPng, customerPng) {
  await drawSignature(TECHNICIAN_PAD, technicianPng);
  await pressControl('Sign and hand over');
  await fillCustomerForm(customerPng);
  await pressControl('Finish');
  await screen.findByText('Report sealed');
}

it('acceptance check 6: seals the report, which becomes the last service and restock', async () => {
  const app = await renderReportScreen('Signing', async (storage) => {
    const restockLines = [{ articleId: await addArticle(storage), quantity: 24 }];
    return addDraft(storage, { tasks: ['refill'], restockLines });
  });

  await signAndFinish();

  const { content } = await readReport(app.storage, app.seeded);
  expect(Date.parse(content.sealedAt)).toBeGreaterThanOrEqual(Date.parse(content.startedAt));
  await app.navigate('MachineDetail', { machineId: content.machineId });
  expect(await screen.findByText('Refill')).toBeOnTheScreen();
  expect(screen.getByText('24 pieces')).toBeOnTheScreen();
});

it('takes at most 10 taps from scan to sealed for a routine refill', async () => {
  const app = await renderApp({
    async seed(storage) {
      const machineId = await addMachine(storage, { qrCode: 'VM-0142' });
      const restockLines = [{ articleId: await addArticle(storage), quantity: 24 }];
      await sealTestReport(storage, { machineId, tasks: ['refill'], restockLines });
    },
  });
  let tapCount = 0;
  const tap = (name, role) => (tapCount++, pressControl(name, role));

  await tap('Scan');
  await screen.findByLabelText(/Camera preview/);
  await act(async () => app.services.camera.scan('VM-0142'));
  await tap('New report');
  await tap('Refill', 'checkbox');
  await tap('Restock', 'tab');
  await tap(/Repeat last restock/);
  await tap('Review');
  await drawSignature(TECHNICIAN_PAD);
  await tap('Sign and hand over');
  await fillCustomerForm();
  await tap('Finish');

  expect(await screen.findByText('Report sealed')).toBeOnTheScreen();
  expect(tapCount).toBeLessThanOrEqual(10);
});

it('returns to Home on Finish, which lists the report as pending', async () => {
  await openEmployeeStep();

  await signAndFinish();

  expect(await screen.findByRole('button', { name: /Pending/ })).toBeOnTheScreen();
});

describe('the pad', () => {
  it('cannot sign while it is empty', async () => {
    const app = await openEmployeeStep();

    await pressControl('Sign and hand over');

    expect(await screen.findByText('Sign in the box first')).toBeOnTheScreen();
    expect((await readDraft(app.storage, app.seeded)).state).toBe('draft');
  });

  it('cannot sign after it is cleared', async () => {
    await openCustomerStep();
    await fillCustomerForm();

    await pressControl('Clear the pad');
    await pressControl('Finish');

    expect(await screen.findByText('Sign in the box first')).toBeOnTheScreen();
  });

  it('blocks signing until the drawing includes the last stroke', async () => {
    await openEmployeeStep();
    const pad = await screen.findByLabelText(TECHNICIAN_PAD);

    fireEvent(pad, 'strokeStart');
    fireEvent(pad, 'strokeEnd');
    fireEvent(pad, 'strokeStart');
    fireEvent(pad, 'change', createPngDataUrl());
    fireEvent(pad, 'strokeEnd');

    expect(screen.getByRole('button', { name: 'Sign and hand over' })).toBeDisabled();
  });

  it('stores each of two signatures made in quick succession', async () => {
    const app = await openEmployeeStep();
    const drawings = [createPngDataUrl(), createPngDataUrl()];

    await signAndFinish(...drawings);

    const hashes = drawings.map(hashDataUrl);
    const { signatures } = (await readReport(app.storage, app.seeded)).content;
    expect(signatures.map(({ sha256 }) => sha256)).toEqual(hashes);
    expect(await app.storage.media.listFileNames()).toEqual(hashes.map((hash) => `${hash}.png`));
  });
});

describe('the customer', () => {
  it('sees the task notes, notes and photos that the signature covers', async () => {
    await openCustomerStep();

    expect(await screen.findByText('Replaced the spring')).toBeOnTheScreen();
    expect(screen.getByText('Door hinge is loose')).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: 'View Photo 1' })).toBeOnTheScreen();
  });

  it('stays on this report when pressing back', async () => {
    await openCustomerStep();

    await pressControl('Back');
    await pressControl('Stay here');

    expect(screen.getByText('Confirm the visit')).toBeOnTheScreen();
  });

  it.each([
    ['  ', 'Enter the name of the person signing'],
    ['n'.repeat(81), 'Name can have at most 80 characters'],
  ])('gets an error beside an invalid name and keeps the drawing (%#)', async (name, message) => {
    await openCustomerStep();
    await fillCustomerForm();

    await enterText('Name', name);
    await pressControl('Finish');

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Clear the pad' })).toBeOnTheScreen();
  });

  it('seals once on a double tap', async () => {
    const app = await openCustomerStep();
    await fillCustomerForm();
    const finishButton = screen.getByRole('button', { name: 'Finish' });

    await act(async () => {
      fireEvent.press(finishButton);
      fireEvent.press(finishButton);
    });

    await screen.findByText('Report sealed');
    expect(await listOwnReports(app.storage, { limit: 10 })).toHaveLength(1);
  });

  it('finishes without signing again after a full disk', async () => {
    const { services } = await openCustomerStep();
    await fillCustomerForm();
    services.files.state.isDiskFull = true;
    await pressControl('Finish');
    await screen.findByText("Couldn't seal the report");

    services.files.state.isDiskFull = false;
    await pressControl('Finish');

    expect(await screen.findByText('Report sealed')).toBeOnTheScreen();
  });

  it('gets a sheet that the keyboard does not cover', async () => {
    await openCustomerStep();
    await enterText('Name', 'Site contact');
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

    await pressControl('Customer away? Sign later');

    expect(dismissKeyboard).toHaveBeenCalled();
  });

  it('can sign later, from Home', async () => {
    await openCustomerStep();

    await pressControl('Customer away? Sign later');
    await pressControl('Sign later');
    await pressControl(/Awaiting the customer's signature/);

    expect(await screen.findByLabelText(CUSTOMER_PAD)).toBeOnTheScreen();
  });
});

it("returns the report to an editable draft when the technician's signature is cleared", async () => {
  await openCustomerStep();

  await pressControl("Clear the technician's signature");
  await pressControl('Clear signature');
  await screen.findByLabelText(TECHNICIAN_PAD);
  await pressControl('Back');

  expect(await screen.findByRole('checkbox', { name: 'Repair' })).toBeChecked();
});
