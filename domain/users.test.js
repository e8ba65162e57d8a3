import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isValidEmail } from './users.js';

for (const email of [' Anna@Example.com ', "o'neill+shop@mail.example.ie", 'jan@müller.example']) {
  test(`isValidEmail accepts "${email}"`, () => {
    assert.equal(isValidEmail(email), true);
  });
}

for (const email of ['anna', 'anna@example', 'a@example.com,b@example.com', 'a@example.com\nb']) {
  test(`isValidEmail rejects ${JSON.stringify(email)}`, () => {
    assert.equal(isValidEmail(email), false);
  });
}
