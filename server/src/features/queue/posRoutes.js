import { defineNonBlankText, defineObject, EXTERNAL_CODE } from '../../http/schemas.js';
import { scanTicket } from './scanService.js';
import { ADMISSION } from './schemas.js';

export function registerQueuePosRoutes(app, context) {
  app.post('/pos/queue-tickets/scan', {
    config: { access: 'pos' },
    schema: {
      summary: 'Admit the holder of an entry ticket, once',
      body: defineObject({
        scanId: EXTERNAL_CODE,
        storeCode: EXTERNAL_CODE,
        ticketToken: defineNonBlankText(200),
      }),
      response: { 200: ADMISSION },
    },
    handler: (request) => scanTicket(context, request.body),
  });
}
