import { errorCodes } from 'fastify';

/**
 * Makes the routes of `app` accept only JSON bodies. An empty body counts as absent whatever its
 * Content-Type, since many clients send that header with every request.
 */
export function acceptJsonBody(app) {
  function addParser(contentType, parseBody) {
    app.addContentTypeParser(contentType, { parseAs: 'string' }, (request, body, done) => {
      if (body === '') done(null, undefined);
      else parseBody(request, body, done);
    });
  }

  app.removeAllContentTypeParsers();
  addParser('application/json', app.getDefaultJsonParser('error', 'error'));
  addParser('*', (request, body, done) => done(new errorCodes.FST_ERR_CTP_INVALID_MEDIA_TYPE()));
}
