import { setTimeout } from 'node:timers/promises';
import PgBoss from 'pg-boss';
import { isPassingFailure } from './db/errors';
import type { Services } from './subject';

/** Schedules every subject's jobs, and returns the function that stops them. */
export async function startJobs(services: Services): Promise<() => Promise<void>> {
  const { database, subjects, log } = services;
  let stopping = false;

  // pg-boss does not await the query that records a job's end, so its failure would end the process.
  async function executeSql(text: string, values?: unknown[]): Promise<{ rows: unknown[] }> {
    for (;;) {
      try {
        return await database.executeSql(text, values);
      } catch (error) {
        if (stopping || !isPassingFailure(error)) throw error;
        await setTimeout(1000);
      }
    }
  }

  const boss = new PgBoss({ db: { executeSql }, pollingIntervalSeconds: 10 });
  boss.on('error', err => log.error({ err }, 'The job queue failed'));
  const jobs = subjects.flatMap(subject => subject.jobs ?? []);

  // Creating a queue alters tables, and deadlocks with another instance that does the same.
  await database.alone(async () => {
    await boss.start();
    for (const { name } of jobs)
      // "Stately" keeps at most one turn waiting and one running, over all instances.
      await boss.createQueue(name, { name, policy: 'stately', retryLimit: 2, retryDelay: 60 });
  });

  for (const job of jobs) {
    const { name } = job;
    await boss.schedule(name, job.cron);
    if (job.atStart) await boss.send(name, {});
    await boss.work(name, () =>
      job.run(services).catch(err => {
        log.error({ err, job: name }, 'A job failed');
        // The queue stores what is thrown, and a query's error holds its parameters.
        throw new Error('See the server log.');
      }),
    );
  }
  return () => {
    stopping = true;
    return boss.stop({ timeout: 10_000 });
  };
}
