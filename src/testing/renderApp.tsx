import { act, render, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { Provider } from 'react-redux';

import { App } from '../App';
import { openDeviceStorage } from '../db/deviceStorage';
import { writeValue } from '../db/keyValues';
import { countUnsynced } from '../db/syncQueue';
import { removeTestDirectories } from '../db/testing/storage';
import { openUserStorage } from '../db/userStorage';
import { stopApp } from '../redux/sessionLifecycle';
import { SESSION_USER_KEY } from '../redux/storageKeys';
import { USERS } from './accountFactories';
import { createTestServices } from './testServices';

let reduxStore = null;
const appStateListeners = new Set();

beforeEach(() => {
  // Sync and queries update the app by themselves, outside any act() call, and tests await the result.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_eventName, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

function getRuntime() {
  return reduxStore.dispatch((_dispatch, _getState, runtime) => runtime);
}

async function mountApp(services) {
  render(<App services={services} />);
  reduxStore = screen.UNSAFE_getByType(Provider).props.store;
  await waitFor(() => expect(reduxStore.getState().session.phase).not.toBe('loading'));
  await act(async () => {});
}

async function unmountApp() {
  const store = reduxStore;
  reduxStore = null;
  if (!screen.isDetached) screen.unmount();
  await store?.dispatch(stopApp());
}

afterEach(async () => {
  await unmountApp();
  removeTestDirectories();
});

async function storeSession({ services, server }, user) {
  const device = await openDeviceStorage(services);
  await writeValue(device, SESSION_USER_KEY, user);
  await device.database.close();
  await services.tokenStore.writeToken(server.createToken(user.id));
}

async function seedStorage({ services }, user, seed) {
  // The admin role lets a technician's database be seeded with customers, machines and articles.
  const storage = await openUserStorage(services, { ...user, role: 'admin' });
  const result = await seed(storage);
  await storage.database.close();
  return result;
}

/**
 * Starts the real app, signed in as `user`, or signed out when that is null.
 * `arrange` adjusts the services and the server first. `seed` then fills the user's database.
 */
export async function renderApp({
  user = USERS.technician,
  isOffline = false,
  arrange = (_environment) => {},
  seed = undefined,
} = {}) {
  const environment = createTestServices();
  environment.services.network.setOffline(isOffline);
  if (user) await storeSession(environment, user);
  await arrange(environment);
  const seeded = seed && (await seedStorage(environment, user, seed));
  await mountApp(environment.services);

  return {
    services: environment.services,
    server: environment.server,
    store: environment.store,
    clock: environment.clock,
    /** What `seed` returned. */
    seeded,
    /** The open storage of the signed-in user. Read it again after a restart or a sign-in. */
    get storage() {
      return getRuntime().session.storage;
    },
    get device() {
      return getRuntime().device;
    },
    async navigate(name, params) {
      const [rootScreen] = screen.UNSAFE_root.findAll(({ props }) => props.navigation?.navigate);
      await act(async () => rootScreen.props.navigation.navigate(name, params));
    },
    dispatch: (action) => act(async () => reduxStore.dispatch(action)),
    waitUntilSynced: () =>
      waitFor(async () => {
        expect(await countUnsynced(getRuntime().session.storage)).toMatchObject({ totalCount: 0 });
      }),
    setOffline: (value) => act(async () => environment.services.network.setOffline(value)),
    returnToForeground: () =>
      act(async () => appStateListeners.forEach((listener) => listener('active'))),
    /** Starts the app again over the same databases, files and server. */
    async restart() {
      await unmountApp();
      await mountApp(environment.services);
    },
  };
}
