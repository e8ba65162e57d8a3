// The behaviour that all imports share, through the product import.

import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { appendCheckDigit } from '@bilberry/domain';
import { postCsv } from '../../testing/csv.js';
import { startTestServer } from '../../testing/testServer.js';

const server = await startTestServer();

beforeEach(() => server.db.query('DELETE FROM products'));

async function importProducts(content, { query = '', contentType } = {}) {
  return (await postCsv(server, `/admin/products/import${query}`, content, contentType)).json();
}

async function listStoredNames() {
  const response = await server.admin.get('/admin/products');
  return response.json().items.map(({ name }) => name);
}

function buildRows(rowCount) {
  return Array.from(
    { length: rowCount },
    (_, index) => `${appendCheckDigit(`${1e6 + index}`)},Tea`,
  );
}

for (const [description, content] of [
  ['commas', 'ean,name\n96385074,"Caffè, 1 kg"\n'],
  ['semicolons', 'ean;name\n96385074;Caffè, 1 kg'],
  ['tabs', 'ean\tname\n96385074\tCaffè, 1 kg'],
  ['a BOM and CRLF', '\uFEFFean,name\r\n96385074,"Caffè, 1 kg"\r\n'],
  ['another header case and order', ' NAME ;Ean\nCaffè, 1 kg;96385074'],
  ['blank rows', '\nean;name\n;\n\n96385074;Caffè, 1 kg\n ; \n'],
  ['spaces around cells', 'name , ean\n "Caffè, 1 kg" , 96385074 '],
  ['a sep= line', 'sep=;\nean;name\n96385074;Caffè, 1 kg'],
  ['a title row', 'Prodotti, "città\n\nean;name\n96385074;Caffè, 1 kg'],
  ['a delimiter after each row', 'ean;name\n96385074;Caffè, 1 kg;'],
  ['decomposed accents', 'ean;name\n96385074;Caffe\u0300, 1 kg'],
]) {
  test(`reads a file with ${description}`, async () => {
    const report = await importProducts(content);

    assert.deepEqual(report, { importedCount: 1, rejectedCount: 0, errors: [] });
    assert.deepEqual(await listStoredNames(), ['Caffè, 1 kg']);
  });
}

test('decodes the charset of the request', async () => {
  const bytes = Buffer.from('ean,name\n96385074,Caff\xe8 \x801', 'latin1');

  await importProducts(bytes, { contentType: 'text/csv; charset=windows-1252' });

  assert.deepEqual(await listStoredNames(), ['Caffè €1']);
});

test('refuses an unknown charset', async () => {
  const error = await importProducts('ean,name', { contentType: 'text/csv; charset=klingon' });

  assert.equal(error.code, 'UNSUPPORTED_MEDIA_TYPE');
});

for (const [description, content, expectedMessage] of [
  [
    'bytes that are not UTF-8',
    Buffer.from('ean,name\n96385074,Caffè', 'latin1'),
    /not valid UTF-8/,
  ],
  ['no content', '', /file is empty/],
  ['no header', '96385074,Tea', /missing required columns: ean, name/],
  ['a repeated column', 'ean,name,Name', /more than one column named name/],
  ['an unclosed quote', ['ean,name', ...buildRows(5000), '96385074,"Tea'], /line 5002 has a quote/],
  ['a quote that merges rows', 'ean,name\n96385074,"Tea\n10000007,"Milk"', /line 2 has a quote/],
  ['an overlong line', `ean,name\n${','.repeat(300_000)}`, /line 2 is longer than 128000/],
  ['1,000,001 rows', `ean,name${'\n1'.repeat(1_000_001)}`, /more than 1,000,000 rows/],
]) {
  test(`refuses a file with ${description} and stores nothing`, async () => {
    const error = await importProducts(content);

    assert.match(error.message, expectedMessage);
    assert.deepEqual(await listStoredNames(), []);
  });
}

test('refuses a Content-Length above 100 MB', async () => {
  const headers = { 'content-type': 'text/csv', 'content-length': 100 * 1024 * 1024 + 1 };

  const response = await server.admin.post('/admin/products/import', 'ean,name', { headers });

  assert.equal(response.statusCode, 413);
});

test('keeps quotes and formulas inside a cell as text', async () => {
  await importProducts('ean,name\n96385074,=Pizza 12" <b>');

  assert.deepEqual(await listStoredNames(), ['=Pizza 12" <b>']);
});

test('reports a rejected row by its line in the file', async () => {
  const report = await importProducts(
    'Title\r\nean,name\r\n96385074,"Two\r\nlines"\r\n\r\n10000007,\r\n',
  );

  assert.deepEqual(report, {
    importedCount: 1,
    rejectedCount: 1,
    errors: [{ lineNumber: 6, columnName: 'name', message: 'name must not be empty' }],
  });
});

test('rejects a row with an unquoted delimiter', async () => {
  const report = await importProducts('ean,name,brand\n10000007,Tea,\n96385074,Milk, whole,');

  assert.match(report.errors[0].message, /must have 3 cells like the header/);
});

test('rejects a row with a NUL character', async () => {
  const report = await importProducts('ean,name\n96385074,Te\0a');

  assert.match(report.errors[0].message, /without NUL/);
});

test('rejects a key that an earlier batch of the file had', async () => {
  const report = await importProducts([
    'ean,name',
    '050000463916,First',
    ...buildRows(5000),
    '0050000463916,Second',
  ]);

  assert.equal(report.importedCount, 5001);
  assert.match(report.errors[0].message, /duplicate of line 2/);
});

test('lists 10,000 errors and counts the rest', async () => {
  const report = await importProducts(`ean,name${'\n1,Tea'.repeat(10_001)}`);

  assert.equal(report.rejectedCount, 10_001);
  assert.equal(report.errors.length, 10_000);
});

test('names the columns that it ignored', async () => {
  const report = await importProducts('ean,name,catgory\n96385074,Tea,Drinks');

  assert.deepEqual(report.ignoredColumns, ['catgory']);
});

test('reports a dry run and stores nothing', async () => {
  const report = await importProducts('ean,name\n96385074,Tea', { query: '?dryRun=true' });

  assert.equal(report.importedCount, 1);
  assert.deepEqual(await listStoredNames(), []);
});

test('refuses a misspelt dryRun', async () => {
  const error = await importProducts('ean,name\n96385074,Tea', { query: '?dryrun=true' });

  assert.equal(error.details.parameter, 'dryrun');
});
