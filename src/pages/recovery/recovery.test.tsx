import { screen } from '@testing-library/react-native';

import { addDraft } from '../../db/testing/factories';
import { renderApp } from '../../testing/renderApp';
import { pressControl } from '../../testing/reportSteps';

beforeEach(() => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.spyOn(console, 'warn').mockImplementation(() => {});
});

describe('a crash inside a screen', () => {
  async function crashScreen() {
    const { navigate } = await renderApp({ seed: addDraft });
    // The screen requires route params, so it throws while rendering.
    await navigate('MachineDetail', undefined);
  }

  it('shows the recovery screen', async () => {
    await crashScreen();

    expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();
  });

  it('returns to Home with the draft intact', async () => {
    await crashScreen();

    await pressControl('Restart Vendseal');

    expect(await screen.findByLabelText('Drafts: 1')).toBeOnTheScreen();
  });
});

describe('a database that fails to open', () => {
  async function restartWithOpenFailure() {
    const { services, restart } = await renderApp({ seed: addDraft });
    const { openConnection } = services.sqlite;
    const openSpy = jest.spyOn(services.sqlite, 'openConnection');
    openSpy.mockImplementation(async (fileName) => {
      if (fileName.startsWith('user-')) throw new Error('SQLITE_CANTOPEN');
      return openConnection(fileName);
    });
    await restart();
    return openSpy;
  }

  it('is reported', async () => {
    await restartWithOpenFailure();

    expect(await screen.findByText("Can't open your data")).toBeOnTheScreen();
  });

  it('still holds the draft once it opens', async () => {
    const openSpy = await restartWithOpenFailure();
    openSpy.mockRestore();

    await pressControl('Try again');

    expect(await screen.findByLabelText('Drafts: 1')).toBeOnTheScreen();
  });
});
