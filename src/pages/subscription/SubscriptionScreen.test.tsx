import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { formatDate } from '../../components/format';
import { EMPTY_PLAN, USERS } from '../../testing/accountFactories';
import { createErrorReply } from '../../testing/fakeServer';
import { findHome, pressButton, signInAs } from '../../testing/signInSteps';
import {
  getTimeInDays,
  renderSubscriptionScreen,
  renderWithSubscription,
  seedReports,
} from '../../testing/subscriptionSteps';

const PLAN = {
  price: '€49',
  period: 'month',
  termsUrl: 'https://example.com/terms',
  privacyUrl: 'https://example.com/privacy',
  contact: 'sales@example.com',
};

function renderWithPlan(plan) {
  return renderSubscriptionScreen({ daysLeft: -2, arrange: ({ server }) => (server.plan = plan) });
}

describe('after sign-in', () => {
  it.each([
    ['an expired subscription', -2],
    ['no subscription', null],
  ])('opens with %s', async (_name, daysLeft) => {
    await renderWithSubscription({ user: null, daysLeft });

    await signInAs(USERS.technician);

    expect(await screen.findByText('Vendseal Cloud')).toBeOnTheScreen();
    expect(screen.queryByText('Scan a machine')).toBeNull();
  });

  it('leads to Home through "Continue without cloud"', async () => {
    await renderWithSubscription({ user: null, daysLeft: -2 });
    await signInAs(USERS.technician);

    await pressButton('Continue without cloud');

    expect(await findHome()).toBeOnTheScreen();
  });

  it('is skipped when the entitlement cannot be read', async () => {
    const { server } = await renderWithSubscription({ user: null, daysLeft: 30 });
    server.intercept = ({ path }) =>
      path === '/entitlement' ? createErrorReply(503, 'unavailable') : undefined;

    await signInAs(USERS.technician);

    expect(await findHome()).toBeOnTheScreen();
  });
});

describe('status', () => {
  it.each([
    [null, 'Not subscribed', 'Subscribe'],
    [30, 'Active', 'Extend subscription'],
    [3, '3 days left', 'Renew subscription'],
    [-2, 'Expired', 'Renew subscription'],
  ])('with %p days left shows %p and offers %p', async (daysLeft, label, action) => {
    await renderSubscriptionScreen({ daysLeft });

    expect(await screen.findByText(label)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: action })).toBeOnTheScreen();
  });

  it('shows the date of the expiry', async () => {
    const { server } = await renderSubscriptionScreen({ daysLeft: -2 });

    expect(await screen.findByText(`Ended on ${formatDate(server.expiresAt)}`)).toBeOnTheScreen();
  });

  it('is unknown on a phone that has never reached the server', async () => {
    await renderSubscriptionScreen({ daysLeft: 30, isOffline: true });

    expect(screen.getByText('Subscription not checked yet')).toBeOnTheScreen();
  });

  it('counts the work that waits on this phone', async () => {
    await renderSubscriptionScreen({ daysLeft: -2, seed: seedReports(3) });

    expect(
      await screen.findByText('3 reports and 2 changes are waiting on this phone'),
    ).toBeOnTheScreen();
  });

  it('offers a new sign-in when the session has expired', async () => {
    const app = await renderWithSubscription({ daysLeft: -2 });
    app.server.userIdsByToken.clear();

    await app.navigate('Subscription');

    expect(await screen.findByRole('button', { name: 'Sign in again' })).toBeOnTheScreen();
  });
});

describe('plan', () => {
  it('shows the configured price and period', async () => {
    await renderWithPlan(PLAN);

    expect(await screen.findByText('€49 / month')).toBeOnTheScreen();
  });

  it.each([
    ['Terms of use', PLAN.termsUrl],
    ['Privacy policy', PLAN.privacyUrl],
  ])('opens the configured %s', async (label, expectedUrl) => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await renderWithPlan(PLAN);

    await pressButton(label);

    expect(openUrl).toHaveBeenLastCalledWith(expectedUrl);
  });

  it('shows no links when none are configured', async () => {
    await renderWithPlan(EMPTY_PLAN);

    await screen.findByText('Expired');
    expect(screen.queryByText(/Terms of use|Privacy policy/)).toBeNull();
  });
});

describe('a user who is not the owner', () => {
  const renderAsAdmin = () => renderSubscriptionScreen({ user: USERS.admin, daysLeft: -2 });

  it('sees whom to ask', async () => {
    await renderAsAdmin();

    expect(await screen.findByText('Ask the owner to renew')).toBeOnTheScreen();
    expect(screen.getByText(USERS.owner.email)).toBeOnTheScreen();
  });

  it('cannot purchase or restore', async () => {
    await renderAsAdmin();

    await screen.findByText('Expired');
    expect(screen.queryByRole('button', { name: /^(Renew|Restore)/ })).toBeNull();
  });

  it('is told when a check finds no renewal', async () => {
    await renderAsAdmin();

    await pressButton('Check again');

    expect(await screen.findByText('Not active yet')).toBeOnTheScreen();
  });

  it('is told when a check cannot reach the server', async () => {
    const app = await renderAsAdmin();
    await app.setOffline(true);

    await pressButton('Check again');

    expect(await screen.findByText("Can't reach server, try again")).toBeOnTheScreen();
  });

  it('reaches Home when a check finds the renewal', async () => {
    const { server } = await renderAsAdmin();
    const checkButton = await screen.findByRole('button', { name: 'Check again' });
    server.setExpiry(getTimeInDays(30));

    fireEvent.press(checkButton);

    expect(await findHome()).toBeOnTheScreen();
  });

  it('reaches Home when the owner renews on another phone', async () => {
    const { server } = await renderAsAdmin();
    server.setExpiry(getTimeInDays(30));

    await act(async () => server.sendLiveEvent('entitlementChanged'));

    expect(await findHome()).toBeOnTheScreen();
  });
});
