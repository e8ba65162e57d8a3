import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { createTemporaryDatabase } from '../../testing/databases.js';
import { defineBatchedLookup } from './batchedLookup.js';
import { createDatabase } from './database.js';

const database = await createTemporaryDatabase();
const db = createDatabase(database.url);
after(() => db.close().then(database.drop));

await db.query("INSERT INTO product_words VALUES ('milk'), ('bread')");
const findWord = defineBatchedLookup(
  { searchWord: 'text' },
  'SELECT word FROM product_words WHERE word = key."searchWord"',
);

function findWords(connection, searchWords) {
  return Promise.all(searchWords.map((searchWord) => findWord(connection, { searchWord })));
}

test('gives each simultaneous call the row of its own key', async () => {
  const rows = await findWords(db, ['milk', 'caviar', 'bread', 'milk']);

  assert.deepEqual(rows, [{ word: 'milk' }, undefined, { word: 'bread' }, { word: 'milk' }]);
});

test('runs one statement for simultaneous calls', async (t) => {
  const query = t.mock.fn(db.query);

  await findWords({ query }, ['milk', 'bread']);

  assert.equal(query.mock.callCount(), 1);
});

test('sees a write that follows an earlier call with the same key', async () => {
  await findWord(db, { searchWord: 'eggs' });

  await db.query("INSERT INTO product_words VALUES ('eggs')");

  assert.deepEqual(await findWord(db, { searchWord: 'eggs' }), { word: 'eggs' });
});

test("keeps a transaction's calls apart from other simultaneous calls", async () => {
  const key = { searchWord: 'tea' };

  const rows = await db.runTransaction(async (transaction) => {
    await transaction.query("INSERT INTO product_words VALUES ('tea')");
    return Promise.all([findWord(transaction, key), findWord(db, key)]);
  });

  assert.deepEqual(rows, [{ word: 'tea' }, undefined]);
});

test('answers again after a statement has failed', async (t) => {
  const connection = { query: t.mock.fn(db.query) };
  connection.query.mock.mockImplementationOnce(() => Promise.reject(new Error('connection lost')));

  await assert.rejects(findWords(connection, ['milk', 'bread']), /connection lost/);

  assert.deepEqual(await findWords(connection, ['milk']), [{ word: 'milk' }]);
});
