import { BOOLEAN, defineObject, STRING } from '../../http/schemas.js';
import { NO_LOAD_SHEDDING } from '../../plugins/loadShedding.js';

const APP_CONFIG = defineObject({
  currency: STRING,
  features: defineObject({ wallet: BOOLEAN, ordering: BOOLEAN }),
});

export function registerSystemRoutes(app, { db, config }) {
  app.get('/health', {
    config: { access: 'public', rateLimit: false, ...NO_LOAD_SHEDDING },
    schema: {
      summary: 'Check that the database answers',
      response: { 200: defineObject({ status: STRING }) },
    },
    handler: async () => {
      await db.query('SELECT 1');
      return { status: 'ok' };
    },
  });

  app.get('/config', {
    config: { access: 'public' },
    schema: {
      summary: 'Read the currency and the enabled features',
      response: { 200: APP_CONFIG },
    },
    handler: async () => ({
      currency: config.CURRENCY,
      features: {
        wallet: Boolean(config.PAYMENT_GATEWAY_URL),
        ordering: Boolean(config.ORDERING_URL),
      },
    }),
  });
}
