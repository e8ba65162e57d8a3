import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildChange, createSharedList, syncList } from '../../../testing/lists.js';
import {
  readInboxBodies,
  runNotificationJobs,
  setPreferences,
} from '../../../testing/notifications.js';
import { startTestServer } from '../../../testing/testServer.js';

const server = await startTestServer();

async function prepareList() {
  const { list, owner: member, editor } = await createSharedList(server);
  const addItem = (text) => syncList(editor, list, [buildChange({ text })]);
  return { editor, member, list, addItem };
}

test('gathers twenty edits into one message for the other member', async () => {
  const { member, addItem } = await prepareList();

  for (let index = 0; index < 20; index += 1) await addItem(`Item ${index}`);
  await runNotificationJobs(server);

  assert.deepEqual(await readInboxBodies(member), ['Marco made changes. 20 left to buy.']);
});

test('does not notify the editor', async () => {
  const { editor, addItem } = await prepareList();

  await addItem('Milk');
  await runNotificationJobs(server);

  assert.deepEqual(await readInboxBodies(editor), []);
});

test('notifies an editor of what another member changed at the same time', async () => {
  const { editor, member, list, addItem } = await prepareList();

  await addItem('Milk');
  await syncList(member, list, [buildChange({ text: 'Eggs' })]);
  await runNotificationJobs(server);

  assert.deepEqual(await readInboxBodies(editor), ['Anna made changes. 2 left to buy.']);
});

test('updates an unread message instead of adding another', async () => {
  const { member, addItem } = await prepareList();
  await addItem('Milk');
  await runNotificationJobs(server);

  await addItem('Eggs');
  await runNotificationJobs(server);

  assert.deepEqual(await readInboxBodies(member), ['Marco made changes. 2 left to buy.']);
});

test('adds a message once the previous one is read', async () => {
  const { member, addItem } = await prepareList();
  await addItem('Milk');
  await runNotificationJobs(server);
  await member.post('/notifications/read', { until: server.clock.now() });

  await addItem('Eggs');
  await runNotificationJobs(server);

  assert.equal((await readInboxBodies(member)).length, 2);
});

test('does not notify a member who left before the message was sent', async () => {
  const { member, list, addItem } = await prepareList();
  await addItem('Milk');

  await member.post(`/lists/${list.id}/leave`);
  await runNotificationJobs(server);

  assert.deepEqual(await readInboxBodies(member), []);
});

test('does not notify a member who turned the toggle off before the message was sent', async () => {
  const { member, addItem } = await prepareList();
  await addItem('Milk');

  await setPreferences(member, { lists: false });
  await runNotificationJobs(server);

  assert.deepEqual(await readInboxBodies(member), []);
});
