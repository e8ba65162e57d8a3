import { STORE_PARAMS } from '../stores/schemas.js';
import { QUEUE_SETTINGS, QUEUE_SETTINGS_INPUT } from './schemas.js';
import { configureQueue, getQueueSettings } from './settingsService.js';

export function registerQueueAdminRoutes(app, context) {
  app.get('/admin/stores/:storeCode/queue', {
    config: { access: 'admin' },
    schema: {
      summary: "Read a store's queue settings",
      params: STORE_PARAMS,
      response: { 200: QUEUE_SETTINGS },
    },
    handler: (request) => getQueueSettings(context, request.params.storeCode),
  });

  app.put('/admin/stores/:storeCode/queue', {
    config: { access: 'admin' },
    schema: {
      summary: "Switch a store's queue on or off",
      params: STORE_PARAMS,
      body: QUEUE_SETTINGS_INPUT,
      response: { 200: QUEUE_SETTINGS },
    },
    handler: (request) => configureQueue(context, { ...request.body, ...request.params }),
  });
}
