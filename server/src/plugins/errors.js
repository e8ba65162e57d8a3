import { attemptAsync } from 'es-toolkit/util';
import { isDatabaseUnavailable } from '../clients/databaseErrors.js';
import { ApiError } from '../errors/ApiError.js';
import { findUser } from '../features/users/queries.js';
import { describeValidationError } from '../http/validation.js';

const DATABASE_RETRY_AFTER_SECONDS = 2;

function convertToApiError(error, request) {
  if (error instanceof ApiError) return error;
  if (error.validation) {
    const details = describeValidationError(error.validation[0], error.validationContext);
    return new ApiError('INVALID_REQUEST', details);
  }
  if (error.statusCode === 413) {
    const reason = `must be at most ${request.routeOptions.bodyLimit} bytes`;
    return new ApiError('BODY_TOO_LARGE', { parameter: 'body', reason });
  }
  if (error.statusCode === 415) {
    const reason = `is not supported by this route, received ${request.headers['content-type']}`;
    return new ApiError('UNSUPPORTED_MEDIA_TYPE', { parameter: 'Content-Type', reason });
  }
  if (error.statusCode >= 400 && error.statusCode < 500) {
    const reason = `is malformed: ${error.message}`;
    return new ApiError('INVALID_REQUEST', { parameter: 'request', reason });
  }
  if (isDatabaseUnavailable(error)) {
    request.log.error({ err: error }, 'database unavailable');
    return new ApiError('SERVICE_UNAVAILABLE', { retryAfterSeconds: DATABASE_RETRY_AFTER_SECONDS });
  }
  request.log.error({ err: error }, 'request failed');
  return new ApiError('INTERNAL_ERROR', { requestId: request.id });
}

export function sendError(error, request, reply) {
  const { statusCode, code, message, details } = convertToApiError(error, request);
  if (details?.retryAfterSeconds) reply.header('retry-after', details.retryAfterSeconds);

  // The caller with an API key is a programmer, who needs the parameter rather than reassurance.
  const isTechnical = request.apiKey && details?.parameter;
  reply.code(statusCode).type('application/json');
  return reply.send({
    code,
    message: isTechnical ? `${details.parameter} ${details.reason}` : message,
    details,
  });
}

/** Returns true if the account of `request` was deleted after its session had been checked. */
async function isUserDeleted(db, { userId }) {
  if (!userId) return false;
  const [lookupError, user] = await attemptAsync(() => findUser(db, userId));
  return !lookupError && !user;
}

export function registerErrorHandlers(app, { db }) {
  app.setErrorHandler(async (error, request, reply) => {
    const isUnexpected = !error.statusCode && !isDatabaseUnavailable(error);
    const isSignedOut = isUnexpected && (await isUserDeleted(db, request));
    return sendError(isSignedOut ? new ApiError('UNAUTHENTICATED') : error, request, reply);
  });
  app.setNotFoundHandler(async (request) => {
    throw new ApiError('ROUTE_NOT_FOUND', { method: request.method, url: request.url });
  });
}
