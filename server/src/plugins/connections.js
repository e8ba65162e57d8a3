import { STATUS_CODES } from 'node:http';
import { ApiError } from '../errors/ApiError.js';

const HEADERS_TIMEOUT_MS = 30_000;
const TIMEOUT_CHECK_INTERVAL_MS = 1000;
const DRAIN_INTERVAL_MS = 100;

const ERROR_CODES_BY_PARSER_CODE = {
  ERR_HTTP_REQUEST_TIMEOUT: 'REQUEST_TIMEOUT',
  HPE_HEADER_OVERFLOW: 'HEADERS_TOO_LARGE',
};

/** Answers a request that Node's HTTP parser has rejected, which Fastify has no reply for. */
function sendParserError(error, socket) {
  const { statusCode, code, message } = new ApiError(
    ERROR_CODES_BY_PARSER_CODE[error.code] ?? 'INVALID_REQUEST',
  );
  const body = JSON.stringify({ code, message });
  const head = [
    `HTTP/1.1 ${statusCode} ${STATUS_CODES[statusCode]}`,
    'Connection: close',
    'Content-Type: application/json',
    `Content-Length: ${Buffer.byteLength(body)}`,
  ];
  if (socket.writable) socket.write([...head, '', body].join('\r\n'));
  socket.destroy();
}

/** Returns the Fastify options that limit how long a client may take to send a request. */
export function buildConnectionOptions({ REQUEST_TIMEOUT_MS }) {
  return {
    requestTimeout: REQUEST_TIMEOUT_MS,
    http: {
      headersTimeout: Math.min(HEADERS_TIMEOUT_MS, REQUEST_TIMEOUT_MS),
      connectionsCheckingInterval: TIMEOUT_CHECK_INTERVAL_MS,
    },
    clientErrorHandler: sendParserError,
    // A request that arrives on an open connection during the shutdown is still answered.
    return503OnClosing: false,
  };
}

/**
 * Closes each connection after its last response during the shutdown. Node closes only those that
 * are idle when the shutdown starts, and waits for the keep-alive timeout of the others.
 */
export function registerConnectionDraining(app) {
  let drainTimer;
  app.addHook('preClose', async () => {
    drainTimer = setInterval(() => app.server.closeIdleConnections(), DRAIN_INTERVAL_MS);
  });
  app.addHook('onClose', async () => clearInterval(drainTimer));
}
