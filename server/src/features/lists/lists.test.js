import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createUser, readSuccessBody } from '../../../testing/factories.js';
import { buildChange, createList, createSharedList, syncList } from '../../../testing/lists.js';
import { startTestServer } from '../../../testing/testServer.js';
import { exportListsData } from './accountService.js';

const server = await startTestServer();

test('returns 200 for a replayed creation', async () => {
  const user = await createUser(server);
  const { id, name } = await createList(user);

  const response = await user.post('/lists', { id, name });

  assert.equal(response.statusCode, 200);
});

test('returns the current name for a creation that is replayed after a rename', async () => {
  const user = await createUser(server);
  const { id, name } = await createList(user);
  await user.patch(`/lists/${id}`, { name: 'Party' });

  const response = await user.post('/lists', { id, name });

  assert.equal(response.json().name, 'Party');
});

test('rejects the id of an existing list with another name', async () => {
  const user = await createUser(server);
  const { id } = await createList(user);

  const response = await user.post('/lists', { id, name: 'Party' });

  assert.equal(response.json().code, 'IDEMPOTENCY_CONFLICT');
});

test("rejects the id of another user's list", async () => {
  const { id, name } = await createList(await createUser(server));
  const otherUser = await createUser(server);

  const response = await otherUser.post('/lists', { id, name });

  assert.equal(response.json().code, 'IDEMPOTENCY_CONFLICT');
});

test('counts the members and the items that are not deleted', async () => {
  const { list, editor } = await createSharedList(server);
  await syncList(editor, list, [
    buildChange(),
    buildChange({ text: 'Tea', done: true }),
    buildChange({ text: 'Jam', deleted: true }),
  ]);

  const [{ memberCount, itemCount, openItemCount }] = (await editor.get('/lists')).json().items;

  assert.deepEqual(
    { memberCount, itemCount, openItemCount },
    { memberCount: 2, itemCount: 2, openItemCount: 1 },
  );
});

test('raises the version on a rename', async () => {
  const user = await createUser(server);
  const list = await createList(user);

  const { name, version } = await readSuccessBody(
    user.patch(`/lists/${list.id}`, { name: ' Party ' }),
  );

  assert.deepEqual({ name, version }, { name: 'Party', version: 2 });
});

test('returns 404 to a non-member on every route of a list', async () => {
  const { list, editor } = await createSharedList(server);
  const user = await createUser(server);
  const url = `/lists/${list.id}`;

  const responses = await Promise.all([
    user.get(url),
    user.patch(url, { name: 'Party' }),
    user.delete(url),
    user.post(`${url}/sync`, { version: list.version, changes: [] }),
    user.post(`${url}/sync`, { version: 0, changes: [buildChange()] }),
    user.post(`${url}/invites`),
    user.post(`${url}/leave`),
    user.delete(`${url}/members/${editor.id}`),
  ]);

  assert.deepEqual(
    new Set(responses.map((response) => response.json().code)),
    new Set(['LIST_NOT_FOUND']),
  );
});

test('rejects a deletion by an editor', async () => {
  const { list, editor } = await createSharedList(server);

  const response = await editor.delete(`/lists/${list.id}`);

  assert.equal(response.json().code, 'LIST_OWNER_REQUIRED');
});

test('deletes a list for every member', async () => {
  const { list, owner, editor } = await createSharedList(server);

  await owner.delete(`/lists/${list.id}`);

  assert.deepEqual((await editor.get('/lists')).json().items, []);
});

test('deletes the lists of a deleted account', async () => {
  const { owner, editor } = await createSharedList(server);

  await owner.delete('/me');

  assert.deepEqual((await editor.get('/lists')).json().items, []);
});

test("keeps a deleted account's items on another user's list without its id", async () => {
  const { list, owner, editor } = await createSharedList(server);
  const { version } = await syncList(editor, list, [buildChange()]);

  await editor.delete('/me');

  const response = await owner.post(`/lists/${list.id}/sync`, { version, changes: [] });
  const [{ text, addedBy, updatedBy }] = response.json().items;
  assert.deepEqual({ text, addedBy, updatedBy }, { text: 'Milk', addedBy: null, updatedBy: null });
});

test('exports only the items that the user added', async () => {
  const { list, owner, editor } = await createSharedList(server);
  await syncList(owner, list, [buildChange()]);
  await syncList(editor, list, [buildChange({ text: 'Tea' })]);

  const { listItems } = await exportListsData(server.db, editor.id);

  assert.deepEqual(
    listItems.map((item) => item.text),
    ['Tea'],
  );
});
