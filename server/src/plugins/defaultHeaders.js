/** Sets the headers of every response. A route whose response may be cached replaces Cache-Control. */
export function registerDefaultHeaders(app) {
  app.addHook('onRequest', (request, reply, done) => {
    reply.header('x-request-id', request.id).header('cache-control', 'no-store');
    done();
  });
}
