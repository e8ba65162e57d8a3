import { milliseconds } from 'date-fns/milliseconds';
import * as fc from 'fast-check';
import { startRealServer } from '../testing/realServer';
import { createSharingClients, flushPersistence } from '../testing/syncClient';
import { selectPendingChangeCount } from './selectors';
import { syncList } from './sync';

const { LIST_SYNC_SEED = 4, LIST_SYNC_RUN_COUNT = 20 } = process.env;

const server = startRealServer();

const CLIENT_COUNT = 3;
const SKEWS_MS = [0, 4000, 6000, -milliseconds({ hours: 1 }), milliseconds({ years: 1 })];

/** Each step receives a client and random parameters. `request` is undefined if none is in flight. */
const STEPS = {
  addItem: (client, { text }) => client.addItems(text),
  editItem: (client, { text, qty, done }) => client.updateItem(text, { qty, done }),
  deleteItem: (client, { text }) => client.updateItem(text, { deleted: true }),
  startOverlappingSync: (client) => client.dispatch(syncList(client.listId, { isForced: true })),
  completeSync: (client) => client.syncList(),
  // A request that is processed again is a repeated request.
  processRequest: (client, { request }) => request && client.processRequest(request),
  deliverResponse: (client, { request }) => request && client.deliverResponse(request),
  dropResponse: (client, { request }) => request && client.dropResponse(request),
  restartApp: (client) => client.restart(),
  changeClock(client, { skewMs }) {
    client.skewMs = skewMs;
  },
  advanceTime() {
    server.timeMs += 2000;
    return flushPersistence();
  },
};

const stepArbitrary = fc.record({
  name: fc.constantFrom('addItem', 'editItem', 'processRequest', ...Object.keys(STEPS)),
  clientIndex: fc.nat(CLIENT_COUNT - 1),
  requestIndex: fc.nat(5),
  text: fc.constantFrom('Milk', 'Tea', 'Jam', 'Rice'),
  qty: fc.integer({ min: 1, max: 99 }),
  done: fc.boolean(),
  skewMs: fc.constantFrom(...SKEWS_MS),
});

function listUndeletedAdditions(steps) {
  const listTexts = (name) => steps.filter((step) => step.name === name).map(({ text }) => text);
  return listTexts('addItem').filter((text) => !listTexts('deleteItem').includes(text));
}

async function assertConvergence(steps) {
  const clients = await createSharingClients(server, { clientCount: CLIENT_COUNT });
  for (const { name, clientIndex, requestIndex, ...parameters } of steps) {
    const client = clients[clientIndex];
    const request = client.requests[requestIndex % client.requests.length];
    await STEPS[name](client, { ...parameters, request });
  }
  for (const client of [...clients, ...clients]) await client.syncList();

  const serverItems = await clients[0].getServerItems();
  for (const client of clients) {
    expect(client.getItems()).toEqual(serverItems);
    expect(selectPendingChangeCount(client.store.getState())).toBe(0);
  }
  const texts = serverItems.map((item) => item.text);
  expect(texts).toEqual([...new Set(texts)]);
  expect(texts).toEqual(expect.arrayContaining(listUndeletedAdditions(steps)));
}

test(
  'three clients converge with no duplicate and no lost addition',
  () =>
    fc.assert(
      fc.asyncProperty(fc.array(stepArbitrary, { maxLength: 150, size: 'max' }), assertConvergence),
      {
        seed: Number(LIST_SYNC_SEED),
        numRuns: Number(LIST_SYNC_RUN_COUNT),
        // Shrinking against a real database would exceed the timeout.
        endOnFailure: true,
      },
    ),
  LIST_SYNC_RUN_COUNT * 6000,
);
