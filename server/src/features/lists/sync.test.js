import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { createProduct, createUser } from '../../../testing/factories.js';
import { buildChange, createList, syncList } from '../../../testing/lists.js';
import { startTestServer } from '../../../testing/testServer.js';

const server = await startTestServer();
const user = await createUser(server);
const creamer = await createProduct(server, {
  ean: '0050000463916',
  name: 'Coffee creamer',
  category: 'Dairy',
});

const ONE_SECOND_LATER = '2027-01-11T10:00:01.000Z';

const pollList = (list, body) => user.post(`/lists/${list.id}/sync`, { changes: [], ...body });

async function addItem(fields) {
  const { items } = await syncList(user, await createList(user), [buildChange(fields)]);
  return items[0];
}

test('returns 204 for a poll at the current version', async () => {
  const list = await createList(user);

  const response = await pollList(list, { version: list.version, updatedAt: list.updatedAt });

  assert.equal(response.statusCode, 204);
});

test('runs one statement after authentication for an unchanged poll', async (testContext) => {
  const list = await createList(user);
  const spies = ['query', 'queryRow'].map((name) => testContext.mock.method(server.db, name));

  await pollList(list, { version: list.version });

  const statements = spies.flatMap((spy) => spy.mock.calls.map((call) => call.arguments[0]));
  assert.equal(statements.filter((sql) => !sql.includes('sessions')).length, 1);
});

test("returns the list for a version above the server's", async () => {
  const response = await pollList(await createList(user), { version: 40 });

  assert.equal(response.json().version, 1);
});

test('returns the list for an equal version with another updatedAt', async () => {
  const response = await pollList(await createList(user), {
    version: 1,
    updatedAt: ONE_SECOND_LATER,
  });

  assert.equal(response.statusCode, 200);
});

test('keeps the version when changes are replayed', async () => {
  const list = await createList(user);
  const changes = [
    buildChange(),
    buildChange({ qty: 2 }),
    buildChange({ text: 'Scan', ean: creamer.ean }),
  ];
  await syncList(user, list, changes);

  const { version } = await syncList(user, list, changes);

  assert.equal(version, 2);
});

test('returns the same items from a merge as from the next read', async () => {
  const list = await createList(user);
  const updatedAt = '2027-01-11T11:00:00+01:00';

  const merged = await syncList(user, list, [
    buildChange({ id: randomUUID().toUpperCase(), text: ' Tea ', note: 'green', updatedAt }),
    buildChange({ productId: creamer.id }),
  ]);

  assert.deepEqual(merged.items, (await syncList(user, list)).items);
});

test('resolves a UPC-A ean to the product with the equivalent EAN-13', async () => {
  const item = await addItem({ text: 'Barcode 050000463916', ean: '050000463916' });

  assert.deepEqual([item.productId, item.text], [creamer.id, 'Coffee creamer']);
});

test('keeps an ean that is not in the catalogue', async () => {
  const item = await addItem({ text: 'Matches', ean: '96385074' });

  assert.deepEqual([item.text, item.ean], ['Matches', '96385074']);
});

test('keeps an item with an unknown productId and promotionId as free text', async () => {
  const item = await addItem({ productId: randomUUID(), promotionId: randomUUID() });

  assert.deepEqual([item.text, item.productId, item.promotionId], ['Milk', null, null]);
});

test('gives free text the category of a catalogue match', async () => {
  const item = await addItem({ text: 'creamer' });

  assert.equal(item.category, 'Dairy');
});

test('applies a change to a merged duplicate to the surviving item', async () => {
  const list = await createList(user);
  const [original, duplicate] = [buildChange(), buildChange()];
  await syncList(user, list, [original, duplicate]);

  const { items } = await syncList(user, list, [
    { ...duplicate, qty: 4, updatedAt: ONE_SECOND_LATER },
  ]);

  assert.deepEqual(
    items.map(({ id, qty }) => ({ id, qty })),
    [{ id: original.id, qty: 4 }],
  );
});

test('returns a restored item at its original index', async () => {
  const list = await createList(user);
  const deletion = buildChange({ deleted: true });
  await syncList(user, list, [deletion, buildChange({ text: 'Tea' })]);

  const { items } = await syncList(user, list, [
    { ...deletion, deleted: false, updatedAt: ONE_SECOND_LATER },
  ]);

  assert.equal(items[0].text, 'Milk');
});

test("retains a deleted item for 30 days by the server's clock", async () => {
  const list = await createList(user);
  const change = buildChange({ deleted: true, updatedAt: '2026-01-01T00:00:00Z' });
  await syncList(user, list, [change]);
  server.clock.advanceTime({ days: 29 });
  await server.runJob('purgeListData');

  const { items } = await syncList(user, list, [buildChange({ id: change.id, isNew: false })]);

  assert.equal(items.length, 1);
});

test('holds the limit of 300 items under simultaneous syncs', async () => {
  const list = await createList(user);
  const buildBatch = (prefix) =>
    Array.from({ length: 80 }, (_, index) => buildChange({ text: `${prefix} ${index}` }));

  await Promise.all(['a', 'b', 'c', 'd'].map((prefix) => syncList(user, list, buildBatch(prefix))));

  assert.equal((await syncList(user, list)).items.length, 300);
});

test('leaves an item unchanged when another list receives its id', async () => {
  const list = await createList(user);
  const change = buildChange();
  await syncList(user, list, [change]);

  await addItem({ id: change.id, text: 'Tea', updatedAt: ONE_SECOND_LATER });

  assert.equal((await syncList(user, list)).items[0].text, 'Milk');
});

test('names the parameter of a qty above 99', async () => {
  const changes = [buildChange({ qty: 120 })];

  const response = await pollList(await createList(user), { version: 0, changes });

  assert.deepEqual(response.json().details, {
    parameter: 'changes.0.qty',
    reason: 'must be <= 99, received 120',
  });
});
