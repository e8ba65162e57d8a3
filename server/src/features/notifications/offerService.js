import { listPromotionsOnDate } from '../promotions/queries.js';
import { sendInBatches } from './broadcastService.js';
import { createMoneyFormatter, formatDate, formatList } from './formatting.js';
import { createOfferMatcher } from './offerMatching.js';
import { listOfferSubscribers, upsertSentOffers } from './offerQueries.js';
import { findStoreInDaytime } from './scheduleService.js';
import { storeNotifications } from './service.js';

const BATCH_SIZE = 500;
const MAX_NAMED_OFFER_COUNT = 3;

function describeOffers({ store, promotions, hasListMatch, formatMoney }) {
  const path = `/offers?storeId=${store.id}`;
  const summaries = promotions.map(({ label, price }) => `${label} for ${formatMoney(price)}`);
  if (promotions.length > 1) {
    const title = `${promotions.length} offers for you at ${store.name}`;
    return { title, body: `${formatList(summaries, MAX_NAMED_OFFER_COUNT)}.`, path };
  }
  const [{ id, validTo }] = promotions;
  return {
    title: hasListMatch ? 'On your list and on offer' : 'An offer for your tastes',
    body: `${summaries[0]} at ${store.name} until ${formatDate(validTo)}.`,
    path: `${path}&promotionId=${id}`,
  };
}

/** Returns a function from a subscriber to their notification, or to undefined without a match. */
function createNotificationBuilder({ store, currentPromotions, currency }) {
  const matchOffers = createOfferMatcher(currentPromotions);
  const formatMoney = createMoneyFormatter(currency);

  return function buildNotification(subscriber) {
    const { promotions, hasListMatch } = matchOffers(subscriber);
    if (promotions.length === 0) return undefined;
    return {
      userId: subscriber.id,
      kind: 'offers',
      deduplicationKey: `offers:${store.today}`,
      promotionIds: promotions.map(({ id }) => id),
      ...describeOffers({ store, promotions, hasListMatch, formatMoney }),
    };
  };
}

async function sendOfferBatch(context, { store, afterUserId, buildNotification }) {
  const date = store.today;
  const range = { storeId: store.id, date, afterUserId, limit: BATCH_SIZE };
  const subscribers = await listOfferSubscribers(context.db, range);
  const notifications = subscribers.map(buildNotification).filter(Boolean);
  if (notifications.length > 0) {
    const notifiedUserIds = new Set(await storeNotifications(context, notifications));
    const records = notifications.filter(({ userId }) => notifiedUserIds.has(userId));
    await upsertSentOffers(context.db, { records, date });
  }
  return subscribers[BATCH_SIZE - 1]?.id;
}

/**
 * Sends each subscriber of `storeId` at most one message a day, with the current promotions that
 * match their lists or tastes and that they have not been sent. It never reads purchases.
 */
export async function sendOfferNotifications(context, { storeId }) {
  const store = await findStoreInDaytime(context, storeId);
  if (!store) return;
  const scope = { date: store.today, storeIds: [storeId] };
  const currentPromotions = await listPromotionsOnDate(context.db, scope);
  if (currentPromotions.length === 0) return;

  const currency = context.config.CURRENCY;
  const buildNotification = createNotificationBuilder({ store, currentPromotions, currency });
  await sendInBatches(context, (batchContext, afterUserId) =>
    sendOfferBatch(batchContext, { store, afterUserId, buildNotification }),
  );
}
