import { createEntitlement } from '../testing/accountFactories';
import {
  applyEntitlementEvent,
  getKnownExpiry,
  getRemainingDayCount,
  getSubscriptionStatus,
  INITIAL_ENTITLEMENT_STATE,
  isSyncPaused,
} from './entitlement';

const DAY_MS = 24 * 60 * 60 * 1000;
const SERVER_TIME = Date.parse('2027-01-10T12:00:00.000Z');

function createAnswerEvent(remainingMs, deviceTime = SERVER_TIME) {
  const entitlement = createEntitlement({
    active: remainingMs !== null && remainingMs > 0,
    expiresAt: remainingMs === null ? null : new Date(SERVER_TIME + remainingMs).toISOString(),
    serverTime: new Date(SERVER_TIME).toISOString(),
  });
  return { type: 'entitlementReceived', entitlement, deviceTime };
}

function createTimeEvent(elapsedMs) {
  return { type: 'timeElapsed', deviceTime: SERVER_TIME + elapsedMs };
}

function applyEvents(...events) {
  return events.reduce(applyEntitlementEvent, INITIAL_ENTITLEMENT_STATE);
}

const EVENTS = {
  'a never-subscribed answer': createAnswerEvent(null),
  'an active answer': createAnswerEvent(30 * DAY_MS),
  'an expiring answer': createAnswerEvent(3 * DAY_MS),
  'an expired answer': createAnswerEvent(-DAY_MS),
  'a 402': { type: 'requestRefused' },
  'a deferred purchase': { type: 'purchaseDeferred' },
  'a settled purchase': { type: 'purchaseSettled' },
  '25 days offline': createTimeEvent(25 * DAY_MS),
  '31 days offline': createTimeEvent(31 * DAY_MS),
};

const STATES = {
  unknown: INITIAL_ENTITLEMENT_STATE,
  neverSubscribed: applyEvents(EVENTS['a never-subscribed answer']),
  active: applyEvents(EVENTS['an active answer']),
  expiring: applyEvents(EVENTS['an expiring answer']),
  expired: applyEvents(EVENTS['an expired answer']),
  purchasePending: applyEvents(EVENTS['an expired answer'], EVENTS['a deferred purchase']),
};

describe('transitions', () => {
  it.each([
    ['unknown', 'a never-subscribed answer', 'neverSubscribed'],
    ['unknown', 'an active answer', 'active'],
    ['unknown', 'an expiring answer', 'expiring'],
    ['unknown', 'an expired answer', 'expired'],
    ['unknown', 'a 402', 'expired'],
    ['unknown', '31 days offline', 'unknown'],
    ['neverSubscribed', 'an active answer', 'active'],
    ['neverSubscribed', 'an expiring answer', 'expiring'],
    ['neverSubscribed', 'an expired answer', 'expired'],
    ['neverSubscribed', 'a deferred purchase', 'purchasePending'],
    ['neverSubscribed', 'a 402', 'neverSubscribed'],
    ['active', 'an expiring answer', 'expiring'],
    ['active', 'an expired answer', 'expired'],
    ['active', 'a never-subscribed answer', 'neverSubscribed'],
    ['active', 'a 402', 'expired'],
    ['active', 'a deferred purchase', 'purchasePending'],
    ['active', '25 days offline', 'expiring'],
    ['active', '31 days offline', 'expired'],
    ['expiring', 'an active answer', 'active'],
    ['expiring', 'an expired answer', 'expired'],
    ['expiring', 'a 402', 'expired'],
    ['expiring', 'a deferred purchase', 'purchasePending'],
    ['expiring', '25 days offline', 'expired'],
    ['expired', 'an active answer', 'active'],
    ['expired', 'an expiring answer', 'expiring'],
    ['expired', 'a deferred purchase', 'purchasePending'],
    ['expired', 'a settled purchase', 'expired'],
    ['purchasePending', 'an active answer', 'active'],
    ['purchasePending', 'an expiring answer', 'expiring'],
    ['purchasePending', 'an expired answer', 'purchasePending'],
    ['purchasePending', 'a 402', 'purchasePending'],
    ['purchasePending', 'a settled purchase', 'expired'],
  ])('%s after %s is %s', (initialStatus, eventName, expectedStatus) => {
    const state = applyEntitlementEvent(STATES[initialStatus], EVENTS[eventName]);

    expect(getSubscriptionStatus(state)).toBe(expectedStatus);
  });

  it('keeps an early renewal pending until the expiry changes', () => {
    const answer = EVENTS['an expiring answer'];

    const state = applyEvents(answer, EVENTS['a deferred purchase'], answer);

    expect(getSubscriptionStatus(state)).toBe('purchasePending');
  });

  it('clears a 402 with the next active answer', () => {
    const state = applyEvents(EVENTS['a 402'], EVENTS['an active answer']);

    expect(getSubscriptionStatus(state)).toBe('active');
  });
});

