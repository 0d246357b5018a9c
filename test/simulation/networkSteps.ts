import { type Exchange, sendToServer } from './simulatedNetwork';
import type { SimulationState } from './simulationState';
import { isPush, replyWithPortalPage, replyWithServerError } from '../support/testPhoneHttp';

type NetworkStep = (state: SimulationState, exchange: Exchange) => Promise<void>;

/** A little more than a push of one trip runs, so that a kill can fall after any of its statements. */
const MAX_QUERIES_UNTIL_KILL = 13;

const completeExchange: NetworkStep = async ({ network }, exchange) => {
  await network.deliverRequests([exchange]);
  network.finishExchange(exchange, exchange.reply);
};

const completeSync: NetworkStep = ({ network }, { phoneName }) =>
  network.drainExchanges((exchange) => exchange.phoneName === phoneName);

const delayReply: NetworkStep = ({ network }, exchange) => network.deliverRequests([exchange]);

const deliverAllConcurrently: NetworkStep = ({ network }) => network.deliverRequests(network.exchanges);

const loseRequest: NetworkStep = async ({ network }, exchange) => network.finishExchange(exchange);

const loseReply: NetworkStep = async ({ network }, exchange) => {
  await network.deliverRequests([exchange]);
  network.finishExchange(exchange);
};

const duplicateConcurrently: NetworkStep = async ({ network }, exchange) => {
  const duplicate = network.enqueueDuplicate(exchange);
  await network.deliverRequests([exchange, duplicate]);
  network.finishExchange(duplicate);
  network.finishExchange(exchange, exchange.reply);
};

const duplicateWithDelay: NetworkStep = async (state, exchange) => {
  state.network.enqueueDuplicate(exchange);
  await completeExchange(state, exchange);
};

/** The phone gives up, and the request still arrives at some later step. */
const timeOutRequest: NetworkStep = async ({ network }, exchange) => {
  network.enqueueDuplicate(exchange);
  network.finishExchange(exchange);
};

const injectServerError: NetworkStep = async ({ network, random }, exchange) => {
  if (random.pickBoolean()) await network.deliverRequests([exchange]);
  network.finishExchange(exchange, await replyWithServerError(exchange.request));
};

const injectPortalPage: NetworkStep = async ({ network }, exchange) =>
  network.finishExchange(exchange, await replyWithPortalPage(exchange.request));

const killServer: NetworkStep = async (state, exchange) => {
  const { clock, cluster, network, random } = state;
  const server = random.pickItem(cluster.servers)!;
  state.remainingServerKills -= 1;
  await server.applyControl({
    time: clock.time,
    queriesUntilKill: random.pickInteger(1, MAX_QUERIES_UNTIL_KILL),
  });
  await sendToServer(exchange.request, server).catch(() =>
    state.trace.push({ name: 'serverDiedMidRequest', subject: exchange.phoneName }),
  );
  await cluster.replaceServer(server);
  network.finishExchange(exchange);
};

const NETWORK_STEPS: [number, NetworkStep][] = [
  [40, completeExchange],
  [14, completeSync],
  [12, delayReply],
  [2, deliverAllConcurrently],
  [4, loseRequest],
  [7, loseReply],
  [4, duplicateConcurrently],
  [4, duplicateWithDelay],
  [3, timeOutRequest],
  [3, injectServerError],
  [3, injectPortalPage],
];

/** Moves or breaks one exchange that is in flight. */
export async function runNetworkStep(state: SimulationState): Promise<void> {
  const exchange = state.random.pickItem(state.network.exchanges);
  if (!exchange) return;
  const { phoneName, request } = exchange;
  const killWeight = isPush(request) ? 30 : 1;
  const step = state.random.pickWeighted([
    ...NETWORK_STEPS,
    [state.remainingServerKills > 0 ? killWeight : 0, killServer],
  ]);
  state.trace.push({ name: step.name, subject: `${phoneName}: ${request.method} ${request.url}` });
  await step(state, exchange);
}
