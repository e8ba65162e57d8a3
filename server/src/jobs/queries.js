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
