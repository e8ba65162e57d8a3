import { randomUUID } from 'node:crypto';
import formBody from '@fastify/formbody';
import Fastify from 'fastify';
import { createApiClient } from '../apiClient.js';
import { sendPage } from '../html.js';
import { loadCatalogue } from './catalogue.js';
import { getNextStatus, parseOrderForm } from './orders.js';
import { EXPIRED_PAGE, renderOrderPage, renderShopPage } from './pages.js';

async function registerShopperRoutes(app, { guest, api, sessions }) {
  const orders = [];
  const listOrders = ({ shopper }) => orders.filter(({ userId }) => userId === shopper.userId);
  const findOrder = (request) =>
    listOrders(request).find(({ orderId }) => orderId === request.params.orderId);

  async function advanceOrder(order) {
    const { orderId, userId, fulfilment } = order;
    const status = getNextStatus(order);
    const report = { userId, fulfilment, status, updatedAt: new Date() };
    await api.put(`/ordering/orders/${orderId}`, report);
    order.status = status;
  }

  function sendShopPage(request, reply, content) {
    const { shopper } = request;
    return sendPage(reply, renderShopPage({ shopper, orders: listOrders(request), ...content }));
  }

  app.decorateRequest('shopper', null);
  app.addHook('preHandler', async (request, reply) => {
    request.shopper = sessions.get(request.params.sessionId);
    return request.shopper ? undefined : sendPage(reply.code(401), EXPIRED_PAGE);
  });

  app.get('/', async (request, reply) => {
    const form = { fulfilment: 'pickup', storeCode: request.shopper.favouriteStoreCode };
    return sendShopPage(request, reply, { ...(await loadCatalogue(guest)), form });
  });

  app.post('/', async (request, reply) => {
    const catalogue = await loadCatalogue(guest);
    const form = request.body ?? {};
    const { order, errorMessage } = parseOrderForm(form, { ...request.shopper, ...catalogue });
    if (!order) return sendShopPage(request, reply.code(400), { ...catalogue, form, errorMessage });
    await advanceOrder(order);
    orders.unshift(order);
    return reply.redirect(`orders/${order.orderId}`, 303);
  });

  app.get('/orders/:orderId', async (request, reply) => {
    const order = findOrder(request);
    return order ? sendPage(reply, renderOrderPage(order)) : reply.redirect('../');
  });

  app.post('/orders/:orderId', async (request, reply) => {
    const order = findOrder(request);
    if (order && getNextStatus(order)) await advanceOrder(order);
    return reply.redirect(request.url, 303);
  });
}

/** Starts the fake online shop of docs/ordering.md. It keeps its sessions and orders in memory. */
export async function startOrderingService({ port, listenHost, apiUrl, apiKey }) {
  const app = Fastify({ forceCloseConnections: true });
  const api = createApiClient(apiUrl, apiKey);
  const sessions = new Map();
  await app.register(formBody);

  app.get('/', async ({ query: { token, orderId } }, reply) => {
    const sessionId = randomUUID();
    try {
      sessions.set(sessionId, await api.post('/ordering/sessions', { token }));
    } catch (error) {
      if (error.status < 500) return sendPage(reply.code(401), EXPIRED_PAGE);
      throw error;
    }
    const path = orderId ? `orders/${encodeURIComponent(orderId)}` : '';
    return reply.redirect(`/sessions/${sessionId}/${path}`);
  });

  // The session is in the path because the preview's iframe receives no third-party cookies.
  const prefix = '/sessions/:sessionId/';
  app.register(registerShopperRoutes, { prefix, guest: createApiClient(apiUrl), api, sessions });

  await app.listen({ host: listenHost, port });
  return app;
}
