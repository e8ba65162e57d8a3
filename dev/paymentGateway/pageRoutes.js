import formBody from '@fastify/formbody';
import { html, sendPage } from '../html.js';
import { TEST_CARDS } from './testCards.js';

const EXPIRY_PATTERN = /^(0[1-9]|1[0-2])\s*\/?\s*(\d\d)$/;
const DEFAULT_FORM = { testCard: 'approved', expiry: '12/39' };

function renderCardOption([name, { brand, last4, description }], selectedName) {
  return html`<label class="row">
    <span
      ><strong>${brand} •••• ${last4}</strong><br /><span class="hint">${description}</span></span
    >
    <input type="radio" name="testCard" value="${name}" ${name === selectedName && 'checked'} />
  </label>`;
}

function sendForm(reply, { testCard, expiry, errorMessage }) {
  const content = html`<p class="hint">
      Test payment provider. Choose a test card; no money moves.
    </p>
    <form method="post">
      <section class="card">
        ${Object.entries(TEST_CARDS).map((entry) => renderCardOption(entry, testCard))}
      </section>
      <label>Expiry (MM/YY) <input name="expiry" value="${expiry}" inputmode="numeric" /></label>
      ${errorMessage && html`<p class="error" role="alert">${errorMessage}</p>`}
      <button>Save card</button>
      <button class="outlined" name="isCancelled" value="true">Cancel</button>
    </form>`;
  return sendPage(reply, { title: 'Add a card', content });
}

/** Registers the hosted page on which a shopper saves a card. */
export async function registerPageRoutes(app, { ledger, setupSessions }) {
  await app.register(formBody);

  app.addHook('preHandler', async ({ params }, reply) => {
    if (setupSessions.has(params.sessionId)) return undefined;
    const content = html`<p>Close this page and add the card again from the app.</p>`;
    return sendPage(reply.code(404), { title: 'This page has expired', content });
  });

  app.get('/setup/:sessionId', (request, reply) => sendForm(reply, DEFAULT_FORM));

  app.post('/setup/:sessionId', ({ params, body }, reply) => {
    const { customerReference, returnUrl } = setupSessions.get(params.sessionId);
    const { testCard, expiry, isCancelled } = { ...DEFAULT_FORM, ...body };
    if (isCancelled) return reply.redirect(returnUrl, 303);

    const [, month, year] = EXPIRY_PATTERN.exec(expiry) ?? [];
    if (!month || !Object.hasOwn(TEST_CARDS, testCard)) {
      const errorMessage = 'Choose a card and enter its expiry, such as 12/39.';
      return sendForm(reply.code(400), { testCard, expiry, errorMessage });
    }

    const card = { testCard, expMonth: Number(month), expYear: 2000 + Number(year) };
    const url = new URL(returnUrl);
    url.searchParams.set('providerToken', ledger.addMethod({ customerReference, ...card }));
    setupSessions.delete(params.sessionId);
    return reply.redirect(url.href, 303);
  });
}
