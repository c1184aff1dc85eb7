import { startPostgres } from './lib/postgres.mjs';
import { main, npm } from './lib/run.mjs';

await main(async () => {
  const postgres = await startPostgres({ max_connections: 300 });
  await npm(['test', '-w', 'server', '--', ...process.argv.slice(2)], {
    // With this the tests give each server its own database, under an owner who is no superuser.
    env: { ...process.env, TEST_DATABASE_URL: postgres.administratorUrl },
  });
  postgres.stop();
});
