import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { appendCheckDigit } from '@bilberry/domain';
import { createSession } from '../src/features/auth/sessionService.js';
import { generateDigits } from '../src/security/tokens.js';

/** Returns the JSON body of a request that a test needs to succeed. */
export async function readSuccessBody(responsePromise) {
  const response = await responsePromise;
  assert.ok(response.statusCode < 300, `status ${response.statusCode}: ${response.body}`);
  return response.json();
}

/** Returns a signed-in user's fields and `token`, with request methods such as `user.get(url)`. */
export async function createUser(
  server,
  { email = `${randomUUID()}@example.com`, ...profile } = {},
) {
  const { token } = await createSession(server.context, email);
  const client = server.createClient(token);
  const user = await readSuccessBody(client.patch('/me', { displayName: 'Anna', ...profile }));
  return { ...user, ...client, token };
}

/** Publishes a store that, unless `fields` differ, is in Rome and open daily 08:00-20:00. */
export function createStore(server, { storeCode = `S${generateDigits(10)}`, ...fields } = {}) {
  return readSuccessBody(
    server.admin.put(`/admin/stores/${storeCode}`, {
      name: 'Bilberry Riverside',
      address: '14 Quay Street',
      city: 'Rome',
      lat: 41.9,
      lng: 12.5,
      timezone: 'Europe/Rome',
      openingHours: [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({
        weekday,
        opens: '08:00',
        closes: '20:00',
      })),
      ...fields,
    }),
  );
}

export function createProduct(
  server,
  { ean = appendCheckDigit(`80${generateDigits(10)}`), ...fields } = {},
) {
  return readSuccessBody(
    server.admin.put(`/admin/products/${ean}`, {
      name: 'Whole milk 1 l',
      brand: 'Bilberry',
      ...fields,
    }),
  );
}
