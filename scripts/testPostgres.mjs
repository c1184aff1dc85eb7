import { startPostgres } from './lib/postgres.mjs';
import { main, npm } from './lib/run.mjs';

await main(async () => {
  const postgres = await startPostgres({ max_connections: 300 });
  await npm(['test', '-w', 'server', '--', ...process.argv.slice(2)], {
    env: { ...process.env, TEST_DATABASE_URL: postgres.url },
  });
  postgres.stop();
});
