import { act, screen, waitFor } from '@testing-library/react-native';

import { readReport } from '../../db/reports';
import { countUnsynced } from '../../db/syncQueue';
import { addMachine, sealTestReport } from '../../db/testing/factories';
import { USERS } from '../../testing/accountFactories';
import { createDeferred } from '../../testing/deferred';
import { createErrorReply } from '../../testing/fakeServer';
import { findHome, pressButton } from '../../testing/signInSteps';
import {
  getTimeInDays,
  renderWithSubscription,
  seedReports,
} from '../../testing/subscriptionSteps';

const DAY_MS = 24 * 60 * 60 * 1000;
const PAUSED_TITLE = 'Cloud sync is paused';

/** A phone that has synced one machine. */
async function renderSynced(options = {}) {
  const app = await renderWithSubscription({ daysLeft: 30, seed: addMachine, ...options });
  await app.waitUntilSynced();
  await waitFor(() => expect(screen.queryByText('Setting up this phone')).toBeNull());
  return app;
}

async function expireSubscription({ server }) {
  server.setExpiry(null);
  await act(async () => server.sendLiveEvent('entitlementChanged'));
  await screen.findByText(PAUSED_TITLE);
}

async function renderPausedWithBacklog() {
  const user = USERS.technician;
  const app = await renderWithSubscription({ user, daysLeft: -2, seed: seedReports(2) });
  await screen.findByText(PAUSED_TITLE);
  return app;
}

async function reconnect(app) {
  await app.setOffline(true);
  await app.setOffline(false);
}

/** React's scheduler stalls for the later tests if one of its own callbacks is left on a fake timer. */
function installFakeTimers() {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'performance'] });
}

afterEach(() => jest.useRealTimers());

describe('expired', () => {
  it('acceptance check 10: saves the report locally, shows a banner and syncs nothing', async () => {
    const app = await renderSynced();
    await expireSubscription(app);
    app.server.requests.length = 0;

    const reportId = await act(() => sealTestReport(app.storage, { machineId: app.seeded }));
    await app.returnToForeground();

    expect(await readReport(app.storage, reportId)).toMatchObject({ syncState: 'pending' });
    expect(await screen.findByText(/expired. 1 report is safe on this phone/)).toBeOnTheScreen();
    expect([...app.server.listRequests('/sync'), ...app.server.listRequests('/media')]).toEqual([]);
  });

  it('links to Subscription', async () => {
    await renderPausedWithBacklog();

    await pressButton(new RegExp(PAUSED_TITLE));

    expect(await screen.findByText('Vendseal Cloud')).toBeOnTheScreen();
  });

  it('tells a technician why a new phone is empty', async () => {
    await renderWithSubscription({ user: USERS.technician, daysLeft: -2 });

    expect(await screen.findByText(/arrive once it is active/)).toBeOnTheScreen();
  });

  it('tells the owner of a new organization that sync is off', async () => {
    await renderWithSubscription({ daysLeft: null });

    expect(await screen.findByText('Cloud sync is off')).toBeOnTheScreen();
  });
});

describe.each(['/sync/push', '/media', '/sync/pull'])('a 402 on %s', (pathPrefix) => {
  async function renderRefused() {
    const app = await renderWithSubscription({
      daysLeft: 30,
      seed: seedReports(2),
      arrange({ server }) {
        server.intercept = ({ path }) =>
          void (path.startsWith(pathPrefix) && server.setExpiry(null));
      },
    });
    await screen.findByText(/Your subscription expired/);
    return app;
  }

  it('marks no row as an error', async () => {
    const app = await renderRefused();

    expect(await countUnsynced(app.storage)).toMatchObject({ errorCount: 0 });
  });

  it('sends no sync request in the next hour', async () => {
    installFakeTimers();
    const { server } = await renderRefused();
    server.requests.length = 0;

    await act(() => jest.advanceTimersByTimeAsync(60 * 60 * 1000));

    expect([...server.listRequests('/sync'), ...server.listRequests('/media')]).toEqual([]);
  });
});

