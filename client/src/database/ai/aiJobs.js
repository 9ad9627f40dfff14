import { z } from 'zod';

const MAX_AI_JOB_COUNT = 100;

const aiJobSchema = z.object({
  kind: z.enum(['voice', 'import', 'scan']),
  inputChars: z.int().min(0).default(0),
});

/** Records a pending job, and discards the oldest jobs beyond `MAX_AI_JOB_COUNT`. */
export function createAiJob(database, fields) {
  return database.write(async (transaction) => {
    const job = {
      ...aiJobSchema.parse(fields),
      id: transaction.createId(),
      status: 'pending',
      error: null,
      createdAt: transaction.now,
    };
    await transaction.modifyTable(
      'ai_jobs',
      'INSERT INTO ai_jobs (id, kind, status, inputChars, createdAt) VALUES (?, ?, ?, ?, ?)',
      [job.id, job.kind, job.status, job.inputChars, job.createdAt],
    );
    await transaction.modifyTable(
      'ai_jobs',
      `DELETE FROM ai_jobs WHERE rowid NOT IN
         (SELECT rowid FROM ai_jobs ORDER BY rowid DESC LIMIT ${MAX_AI_JOB_COUNT})`,
    );
    return job;
  });
}

/** Marks a job as done, or as failed if `error`, an error code, is given. */
export async function finishAiJob(database, jobId, { error = null } = {}) {
  await database.write((transaction) =>
    transaction.modifyTable('ai_jobs', 'UPDATE ai_jobs SET status = ?, error = ? WHERE id = ?', [
      error === null ? 'done' : 'failed',
      error,
      jobId,
    ]),
  );
}

export async function hasPendingAiJobs(reader) {
  return Boolean(await reader.getFirst(`SELECT 1 FROM ai_jobs WHERE status = 'pending'`));
}

export async function failPendingAiJobs(transaction) {
  await transaction.modifyTable(
    'ai_jobs',
    `UPDATE ai_jobs SET status = 'failed', error = 'interrupted' WHERE status = 'pending'`,
  );
}
