// Writes a release's fixtures: npx tsx server/testing/releases/write.ts <name> [its checkout]
import { execFileSync } from 'node:child_process';
import { existsSync, mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import { brotliCompressSync, constants } from 'node:zlib';
import { writeBackup } from '../../src/backup/write';
import { withEmbedded } from '../../src/db/open';
import { readSettings } from '../../src/settings';
import { runCommand } from '../process';
import { allRows } from '../rows';
import { addSample } from './sample';

const [name, checkout = fileURLToPath(new URL('../../..', import.meta.url))] =
  process.argv.slice(2);
const folder = fileURLToPath(new URL(`fixtures/${name}`, import.meta.url));
if (!name || existsSync(folder))
  throw new Error('Give the name of a release that has no fixtures.');

const DATA_DIR = mkdtempSync(join(tmpdir(), 'marea-fixture-'));
const run = (...args: string[]) =>
  runCommand(
    [process.execPath, '--import', 'tsx', 'server/src/cli.ts', ...args],
    { DATA_DIR, ADMIN_PASSWORD: 'a sample password' },
    resolve(checkout),
  );

await run('admin', 'admin@example.test').ended;
const server = run();
try {
  await addSample(await server.url());
} finally {
  await server.stop();
}
// Packed before this checkout's code opens it.
const archive = execFileSync('tar', ['-cf', '-', 'database'], { cwd: DATA_DIR, maxBuffer: 1e9 });

const tables = Object.entries(await withEmbedded(DATA_DIR, allRows)).map(([table, rows]) => {
  if (rows.length === 0) throw new Error(`Add a row of ${table} to sample.ts.`);
  return `"${table}": [\n${rows.map(row => JSON.stringify(row)).join(',\n')}\n]`;
});
mkdirSync(folder, { recursive: true });
writeFileSync(join(folder, 'rows.json'), `{\n${tables.join(',\n')}\n}\n`);
writeFileSync(
  join(folder, 'database.tar.br'),
  brotliCompressSync(archive, {
    params: { [constants.BROTLI_PARAM_QUALITY]: 9, [constants.BROTLI_PARAM_LGWIN]: 24 },
  }),
);
await writeBackup(readSettings({ DATA_DIR }), join(folder, 'backup.marea'));
rmSync(DATA_DIR, { recursive: true });
