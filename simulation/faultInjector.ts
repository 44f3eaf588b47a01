import { setTimeout } from 'node:timers/promises';

import { limitPageSize, NETWORK_FAULTS } from './networkFaults';
import type { Phone } from './phone';
import { type Handler, passThrough, type ProxiedRequest, type Reply } from './proxy';
import { createRandom, type Random } from './random';
import type { SimulationServer } from './server';

const FAULT_PROBABILITY = 0.35;
const PULL_PAGE_SIZE = 4;
const MAX_KILL_DELAY_MS = 60;

/** Decides the fate of each request of one phone. */
export class FaultInjector {
  isOffline = false;
  /** The next push or upload is in flight when the server is killed. */
  killsServer = false;
  private readonly delayedRequests: ProxiedRequest[] = [];
  private readonly random: Random;

  constructor(
    readonly phone: Phone,
    private readonly server: SimulationServer,
    seed: string,
    private readonly recordEvent: (name: string) => void,
  ) {
    this.random = createRandom(seed);
    phone.network.handler = async (request, forward) => {
      const reply = await this.handleRequest(limitPageSize(request, PULL_PAGE_SIZE), forward);
      if (reply?.status === 401 || reply?.status === 402) recordEvent(`status${reply.status}`);
      return reply;
    };
  }

  /** Delivers requests that the phone has long given up on, possibly after newer edits. */
  async deliverDelayedRequests(): Promise<void> {
    await Promise.all(
      this.delayedRequests.splice(0).map((request) => this.phone.network.forward(request)),
    );
  }

  async stop(): Promise<void> {
    this.phone.network.handler = passThrough;
    await this.phone.network.waitUntilDrained();
    await this.deliverDelayedRequests();
  }

  private readonly delayRequest: Handler = async (request) => {
    this.delayedRequests.push(request);
    return null;
  };

  private readonly killServer: Handler = async (request, forward) => {
    let reply: Promise<Reply | null> | null = null;
    await this.server.killAndRestart(() => {
      reply = forward(request);
      return setTimeout(this.random.getInteger(MAX_KILL_DELAY_MS));
    });
    return reply;
  };

  private readonly handleRequest: Handler = async (request, forward) => {
    if (this.isOffline) return null;
    if (this.killsServer && request.method !== 'GET') {
      this.killsServer = false;
      this.recordEvent('serverKill');
      return this.killServer(request, forward);
    }
    const faults = Object.entries<Handler>({
      ...NETWORK_FAULTS,
      delayedRequest: this.delayRequest,
    });
    const fault = this.random.getFraction() < FAULT_PROBABILITY && this.random.pickItem(faults);
    if (!fault) return forward(request);
    const [name, injectFault] = fault;
    this.recordEvent(name);
    return injectFault(request, forward);
  };
}
