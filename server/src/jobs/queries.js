/**
 * Enqueues the job `name`. Pass the transaction that causes it as `db`, so that both commit or
 * neither. While a job with the same `jobKey` is waiting, this replaces its payload and keeps its
 * `runAt`. A job that throws is retried with exponential backoff, so it must be idempotent.
 */
export async function enqueueJob(db, { name, payload = {}, runAt, jobKey }) {
  await db.query(
    `SELECT FROM graphile_worker.add_job(
       $1, $2::json, run_at := $3, job_key := $4, job_key_mode := 'preserve_run_at')`,
    [name, JSON.stringify(payload), runAt, jobKey],
  );
}

/**
 * Enqueues `jobs`, each with the parameters of `enqueueJob`, in one statement. They have a lower
 * priority, so that thousands of them do not delay other jobs.
 */
export async function enqueueBulkJobs(db, jobs) {
  const specs = jobs.map(({ name, payload, runAt, jobKey }) => ({
    identifier: name,
    payload,
    run_at: runAt,
    job_key: jobKey,
    priority: 1,
  }));
  await db.query(
    `SELECT FROM graphile_worker.add_jobs(
       ARRAY(SELECT json_populate_recordset(NULL::graphile_worker.job_spec, $1)),
       job_key_preserve_run_at := true)`,
    [JSON.stringify(specs)],
  );
}

/** Marks the worker `workerId` as running for as long as the pg `connection` stays open. */
export async function acquireWorkerLock(connection, workerId) {
  await connection.query('SELECT pg_advisory_lock_shared(hashtextextended($1, 0))', [workerId]);
}

/** Unlocks the jobs of each worker that no longer holds the lock of `acquireWorkerLock`. */
export async function unlockOrphanedJobs(db) {
  await db.query(
    `SELECT graphile_worker.force_unlock_workers(array_agg(DISTINCT locked_by))
     FROM graphile_worker.jobs
     WHERE locked_by IS NOT NULL AND pg_try_advisory_xact_lock(hashtextextended(locked_by, 0))`,
  );
}

/** Deletes the jobs that have no attempts left and were last due before `dueBefore`. */
export async function deleteFailedJobs(db, dueBefore) {
  await db.query(
    `SELECT FROM graphile_worker.complete_jobs(ARRAY(
       SELECT id FROM graphile_worker.jobs WHERE attempts >= max_attempts AND run_at < $1))`,
    [dueBefore],
  );
}

export function countJobsByState(db, now) {
  return db.queryRow(
    `SELECT count(*) FILTER (WHERE locked_at IS NOT NULL) AS running,
       count(*) FILTER (WHERE locked_at IS NULL AND attempts = 0 AND run_at > $1) AS scheduled,
       count(*) FILTER (WHERE locked_at IS NULL AND attempts = 0 AND run_at <= $1) AS due,
       count(*) FILTER (WHERE locked_at IS NULL AND attempts BETWEEN 1 AND max_attempts - 1)
         AS retrying,
       count(*) FILTER (WHERE locked_at IS NULL AND attempts >= max_attempts) AS failed
     FROM graphile_worker.jobs`,
    [now],
  );
}
