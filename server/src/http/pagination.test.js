import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createPageLoader } from './pagination.js';
import { INTEGER } from './schemas.js';

const loadPage = createPageLoader({ pageSize: 2, keySchemas: { id: INTEGER } });

function listRows({ after, limit }) {
  const rows = [{ id: 1 }, { id: 2 }, { id: 3 }, { id: 4 }];
  return rows.filter((row) => row.id > (after?.id ?? 0)).slice(0, limit);
}

test('nextCursor leads to the last page, which has no cursor', async () => {
  const firstPage = await loadPage(undefined, listRows);

  const lastPage = await loadPage(firstPage.nextCursor, listRows);

  assert.deepEqual(lastPage, { items: [{ id: 3 }, { id: 4 }] });
});

test('rejects a malformed cursor', async () => {
  await assert.rejects(loadPage('not-a-cursor', listRows), { code: 'INVALID_REQUEST' });
});
