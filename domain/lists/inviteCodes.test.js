import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseInviteCode } from './inviteCodes.js';

test('parses a code typed in lower case with a space', () => {
  assert.equal(parseInviteCode(' abcd 2345'), 'ABCD2345');
});

test('parses the code in a pasted message with an invite link', () => {
  assert.equal(parseInviteCode('Join me: https://bilberry.example/invites/ABCD2345.'), 'ABCD2345');
});

test('returns null for a code of the wrong length', () => {
  assert.equal(parseInviteCode('ABCD234'), null);
});
