/** Registers the contract of docs/payments.md, and `GET /charges` for tests. */
export async function registerApiRoutes(app, { apiKey, ledger, createSetupSession }) {
  app.addHook('onRequest', async (request, reply) => {
    if (request.headers.authorization === `Bearer ${apiKey}`) return undefined;
    return reply.code(401).send({ message: 'Authorization must be "Bearer <gateway key>"' });
  });

  app.post('/setup-sessions', async ({ body }) => ({ url: createSetupSession(body) }));

  app.get('/payment-methods/:id', async ({ params }, reply) => {
    return ledger.findMethod(params.id) ?? reply.code(404).send();
  });

  app.delete('/payment-methods/:id', async ({ params }, reply) => {
    return reply.code(ledger.deleteMethod(params.id) ? 204 : 404).send();
  });

  app.post('/charges', async ({ headers, body }, reply) => {
    const charge = ledger.createCharge(headers['idempotency-key'], body);
    if (ledger.getTestCard(body.providerMethodId).timesOut) reply.hijack();
    return charge;
  });

  app.get('/charges', async () => ({ items: ledger.listCharges() }));

  app.get('/charges/:chargeKey', async ({ params }, reply) => {
    return ledger.findCharge(params.chargeKey) ?? reply.code(404).send();
  });

  app.post('/charges/:chargeKey/void', async ({ params }) => ledger.voidCharge(params.chargeKey));

  app.post('/charges/:chargeKey/refunds', async ({ headers, params, body }) => {
    return ledger.createRefund(headers['idempotency-key'], { ...params, ...body });
  });
}
