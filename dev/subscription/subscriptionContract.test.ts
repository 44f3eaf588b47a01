import { createOperatorSubscriptionService } from '../../src/infrastructure/operatorSubscription';
import { createEntitlement, EMPTY_PLAN, ORG_ID } from '../../src/testing/accountFactories';
import { createFakeStore } from './fakeStore';

const SERVER_TIME = '2027-01-10T12:00:00.000Z';
const PAST = '2027-01-08T12:00:00.000Z';
const FUTURE = '2027-01-20T12:00:00.000Z';
const CONTACT = 'sales@example.com';

function createServer(expiresAt) {
  const server = {
    expiresAt,
    isReachable: true,
    async fetchEntitlement() {
      if (!server.isReachable) throw new Error('The server is unreachable');
      const active = server.expiresAt !== null && server.expiresAt > SERVER_TIME;
      const plan = { ...EMPTY_PLAN, contact: CONTACT };
      return createEntitlement({
        active,
        expiresAt: server.expiresAt,
        serverTime: SERVER_TIME,
        plan,
      });
    },
  };
  return server;
}

function setUpOperatorService(expiresAt) {
  const server = createServer(expiresAt);
  return { server, service: createOperatorSubscriptionService({ orgId: ORG_ID, ...server }) };
}

function setUpFakeService(expiresAt) {
  const server = createServer(expiresAt);
  const store = createFakeStore(async (_orgId, value) => {
    server.expiresAt = value ?? SERVER_TIME;
  });
  return { server, store, service: store.createService({ orgId: ORG_ID, ...server }) };
}

describe.each([
  ['operator service', setUpOperatorService],
  ['fake service', setUpFakeService],
])('contract of the %s', (_name, setUpService) => {
  it.each([null, PAST, FUTURE])("returns the server's answer for expiry %p", async (expiresAt) => {
    const { service, server } = setUpService(expiresAt);

    expect(await service.getEntitlement()).toEqual(await server.fetchEntitlement());
  });

  it('asks the server on every call', async () => {
    const { service, server } = setUpService(FUTURE);
    await service.getEntitlement();
    server.expiresAt = PAST;

    expect(await service.getEntitlement()).toMatchObject({ active: false });
  });

  it('rejects getEntitlement when the server is unreachable', async () => {
    const { service, server } = setUpService(FUTURE);
    server.isReachable = false;

    await expect(service.getEntitlement()).rejects.toThrow('unreachable');
  });

  it('restores an active subscription without extending it', async () => {
    const { service } = setUpService(FUTURE);

    expect(await service.restore()).toMatchObject({
      outcome: 'success',
      entitlement: { active: true, expiresAt: FUTURE },
    });
  });

  it.each([null, PAST])('has nothing to restore for expiry %p', async (expiresAt) => {
    const { service } = setUpService(expiresAt);

    expect(await service.restore()).toMatchObject({
      outcome: 'nothingToRestore',
      entitlement: { active: false, expiresAt },
    });
  });

  it.each(['purchase', 'restore'])('fails %s offline and changes nothing', async (method) => {
    const { service, server } = setUpService(PAST);
    server.isReachable = false;

    expect(await service[method]()).toEqual({ outcome: 'failed', reason: 'unreachable' });
    expect(server.expiresAt).toBe(PAST);
  });

  it('reports a purchase as a success exactly when the server is active', async () => {
    const { service, server } = setUpService(PAST);

    const { outcome } = await service.purchase();

    expect(outcome === 'success').toBe((await server.fetchEntitlement()).active);
  });
});

describe('operator service', () => {
  it.each([PAST, FUTURE])(
    'answers a purchase with the contact for expiry %p',
    async (expiresAt) => {
      const { service } = setUpOperatorService(expiresAt);

      expect(await service.purchase()).toEqual({ outcome: 'unavailable', contact: CONTACT });
    },
  );
});

describe('fake service', () => {
  afterEach(() => jest.useRealTimers());

  it.each([
    [PAST, '2027-02-09'],
    [FUTURE, '2027-02-19'],
  ])('adds 30 days to the later of now and %s', async (expiresAt, expectedDate) => {
    const { service, server } = setUpFakeService(expiresAt);

    await service.purchase();

    expect(server.expiresAt).toContain(expectedDate);
  });

  it.each(['cancelled', 'failed', 'pending', 'nothingToRestore', 'unavailable'])(
    'returns the outcome %s without changing the server',
    async (outcome) => {
      const { service, server, store } = setUpFakeService(PAST);
      store.settings.nextOutcome = outcome;

      expect(await service.purchase()).toMatchObject({ outcome });
      expect(server.expiresAt).toBe(PAST);
    },
  );

  it('uses the next outcome once', async () => {
    const { service, store } = setUpFakeService(PAST);
    store.settings.nextOutcome = 'failed';
    await service.purchase();

    expect(await service.purchase()).toMatchObject({ outcome: 'success' });
  });

  it('writes nothing before the delay has passed', async () => {
    jest.useFakeTimers();
    const { service, server, store } = setUpFakeService(PAST);
    store.settings.delayMs = 2000;

    void service.purchase();
    await jest.advanceTimersByTimeAsync(1999);

    expect(server.expiresAt).toBe(PAST);
  });

  it.each([
    ['active', '2027-02-09'],
    ['expiring', '2027-01-13'],
    ['expired', '2027-01-10'],
  ])('sets the state %s on the server', async (state, expectedDate) => {
    const { server, store } = setUpFakeService(FUTURE);

    await store.setState(state);

    expect(server.expiresAt).toContain(expectedDate);
  });
});
