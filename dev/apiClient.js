/**
 * Returns `{ get, post, put, patch, delete }`, each `(path, body?) => response body`, which call
 * the API with `token`. A Buffer is sent as it is. A failure rejects with `status` and `body`.
 */
export function createApiClient(apiUrl, token) {
  async function sendRequest(method, path, body) {
    const isBinary = Buffer.isBuffer(body);
    const response = await fetch(`${apiUrl}${path}`, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body && { 'content-type': isBinary ? 'application/octet-stream' : 'application/json' }),
      },
      body: isBinary ? body : JSON.stringify(body),
    });
    const { status } = response;
    const responseBody = status === 204 ? null : await response.json();
    if (response.ok) return responseBody;
    const message = `${method} ${path} returned ${status}: ${JSON.stringify(responseBody)}`;
    throw Object.assign(new Error(message), { status, body: responseBody });
  }

  return {
    get: (path) => sendRequest('GET', path),
    post: (path, body) => sendRequest('POST', path, body),
    put: (path, body) => sendRequest('PUT', path, body),
    patch: (path, body) => sendRequest('PATCH', path, body),
    delete: (path, body) => sendRequest('DELETE', path, body),
  };
}
