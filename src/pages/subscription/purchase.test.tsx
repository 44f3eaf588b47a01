import { act, fireEvent, screen } from '@testing-library/react-native';
import { differenceInCalendarDays } from 'date-fns';
import { Linking } from 'react-native';

import { createOperatorSubscriptionService } from '../../infrastructure/operatorSubscription';
import { EMPTY_PLAN } from '../../testing/accountFactories';
import { createDeferred } from '../../testing/deferred';
import { createErrorReply } from '../../testing/fakeServer';
import { findHome, pressButton } from '../../testing/signInSteps';
import { getTimeInDays, renderSubscriptionScreen } from '../../testing/subscriptionSteps';

async function renderExpired(options = {}) {
  const app = await renderSubscriptionScreen({ daysLeft: -2, ...options });
  await screen.findByText('Expired');
  return app;
}

async function renderPending() {
  const app = await renderExpired();
  app.store.settings.nextOutcome = 'pending';
  await pressButton('Renew subscription');
  await screen.findByText('Awaiting approval');
  return app;
}

function renderWithPurchase(purchase) {
  return renderExpired({
    arrange(environment) {
      environment.services.createSubscriptionService = (account) => ({
        ...environment.store.createService(account),
        purchase: () => purchase(environment),
      });
    },
  });
}

