import { chooseDefaultCard, isCardExpired, MAX_WALLET_CARD_COUNT } from '@bilberry/domain';
import { acquireLock } from '../../clients/database.js';
import { ApiError } from '../../errors/ApiError.js';
import { InvalidValueError } from '../../errors/InvalidValueError.js';
import { enqueueJob } from '../../jobs/queries.js';
import {
  deleteWalletCard,
  ensureCustomerReference,
  insertWalletCard,
  listWalletCards,
  updateDefaultCard,
} from './cardQueries.js';

// Expo Go runs the app under exp: instead of the app's own scheme.
const APP_PROTOCOLS = ['bilberry:', 'exp:'];

/** Returns the cards of `userId`, which no other transaction can change until this one ends. */
export async function lockWalletCards(transaction, userId) {
  await acquireLock(transaction, `wallet:${userId}`);
  return listWalletCards(transaction, userId);
}

/** Returns the card with `cardId`, or the default card if `cardId` is undefined. */
export function selectCard(cards, cardId) {
  const card = cards.find(({ id, isDefault }) =>
    cardId ? id === cardId.toLowerCase() : isDefault,
  );
  if (!card) throw new ApiError('WALLET_CARD_NOT_FOUND', { cardId });
  return card;
}

export function assertCardUnexpired({ expMonth, expYear }, now) {
  const expiry = { expMonth, expYear };
  if (isCardExpired(expiry, now)) throw new ApiError('WALLET_CARD_EXPIRED', expiry);
}

/** Adds `isExpired`, so that the app does not depend on the phone's clock. */
export function describeCard(card, now) {
  return { ...card, isExpired: isCardExpired(card, now) };
}

function assertBelowCardLimit(cards) {
  if (cards.length >= MAX_WALLET_CARD_COUNT) throw new ApiError('WALLET_FULL');
}

function assertReturnUrlAllowed({ CORS_ORIGINS }, returnUrl) {
  const url = URL.canParse(returnUrl) && new URL(returnUrl);
  if (url && (APP_PROTOCOLS.includes(url.protocol) || CORS_ORIGINS.includes(url.origin))) return;
  const requirement = 'must be a link to the app or have an origin in CORS_ORIGINS';
  throw new InvalidValueError('returnUrl', requirement, returnUrl);
}

async function readGatewayResponse({ log }, responsePromise) {
  try {
    return await responsePromise;
  } catch (error) {
    log.error({ err: error }, 'payment gateway request failed');
    throw new ApiError('PAYMENT_GATEWAY_UNAVAILABLE');
  }
}

export async function listCards({ db, clock }, userId) {
  const cards = await listWalletCards(db, userId);
  return cards.map((card) => describeCard(card, clock.now()));
}

/** Returns the `{ url }` of the gateway's page for entering a card. */
export async function createCardSetup(context, { userId, returnUrl }) {
  const { db, config, paymentGateway } = context;
  assertReturnUrlAllowed(config, returnUrl);
  assertBelowCardLimit(await listWalletCards(db, userId));
  const customerReference = await ensureCustomerReference(db, userId);
  return readGatewayResponse(
    context,
    paymentGateway.createSetupSession({ customerReference, returnUrl }),
  );
}

async function fetchOwnPaymentMethod(context, { userId, providerMethodId }) {
  const { db, paymentGateway } = context;
  const customerReference = await ensureCustomerReference(db, userId);
  const method = await readGatewayResponse(
    context,
    paymentGateway.findPaymentMethod(providerMethodId),
  );
  if (method?.customerReference !== customerReference) throw new ApiError('PROVIDER_TOKEN_INVALID');
  return method;
}

function enqueueDetachment({ db, clock }, providerMethodId) {
  const payload = { providerMethodId };
  return enqueueJob(db, { name: 'detachPaymentMethod', payload, runAt: clock.now() });
}

function findCardByMethod(cards, providerMethodId) {
  return cards.find((card) => card.providerMethodId === providerMethodId);
}

function storeCard({ db, clock }, { userId, providerMethodId, method }) {
  const now = clock.now();
  return db.runTransaction(async (transaction) => {
    const cards = await lockWalletCards(transaction, userId);
    // A simultaneous request may have stored it during the gateway call.
    const storedCard = findCardByMethod(cards, providerMethodId);
    if (storedCard) return { card: describeCard(storedCard, now), isReplay: true };

    assertBelowCardLimit(cards);
    assertCardUnexpired(method, now);
    const newCard = await insertWalletCard(transaction, { ...method, userId, providerMethodId });
    const isDefault = !cards.some((card) => card.isDefault && !isCardExpired(card, now));
    if (isDefault) await updateDefaultCard(transaction, { userId, cardId: newCard.id });
    return { card: describeCard({ ...newCard, isDefault }, now), isReplay: false };
  });
}

/** Stores the card that the gateway holds for `userId`, and returns `{ card, isReplay }`. */
export async function addCard(context, { userId, providerMethodId }) {
  const storedCard = findCardByMethod(await listCards(context, userId), providerMethodId);
  if (storedCard) return { card: storedCard, isReplay: true };

  const method = await fetchOwnPaymentMethod(context, { userId, providerMethodId });
  try {
    return await storeCard(context, { userId, providerMethodId, method });
  } catch (error) {
    // The user cannot remove a refused card, so it would stay at the gateway.
    if (error instanceof ApiError) await enqueueDetachment(context, providerMethodId);
    throw error;
  }
}

export function setDefaultCard({ db, clock }, { userId, cardId }) {
  return db.runTransaction(async (transaction) => {
    const cards = await lockWalletCards(transaction, userId);
    assertCardUnexpired(selectCard(cards, cardId), clock.now());
    return describeCard(await updateDefaultCard(transaction, { userId, cardId }), clock.now());
  });
}

/** Deletes `card` with its pay tokens, and enqueues the job that detaches it at the gateway. */
export async function deleteAndDetachCard(context, { id, providerMethodId }) {
  await deleteWalletCard(context.db, id);
  await enqueueDetachment(context, providerMethodId);
}

export function removeCard({ db, clock }, { userId, cardId }) {
  return db.runTransaction(async (transaction) => {
    const cards = await lockWalletCards(transaction, userId);
    const removedCard = selectCard(cards, cardId);
    await deleteAndDetachCard({ db: transaction, clock }, removedCard);

    const otherCards = cards.filter((card) => card !== removedCard);
    if (removedCard.isDefault && otherCards.length > 0) {
      const { id } = chooseDefaultCard(otherCards, clock.now());
      await updateDefaultCard(transaction, { userId, cardId: id });
    }
  });
}
