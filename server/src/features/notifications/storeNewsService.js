import { hash } from 'node:crypto';
import { listFlyersOnDate } from '../flyers/queries.js';
import { sendInBatches, sendStoreNewsBatch } from './broadcastService.js';
import { formatDate, formatList } from './formatting.js';
import { findStoreInDaytime } from './scheduleService.js';
import { getDueDates, getUpcomingSpecialHours } from './specialDays.js';
import { findSentStoreNews, upsertSentStoreNews } from './storeNewsQueries.js';

const MAX_NAMED_DATE_COUNT = 3;

function sendToSubscribers(context, store, message) {
  return sendInBatches(context, async (batchContext, afterUserId) => {
    const params = { storeId: store.id, afterUserId, message };
    return (await sendStoreNewsBatch(batchContext, params)).lastUserId;
  });
}

/** Sends the current flyers that are not among `sentIds`, and returns all ids sent so far. */
async function sendFlyers(context, store, sentIds) {
  const flyers = await listFlyersOnDate(context.db, { date: store.today, storeIds: [store.id] });
  const newFlyers = flyers.filter(({ id }) => !sentIds.includes(id));
  for (const flyer of newFlyers) {
    await sendToSubscribers(context, store, {
      deduplicationKey: `flyer:${flyer.id}`,
      title: `New flyer: ${flyer.title}`,
      body: `At ${store.name} until ${formatDate(flyer.validTo)}.`,
      path: `/flyers/${flyer.id}?storeId=${store.id}`,
    });
  }
  return [...sentIds, ...newFlyers.map(({ id }) => id)];
}

/** Sends the due special days that differ from `sentHours`, and returns the hours sent so far. */
async function sendSpecialDays(context, store, sentHours) {
  const { today } = store;
  const upcomingHours = getUpcomingSpecialHours(store, { sentHours, today });
  const dates = getDueDates({ upcomingHours, sentHours, today });
  if (dates.length === 0) return sentHours;

  const summaries = dates.map((date) => `${formatDate(date)} (${upcomingHours[date]})`);
  const changeDigest = hash('sha1', JSON.stringify([store.id, sentHours, upcomingHours]));
  await sendToSubscribers(context, store, {
    deduplicationKey: `specialDays:${changeDigest}`,
    title: `Special hours at ${store.name}`,
    body: `${formatList(summaries, MAX_NAMED_DATE_COUNT)}.`,
    path: `/stores/${store.id}`,
  });
  return upcomingHours;
}

/** Sends the subscribers of `storeId` its new flyers and its upcoming special days. */
export async function sendStoreNews(context, { storeId }) {
  const store = await findStoreInDaytime(context, storeId);
  if (!store) return;
  const sentNews = await findSentStoreNews(context.db, storeId);
  await upsertSentStoreNews(context.db, {
    storeId,
    flyerIds: await sendFlyers(context, store, sentNews.flyerIds),
    specialHours: await sendSpecialDays(context, store, sentNews.specialHours),
  });
}
