import { randomUUID } from 'node:crypto';
import { tmpdir } from 'node:os';
import { pathToFileURL } from 'node:url';

import { createFakeDevices } from '../../dev/fakes/fakeDevices';
import { createFakeNetwork } from '../../dev/fakes/fakeNetwork';
import { createFakeStore } from '../../dev/subscription/fakeStore';
import { createNodeServices } from '../db/testing/storage';
import { createFakeServer } from './fakeServer';

function createMemoryTokenStore() {
  let storedToken = null;
  return {
    readToken: async () => storedToken,
    writeToken: async (token) => void (storedToken = token),
    deleteToken: async () => void (storedToken = null),
  };
}

/** Sends transfers through `server`, and also reads the temporary files of `src/db/testing`. */
function connectFiles(files, nodeFiles, server) {
  function openMediaDirectory(userId) {
    const directory = files.openMediaDirectory(userId);
    const getTemporaryDirectory = (uri) =>
      uri.startsWith(pathToFileURL(tmpdir()).href)
        ? nodeFiles.openMediaDirectory(userId)
        : directory;
    const sendRequest = (method, { url, headers, signal }) =>
      server.handleRequest({ method, path: new URL(url).pathname, headers, signal });
    return {
      ...directory,
      readTemporaryFile: (uri) => getTemporaryDirectory(uri).readTemporaryFile(uri),
      deleteTemporaryFile: (uri) => getTemporaryDirectory(uri).deleteTemporaryFile(uri),
      async uploadFile(name, request) {
        const reply = await sendRequest('put', request);
        return reply.status === 200 ? directory.uploadFile(name, request) : reply;
      },
      async downloadFile(name, request) {
        const { status } = await sendRequest('get', request);
        if (status !== 200) throw new Error(`Download of ${name} returned status ${status}`);
        const key = request.url.split('/').pop();
        if (!files.remoteFiles.has(key)) throw new Error(`The server has no file ${key}`);
        await directory.writeFile(name, files.remoteFiles.get(key));
      },
    };
  }
  return { ...files, openMediaDirectory };
}

/** One phone and its server: real SQLite in a temporary directory, and a fake for every other service. */
export function createTestServices() {
  const network = createFakeNetwork();
  const server = createFakeServer(network);
  const store = createFakeStore(async (_orgId, expiresAt) => server.setExpiry(expiresAt));
  const devices = createFakeDevices();
  const nodeServices = createNodeServices();
  const clock = { offsetMs: 0 };
  const services = {
    ...devices,
    apiUrl: 'https://vendseal.example.com',
    getCurrentTime: () => new Date(Date.now() + clock.offsetMs),
    createUuid: randomUUID,
    createSubscriptionService: store.createService,
    files: connectFiles(devices.files, nodeServices.files, server),
    network,
    sqlite: nodeServices.sqlite,
    tokenStore: createMemoryTokenStore(),
  };
  return { services, server, store, clock };
}
