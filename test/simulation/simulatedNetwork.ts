import type { AxiosResponse } from 'axios';

import type { Cluster } from './cluster';
import type { Random } from './random';
import type { SimulatedServer } from './simulatedServer';
import { TrafficLog } from './trafficLog';
import { flushPhoneTasks } from '../support/testPhone';
import { type HttpRequest, sendOverHttp } from '../support/testPhoneHttp';

const MAX_DRAINED_EXCHANGES = 1000;

/** A request on its way to a server or, once it has a `reply`, on its way back. */
export interface Exchange {
  phoneName: string;
  request: HttpRequest;
  reply?: AxiosResponse;
  resolve(reply: AxiosResponse): void;
  reject(error: Error): void;
}

export function sendToServer(request: HttpRequest, server: SimulatedServer): Promise<AxiosResponse> {
  // Compression and redirect handling are off because they only cost time here.
  const headers = request.headers.concat({ 'Accept-Encoding': 'identity' });
  return sendOverHttp({ ...request, headers, baseURL: server.url, signal: undefined, maxRedirects: 0 });
}

/** Holds every request until a step moves it, so that anything can happen while one is in flight. */
export class SimulatedNetwork {
  readonly traffic = new TrafficLog();
  exchanges: Exchange[] = [];

  constructor(
    private readonly cluster: Cluster,
    private readonly random: Random,
    private readonly getTime: () => number,
  ) {}

  enqueueRequest(phoneName: string, request: HttpRequest): Promise<AxiosResponse> {
    const settled = new AbortController();
    return new Promise<AxiosResponse>((resolve, reject) => {
      this.exchanges.push({ phoneName, request, resolve, reject });
      // An aborted request has already left the phone, so it stays in flight.
      request.signal?.addEventListener?.('abort', () => reject(new Error('request aborted')), {
        signal: settled.signal,
      });
    }).finally(() => settled.abort());
  }

  /** Adds a copy of the request whose reply reaches no one. */
  enqueueDuplicate({ phoneName, request }: Exchange): Exchange {
    const duplicate = {
      phoneName: `duplicate from ${phoneName}`,
      request,
      resolve: () => undefined,
      reject: () => undefined,
    };
    this.exchanges.push(duplicate);
    return duplicate;
  }

  /** Sends the requests that have no reply yet, all at once and to alternating servers. */
  async deliverRequests(exchanges: Exchange[]): Promise<void> {
    const { servers } = this.cluster;
    const firstIndex = this.random.pickInteger(0, servers.length - 1);
    const deliveries = exchanges
      .filter((exchange) => !exchange.reply)
      .map((exchange, index) => ({ exchange, server: servers[(firstIndex + index) % servers.length]! }));
    for (const server of new Set(deliveries.map((delivery) => delivery.server)))
      await server.applyControl({ time: this.getTime() });
    await Promise.all(
      deliveries.map(async ({ exchange, server }) => {
        exchange.reply = await sendToServer(exchange.request, server);
        this.traffic.recordExchange(exchange.request, exchange.reply, this.getTime());
      }),
    );
  }

  /** Ends the exchange with `reply`, or with a network error when there is none. */
  finishExchange(exchange: Exchange, reply?: AxiosResponse): void {
    this.exchanges = this.exchanges.filter((other) => other !== exchange);
    if (reply) exchange.resolve(reply);
    else exchange.reject(new Error('Network Error'));
  }

  /** Completes matching exchanges without faults, including those that they lead to. */
  async drainExchanges(isSelected: (exchange: Exchange) => boolean = () => true): Promise<void> {
    for (let exchangeCount = 0; exchangeCount < MAX_DRAINED_EXCHANGES; exchangeCount += 1) {
      await flushPhoneTasks();
      const exchange = this.exchanges.find(isSelected);
      if (!exchange) return;
      await this.deliverRequests([exchange]);
      this.finishExchange(exchange, exchange.reply);
    }
    throw new Error(`the phones are still sending after ${MAX_DRAINED_EXCHANGES} requests`);
  }
}
