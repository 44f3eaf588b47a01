import axios, { AxiosError } from 'axios';

import { createFakeNetwork, type FakeNetwork } from '../fakes/fakeNetwork';

const OFFLINE_KEY = 'vendseal.dev.offline';

/** While offline, requests to `apiUrl` fail and the page still reloads. The setting survives a reload. */
export function createBrowserNetwork(apiUrl: string): FakeNetwork {
  const network = createFakeNetwork(localStorage.getItem(OFFLINE_KEY) === 'true');
  network.subscribe((isConnected) => localStorage.setItem(OFFLINE_KEY, String(!isConnected)));
  window.addEventListener('offline', () => network.setOffline(true));
  window.addEventListener('online', () => network.setOffline(false));

  const sendWithXhr = axios.getAdapter('xhr');
  axios.defaults.adapter = (config) =>
    network.isOffline()
      ? Promise.reject(new AxiosError('Simulated offline state', AxiosError.ERR_NETWORK, config))
      : sendWithXhr(config);

  const sendWithFetch = window.fetch;
  window.fetch = (input, options) =>
    network.isOffline() && String(input).startsWith(apiUrl)
      ? Promise.reject(new TypeError('Simulated offline state'))
      : sendWithFetch(input, options);

  return network;
}
