import { createFakeDevice } from '../../../../dev/preview/fakes/device';
import { createFakeServices } from '../../../../dev/preview/fakes/services';
import { buildStoredState } from '../../../../dev/storedState';
import { createReduxStore } from '../../../reduxStore';
import { createMemoryStorage, PERSISTENCE_DELAY_MS } from '../../../testing';
import { selectIsRehydrated } from '../../../utils/appStatus';
import { restoreSession } from '../../../utils/session/thunks';
import { addItems, createList, updateItems } from '../store/edits';
import { restorePendingLists } from '../store/pendingStorage';
import { selectList } from '../store/selectors';
import { syncList } from '../store/sync';

/** Holds each request in `requests` until the test processes, delivers or drops it. */
function createManualNetwork(server, runOnClient) {
  const requests = [];

  function settleRequest(request, settlePromise) {
    requests.splice(requests.indexOf(request), 1);
    return runOnClient(settlePromise);
  }

  const network = {
    requests,
    http: {
      request: (config) =>
        new Promise((resolve, reject) => requests.push({ config, resolve, reject })),
    },
    async processRequest(request = requests[0]) {
      request.response = await server.runCommand('sendRequest', request.config);
    },
    async deliverResponse(request = requests[0]) {
      if (!request.response) await network.processRequest(request);
      const { response, resolve, reject } = request;
      await settleRequest(request, () =>
        response.status < 400 ? resolve(response) : reject({ response }),
      );
    },
    dropResponse: (request = requests[0]) =>
      settleRequest(request, () => request.reject({ code: 'ERR_NETWORK' })),
    async deliverAllResponses() {
      while (requests.length > 0) await network.deliverResponse();
    },
  };
  return network;
}

/** Returns the app's real store for a new user, with a clock that is `skewMs` ahead of the server's. */
export async function createSyncClient(server, { listId } = {}) {
  const session = await server.runCommand('createSession');
  const storage = createMemoryStorage(buildStoredState(session));

  async function runOnClient(runAction) {
    jest.setSystemTime(server.timeMs + client.skewMs);
    runAction();
    await jest.advanceTimersByTimeAsync(0);
  }

  const { http, ...network } = createManualNetwork(server, runOnClient);
  let services;

  const client = {
    ...network,
    session,
    storage,
    listId,
    skewMs: 0,
    dispatch: (action) => runOnClient(() => client.store.dispatch(action)),

    /** Ends the process without warning, so its requests and its delayed writes are lost. */
    async restart() {
      if (services) services.storage.setItem = async () => {};
      network.requests.length = 0;
      services = createFakeServices({
        device: createFakeDevice(),
        http,
        storage: { ...storage, setItem: (key, value) => storage.setItem(key, value) },
      });
      await runOnClient(() => {
        client.store = createReduxStore(services);
      });
      while (!selectIsRehydrated(client.store.getState())) await jest.advanceTimersByTimeAsync(1);
      await client.store.dispatch(restoreSession());
      await client.store.dispatch(restorePendingLists());
    },

    createList: () =>
      runOnClient(() => {
        client.listId = client.store.dispatch(createList('Weekly shop'));
      }),
    getItems: () => selectList(client.store.getState(), client.listId)?.items,
    getServerItems: async () =>
      (await server.sendRequest(session, { url: `/lists/${client.listId}` })).items,
    addItems: (...texts) =>
      client.dispatch(
        addItems(
          client.listId,
          texts.map((text) => ({ text })),
        ),
      ),
    updateItem(text, fields) {
      const items = client.getItems().filter((item) => item.text === text);
      return client.dispatch(updateItems(client.listId, items, fields));
    },
    async syncList() {
      await client.dispatch(syncList(client.listId));
      await network.deliverAllResponses();
    },
  };

  await client.restart();
  return client;
}

/** Returns `clientCount` synced clients that share a list with the items `texts`. The first owns it. */
export async function createSharingClients(server, { clientCount = 2, texts = [] } = {}) {
  const owner = await createSyncClient(server);
  await owner.createList();
  await owner.addItems(...texts);
  await owner.syncList();

  const { listId } = owner;
  const { code } = await server.sendRequest(owner.session, {
    method: 'POST',
    url: `/lists/${listId}/invites`,
  });
  const clients = [owner];
  while (clients.length < clientCount) {
    const client = await createSyncClient(server, { listId });
    await server.sendRequest(client.session, { method: 'POST', url: `/invites/${code}/join` });
    clients.push(client);
  }
  for (const client of clients) await client.syncList();
  await flushPersistence();
  return clients;
}

/** Lets redux-remember write the cached lists. */
export function flushPersistence() {
  return jest.advanceTimersByTimeAsync(PERSISTENCE_DELAY_MS);
}

/** Returns, for example, `['Milk ×2', 'Tea ×1 done']`. */
export function describeItems(items) {
  return items.map(({ text, qty, done }) => `${text} ×${qty}${done ? ' done' : ''}`);
}
