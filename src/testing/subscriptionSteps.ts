import { screen } from '@testing-library/react-native';
import { addDays } from 'date-fns';

import { addMachine, sealTestReport } from '../db/testing/factories';
import { USERS } from './accountFactories';
import { renderApp } from './renderApp';

export function getTimeInDays(dayCount) {
  return addDays(new Date(), dayCount).toISOString();
}

/** A `seed` for `renderApp`. The machine and its customer are two more unsynced changes. */
export function seedReports(reportCount) {
  return async (storage) => {
    const machineId = await addMachine(storage);
    for (let index = 0; index < reportCount; index++) await sealTestReport(storage, { machineId });
  };
}

/** Starts on Home. `daysLeft` is negative for an expired subscription and null for none. */
export function renderWithSubscription({ daysLeft, arrange = (_environment) => {}, ...options }) {
  return renderApp({
    user: USERS.owner,
    ...options,
    arrange(environment) {
      environment.server.expiresAt = daysLeft === null ? null : getTimeInDays(daysLeft);
      return arrange(environment);
    },
  });
}

export async function renderSubscriptionScreen(options) {
  const app = await renderWithSubscription(options);
  await app.navigate('Subscription');
  await screen.findByText('Vendseal Cloud');
  return app;
}
