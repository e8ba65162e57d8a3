import { retry } from 'es-toolkit/function';

// Below PostgreSQL's default deadlock_timeout of 1 s, after which it would abort either transaction.
const LOCK_TIMEOUT_MS = 200;
const LOCK_RETRY_DELAY_MS = 100;
const MAX_LOCK_RETRY_COUNT = 30;
const LOCK_NOT_AVAILABLE = '55P03';

/** Calls `runStatements` with a copy of `context` whose `db` is a new transaction. */
export function runInTransaction(context, runStatements) {
  return context.db.runTransaction((transaction) => runStatements({ ...context, db: transaction }));
}

/** Like `runInTransaction`, but avoids a deadlock: on a lock timeout it rolls back and restarts. */
export function runWithLockRetry(context, runStatements) {
  async function runWithLockTimeout(transactionContext) {
    await transactionContext.db.query(`SET LOCAL lock_timeout = ${LOCK_TIMEOUT_MS}`);
    return runStatements(transactionContext);
  }

  return retry(() => runInTransaction(context, runWithLockTimeout), {
    retries: MAX_LOCK_RETRY_COUNT,
    delay: LOCK_RETRY_DELAY_MS,
    shouldRetry: (error) => error.code === LOCK_NOT_AVAILABLE,
  });
}
