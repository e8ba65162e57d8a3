/** Logs hold no URL, header, body or database row, since those carry secrets and personal data. */
export function buildLoggerOptions(config) {
  return {
    level: config.LOG_LEVEL,
    serializers: {
      req: (request) => ({ method: request.method, route: request.routeOptions.url }),
      err: (error) => ({ type: error.name, code: error.code, stack: error.stack }),
    },
  };
}
