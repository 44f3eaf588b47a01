import { act, screen, waitFor } from '@testing-library/react-native';

import { USERS } from './accountFactories';
import { renderApp } from './renderApp';
import { openTab } from './reportSteps';

/** Starts the app on a main tab, by default as an admin and offline. */
export async function renderTab(tabName, options = {}) {
  const app = await renderApp({ user: USERS.admin, isOffline: true, ...options });
  await openTab(tabName);
  return app;
}

/** Starts the app, by default as an admin and offline, on the route whose params `seed` resolves to. */
export async function renderRoute(routeName, options = {}) {
  const app = await renderApp({ user: USERS.admin, isOffline: true, ...options });
  await app.navigate(routeName, app.seeded ?? {});
  return app;
}

export function waitUntilAbsent(text) {
  return waitFor(() => expect(screen.queryByText(text)).toBeNull());
}

/** Delivers `rows` as the server does after an edit in the office. */
export function sendOfficeEdit(server, rows) {
  return act(async () => {
    server.rowsToPull = rows;
    server.sendLiveEvent('dataChanged');
  });
}

/** Makes every SQLite read fail while `database.isUnreadable` is true. */
export function simulateReadFailure(services) {
  const database = { isUnreadable: false };
  const { openConnection } = services.sqlite;
  services.sqlite.openConnection = async (fileName) => {
    const connection = await openConnection(fileName);
    return {
      ...connection,
      async executeStatement(sql, parameters) {
        if (database.isUnreadable && /^select/i.test(sql)) throw new Error('SQLITE_IOERR');
        return connection.executeStatement(sql, parameters);
      },
    };
  };
  return database;
}
