// The message of a PostgreSQL data exception quotes the value that caused it.
const DATA_EXCEPTION_SQLSTATE = /^22\w{3}$/;

function serializeError({ name, code, message, stack }) {
  const isRedacted = DATA_EXCEPTION_SQLSTATE.test(code);
  return { type: name, code, stack: isRedacted ? stack.replace(message, '[redacted]') : stack };
}

/** Logs hold no URL, header, body or database row, since those carry secrets and personal data. */
export function buildLoggerOptions(config) {
  return {
    level: config.LOG_LEVEL,
    serializers: {
      req: (request) => ({ method: request.method, route: request.routeOptions.url }),
      err: serializeError,
    },
  };
}
