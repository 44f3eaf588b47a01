import { act, screen, waitFor } from '@testing-library/react-native';

import { countUnsynced } from '../db/syncQueue';
import { sealTestReport, addMachine } from '../db/testing/factories';
import { USERS } from '../testing/accountFactories';
import { createDeferred } from '../testing/deferred';
import { SIGN_IN_CODE } from '../testing/fakeServer';
import { renderApp } from '../testing/renderApp';
import { enterCode, findHome, pressButton, signInAs } from '../testing/signInSteps';
import { seedReports } from '../testing/subscriptionSteps';
import { saveAppearance } from './appearanceSlice';
import { signOut } from './sessionLifecycle';

const { admin, technician } = USERS;
const EXPIRED_TITLE = /Sign in again to sync/;

/** Signs out while the push of two reports is in flight. */
async function signOutMidQueue() {
  const app = await renderApp({
    seed: seedReports(2),
    arrange({ server }) {
      server.intercept = ({ method }) =>
        ['post', 'put'].includes(method) ? createDeferred().promise : undefined;
    },
  });
  await waitFor(() => expect(app.server.listRequests('/sync/push')).toHaveLength(1));
  await app.dispatch(signOut());
  app.server.intercept = () => undefined;
  return app;
}

async function renderExpiredSession() {
  const app = await renderApp({
    seed: seedReports(1),
    arrange: ({ server }) => server.userIdsByToken.clear(),
  });
  await screen.findByText(EXPIRED_TITLE);
  return app;
}

function failToOpen(services, filePrefix) {
  const { sqlite } = services;
  services.sqlite = {
    openConnection: (fileName) =>
      fileName.startsWith(filePrefix)
        ? Promise.reject(new Error('SQLITE_CANTOPEN'))
        : sqlite.openConnection(fileName),
  };
  return () => (services.sqlite = sqlite);
}

describe('start', () => {
  it('reaches Home with no network', async () => {
    await renderApp({ isOffline: true });

    expect(await findHome()).toBeOnTheScreen();
  });

  it('deletes the token that an earlier installation left', async () => {
    const { services } = await renderApp({
      user: null,
      arrange: (environment) => environment.services.tokenStore.writeToken('stale-token'),
    });

    expect(await services.tokenStore.readToken()).toBeNull();
  });

  it('resumes the session after a start on which the token was unreadable', async () => {
    const app = await renderApp({
      seed: seedReports(1),
      arrange: ({ services }) =>
        jest.spyOn(services.tokenStore, 'readToken').mockRejectedValueOnce(new Error('Locked')),
    });
    await findHome();

    await app.restart();

    await app.waitUntilSynced();
    expect(app.server.listPushedRows('report')).toHaveLength(1);
  });

  it('restores the appearance', async () => {
    const app = await renderApp();
    await app.dispatch(saveAppearance('dark'));

    await app.restart();

    expect(await app.dispatch((_dispatch, getState) => getState().appearance)).toBe('dark');
  });

  it.each(['device', 'user'])(
    'keeps the data of a %s database that fails to open',
    async (name) => {
      const warn = jest.spyOn(console, 'warn').mockImplementation();
      const app = await renderApp({ isOffline: true, seed: seedReports(1) });
      const repairDatabase = failToOpen(app.services, name);
      await app.restart();
      await screen.findByText("Can't open your data");
      repairDatabase();

      await pressButton('Try again');

      await findHome();
      expect(await countUnsynced(app.storage)).toMatchObject({ reportCount: 1 });
      warn.mockRestore();
    },
  );
});

describe('a role change', () => {
  it('is adopted on foreground and kept for an offline start', async () => {
    const app = await renderApp();
    app.server.users.find(({ id }) => id === technician.id).role = 'admin';
    await app.returnToForeground();
    await waitFor(() => expect(app.storage.user.role).toBe('admin'));
    await app.setOffline(true);

    await app.restart();

    expect(app.storage.user.role).toBe('admin');
  });
});

describe('sign-out', () => {
  it('ends the session on the server', async () => {
    const app = await renderApp();

    await app.dispatch(signOut());

    await waitFor(() => expect(app.server.userIdsByToken.size).toBe(0));
  });

  it('lasts across a restart when it happened offline', async () => {
    const app = await renderApp({ isOffline: true });
    await app.dispatch(signOut());

    await app.restart();

    expect(screen.getByRole('button', { name: 'Send code' })).toBeOnTheScreen();
  });

  it('mid-queue does not leave sync stuck after the next sign-in', async () => {
    const app = await signOutMidQueue();

    await signInAs(technician);

    await findHome();
    await app.waitUntilSynced();
    expect(app.server.listPushedRows('report')).toMatchObject([
      { userId: technician.id },
      { userId: technician.id },
    ]);
  });
});

describe('the next user of the phone', () => {
  it("does not see the previous user's reports", async () => {
    await signOutMidQueue();

    await signInAs(admin);

    await findHome();
    expect(screen.queryByText('Canteen')).toBeNull();
  });

  it("uploads their own report and none of the previous user's", async () => {
    const app = await signOutMidQueue();
    await signInAs(admin);
    await findHome();

    const id = await act(async () =>
      sealTestReport(app.storage, { machineId: await addMachine(app.storage) }),
    );

    await app.waitUntilSynced();
    expect(app.server.listPushedRows('report')).toMatchObject([{ id, userId: admin.id }]);
  });

  it("sends no request with the previous user's token", async () => {
    const app = await signOutMidQueue();
    app.server.requests.length = 0;

    await signInAs(admin);

    await waitFor(() => expect(app.server.listPushedRows('loginEvent')).toHaveLength(1));
    expect(app.server.requests.filter(({ userId }) => userId === technician.id)).toEqual([]);
  });
});

describe('an expired session', () => {
  it('keeps capture working', async () => {
    const app = await renderExpiredSession();
    const machineId = await act(() => addMachine({ ...app.storage, user: admin }));

    await act(() => sealTestReport(app.storage, { machineId }));

    expect(await countUnsynced(app.storage)).toMatchObject({ reportCount: 2, errorCount: 0 });
  });

  it('syncs the waiting work after a new sign-in', async () => {
    const app = await renderExpiredSession();
    await pressButton(EXPIRED_TITLE);
    await pressButton('Send code');

    await enterCode(SIGN_IN_CODE);

    await waitFor(() => expect(app.server.listPushedRows('report')).toHaveLength(1));
    expect(await findHome()).toBeOnTheScreen();
  });

  it("does not upload the waiting work under another user's sign-in", async () => {
    const app = await renderExpiredSession();
    await pressButton(EXPIRED_TITLE);

    await signInAs(admin);

    await waitFor(() => expect(app.server.listPushedRows('loginEvent')).toHaveLength(1));
    expect(app.server.listPushedRows('report')).toEqual([]);
  });
});
