import axios from 'axios';
import { addDays } from 'date-fns';

import { createEntitlement, EMPTY_PLAN, USERS } from './accountFactories';

export const SIGN_IN_CODE = '123456';

const PUSHED_ENTITIES = ['customer', 'article', 'machine', 'report', 'loginEvent'];

export function createErrorReply(status, code) {
  return { status, body: { code, message: code } };
}

/** The parts of the HTTP API and of /live that the app uses. Tests read and assign its fields. */
export function createFakeServer(network) {
  const sockets = new Set();
  let tokenCount = 0;
  let pullCount = 0;

  const server = {
    users: Object.values(USERS).map((user) => ({ ...user })),
    userIdsByToken: new Map(),
    expiresAt: addDays(new Date(), 30).toISOString(),
    plan: EMPTY_PLAN,
    /** Every request that arrived, as `{ method, path, body, userId }`. */
    requests: [],
    /** Every accepted row, as `{ entity, id, row, userId }`. */
    pushedRows: [],
    /** Delivered by the next pull: any of `customers`, `articles`, `machines` and `reports`. */
    rowsToPull: {},
    /** Return a reply, or a promise of one, to replace the normal reply to a request. */
    intercept: (_request) => undefined,
    /** Return `{ status, code }` to refuse a pushed row. */
    refuseRow: (_entity, _row) => undefined,

    createToken(userId) {
      const token = `token-${++tokenCount}`;
      server.userIdsByToken.set(token, userId);
      return token;
    },
    /** Null revokes the subscription, as the dev server's route does. */
    setExpiry(expiresAt) {
      server.expiresAt = expiresAt ?? new Date().toISOString();
    },
    sendLiveEvent(type) {
      sockets.forEach((socket) => socket.onmessage?.({ data: JSON.stringify({ type }) }));
    },
    listRequests: (pathPrefix) => server.requests.filter(({ path }) => path.startsWith(pathPrefix)),
    listPushedRows: (entity) => server.pushedRows.filter((row) => row.entity === entity),
    getEntitlement,
    handleRequest,
  };

  function getEntitlement(userId) {
    const serverTime = new Date().toISOString();
    const { expiresAt, plan } = server;
    const active = expiresAt !== null && expiresAt > serverTime;
    const isOwner = userId === USERS.owner.id;
    return createEntitlement({ userId, active, expiresAt, serverTime, isOwner, plan });
  }

  function verifyCode({ email, code }) {
    const user = server.users.find((candidate) => candidate.email === email);
    if (!user || code !== SIGN_IN_CODE) return createErrorReply(401, 'invalid_code');
    return { status: 200, body: { user, token: server.createToken(user.id) } };
  }

  function pushRow(entity, row, userId) {
    const id = row.id ?? row.content.id;
    const refusal = server.refuseRow(entity, row);
    if (refusal) return { entity, id, ...refusal };
    server.pushedRows.push({ entity, id, row, userId });
    const auditProof = { sequence: server.pushedRows.length, chainValue: 'c'.repeat(64) };
    const receivedAt = new Date().toISOString();
    return { entity, id, status: 200, code: 'applied', receivedAt, auditProof };
  }

  function pullRows({ limit }) {
    const page = { customers: [], articles: [], machines: [], reports: [], hasMore: false };
    // A request with a limit only asks for the epoch.
    const rows = limit ? {} : server.rowsToPull;
    if (!limit) server.rowsToPull = {};
    return { ...page, ...rows, cursor: String(++pullCount), syncEpoch: 'epoch' };
  }

  function routeRequest({ path, body, params, userId }, token) {
    if (path === '/auth/request-code') return { status: 204 };
    if (path === '/auth/verify') return verifyCode(body);
    if (!userId) return createErrorReply(401, 'unauthenticated');
    if (path === '/auth/me') {
      return { status: 200, body: server.users.find(({ id }) => id === userId) };
    }
    if (path === '/auth/sign-out') {
      server.userIdsByToken.delete(token);
      return { status: 204 };
    }
    if (path === '/entitlement') return { status: 200, body: getEntitlement(userId) };
    if (!getEntitlement(userId).active) return createErrorReply(402, 'subscription_required');
    if (path === '/sync/pull') return { status: 200, body: pullRows(params) };
    if (path !== '/sync/push') return { status: 200, body: { remoteKey: path } };
    const results = PUSHED_ENTITIES.flatMap((entity) =>
      (body[`${entity}s`] ?? []).map((row) => pushRow(entity, row, userId)),
    );
    return { status: 200, body: { results } };
  }

  async function handleRequest({ method, path, headers, body, params = {}, signal }) {
    if (network.isOffline()) throw new Error('The network is offline');
    const token = headers.Authorization?.replace('Bearer ', '');
    const request = { method, path, body, params, userId: server.userIdsByToken.get(token) };
    server.requests.push(request);
    const abortion = new Promise((_resolve, reject) =>
      signal?.addEventListener('abort', () => reject(new Error('The request was aborted'))),
    );
    const interceptedReply = await Promise.race([server.intercept(request), abortion]);
    const reply = interceptedReply ?? routeRequest(request, token);
    return { status: reply.status, body: reply.body ? JSON.stringify(reply.body) : '' };
  }

  axios.defaults.adapter = async (config) => {
    const body = config.data && JSON.parse(config.data);
    const reply = await handleRequest({ ...config, path: config.url, body });
    return { status: reply.status, data: reply.body, headers: {}, config };
  };

  globalThis.WebSocket = class FakeSocket {
    constructor() {
      sockets.add(this);
    }
    close() {
      sockets.delete(this);
    }
  };

  return server;
}
