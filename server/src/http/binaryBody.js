/** Makes `request.body` a Buffer for every route in the scope `app`, whatever the Content-Type. */
export function acceptBinaryBody(app) {
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer' }, async (request, body) => body);
}