describe('purchase', () => {
  it('confirms a success on Home', async () => {
    await renderExpired();

    await pressButton('Renew subscription');

    await findHome();
    expect(screen.getByText('Vendseal Cloud is active')).toBeOnTheScreen();
  });

  it.each([
    ['cancelled', 'Purchase cancelled'],
    ['failed', "The payment didn't go through"],
    ['unavailable', 'Buy from your provider'],
  ])('explains the outcome %s and stays expired', async (outcome, expectedTitle) => {
    const { store } = await renderExpired();
    store.settings.nextOutcome = outcome;

    await pressButton('Renew subscription');

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
    expect(screen.getByText('Expired', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  it('keeps an active subscription after a failed extension', async () => {
    const { store } = await renderSubscriptionScreen({ daysLeft: 30 });
    store.settings.nextOutcome = 'failed';

    await pressButton('Extend subscription');

    await screen.findByText("The payment didn't go through");
    expect(screen.getByText('Active')).toBeOnTheScreen();
  });

  it('buys once on a double tap', async () => {
    const { server } = await renderExpired();
    const button = screen.getByRole('button', { name: 'Renew subscription' });

    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    await findHome();
    expect(differenceInCalendarDays(server.expiresAt, new Date())).toBe(30);
  });

  it('disables restore while it runs', async () => {
    await renderWithPurchase(() => createDeferred().promise);

    await pressButton('Renew subscription');

    expect(screen.getByRole('button', { name: 'Restore purchase' })).toBeDisabled();
  });

  it('stays expired when offline', async () => {
    const app = await renderExpired();
    await app.setOffline(true);

    await pressButton('Renew subscription');

    await screen.findByText("Can't reach server, try again");
    expect(screen.getByText('Expired')).toBeOnTheScreen();
  });

  it('becomes active when only the reply to a completed purchase was lost', async () => {
    await renderWithPurchase(async ({ server }) => {
      server.setExpiry(getTimeInDays(30));
      return { outcome: 'failed', reason: 'unreachable' };
    });

    await pressButton('Renew subscription');

    expect(await screen.findByText('Vendseal Cloud is active')).toBeOnTheScreen();
  });

  it('reports a failure after the user has left the screen', async () => {
    const result = createDeferred();
    await renderWithPurchase(() => result.promise);
    await pressButton('Renew subscription');
    await pressButton('Continue without cloud');

    await act(async () => result.resolve({ outcome: 'failed', reason: 'declined' }));

    expect(await screen.findByText("Your subscription wasn't updated")).toBeOnTheScreen();
  });

  it('is not undone by the late answer to an earlier check', async () => {
    const app = await renderExpired();
    const staleReply = { status: 200, body: app.server.getEntitlement(app.storage.user.id) };
    const reply = createDeferred();
    app.server.intercept = jest.fn().mockReturnValueOnce(reply.promise);
    await app.returnToForeground();
    await pressButton('Renew subscription');
    await findHome();

    await act(async () => reply.resolve(staleReply));

    expect(screen.queryByText(/subscription expired/)).toBeNull();
  });
});

describe('a restart during a purchase', () => {
  it.each([
    ['before the payment', -2, 'Expired'],
    ['after the payment', 30, 'Active'],
  ])('%s shows the state of the server', async (_name, daysLeft, expectedLabel) => {
    const app = await renderWithPurchase(({ server }) => {
      server.setExpiry(getTimeInDays(daysLeft));
      return createDeferred().promise;
    });
    await pressButton('Renew subscription');

    await app.restart();

    await app.navigate('Subscription');
    expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Restore purchase' })).toBeEnabled();
  });
});

describe('a purchase that awaits approval', () => {
  it('offers no second purchase', async () => {
    await renderPending();

    expect(screen.queryByRole('button', { name: 'Renew subscription' })).toBeNull();
  });

  it('survives a restart', async () => {
    const app = await renderPending();

    await app.restart();

    expect(await screen.findByText(/Your purchase is waiting for approval/)).toBeOnTheScreen();
  });

  it('says that it still waits', async () => {
    await renderPending();

    await pressButton('Check again');

    expect(await screen.findByText('Still waiting for approval')).toBeOnTheScreen();
  });

  it('leads to Home once approved', async () => {
    const { store, server } = await renderPending();
    await store.setState('active');

    await act(async () => server.sendLiveEvent('entitlementChanged'));

    expect(await findHome()).toBeOnTheScreen();
  });

  it('offers the purchase again once declined', async () => {
    const { store } = await renderPending();
    store.settings.nextOutcome = 'failed';

    await pressButton('Check again');

    expect(await screen.findByRole('button', { name: 'Renew subscription' })).toBeOnTheScreen();
  });
});

describe('restore', () => {
  it('leads to Home when the store has a purchase', async () => {
    const { store } = await renderExpired();
    store.settings.nextOutcome = 'success';

    await pressButton('Restore purchase');

    expect(await findHome()).toBeOnTheScreen();
  });

  it('confirms a subscription that was already active', async () => {
    await renderSubscriptionScreen({ daysLeft: 30 });

    await pressButton('Restore purchase');

    expect(await screen.findByText('Your subscription is active')).toBeOnTheScreen();
  });

  it('withdraws that confirmation when the subscription is revoked', async () => {
    const { server } = await renderSubscriptionScreen({ daysLeft: 30 });
    await pressButton('Restore purchase');
    await screen.findByText('Your subscription is active');
    server.setExpiry(null);

    await act(async () => server.sendLiveEvent('entitlementChanged'));

    await screen.findByText('Expired');
    expect(screen.queryByText('Your subscription is active')).toBeNull();
  });

  it.each([
    [null, 'Nothing to restore'],
    ['cancelled', 'Restore cancelled'],
  ])('explains the outcome %p', async (outcome, expectedTitle) => {
    const { store } = await renderExpired();
    store.settings.nextOutcome = outcome;

    await pressButton('Restore purchase');

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  });

  it('reports a server error', async () => {
    const { server } = await renderExpired();
    server.intercept = () => createErrorReply(500, 'internal');

    await pressButton('Restore purchase');

    expect(await screen.findByText("Can't reach server, try again")).toBeOnTheScreen();
  });
});

describe('the production service', () => {
  function renderWithContact(contact) {
    return renderExpired({
      arrange({ services, server }) {
        services.createSubscriptionService = createOperatorSubscriptionService;
        server.plan = { ...EMPTY_PLAN, contact };
      },
    });
  }

  it.each([
    ['sales@example.com', 'mailto:sales@example.com'],
    ['+1 (555) 010-0100', 'tel:+15550100100'],
    ['https://example.com/buy', 'https://example.com/buy'],
  ])('opens the contact %s', async (contact, expectedUrl) => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await renderWithContact(contact);
    await pressButton('Renew subscription');

    await pressButton('Contact provider');

    expect(openUrl).toHaveBeenLastCalledWith(expectedUrl);
  });

  it('says whom to ask when no contact is configured', async () => {
    await renderWithContact(null);

    await pressButton('Renew subscription');

    expect(await screen.findByText('Ask whoever runs your Vendseal server')).toBeOnTheScreen();
  });
});
