import {
  BOOLEAN,
  defineEnum,
  defineInteger,
  defineNonBlankText,
  defineObject,
  HTTP_URL,
  STRING,
} from '../http/schemas.js';
import { compileValidator } from '../http/validation.js';

function compileResponseValidator(properties) {
  return compileValidator({ schema: defineObject(properties), httpPart: 'body' });
}

const isSetupSession = compileResponseValidator({ url: HTTP_URL });
const isPaymentMethod = compileResponseValidator({
  customerReference: STRING,
  brand: defineNonBlankText(40),
  last4: { type: 'string', pattern: '^[0-9]{4}$' },
  expMonth: defineInteger(1, 12),
  expYear: defineInteger(2000, 2999),
  isLoyaltyLinked: BOOLEAN,
});
const isCharge = compileResponseValidator({
  status: defineEnum(['approved', 'declined', 'processing', 'voided']),
});
const isVoidedCharge = compileResponseValidator({ status: defineEnum(['voided']) });
const isRefund = compileResponseValidator({ status: defineEnum(['approved', 'declined']) });

/**
 * Creates the client of the contract in docs/payments.md, or returns undefined without
 * PAYMENT_GATEWAY_URL. A rejection means that the outcome at the gateway is unknown.
 */
export function createPaymentGateway(config) {
  if (!config.PAYMENT_GATEWAY_URL) return undefined;
  const baseUrl = config.PAYMENT_GATEWAY_URL.replace(/\/$/, '');

  /** Returns the body that `isValid` accepts. A 404 to GET or DELETE returns undefined. */
  async function sendRequest(method, path, { body, idempotencyKey, isValid } = {}) {
    const response = await fetch(`${baseUrl}${path}`, {
      method,
      headers: {
        authorization: `Bearer ${config.PAYMENT_GATEWAY_KEY}`,
        ...(body && { 'content-type': 'application/json' }),
        ...(idempotencyKey && { 'idempotency-key': idempotencyKey }),
      },
      body: JSON.stringify(body),
      redirect: 'error',
      signal: AbortSignal.timeout(config.PAYMENT_GATEWAY_TIMEOUT_MS),
    });
    // Errors are logged, so they name neither the identifiers in `path` nor the response body.
    const description = `payment gateway ${method} /${path.split('/')[1]}`;
    const responseBody = await response.json().catch(() => undefined);
    if (response.status === 404 && method !== 'POST') return undefined;
    if (!response.ok) throw new Error(`${description} returned status ${response.status}`);
    if (isValid && !isValid(responseBody)) {
      const [{ instancePath, message }] = isValid.errors;
      throw new Error(`${description} returned an invalid body: ${instancePath} ${message}`);
    }
    return responseBody;
  }

  return {
    createSetupSession: ({ customerReference, returnUrl }) =>
      sendRequest('POST', '/setup-sessions', {
        body: { customerReference, returnUrl },
        isValid: isSetupSession,
      }),
    findPaymentMethod: (providerMethodId) =>
      sendRequest('GET', `/payment-methods/${providerMethodId}`, { isValid: isPaymentMethod }),
    detachPaymentMethod: (providerMethodId) =>
      sendRequest('DELETE', `/payment-methods/${providerMethodId}`),
    createCharge: ({ chargeKey, providerMethodId, amount }) =>
      sendRequest('POST', '/charges', {
        body: { providerMethodId, amount, currency: config.CURRENCY },
        idempotencyKey: chargeKey,
        isValid: isCharge,
      }),
    findCharge: (chargeKey) => sendRequest('GET', `/charges/${chargeKey}`, { isValid: isCharge }),
    voidCharge: (chargeKey) =>
      sendRequest('POST', `/charges/${chargeKey}/void`, { isValid: isVoidedCharge }),
    createRefund: ({ refundKey, chargeKey, amount }) =>
      sendRequest('POST', `/charges/${chargeKey}/refunds`, {
        body: { amount },
        idempotencyKey: refundKey,
        isValid: isRefund,
      }),
  };
}
