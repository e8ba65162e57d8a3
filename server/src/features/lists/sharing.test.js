import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createUser } from '../../../testing/factories.js';
import {
  addMember,
  buildChange,
  createInvite,
  createList,
  createSharedList,
  syncList,
} from '../../../testing/lists.js';
import { startTestServer } from '../../../testing/testServer.js';

const server = await startTestServer();

async function createOpenInvite(listName) {
  const owner = await createUser(server);
  const list = await createList(owner, listName);
  return { owner, list, ...(await createInvite(owner, list)) };
}

async function joinAsNewUser(code) {
  const user = await createUser(server);
  return user.post(`/invites/${code}/join`);
}

/** Returns the `list:changed` events that `user` receives during `runAction`. */
async function collectEvents(user, runAction) {
  const socket = await server.connectSocket(user.token);
  const events = [];
  socket.on('list:changed', (event) => events.push(event));
  await runAction();
  await new Promise((resolve) => {
    socket.once('test:end', resolve);
    server.context.events.emitToUsers([user.id], 'test:end');
  });
  socket.close();
  return events;
}

test('returns an https link that expires after 7 days', async () => {
  const { code, url, expiresAt } = await createOpenInvite();

  assert.equal(url, `https://api.bilberry.example/invites/${code}`);
  assert.equal(expiresAt, '2027-01-18T10:00:00.000Z');
});

test('accepts a code in lower case', async () => {
  const { code } = await createOpenInvite();

  const response = await joinAsNewUser(code.toLowerCase());

  assert.equal(response.json().memberCount, 2);
});

test('changes nothing when a member joins again', async () => {
  const { list, owner, editor } = await createSharedList(server);

  assert.deepEqual(await addMember(owner, list, editor), list);
});

test('rejects an expired code', async () => {
  const { code } = await createOpenInvite();
  server.clock.advanceTime({ days: 7 });

  assert.equal((await joinAsNewUser(code)).json().code, 'INVITE_NOT_FOUND');
});

test('rejects a valid code after 10 wrong ones', async () => {
  const { code } = await createOpenInvite();
  const user = await createUser(server);
  await Promise.all(Array.from({ length: 10 }, () => user.post('/invites/22222222/join')));

  assert.equal((await user.post(`/invites/${code}/join`)).statusCode, 429);
});

test('holds the limit of 20 members under simultaneous joins', async () => {
  const { code, owner, list } = await createOpenInvite();
  const users = await Promise.all(Array.from({ length: 22 }, () => createUser(server)));

  const responses = await Promise.all(users.map((user) => user.post(`/invites/${code}/join`)));

  assert.equal(responses.filter((response) => response.statusCode === 409).length, 3);
  assert.equal((await syncList(owner, list)).memberCount, 20);
});

test('describes a member without the email address', async () => {
  const { list, editor } = await createSharedList(server);

  assert.deepEqual(list.members[1], {
    userId: editor.id,
    displayName: 'Marco',
    role: 'editor',
    joinedAt: '2027-01-11T10:00:00.000Z',
  });
});

test('returns a changed display name to a member who polls', async () => {
  const { list, owner, editor } = await createSharedList(server);
  await editor.patch('/me', { displayName: 'Marco Rossi' });

  const response = await owner.post(`/lists/${list.id}/sync`, {
    version: list.version,
    changes: [],
  });

  assert.equal(response.json().members[1].displayName, 'Marco Rossi');
});

test('passes ownership to the editor who joined first', async () => {
  const { list, owner, editor } = await createSharedList(server);
  await addMember(owner, list, await createUser(server));

  await owner.post(`/lists/${list.id}/leave`);

  assert.equal((await syncList(editor, list)).ownerId, editor.id);
});

test('deletes the list when all members leave at once', async () => {
  const { list, owner, editor } = await createSharedList(server);
  const { code } = await createInvite(owner, list);

  await Promise.all([owner, editor].map((user) => user.post(`/lists/${list.id}/leave`)));

  assert.equal((await joinAsNewUser(code)).statusCode, 404);
});

test('rejects a removal by an editor', async () => {
  const { list, owner, editor } = await createSharedList(server);

  assert.equal((await editor.delete(`/lists/${list.id}/members/${owner.id}`)).statusCode, 403);
});

test('revokes the open invites when a member is removed', async () => {
  const { list, owner, editor } = await createSharedList(server);
  const { code } = await createInvite(editor, list);

  await owner.delete(`/lists/${list.id}/members/${editor.id}`);

  assert.equal((await editor.post(`/invites/${code}/join`)).statusCode, 404);
});

test("emits another member's change to a member", async () => {
  const { list, owner, editor } = await createSharedList(server);

  const events = await collectEvents(editor, () => syncList(owner, list, [buildChange()]));

  assert.deepEqual(events, [{ listId: list.id, version: 3 }]);
});

test('emits no further events to a removed member', async () => {
  const { list, owner, editor } = await createSharedList(server);
  await collectEvents(editor, () => owner.delete(`/lists/${list.id}/members/${editor.id}`));

  const events = await collectEvents(editor, () => syncList(owner, list, [buildChange()]));

  assert.deepEqual(events, []);
});

test('serves a page that opens the invite in the app', async () => {
  const { code } = await createOpenInvite();

  const response = await server.guest.get(`/invites/${code}`);

  assert.match(response.body, new RegExp(`href="bilberry://invites/${code}"`));
  assert.match(response.headers['content-security-policy'], /script-src 'self'/);
});

test("escapes the list's name on the invite page", async () => {
  const { code } = await createOpenInvite('<b>Fish & chips');

  const response = await server.guest.get(`/invites/${code}`);

  assert.match(response.body, /<h1>Join “&lt;b&gt;Fish &amp; chips”/);
});

test('limits guessing on the invite page by IP address', async () => {
  const openPage = () =>
    server.guest.get('/invites/22222222', undefined, { remoteAddress: '192.0.2.1' });
  await Promise.all(Array.from({ length: 60 }, openPage));

  assert.equal((await openPage()).statusCode, 429);
});
