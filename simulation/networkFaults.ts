import type { Handler, ProxiedRequest } from './proxy';

function createHtmlReply(status: number) {
  return { status, body: Buffer.from('<html><body>Not the Vendseal server</body></html>') };
}

export const NETWORK_FAULTS = {
  droppedRequest: async () => null,
  async lostReply(request, forward) {
    await forward(request);
    return null;
  },
  async duplicate(request, forward) {
    const [reply] = await Promise.all([forward(request), forward(request)]);
    return reply;
  },
  serverError: async () => createHtmlReply(500),
  async gatewayErrorAfterCommit(request, forward) {
    await forward(request);
    return createHtmlReply(502);
  },
  captivePortal: async () => createHtmlReply(200),
  cutRequest: (request, forward) => forward(request, { isCut: true }),
  async cutReply(request, forward) {
    const reply = await forward(request);
    return reply && { ...reply, isCut: true };
  },
} satisfies Record<string, Handler>;

/** Small pages make a pull of a few rows span several requests. */
export function limitPageSize(request: ProxiedRequest, pageSize: number): ProxiedRequest {
  if (!request.path.startsWith('/sync/pull')) return request;
  const parameters = new URLSearchParams(request.path.split('?')[1]);
  parameters.set('limit', `${pageSize}`);
  return { ...request, path: `/sync/pull?${parameters}` };
}
