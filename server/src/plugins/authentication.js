import { ApiError } from '../errors/ApiError.js';
import { assertStoreAccess, authenticateApiKey } from '../features/apiKeys/service.js';
import { authenticateSession } from '../features/auth/sessionService.js';

function readBearerToken(request) {
  return /^Bearer (\S+)$/i.exec(request.headers.authorization)?.[1] ?? '';
}

/**
 * Returns who may call `route`, from its `config.access`:
 * - 'user' (the default) requires a session and sets `request.userId` and `request.sessionId`;
 * - 'optional' does the same only if the request has an Authorization header;
 * - 'public' reads no credentials;
 * - any other value is the role of the required API key, and sets `request.apiKey`.
 */
export function getRouteAccess(route) {
  return route.config?.access ?? 'user';
}

/**
 * Restricts a key that belongs to one store. It may name only that `storeCode`, and as an admin key
 * it may not call chain-wide routes. `config.allowsAnyStore` exempts a route.
 */
async function checkStoreScope(request) {
  const { apiKey, params, body } = request;
  if (apiKey.role === 'admin' || params.storeCode) assertStoreAccess(apiKey, params.storeCode);
  if (body?.storeCode) assertStoreAccess(apiKey, body.storeCode);
}

export function registerAuthentication(app, context) {
  async function requireSession(request) {
    const token = readBearerToken(request);
    const session = await authenticateSession(context, token);
    if (!session) {
      const apiKey = await authenticateApiKey(context, token);
      if (apiKey) throw new ApiError('WRONG_ROLE', { requiredRole: 'user', role: apiKey.role });
      throw new ApiError('UNAUTHENTICATED');
    }
    request.userId = session.userId;
    request.sessionId = session.id;
  }

  async function readOptionalSession(request) {
    if (request.headers.authorization) await requireSession(request);
  }

  async function requireApiKey(request, requiredRole) {
    const token = readBearerToken(request);
    const apiKey = await authenticateApiKey(context, token);
    if (!apiKey && !(await authenticateSession(context, token))) {
      throw new ApiError('INVALID_API_KEY');
    }
    const role = apiKey?.role ?? 'user';
    if (role !== requiredRole) throw new ApiError('WRONG_ROLE', { requiredRole, role });
    request.apiKey = apiKey;
  }

  app.decorateRequest('userId', null);
  app.decorateRequest('sessionId', null);
  app.decorateRequest('apiKey', null);

  app.addHook('onRoute', (route) => {
    function appendHook(hookName, hook) {
      route[hookName] = [route[hookName] ?? [], hook].flat();
    }

    const access = getRouteAccess(route);
    if (access === 'user') {
      appendHook('onRequest', requireSession);
    } else if (access === 'optional') {
      appendHook('onRequest', readOptionalSession);
    } else if (access !== 'public') {
      appendHook('onRequest', async (request) => requireApiKey(request, access));
      if (!route.config.allowsAnyStore) appendHook('preHandler', checkStoreScope);
    }
  });
}
