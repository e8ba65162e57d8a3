import { randomUUID } from 'node:crypto';
import { TEST_START_TIME } from './clock.js';
import { createUser, readSuccessBody } from './factories.js';

export function createList(user, name = 'Weekly shop') {
  return readSuccessBody(user.post('/lists', { id: randomUUID(), name }));
}

export function createInvite(user, list) {
  return readSuccessBody(user.post(`/lists/${list.id}/invites`));
}

/** Has `member` join `list` with an invite from `owner`, and returns the list. */
export async function addMember(owner, list, member) {
  const { code } = await createInvite(owner, list);
  return readSuccessBody(member.post(`/invites/${code}/join`));
}

/** Returns `{ list, owner, editor }`, with two new users called Anna and Marco. */
export async function createSharedList(server) {
  const owner = await createUser(server);
  const editor = await createUser(server, { displayName: 'Marco' });
  return { list: await addMember(owner, await createList(owner), editor), owner, editor };
}

/** Returns a change that, unless `fields` differ, adds one Milk at the test clock's start time. */
export function buildChange(fields) {
  return {
    id: randomUUID(),
    isNew: true,
    text: 'Milk',
    qty: 1,
    done: false,
    deleted: false,
    updatedAt: TEST_START_TIME,
    ...fields,
  };
}

/** Sends `changes` and returns the merged list. */
export function syncList(user, list, changes = []) {
  return readSuccessBody(user.post(`/lists/${list.id}/sync`, { version: 0, changes }));
}
