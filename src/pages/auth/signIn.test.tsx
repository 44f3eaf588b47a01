import { screen, waitFor } from '@testing-library/react-native';

import { listLoginEvents } from '../../db/loginEvents';
import { USERS } from '../../testing/accountFactories';
import { createDeferred } from '../../testing/deferred';
import { createErrorReply, SIGN_IN_CODE } from '../../testing/fakeServer';
import { renderApp } from '../../testing/renderApp';
import { enterCode, findHome, pressButton, signInAs, submitEmail } from '../../testing/signInSteps';

const { technician } = USERS;
const WRONG_CODE = '000000';

async function renderCodeScreen() {
  const app = await renderApp({ user: null });
  await submitEmail(technician.email);
  await screen.findByLabelText('Code');
  return app;
}

describe('email step', () => {
  it.each([
    ['', 'Enter your email address'],
    ['technician@', 'Enter a valid email address'],
  ])('refuses %p beside the field', async (email, expectedMessage) => {
    await renderApp({ user: null });

    await submitEmail(email);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it('ignores case and surrounding spaces', async () => {
    const { server } = await renderApp({ user: null });

    await submitEmail('  Technician@Example.com ');

    await screen.findByLabelText('Code');
    expect(server.requests).toMatchObject([{ body: { email: technician.email } }]);
  });

  it('keeps the address when the server is unreachable', async () => {
    await renderApp({ user: null, isOffline: true });

    await submitEmail(technician.email);

    expect(await screen.findByText("Can't reach server, try again")).toBeOnTheScreen();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(technician.email);
  });

  it.each([
    [429, 'rate_limited', /Too many attempts/],
    [503, 'mail_unavailable', /can't send email right now/],
    [422, 'invalid', /Enter a valid email address/],
  ])('explains status %d', async (status, code, expectedMessage) => {
    const { server } = await renderApp({ user: null });
    server.intercept = () => createErrorReply(status, code);

    await submitEmail(technician.email);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });
});

describe('code step', () => {
  it('leads to Home at the sixth digit', async () => {
    await renderCodeScreen();

    await enterCode(SIGN_IN_CODE);

    expect(await findHome()).toBeOnTheScreen();
  });

  it('accepts a code pasted with text and spaces over typed digits', async () => {
    await renderCodeScreen();
    await enterCode('98');

    await enterCode('98Your code is 123 456.');

    expect(await findHome()).toBeOnTheScreen();
  });

  it('asks for the missing digits', async () => {
    await renderCodeScreen();
    await enterCode('123');

    await pressButton('Sign in');

    expect(screen.getByText('Enter all 6 digits of the code')).toBeOnTheScreen();
  });

  it('starts a new code with the digit typed after a wrong code', async () => {
    await renderCodeScreen();
    await enterCode(WRONG_CODE);
    await screen.findByText(/wrong or has expired/);

    await enterCode(`${WRONG_CODE}1`);

    expect(screen.getByLabelText('Code')).toHaveDisplayValue('1');
  });

  it('verifies once when Sign in is tapped during autofill', async () => {
    const { server } = await renderCodeScreen();
    const reply = createDeferred();
    server.intercept = () => reply.promise;

    await enterCode(SIGN_IN_CODE);
    await pressButton('Sign in');
    reply.resolve();

    await findHome();
    expect(server.listRequests('/auth/verify')).toHaveLength(1);
  });

  it('signs in with the kept code after the server was unreachable', async () => {
    const app = await renderCodeScreen();
    await app.setOffline(true);
    await enterCode(SIGN_IN_CODE);
    await screen.findByText("Can't reach server, try again");
    await app.setOffline(false);

    await pressButton('Sign in');

    expect(await findHome()).toBeOnTheScreen();
  });

  it('reports a token that cannot be stored', async () => {
    const { services } = await renderCodeScreen();
    services.tokenStore.writeToken = () => Promise.reject(new Error('Keychain failure'));

    await enterCode(SIGN_IN_CODE);

    expect(await screen.findByText(/Couldn't save your sign-in/)).toBeOnTheScreen();
  });

  it('disables resending during the cooldown', async () => {
    await renderCodeScreen();

    expect(screen.getByRole('button', { name: /Resend code in/ })).toBeDisabled();
  });

  it('resends the code after the cooldown', async () => {
    const { server, clock } = await renderCodeScreen();
    clock.offsetMs = 30_000;

    await pressButton('Resend code');

    await screen.findByText('New code sent');
    expect(server.listRequests('/auth/request-code')).toHaveLength(2);
  });

  it('returns to the typed address to change it', async () => {
    await renderCodeScreen();

    await pressButton('Use a different email');

    expect(await screen.findByLabelText('Email')).toHaveDisplayValue(technician.email);
  });
});

describe('login events', () => {
  it('acceptance check 9: stores a success LoginEvent with the time and device', async () => {
    const app = await renderApp({ user: null });
    const signInTime = new Date('2027-03-01T08:30:00.000Z');
    app.services.getCurrentTime = () => signInTime;

    await signInAs(technician);

    await findHome();
    expect(await listLoginEvents(app.device)).toMatchObject([
      {
        userId: technician.id,
        outcome: 'success',
        at: signInTime.toISOString(),
        deviceId: app.device.deviceId,
      },
    ]);
  });

  it('gives the server the id of the stored event', async () => {
    const app = await renderApp({ user: null });

    await signInAs(technician);

    await findHome();
    const [event] = await listLoginEvents(app.device);
    expect(app.server.listRequests('/auth/verify')[0].body.loginEventId).toBe(event.id);
  });

  it('stores a failure with the typed address after a wrong code', async () => {
    const app = await renderCodeScreen();

    await enterCode(WRONG_CODE);

    await screen.findByText(/wrong or has expired/);
    expect(await listLoginEvents(app.device)).toMatchObject([
      { userId: null, email: technician.email, outcome: 'failure' },
    ]);
  });

  it('pushes a failure that was queued offline after the next sign-in', async () => {
    const app = await renderApp({ user: null, isOffline: true });
    await submitEmail(technician.email);
    await screen.findByText("Can't reach server, try again");
    await app.setOffline(false);

    await signInAs(technician);

    const listOutcomes = () =>
      app.server.listPushedRows('loginEvent').map(({ row }) => row.outcome);
    await waitFor(() => expect(listOutcomes()).toContain('failure'));
  });
});
