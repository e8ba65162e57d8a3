import helmet from '@fastify/helmet';
import swagger from '@fastify/swagger';
import swaggerUi from '@fastify/swagger-ui';
import { defineObject, STRING } from '../http/schemas.js';
import { getRouteAccess } from './authentication.js';

const ERROR = {
  ...defineObject({ code: STRING, message: STRING }, { details: { type: 'object' } }),
  description: 'Error',
};

const SECURITY_BY_ACCESS = { public: [], optional: [{}, { bearer: [] }] };

// A route with `consumes` takes a file, which it cannot validate with a body schema of its own.
const FILE_BODY = { type: 'string', format: 'binary' };

function describeRoute({ schema, url, route }) {
  const access = getRouteAccess(route);
  return {
    url,
    schema: {
      ...schema,
      ...(schema?.consumes && { body: FILE_BODY }),
      tags: [url.split('/')[1]],
      security: SECURITY_BY_ACCESS[access] ?? [{ bearer: [] }],
      'x-access': access,
      response: { ...schema?.response, default: ERROR },
    },
  };
}

/** Serves the OpenAPI document of the routes registered afterwards, at /docs and /docs/json. */
export async function registerOpenApi(app, { config }) {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Bilberry API', version: '1.0.0' },
      servers: [{ url: config.PUBLIC_URL }],
      components: {
        securitySchemes: {
          bearer: { type: 'http', scheme: 'bearer', description: 'A session token or an API key' },
        },
      },
    },
    transform: describeRoute,
  });
  await app.register(async (scope) => {
    const contentSecurityPolicy = { directives: { upgradeInsecureRequests: null } };
    await scope.register(helmet, { contentSecurityPolicy });
    await scope.register(swaggerUi, { routePrefix: '/docs', theme: { title: 'Bilberry API' } });
  });
}
