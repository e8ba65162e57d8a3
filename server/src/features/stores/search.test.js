import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { postCsv } from '../../../testing/csv.js';
import { createStore } from '../../../testing/factories.js';
import { putQueueSettings } from '../../../testing/queue.js';
import { startTestServer } from '../../../testing/testServer.js';

const server = await startTestServer();

beforeEach(() => server.db.query('UPDATE stores SET is_withdrawn = true'));

async function searchStores(query) {
  const response = await server.guest.get(`/stores?${new URLSearchParams(query)}`);
  return response.json().items;
}

async function searchNames(query) {
  return (await searchStores(query)).map(({ name }) => name);
}

test('sorts by distance on the globe, not by degrees', async () => {
  await createStore(server, { name: '22 km north', lat: 60.2, lng: 10 });
  await createStore(server, { name: '17 km east', lat: 60, lng: 10.3 });

  assert.deepEqual(await searchNames({ lat: 60, lng: 10 }), ['17 km east', '22 km north']);
});

test('leaves out stores beyond 50 km', async () => {
  await createStore(server, { name: '49.9 km', lat: 0.449, lng: 0 });
  await createStore(server, { name: '50.04 km', lat: 0.45, lng: 0 });

  assert.deepEqual(await searchNames({ lat: 0, lng: 0 }), ['49.9 km']);
});

test('accepts a coordinate that is too close to zero for floating-point products', async () => {
  assert.deepEqual(await searchNames({ lat: 89.9999, lng: 1e-320 }), []);
});

test('finds a store across the antimeridian', async () => {
  await createStore(server, { name: 'Taveuni', lat: -16.8, lng: -179.95 });

  assert.deepEqual(await searchNames({ lat: -16.8, lng: 179.95 }), ['Taveuni']);
});

test('returns only the 30 nearest stores', async () => {
  await postCsv(server, '/admin/stores/import?timezone=UTC', [
    'Store code,Business name,Address line 1,Locality,Latitude,Longitude',
    ...Array.from(
      { length: 31 },
      (_, index) => `N${index},Store ${index},Road,Town,${index / 100},0`,
    ),
  ]);

  const names = await searchNames({ lat: 0.31, lng: 0 });

  assert.deepEqual([names.length, names[0], names.at(-1)], [30, 'Store 30', 'Store 1']);
});

test('requires lng with lat', async () => {
  const response = await server.guest.get('/stores?lat=53');

  assert.equal(response.json().details.parameter, 'lng');
});

for (const [query, fields] of [
  ['zurich', { city: 'Zürich' }],
  ['Zuerich', { city: 'Zürich' }],
  ['st gallen', { city: 'St. Gallen' }],
  ['st gall', { city: 'Sankt Gallen' }],
  ['d02x285', { postalCode: 'D02 X285' }],
  ['harbour road', { address: '3 Harbour Road' }],
]) {
  test(`the locality "${query}" finds ${Object.values(fields)}`, async () => {
    await createStore(server, { name: 'Other' });
    await createStore(server, { name: 'Match', ...fields });

    assert.deepEqual(await searchNames({ city: query }), ['Match']);
  });
}

test('lists the exact city before cities that contain its name', async () => {
  for (const city of ['Belp bei Bern', 'Bernau', 'Bern'])
    await createStore(server, { name: city, city });

  assert.deepEqual(await searchNames({ city: 'bern' }), ['Bern', 'Bernau', 'Belp bei Bern']);
});

test('leaves out a street that is named after the city', async () => {
  await createStore(server, { name: 'Riverside', city: 'Dublin' });
  await createStore(server, { name: 'Castletroy', city: 'Limerick', address: 'Dublin Road' });

  assert.deepEqual(await searchNames({ city: 'Dublin' }), ['Riverside']);
});

test('shows a change to a store that an earlier search returned', async () => {
  const store = await createStore(server);
  await searchStores({ city: 'Rome' });

  await putQueueSettings(server, store, { active: true, slotCapacity: 5 });

  assert.equal((await searchStores({ city: 'Rome' }))[0].queueActive, true);
});

test('renews the utcOffsets of a store that an earlier search returned', async () => {
  await createStore(server);
  await searchStores({ city: 'Rome' });

  server.clock.setTime('2027-07-01T10:00:00Z');

  const [store] = await searchStores({ city: 'Rome' });
  assert.deepEqual(store.utcOffsets[0], { from: '2027-07-01T00:00:00.000Z', offsetMinutes: 120 });
});

test('leaves a withdrawn store out of both searches', async () => {
  const { storeCode, lat, lng } = await createStore(server);

  await server.admin.delete(`/admin/stores/${storeCode}`);

  assert.deepEqual(await searchStores({ lat, lng }), []);
  assert.deepEqual(await searchStores({ city: 'Rome' }), []);
});
