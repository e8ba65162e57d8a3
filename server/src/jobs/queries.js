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
