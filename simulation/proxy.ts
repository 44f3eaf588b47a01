import { once } from 'node:events';
import {
  Agent,
  createServer,
  type IncomingHttpHeaders,
  type IncomingMessage,
  request as sendRequest,
  type ServerResponse,
} from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';

export interface ProxiedRequest {
  method: string;
  path: string;
  headers: IncomingHttpHeaders;
  body: Buffer;
}

export interface Reply {
  status: number;
  body: Buffer;
  /** The connection breaks after half of the body. */
  isCut?: boolean;
}

/** Sends a request to the server. With `isCut` the connection breaks after half of the body. */
export type Forward = (
  request: ProxiedRequest,
  options?: { isCut: boolean },
) => Promise<Reply | null>;

/** Decides what happens to one request. A null reply breaks the connection. */
export type Handler = (request: ProxiedRequest, forward: Forward) => Promise<Reply | null>;

/** Below the server's own 5 s, so that a reused connection is never one that it is closing. */
const IDLE_SOCKET_TIMEOUT_MS = 1000;

export const passThrough: Handler = (request, forward) => forward(request);

export type Proxy = Awaited<ReturnType<typeof startProxy>>;

function getFirstHalf(body: Buffer): Buffer {
  return body.subarray(0, body.length / 2);
}

function sendReply(response: ServerResponse, reply: Reply | null): void {
  if (!reply) return void response.destroy();
  response.writeHead(reply.status, { 'content-length': reply.body.length });
  if (reply.isCut) response.write(getFirstHalf(reply.body), () => response.destroy());
  else response.end(reply.body);
}

/** The network between one phone and the server, on real sockets. Assign `handler` to inject faults. */
export async function startProxy(serverUrl: string) {
  const agent = new Agent({ keepAlive: true, timeout: IDLE_SOCKET_TIMEOUT_MS });
  const activeExchanges = new Set<Promise<void>>();

  const forward: Forward = ({ method, path, headers, body }, options) =>
    new Promise((resolve) => {
      const outgoing = sendRequest(serverUrl + path, { method, headers, agent }, (response) => {
        buffer(response).then(
          (replyBody) => resolve({ status: Number(response.statusCode), body: replyBody }),
          () => resolve(null),
        );
      });
      outgoing.on('error', () => resolve(null));
      if (options?.isCut) outgoing.write(getFirstHalf(body), () => outgoing.destroy());
      else outgoing.end(body);
    });

  async function handleExchange(
    incoming: IncomingMessage,
    response: ServerResponse,
  ): Promise<void> {
    const { method = 'GET', url: path = '/', headers } = incoming;
    // Reading fails when the phone aborts its request.
    const body = await buffer(incoming).catch(() => null);
    sendReply(response, body && (await proxy.handler({ method, path, headers, body }, forward)));
  }

  const server = createServer((incoming, response) => {
    const exchange = handleExchange(incoming, response).finally(() =>
      activeExchanges.delete(exchange),
    );
    activeExchanges.add(exchange);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const proxy = {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    handler: passThrough,
    forward,
    waitUntilDrained: () => Promise.all(activeExchanges),
    close(): void {
      server.close();
      server.closeAllConnections();
      agent.destroy();
    },
  };
  return proxy;
}
