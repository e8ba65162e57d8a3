import { createAdapter } from '@socket.io/postgres-adapter';
import { Server } from 'socket.io';
import { createAdapterPool } from '../clients/adapterPool.js';
import { authenticateSession } from '../features/auth/sessionService.js';

/**
 * Accepts sockets with a session token and returns `events`, which reaches them in every server
 * process. An event is a hint to refetch: delivery is not guaranteed.
 */
export function registerSocket(app, { config, db, clock }) {
  const pool = createAdapterPool(config.DATABASE_URL);
  const io = new Server(app.server, {
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: 1024,
    adapter: createAdapter(pool, {
      errorHandler: (error) => app.log.warn({ err: error }, 'socket adapter query failed'),
    }),
  });

  io.use(async (socket, next) => {
    try {
      const session = await authenticateSession({ db, clock }, String(socket.handshake.auth.token));
      if (!session) return next(new Error('UNAUTHENTICATED'));
      await socket.join([`user:${session.userId}`, `session:${session.id}`]);
      return next();
    } catch (error) {
      // A client reconnects after its transport closes, but not after a rejection.
      app.log.error({ err: error }, 'socket authentication failed');
      return socket.conn.close();
    }
  });

  // Closing the transports, rather than disconnecting the sockets, makes the clients reconnect.
  app.addHook('preClose', async () => {
    io.engine.close();
  });
  app.addHook('onClose', async () => {
    await io.of('/').adapter.close();
    await pool.end();
  });

  return {
    emitToUsers(userIds, eventName, payload = {}) {
      // io.to([]) would address every socket.
      if (userIds.length === 0) return;
      io.to(userIds.map((userId) => `user:${userId}`)).emit(eventName, payload);
    },
    countSockets: () => io.of('/').sockets.size,
    disconnectSession: (sessionId) => io.in(`session:${sessionId}`).disconnectSockets(true),
    disconnectUser: (userId) => io.in(`user:${userId}`).disconnectSockets(true),
  };
}
