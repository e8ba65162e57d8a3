import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createStore } from '../../../testing/factories.js';
import {
  createCardholder,
  createImportedCard,
  createPurchase,
  getPointsBalance,
  importCard,
  linkCard,
  refundPurchase,
} from '../../../testing/loyalty.js';
import { startTestServer } from '../../../testing/testServer.js';

const server = await startTestServer();
const { storeCode } = await createStore(server);

async function getCardBalance({ cardNumber }) {
  return (await server.admin.get(`/admin/loyalty-cards/${cardNumber}`)).json().pointsBalance;
}

function sendFiveIncorrectPins(user, { cardNumber }) {
  const pins = ['1111', '2222', '3333', '4444', '5555'];
  return Promise.all(pins.map((pin) => linkCard(user, { cardNumber, pin })));
}

test('earns points on an imported card before it is linked', async () => {
  const { cardNumber } = await createImportedCard(server, { pointsBalance: 300 });

  const purchase = await createPurchase(server, { storeCode, cardNumber, amount: '10.00' });

  assert.equal(purchase.pointsBalance, 310);
});

test('leaves the balance unchanged on a second import', async () => {
  const card = await createImportedCard(server, { pointsBalance: 300 });
  await createPurchase(server, { storeCode, cardNumber: card.cardNumber, amount: '10.00' });

  const report = await importCard(server, card);

  assert.deepEqual(report.errors, []);
  assert.equal(await getCardBalance(card), 310);
});

test('rejects a second import with another pointsBalance', async () => {
  const card = await createImportedCard(server, { pointsBalance: 300 });

  const { errors } = await importCard(server, { ...card, pointsBalance: 900 });

  assert.match(errors[0].message, /^pointsBalance must be the 300 of the card's first import/);
});

test('replaces the PIN on a second import', async () => {
  const card = { ...(await createImportedCard(server)), pin: '987654' };
  await importCard(server, card);

  const response = await linkCard(await createCardholder(server), card);

  assert.equal(response.statusCode, 200);
});

test('rejects the import of a number that the app issued', async () => {
  const { cardNumber } = await createCardholder(server);

  const { errors } = await importCard(server, { cardNumber, pin: '1234', pointsBalance: 0 });

  assert.match(errors[0].message, /^cardNumber must not be one that the app issued/);
});

test('rejects the import of a PIN that lost its leading zero', async () => {
  const card = { cardNumber: '6340000000001', pin: '421', pointsBalance: 0 };

  const { errors } = await importCard(server, card);

  assert.match(errors[0].message, /^pin must have 4 to 8 digits .*leading zeros/);
});

test('adds the points of a linked card to the account once', async () => {
  const user = await createCardholder(server, { pointsBalance: 50 });
  const card = await createImportedCard(server, { pointsBalance: 300 });
  await linkCard(user, card);

  const response = await linkCard(user, card);

  assert.equal(response.json().pointsBalance, 350);
});

test('lists the earlier purchases of a linked card in the statement', async () => {
  const user = await createCardholder(server);
  const card = await createImportedCard(server);
  await createPurchase(server, { storeCode, cardNumber: card.cardNumber, amount: '12.34' });

  await linkCard(user, card);

  assert.equal((await user.get('/purchases')).json().items[0].amount, '12.34');
});

test('earns on one balance with both numbers', async () => {
  const user = await createCardholder(server);
  const card = await createImportedCard(server);
  await linkCard(user, card);

  await createPurchase(server, { storeCode, cardNumber: card.cardNumber, amount: '10.00' });
  await createPurchase(server, { storeCode, cardNumber: user.cardNumber, amount: '5.00' });

  assert.equal(await getPointsBalance(user), 15);
  assert.equal(await getCardBalance(card), 15);
});

test('keeps the points of purchases that coincide with the link', async () => {
  const user = await createCardholder(server);
  const card = await createImportedCard(server);
  const receipt = { storeCode, cardNumber: card.cardNumber, amount: '10.00' };

  await Promise.all([
    linkCard(user, card),
    ...Array.from({ length: 40 }, () => createPurchase(server, receipt)),
  ]);

  assert.equal(await getPointsBalance(user), 400);
});

test('takes the refund of a purchase from before the link out of the account', async () => {
  const user = await createCardholder(server);
  const card = await createImportedCard(server);
  const purchase = await createPurchase(server, { storeCode, cardNumber: card.cardNumber });
  await linkCard(user, card);

  await refundPurchase(server.pos, purchase, { amount: '4.00' });

  assert.equal(await getPointsBalance(user), 6);
});

test('rejects a card that another user has linked', async () => {
  const card = await createImportedCard(server);
  await linkCard(await createCardholder(server), card);

  const response = await linkCard(await createCardholder(server), card);

  assert.equal(response.json().code, 'CARD_ALREADY_LINKED');
});

test('answers an incorrect PIN and an unknown number alike', async () => {
  const user = await createCardholder(server);
  const card = await createImportedCard(server);

  const incorrectPin = await linkCard(user, { ...card, pin: '9999' });
  const unknownNumber = await linkCard(user, { ...card, cardNumber: '1000000000000' });

  assert.equal(incorrectPin.json().code, 'CARD_CREDENTIALS_INCORRECT');
  assert.equal(unknownNumber.body, incorrectPin.body);
});

test('rejects the correct PIN after five failures by the user', async () => {
  const user = await createCardholder(server);
  const card = await createImportedCard(server);
  await sendFiveIncorrectPins(user, card);

  const response = await linkCard(user, card);

  assert.equal(response.json().code, 'TOO_MANY_ATTEMPTS');
});

test('limits the failures per card across users', async () => {
  const card = await createImportedCard(server);
  await sendFiveIncorrectPins(await createCardholder(server), card);
  await sendFiveIncorrectPins(await createCardholder(server), card);

  const response = await linkCard(await createCardholder(server), card);

  assert.equal(response.json().code, 'TOO_MANY_ATTEMPTS');
});
