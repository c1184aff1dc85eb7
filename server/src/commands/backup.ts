import { resolve } from 'node:path';
import { writeBackup } from '../backup/write';
import type { Settings } from '../settings';

export async function backup(name: string, settings: Settings): Promise<void> {
  // Ending by a signal's default would leave the unfinished file behind.
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => process.exit(1));
  const file = resolve(name);
  const rows = await writeBackup(settings, file);
  const source = settings.DATABASE_URL ? 'PostgreSQL' : settings.DATA_DIR;
  console.log(`Backed up ${rows.toLocaleString('en')} rows from ${source} to ${file}`);
  console.log("It holds everyone's health data, unencrypted. Keep it private.");
}
