import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { pick } from 'es-toolkit/object';
import { postCsv } from '../../../testing/csv.js';
import { startTestServer } from '../../../testing/testServer.js';

const server = await startTestServer();

const STORE_CELLS = {
  'Store code': '007',
  'Business name': 'Bilberry Altstadt',
  'Address line 1': 'Marktgasse 1',
  Locality: 'Zürich',
  Latitude: '47,3717',
  Longitude: '8,5434',
  'Time zone': 'Europe/Zurich',
};

beforeEach(() => server.db.query('DELETE FROM stores'));

/** Imports one row, given as its cells by column name, and returns the report. */
async function importRow(cells, query = '') {
  const lines = [Object.keys(cells).join(';'), Object.values(cells).join(';')];
  return (await postCsv(server, `/admin/stores/import${query}`, lines)).json();
}

async function readStore() {
  return (await server.admin.get('/admin/stores/007')).json();
}

test('reads coordinates with decimal commas', async () => {
  await importRow(STORE_CELLS);

  assert.deepEqual(pick(await readStore(), ['lat', 'lng']), { lat: 47.3717, lng: 8.5434 });
});

test('reads a list of departments', async () => {
  await importRow({ ...STORE_CELLS, Departments: 'Bakery, Sushi bar' });

  assert.deepEqual((await readStore()).departments, ['Bakery', 'Sushi bar']);
});

for (const [text, expectedRanges] of [
  ['8:00-12:30, 15:00-19:30', ['08:00-12:30', '15:00-19:30']],
  ['08.00 – 20.00', ['08:00-20:00']],
  ['9AM-12:30 pm', ['09:00-12:30']],
  ['19:00-02:00', ['19:00-02:00']],
  ['00:00-24:00', ['00:00-24:00']],
  ['12:00AM-12:00AM', ['00:00-24:00']],
  ['X', []],
  ['', []],
]) {
  test(`reads the hours "${text}"`, async () => {
    await importRow({ ...STORE_CELLS, 'Monday hours': text });

    const { openingHours } = await readStore();
    assert.deepEqual(
      openingHours.map(({ opens, closes }) => `${opens}-${closes}`),
      expectedRanges,
    );
  });
}

test('reads special hours', async () => {
  const specialHours = '2027-12-25: x, 2027-12-24: 8:00-12:00, 13:00-16:00';

  await importRow({ ...STORE_CELLS, 'Special hours': specialHours });

  assert.deepEqual((await readStore()).specialDays, [
    { date: '2027-12-24', closed: false, opens: '08:00', closes: '12:00' },
    { date: '2027-12-24', closed: false, opens: '13:00', closes: '16:00' },
    { date: '2027-12-25', closed: true },
  ]);
});

for (const [columnName, text, expectedMessage] of [
  ['Locality', '', /must not be empty/],
  ['Latitude', '473717', /must be <= 90/],
  ['Time zone', 'Zurich', /IANA time zone/],
  ['Monday hours', '08:00-25:00', /must be hours such as/],
  ['Monday hours', '1:00-5:00 PM', /must be hours such as/],
  ['Friday hours', '08:00-13:00, 12:00-18:00', /overlapping/],
  ['Special hours', '2027-02-30: x', /must be a date/],
  ['Special hours', '2027-12-24: x, 2027-12-24: 08:00-12:00', /closed date once/],
]) {
  test(`rejects "${text}" in ${columnName}`, async () => {
    const { errors } = await importRow({ ...STORE_CELLS, [columnName]: text });

    assert.equal(errors[0].columnName, columnName);
    assert.match(errors[0].message, expectedMessage);
  });
}

test('takes ?timezone= for a row without a time zone', async () => {
  await importRow({ ...STORE_CELLS, 'Time zone': '' }, '?timezone=europe/berlin');

  assert.equal((await readStore()).timezone, 'Europe/Berlin');
});

test('requires a time zone for a new store', async () => {
  const { errors } = await importRow({ ...STORE_CELLS, 'Time zone': '' });

  assert.equal(
    errors[0].message,
    'Time zone is required for a new store, unless the request has ?timezone=',
  );
});

test('keeps the stored values of the columns that a file leaves out', async () => {
  await importRow({
    ...STORE_CELLS,
    'Monday hours': '08:00-20:00',
    'Special hours': '2027-12-25: x',
    Services: 'Parking',
  });
  const originalStore = await readStore();

  await importRow({ 'Store code': '007', 'Sunday hours': '10:00-14:00' });

  assert.deepEqual(await readStore(), {
    ...originalStore,
    openingHours: [
      { weekday: 0, opens: '10:00', closes: '14:00' },
      { weekday: 1, opens: '08:00', closes: '20:00' },
    ],
  });
});
