import { createAction } from '@reduxjs/toolkit';

/** The payload is `{ listId, sentChanges, response, receivedAt }`; `response` is null for a 204. */
export const syncSucceeded = createAction('lists/syncSucceeded');

/** The user is no longer a member, or the list was deleted. The payload is `{ listId }`. */
export const listRemoved = createAction('lists/listRemoved');
