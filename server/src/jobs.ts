import PgBoss from 'pg-boss';
import type { Services } from './subject';

/** Schedules every subject's jobs, and returns the function that stops them. */
export async function startJobs(services: Services): Promise<() => Promise<void>> {
  const { database, subjects, log } = services;
  const boss = new PgBoss({ db: { executeSql: database.executeSql }, pollingIntervalSeconds: 10 });
  boss.on('error', err => log.error({ err }, 'The job queue failed'));
  await boss.start();

  for (const job of subjects.flatMap(subject => subject.jobs ?? [])) {
    const { name } = job;
    // "Stately" keeps at most one turn waiting and one running, over all instances.
    await boss.createQueue(name, { name, policy: 'stately', retryLimit: 2, retryDelay: 60 });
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
  return () => boss.stop({ timeout: 10_000 });
}