describe('boundaries', () => {
  it.each([
    [7 * DAY_MS + 1, 'active'],
    [7 * DAY_MS, 'expiring'],
    [1, 'expiring'],
    [0, 'expired'],
  ])('with %d ms remaining is %s', (remainingMs, expectedStatus) => {
    const state = applyEvents(createAnswerEvent(remainingMs));

    expect(getSubscriptionStatus(state)).toBe(expectedStatus);
  });

  it('rounds the remaining days up', () => {
    expect(getRemainingDayCount(applyEvents(createAnswerEvent(2 * DAY_MS + 1)))).toBe(3);
  });
});

describe('device clock', () => {
  const YEAR_MS = 365 * DAY_MS;

  it('is active when the device clock is a year past the expiry', () => {
    const state = applyEvents(
      createAnswerEvent(30 * DAY_MS, SERVER_TIME + YEAR_MS),
      createTimeEvent(YEAR_MS + 1000),
    );

    expect(getSubscriptionStatus(state)).toBe('active');
  });

  it('is expired when the device clock is a year before the expiry', () => {
    const state = applyEvents(
      createAnswerEvent(-DAY_MS, SERVER_TIME - YEAR_MS),
      createTimeEvent(-YEAR_MS + 1000),
    );

    expect(getSubscriptionStatus(state)).toBe('expired');
  });

  it('gains no time when the device clock is set back', () => {
    const state = applyEvents(createAnswerEvent(3 * DAY_MS), createTimeEvent(-YEAR_MS));

    expect(getRemainingDayCount(state)).toBe(3);
  });

  it('replaces an estimated expiry with the next answer', () => {
    const state = applyEvents(
      EVENTS['an active answer'],
      createTimeEvent(YEAR_MS),
      createAnswerEvent(30 * DAY_MS, SERVER_TIME + YEAR_MS),
    );

    expect(getSubscriptionStatus(state)).toBe('active');
  });
});

describe('isSyncPaused', () => {
  it.each([
    ['unknown', false],
    ['neverSubscribed', true],
    ['active', false],
    ['expiring', false],
    ['expired', true],
    ['purchasePending', true],
  ])('for %s is %s', (status, expected) => {
    expect(isSyncPaused(STATES[status])).toBe(expected);
  });

  it('is false when only the device clock says that the subscription expired', () => {
    expect(isSyncPaused(applyEvents(EVENTS['an active answer'], EVENTS['31 days offline']))).toBe(
      false,
    );
  });

  it('is false while an early renewal is pending', () => {
    const state = applyEvents(EVENTS['an expiring answer'], EVENTS['a deferred purchase']);

    expect(isSyncPaused(state)).toBe(false);
  });
});

describe('getKnownExpiry', () => {
  it('discards a future expiry after a 402', () => {
    expect(getKnownExpiry(applyEvents(EVENTS['an active answer'], EVENTS['a 402']))).toBeNull();
  });
});
