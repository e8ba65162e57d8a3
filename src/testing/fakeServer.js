/** Returns a route handler that answers with an API error. */
export function failWithStatus(status, body) {
  return () => {
    const data = { code: 'TEST_ERROR', message: `Request failed with status ${status}.`, ...body };
    throw Object.assign(new Error(data.message), { response: { status, data } });
  };
}

/** Returns a route handler that fails without a response. Pass 'ETIMEDOUT' for a timeout. */
export function failWithNetworkError(code = 'ERR_NETWORK') {
  return () => {
    throw Object.assign(new Error('Network error'), { code });
  };
}

/** Returns a route handler that answers with `body` after `delayMs` of fake time. */
export function respondAfterDelay(delayMs, body) {
  return () => new Promise((resolve) => setTimeout(resolve, delayMs, body));
}

/** A route handler that never answers. */
export function hangRequest() {
  return new Promise(() => {});
}

/**
 * Replaces the Axios instance. `routes` maps 'METHOD /path' to a response body (null for a 204) or
 * to a function of the Axios request. A request to any other route stays pending, and every
 * request fails while `device` is offline.
 */
export function createFakeServer(device, routes) {
  const handlers = { ...routes };
  const receivedRequests = [];

  async function handleRequest(request) {
    if (!device.state.isOnline) failWithNetworkError()();
    const route = `${request.method ?? 'GET'} ${request.url}`;
    receivedRequests.push({ route, ...request });
    if (!(route in handlers)) return hangRequest();

    const handler = handlers[route];
    const data = typeof handler === 'function' ? await handler(request) : handler;
    return { status: data === null ? 204 : 200, data: JSON.parse(JSON.stringify(data)) };
  }

  return {
    http: { request: handleRequest },
    setRoutes: (newRoutes) => Object.assign(handlers, newRoutes),
    getRequests: (route) => receivedRequests.filter((request) => request.route === route),
  };
}
