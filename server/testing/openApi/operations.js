/** Returns `{ path, schema }` for `schema` and everything nested in it. An array has index 0. */
function listNestedFields(schema, path) {
  const children = schema.items ? { 0: schema.items } : (schema.properties ?? {});
  return [
    { path, schema },
    ...Object.entries(children).flatMap(([key, child]) => listNestedFields(child, [...path, key])),
  ];
}

function listFields({ parameters = [], requestBody }) {
  const bodySchema = requestBody?.content['application/json']?.schema;
  return [
    ...parameters.map(({ in: location, name, schema }) => ({ path: [location, name], schema })),
    ...(bodySchema ? listNestedFields(bodySchema, ['body']) : []),
  ];
}

/**
 * Returns each operation of the served OpenAPI document as `{ name, method, route, access, fields }`.
 * A field's `path` locates it in a request, such as `['query', 'q']` or `['body', 'lines', '0']`.
 */
export async function listOperations(server) {
  const { paths } = (await server.guest.get('/docs/json')).json();
  return Object.entries(paths).flatMap(([route, operationsByMethod]) =>
    Object.entries(operationsByMethod).map(([method, operation]) => ({
      name: `${method.toUpperCase()} ${route}`,
      method,
      route,
      access: operation['x-access'],
      fields: listFields(operation),
    })),
  );
}

/** Sends the request `{ path, query, body, headers }` to `operation` and returns the response. */
export function callOperation(client, { method, route }, { path, query, body, headers }) {
  const url = route.replace(/\{(\w+)\}/g, (match, name) => encodeURIComponent(path[name]));
  return client[method](url, body, { query, headers });
}
