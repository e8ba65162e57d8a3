import { startSession } from '../../../utils/session/thunks';
import { startRealServer } from '../testing/realServer';
import { createSharingClients, createSyncClient, describeItems } from '../testing/syncClient';
import { selectLists } from './selectors';
import { reconcileLists, retrySyncs, syncList } from './sync';

const server = startRealServer();

test('keeps three ticks that are made while responses are slow', async () => {
  const [anna] = await createSharingClients(server, { texts: ['Milk', 'Tea', 'Jam'] });
  const expectedItems = ['Milk ×1 done', 'Tea ×1 done', 'Jam ×1 done'];
  for (const text of ['Milk', 'Tea', 'Jam']) await anna.updateItem(text, { done: true });

  server.timeMs += 3000;
  await anna.deliverResponse();
  expect(describeItems(anna.getItems())).toEqual(expectedItems);

  server.timeMs += 3000;
  await anna.deliverResponse();
  expect(describeItems(await anna.getServerItems())).toEqual(expectedItems);
});

test('ignores the response to an earlier request that arrives after a later one', async () => {
  const [anna] = await createSharingClients(server, { texts: ['Milk', 'Tea'] });
  await anna.updateItem('Milk', { done: true });
  await anna.processRequest();
  await anna.updateItem('Tea', { done: true });
  await anna.dispatch(syncList(anna.listId, { isForced: true }));
  const [earlierRequest, laterRequest] = anna.requests;
  await anna.deliverResponse(laterRequest);

  await anna.deliverResponse(earlierRequest);

  expect(describeItems(anna.getItems())).toEqual(['Milk ×1 done', 'Tea ×1 done']);
});

test('keeps a list that an outdated GET /lists response lacks', async () => {
  const [anna] = await createSharingClients(server, { texts: ['Milk'] });

  await anna.dispatch(reconcileLists([]));
  await anna.deliverAllResponses();

  expect(describeItems(anna.getItems())).toEqual(['Milk ×1']);
});

test("takes the server's list after a restore to a lower version, and keeps syncing", async () => {
  const [anna] = await createSharingClients(server, { texts: ['Milk'] });
  await server.runCommand('restoreEmptyList', anna.listId);

  await anna.syncList();
  expect(anna.getItems()).toEqual([]);

  await anna.addItems('Tea');
  await anna.syncList();
  expect(describeItems(await anna.getServerItems())).toEqual(['Tea ×1']);
});

test('creates a list that was made offline before sending its items', async () => {
  const anna = await createSyncClient(server);
  await anna.createList();
  await anna.addItems('Milk', 'Tea');
  await anna.restart();

  await anna.dispatch(retrySyncs());
  await anna.deliverAllResponses();

  expect(describeItems(await anna.getServerItems())).toEqual(['Milk ×1', 'Tea ×1']);
});

test('applies an offline deletion for everyone after a restart', async () => {
  const [anna, marco] = await createSharingClients(server, { texts: ['Milk', 'Tea'] });
  await anna.updateItem('Milk', { deleted: true });
  await anna.dropResponse();
  await anna.restart();

  await anna.syncList();
  await marco.syncList();

  expect(describeItems(marco.getItems())).toEqual(['Tea ×1']);
});

test('neither duplicates nor raises a quantity when it retries after a lost response', async () => {
  const [anna] = await createSharingClients(server, { texts: ['Milk'] });
  await anna.addItems('Milk', 'Tea');
  await anna.processRequest();
  await anna.dropResponse();

  await anna.syncList();

  expect(describeItems(await anna.getServerItems())).toEqual(['Milk ×2', 'Tea ×1']);
});

test('sends nothing until the pending change is stored', async () => {
  const [anna] = await createSharingClients(server);
  anna.storage.setItem = () => new Promise(() => {});

  await anna.addItems('Milk');

  expect(anna.requests).toEqual([]);
});

test('keeps pending changes when the cached lists are lost', async () => {
  const [anna] = await createSharingClients(server);
  await anna.addItems('Milk');
  await anna.storage.removeItem('bilberry:listCache');

  await anna.restart();

  expect(describeItems(anna.getItems())).toEqual(['Milk ×1']);
});

describe('after a 401 with two pending changes', () => {
  async function signInAfterExpiry(getEmail) {
    const [anna, marco] = await createSharingClients(server);
    await server.sendRequest(anna.session, { method: 'DELETE', url: '/auth/sessions/current' });
    await anna.addItems('Milk', 'Tea');
    await anna.deliverAllResponses();
    await anna.restart();

    await anna.dispatch(startSession(await server.runCommand('createSession', getEmail(anna))));
    await anna.dispatch(retrySyncs());
    return { anna, marco };
  }

  test('syncs both when the same account signs in', async () => {
    const { anna, marco } = await signInAfterExpiry(({ session }) => session.user.email);

    await anna.deliverAllResponses();

    expect(describeItems(await marco.getServerItems())).toEqual(['Milk ×1', 'Tea ×1']);
  });

  test('neither shows nor sends them for another account', async () => {
    const { anna } = await signInAfterExpiry(() => 'niamh@example.com');

    expect(selectLists(anna.store.getState())).toEqual([]);
    expect(anna.requests.filter(({ config }) => config.url.startsWith('/lists'))).toEqual([]);
  });
});

test("deletes a removed member's copy on the next sync", async () => {
  const [anna, marco] = await createSharingClients(server, { texts: ['Milk'] });
  const url = `/lists/${anna.listId}/members/${marco.session.user.id}`;
  await server.sendRequest(anna.session, { method: 'DELETE', url });
  await marco.addItems('Tea');

  await marco.syncList();

  expect(selectLists(marco.store.getState())).toEqual([]);
});
