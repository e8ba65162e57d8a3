import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { set } from 'es-toolkit/compat';
import { cloneDeep } from 'es-toolkit/object';
import fc from 'fast-check';
import { buildExample, getAuthorizedClient } from '../testing/openApi/examples.js';
import { createFixtureLoader } from '../testing/openApi/fixtures.js';
import { callOperation, listOperations } from '../testing/openApi/operations.js';
import {
  createBoundaryArbitrary,
  DEEP_JSON,
  DEEP_VALUE,
  listInvalidValues,
  SPECIAL_TEXT,
} from '../testing/openApi/values.js';
import { startWalletTestServer } from '../testing/wallet.js';

const SEED = 20270111;
const RUNS_PER_FIELD = 4;
const RUNS_PER_IMPORT = 20;
const JSON_HEADERS = { 'content-type': 'application/json' };
const CELL_TEXT = fc.oneof(SPECIAL_TEXT, fc.constantFrom('a\0b', '2027-02-30', 'x'.repeat(5000)));

const server = await startWalletTestServer({
  ORDERING_URL: 'https://shop.bilberry.example',
  RATE_LIMIT_PER_MINUTE: 1_000_000,
});

// A refused request changes nothing, so those tests share their fixtures.
const getSharedFixture = createFixtureLoader(server);

/** Returns a valid `example` for `operation`, and `sendRequest`, which sends as its caller. */
async function prepareOperation(operation, getFixture = getSharedFixture) {
  const client = await getAuthorizedClient(server, operation, getFixture);
  return {
    example: await buildExample(server, operation, getFixture),
    sendRequest: (request) => callOperation(client, operation, request),
  };
}

function replaceField(example, path, value) {
  const request = set(cloneDeep(example), path, value);
  if (path[0] !== 'body') return request;
  const body = JSON.stringify(request.body).replace(`"${DEEP_VALUE}"`, DEEP_JSON);
  return { ...request, body, headers: JSON_HEADERS };
}

function replaceCsvCell(example, cellIndex, text) {
  const [header, row] = example.body.split('\n');
  const cells = row.split(',');
  const quotedText = `"${text.replaceAll('"', '""')}"`;
  return { body: `${header}\n${cells.with(cellIndex % cells.length, quotedText).join(',')}` };
}

/** Sends `applyChange(example, change)` for `numRuns` values of the arbitrary `changes`. */
function assertNoServerError(operation, { changes, applyChange, numRuns }) {
  const getFixture = createFixtureLoader(server);
  const property = fc.asyncProperty(changes, async (change) => {
    const { example, sendRequest } = await prepareOperation(operation, getFixture);

    const { statusCode, body } = await sendRequest(applyChange(example, change));

    assert.ok(statusCode < 500, `status ${statusCode}: ${body}`);
  });
  return fc.assert(property, { seed: SEED, numRuns, endOnFailure: true });
}

function defineFieldTests(operation) {
  const { fields } = operation;

  test('refuses an invalid value with a 400 that names its field', async () => {
    const { example, sendRequest } = await prepareOperation(operation);
    for (const field of fields) {
      for (const value of listInvalidValues(field)) {
        const response = await sendRequest(replaceField(example, field.path, value));

        assert.deepEqual(
          { value, status: response.statusCode, parameter: response.json().details?.parameter },
          { value, status: 400, parameter: field.path.slice(1).join('.') || 'body' },
        );
      }
    }
  });

  test('handles boundary values without a server error', () =>
    assertNoServerError(operation, {
      changes: fc.oneof(
        ...fields.map(({ path, schema }) =>
          createBoundaryArbitrary(schema).map((value) => ({ path, value })),
        ),
      ),
      applyChange: (example, { path, value }) => replaceField(example, path, value),
      numRuns: RUNS_PER_FIELD * fields.length,
    }));
}

function defineJsonBodyTests(operation, { path }) {
  test('refuses deep nesting with 400', async () => {
    const { example, sendRequest } = await prepareOperation(operation);

    const response = await sendRequest(replaceField(example, path, DEEP_VALUE));

    assert.equal(response.json().code, 'INVALID_REQUEST');
  });

  test('refuses malformed JSON with 400', async () => {
    const { example, sendRequest } = await prepareOperation(operation);

    const response = await sendRequest({ ...example, body: '{"id":', headers: JSON_HEADERS });

    assert.equal(response.statusCode, 400);
    assert.match(response.json().details.reason, /not valid JSON/);
  });
}

function defineCsvTest(operation) {
  test('handles any text in a cell without a server error', () =>
    assertNoServerError(operation, {
      changes: fc.record({ cellIndex: fc.nat(), text: CELL_TEXT }),
      applyChange: (example, { cellIndex, text }) => replaceCsvCell(example, cellIndex, text),
      numRuns: RUNS_PER_IMPORT,
    }));
}

function defineRawBodyTests(operation) {
  test('refuses an oversized body with 413', async () => {
    const { example, sendRequest } = await prepareOperation(operation);
    const headers = { ...JSON_HEADERS, 'content-length': String(2 ** 30) };

    const response = await sendRequest({ ...example, body: '{}', headers });

    assert.equal(response.statusCode, 413);
  });

  test('refuses a body that is neither text nor an image with a 4xx', async () => {
    const { example, sendRequest } = await prepareOperation(operation);

    const response = await sendRequest({ ...example, body: Buffer.from('ffd8ff00c328', 'hex') });

    assert.match(String(response.statusCode), /^4/);
  });
}

for (const operation of await listOperations(server)) {
  describe(operation.name, () => {
    const bodyField = operation.fields.findLast(({ path }) => path[0] === 'body');
    if (operation.fields.length > 0) defineFieldTests(operation);
    if (bodyField) defineJsonBodyTests(operation, bodyField);
    if (operation.route.endsWith('/import')) defineCsvTest(operation);
    if (['post', 'put', 'patch'].includes(operation.method)) defineRawBodyTests(operation);
  });
}
