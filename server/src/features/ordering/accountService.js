import { listOrders } from './queries.js';

export async function exportOrderingData(db, userId) {
  return { orders: await listOrders(db, userId) };
}
