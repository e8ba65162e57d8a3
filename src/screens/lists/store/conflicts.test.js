import { milliseconds } from 'date-fns/milliseconds';
import { startRealServer } from '../testing/realServer';
import { createSharingClients, describeItems } from '../testing/syncClient';

const server = startRealServer();

async function syncInOrder(...clients) {
  for (const client of clients) await client.syncList();
}

test('keeps one row when two members each add Milk offline', async () => {
  const [anna, marco] = await createSharingClients(server);
  await anna.addItems('Milk');
  await marco.addItems('milk');

  await syncInOrder(anna, marco);

  expect(describeItems(marco.getItems())).toEqual(['Milk ×1']);
});

test('keeps the later of two offline changes, with its editor, even if it arrives first', async () => {
  const [anna, marco] = await createSharingClients(server, { texts: ['Milk'] });
  await anna.updateItem('Milk', { qty: 5 });
  server.timeMs += 1000;
  await marco.updateItem('Milk', { qty: 3 });

  await syncInOrder(marco, anna);

  expect(anna.getItems()).toMatchObject([{ qty: 3, updatedBy: marco.session.user.id }]);
});

test('applies the tick of a just added item from a clock that is one hour slow', async () => {
  const [anna, marco] = await createSharingClients(server, { texts: ['Milk'] });
  marco.skewMs = -milliseconds({ hours: 1 });

  await marco.updateItem('Milk', { done: true });
  await syncInOrder(marco, anna);

  expect(describeItems(anna.getItems())).toEqual(['Milk ×1 done']);
});

test('corrects a slow clock, so that its later change wins a conflict', async () => {
  const [anna, marco] = await createSharingClients(server);
  marco.skewMs = -milliseconds({ hours: 1 });
  await anna.addItems('Milk');
  await syncInOrder(anna, marco);
  server.timeMs += 1000;
  await anna.updateItem('Milk', { qty: 5 });
  server.timeMs += 1000;

  await marco.updateItem('Milk', { qty: 3 });
  await syncInOrder(marco, anna);

  expect(describeItems(anna.getItems())).toEqual(['Milk ×3']);
});

test('lets others edit an item after an edit from a clock that is one year fast', async () => {
  const [anna, marco] = await createSharingClients(server, { texts: ['Milk'] });
  marco.skewMs = milliseconds({ years: 1 });
  await marco.updateItem('Milk', { qty: 2 });
  await syncInOrder(marco, anna);

  await anna.updateItem('Milk', { done: true });
  await syncInOrder(anna, marco);

  expect(describeItems(marco.getItems())).toEqual(['Milk ×2 done']);
});

test('rejects an edit to a purged item on day 31, and accepts a new item', async () => {
  const [anna, marco] = await createSharingClients(server, { texts: ['Milk'] });
  await anna.updateItem('Milk', { deleted: true });
  await anna.syncList();
  server.timeMs += milliseconds({ days: 31 });
  await server.runCommand('purgeListData');

  await marco.updateItem('Milk', { qty: 2 });
  await marco.addItems('Tea');
  await marco.syncList();

  expect(describeItems(marco.getItems())).toEqual(['Tea ×1']);
  expect(describeItems(await marco.getServerItems())).toEqual(['Tea ×1']);
});

describe('when offline additions pass 300 items', () => {
  async function overfillList() {
    const texts = Array.from({ length: 299 }, (_, index) => `Item ${index}`);
    const [anna] = await createSharingClients(server, { clientCount: 1, texts });
    await anna.addItems('Milk', 'Tea');
    await anna.syncList();
    return anna;
  }

  test('rejects only the excess, and keeps it', async () => {
    const anna = await overfillList();

    expect((await anna.getServerItems()).at(-1).text).toBe('Milk');
    expect(anna.getItems().filter((item) => item.isOverLimit)).toMatchObject([{ text: 'Tea' }]);
  });

  test('sends the excess once a deletion makes room', async () => {
    const anna = await overfillList();

    await anna.updateItem('Milk', { deleted: true });
    await anna.deliverAllResponses();

    expect((await anna.getServerItems()).at(-1).text).toBe('Tea');
  });
});