it('does not loop when the server refuses sync while it reports an active entitlement', async () => {
  installFakeTimers();
  const app = await renderSynced();
  app.server.requests.length = 0;
  app.server.intercept = ({ path }) =>
    path.startsWith('/sync') ? createErrorReply(402, 'subscription_required') : undefined;

  await act(async () => app.server.sendLiveEvent('dataChanged'));
  await act(() => jest.advanceTimersByTimeAsync(60 * 1000));

  expect(app.server.listRequests('/sync')).toHaveLength(2);
});

describe('after a renewal', () => {
  it.each([
    ['a live event', ({ server }) => act(async () => server.sendLiveEvent('entitlementChanged'))],
    ['a new live connection', ({ server }) => act(async () => server.sendLiveEvent('ready'))],
    ['a return to the foreground', (app) => app.returnToForeground()],
    ['a reconnection', reconnect],
    ['5 minutes', () => act(() => jest.advanceTimersByTimeAsync(5 * 60 * 1000))],
  ])('the backlog drains after %s', async (_name, triggerCheck) => {
    installFakeTimers();
    const app = await renderPausedWithBacklog();
    app.server.setExpiry(getTimeInDays(30));

    await triggerCheck(app);

    await app.waitUntilSynced();
    expect(app.server.listPushedRows('report')).toHaveLength(2);
  });

  it('shows the progress of the backlog', async () => {
    const app = await renderPausedWithBacklog();
    app.server.intercept = ({ path }) =>
      path.startsWith('/media') ? createDeferred().promise : undefined;
    app.server.setExpiry(getTimeInDays(30));

    await app.returnToForeground();

    // The customer, the machine and both report rows are sent, and four signature files are not.
    await screen.findByText(/^2 reports to go/);
    expect(screen.getByLabelText('Upload progress')).toHaveAccessibilityValue({ now: 4, max: 8 });
  });
});

describe('cache and clock', () => {
  it('starts offline with the cached expiry', async () => {
    const app = await renderPausedWithBacklog();
    await app.setOffline(true);

    await app.restart();

    expect(await screen.findByText(PAUSED_TITLE)).toBeOnTheScreen();
  });

  it('replaces a cached expiry with an active answer', async () => {
    const app = await renderPausedWithBacklog();
    app.server.setExpiry(getTimeInDays(30));

    await app.restart();

    await app.waitUntilSynced();
    expect(screen.queryByText(PAUSED_TITLE)).toBeNull();
  });

  it('replaces a cached active entitlement with an expired answer', async () => {
    const app = await renderSynced();
    app.server.setExpiry(null);

    await app.restart();

    expect(await screen.findByText(PAUSED_TITLE)).toBeOnTheScreen();
  });

  it('counts down from the cache while offline', async () => {
    const app = await renderSynced();
    await app.setOffline(true);
    app.clock.offsetMs = 28.5 * DAY_MS;

    await app.restart();

    expect(await screen.findByText('Subscription ends in 2 days')).toBeOnTheScreen();
  });

  it('syncs when the device clock is a year past the expiry', async () => {
    const app = await renderSynced({ arrange: ({ clock }) => (clock.offsetMs = 400 * DAY_MS) });

    await findHome();
    expect(screen.queryByText(/subscription/i)).toBeNull();
    expect(app.server.listPushedRows('machine')).toHaveLength(1);
  });

  it('pauses when the device clock is a year before the expiry', async () => {
    await renderWithSubscription({
      daysLeft: -2,
      arrange: ({ clock }) => (clock.offsetMs = -400 * DAY_MS),
    });

    expect(await screen.findByText(/Your subscription expired/)).toBeOnTheScreen();
  });
});

describe('other messages', () => {
  it.each([
    ['owner', 'Renew to keep backing up your reports.'],
    ['technician', 'Ask Demo Owner to renew it.'],
  ])('warns the %s within 7 days of the expiry', async (userName, expectedMessage) => {
    await renderWithSubscription({ user: USERS[userName], daysLeft: 3 });

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it('says why a new phone that is offline is empty', async () => {
    await renderWithSubscription({ daysLeft: 30, isOffline: true });

    expect(await screen.findByText(/as soon as the server can be reached/)).toBeOnTheScreen();
  });
});
