import {
  defineCollection,
  defineNonBlankText,
  defineObject,
  NO_CONTENT,
  STRING,
  UUID,
} from '../../http/schemas.js';
import { requirePaymentGateway } from './availability.js';
import { addCard, createCardSetup, listCards, removeCard, setDefaultCard } from './cardService.js';
import { WALLET_CARD } from './schemas.js';

// The token becomes a path segment of a gateway URL. The leading letter rules out a card number.
const PROVIDER_TOKEN = { type: 'string', pattern: '^[A-Za-z][A-Za-z0-9_-]{0,199}$' };

export function registerCardRoutes(app, context) {
  requirePaymentGateway(app, context);

  app.get('/wallet/cards', {
    schema: { summary: 'List the saved cards', response: { 200: defineCollection(WALLET_CARD) } },
    handler: async ({ userId }) => ({ items: await listCards(context, userId) }),
  });

  app.post('/wallet/card-setups', {
    schema: {
      summary: "Get the address of the payment provider's page for entering a card",
      body: defineObject({ returnUrl: defineNonBlankText(500) }),
      response: { 201: defineObject({ url: STRING }) },
    },
    handler: async ({ userId, body }, reply) =>
      reply.code(201).send(await createCardSetup(context, { ...body, userId })),
  });

  app.post('/wallet/cards', {
    schema: {
      summary: "Save a card by the token from the payment provider's page",
      body: defineObject({ providerToken: PROVIDER_TOKEN }),
      response: { 200: WALLET_CARD, 201: WALLET_CARD },
    },
    handler: async ({ userId, body }, reply) => {
      const providerMethodId = body.providerToken;
      const { card, isReplay } = await addCard(context, { userId, providerMethodId });
      return reply.code(isReplay ? 200 : 201).send(card);
    },
  });

  app.put('/wallet/default-card', {
    schema: {
      summary: 'Choose the default card',
      body: defineObject({ cardId: UUID }),
      response: { 200: WALLET_CARD },
    },
    handler: ({ userId, body }) => setDefaultCard(context, { ...body, userId }),
  });

  app.delete('/wallet/cards/:cardId', {
    schema: {
      summary: 'Remove a card and detach it at the payment provider',
      params: defineObject({ cardId: UUID }),
      response: { 204: NO_CONTENT },
    },
    handler: async ({ userId, params }, reply) => {
      await removeCard(context, { ...params, userId });
      return reply.code(204).send();
    },
  });
}
