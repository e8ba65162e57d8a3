import { noop, once } from 'es-toolkit/function';
import { createPool } from './database.js';

// The adapter holds one connection for LISTEN and publishes on the others.
const POOL_SIZE = 3;

/**
 * Creates the pool for @socket.io/postgres-adapter. The adapter releases its LISTEN connection
 * neither when PostgreSQL closes it nor when the adapter closes while connecting. With a plain pool,
 * the first would use up the connections and the second would make `end` wait forever.
 */
export function createAdapterPool(databaseUrl) {
  const pool = createPool(databaseUrl, POOL_SIZE);
  let listenConnectionPromise;
  let releaseListenConnection = noop;

  async function acquireListenConnection() {
    const connection = await pool.connect();
    const { release } = connection;
    // release(true) closes the connection, so that no query reuses it.
    releaseListenConnection = once(() => release(true));
    connection.release = releaseListenConnection;
    connection.once('end', releaseListenConnection);
    return connection;
  }

  return {
    query: (sql, values) => pool.query(sql, values),
    connect() {
      // The adapter retries a rejection without end, so the promise stays pending.
      if (pool.ending) return new Promise(noop);
      listenConnectionPromise = acquireListenConnection();
      return listenConnectionPromise;
    },
    async end() {
      await listenConnectionPromise.catch(noop);
      releaseListenConnection();
      await pool.end();
    },
  };
}
