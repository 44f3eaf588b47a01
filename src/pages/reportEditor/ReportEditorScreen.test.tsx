import { screen, waitFor } from '@testing-library/react-native';

import { readDraft } from '../../db/drafts';
import { signAsEmployee } from '../../db/signing';
import { addDraft } from '../../db/testing/factories';
import { createPngDataUrl } from '../../db/testing/images';
import {
  enterText,
  openTab,
  pressControl,
  renderReportScreen,
  simulateDisk,
  waitUntilSaved,
} from '../../testing/reportSteps';

const openEditor = (draftOptions, appOptions) =>
  renderReportScreen('ReportEditor', (storage) => addDraft(storage, draftOptions), appOptions);
const readOpenDraft = (app) => readDraft(app.storage, app.seeded);

describe('review', () => {
  it('acceptance check 3: is blocked without a task', async () => {
    await openEditor({ tasks: [] });

    await pressControl('Review');

    expect(await screen.findByText('Select at least one task')).toBeOnTheScreen();
    expect(screen.queryByText('Review and sign')).toBeNull();
  });

  it('acceptance check 4: is blocked for a refill without restock lines', async () => {
    await openEditor({ tasks: ['refill'] });

    await pressControl('Review');

    expect(await screen.findByText('Add at least one article for the refill')).toBeOnTheScreen();
    expect(screen.getByRole('tab', { name: 'Restock' })).toBeSelected();
  });

  it('removes its message once a task is selected', async () => {
    await openEditor({ tasks: [] });
    await pressControl('Review');
    await screen.findByText('Select at least one task');

    await pressControl('Cleaning', 'checkbox');

    await waitFor(() => expect(screen.queryByText('Select at least one task')).toBeNull());
  });

  it('resumes the signatures when a signed draft is opened', async () => {
    await renderReportScreen('ReportEditor', async (storage) => {
      const id = await addDraft(storage);
      await signAsEmployee(storage, id, createPngDataUrl());
      return id;
    });

    expect(await screen.findByText('Confirm the visit')).toBeOnTheScreen();
  });
});

describe('saving', () => {
  it('restores a task and its note after a restart', async () => {
    const app = await openEditor();
    await pressControl('Repair', 'checkbox');
    await pressControl('Add a note to Repair');
    await enterText('Repair note', 'Replaced the coin return spring');
    await waitUntilSaved();

    await app.restart();
    await app.navigate('ReportEditor', { reportId: app.seeded });

    expect(await screen.findByRole('checkbox', { name: 'Repair' })).toBeChecked();
    expect(screen.getByDisplayValue('Replaced the coin return spring')).toBeOnTheScreen();
  });

  it('keeps the note of a task that is deselected and selected again', async () => {
    const app = await openEditor({ tasks: ['repair'] });
    await pressControl('Add a note to Repair');
    await enterText('Repair note', 'New spring');

    await pressControl('Repair', 'checkbox');
    await pressControl('Repair', 'checkbox');
    await waitUntilSaved();

    expect((await readOpenDraft(app)).tasks).toMatchObject([{ note: 'New spring' }]);
  });

  it('shows the limit beside notes that are too long, and keeps them', async () => {
    await openEditor();
    const notes = 'n'.repeat(5001);

    await openTab('Notes');
    await enterText('Visit notes', notes);

    expect(await screen.findByText('Notes can have at most 5000 characters')).toBeOnTheScreen();
    expect(screen.getByDisplayValue(notes)).toBeOnTheScreen();
  });
});

describe('a full disk', () => {
  async function typeNotesOnFullDisk() {
    let disk;
    const app = await openEditor(
      {},
      { arrange: ({ services }) => (disk = simulateDisk(services)) },
    );
    await openTab('Notes');
    disk.isFull = true;
    await enterText('Visit notes', 'Door hinge is loose');
    await screen.findByText('Not saved');
    return { app, disk };
  }

  it('leaves the stored draft intact and the typed text on screen', async () => {
    const { app } = await typeNotesOnFullDisk();

    expect(screen.getByDisplayValue('Door hinge is loose')).toBeOnTheScreen();
    expect(await readOpenDraft(app)).toMatchObject({ notes: null, tasks: [{ type: 'cleaning' }] });
  });

  it('saves the typed text on a retry', async () => {
    const { app, disk } = await typeNotesOnFullDisk();

    disk.isFull = false;
    await pressControl(/Couldn't save your changes/);
    await waitUntilSaved();

    expect((await readOpenDraft(app)).notes).toBe('Door hinge is loose');
  });

  it('asks before leaving the editor', async () => {
    await typeNotesOnFullDisk();

    await pressControl('Back');

    expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
  });
});

describe('deletion', () => {
  it('removes the draft and its files after a confirmation', async () => {
    const app = await openEditor({ photoCount: 2 });

    await pressControl('Delete draft');
    await pressControl('Delete');

    await screen.findAllByRole('button', { name: /Scan a machine/ });
    expect(await readOpenDraft(app)).toBeNull();
    expect(await app.storage.media.listFileNames()).toEqual([]);
  });

  it('keeps the draft when the confirmation is cancelled', async () => {
    const app = await openEditor();

    await pressControl('Delete draft');
    await pressControl('Cancel');

    expect(await readOpenDraft(app)).not.toBeNull();
  });
});
