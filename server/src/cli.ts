import { APP_NAME } from '@marea/core';
import { Command } from 'commander';
import manifest from '../package.json';
import { admin } from './commands/admin';
import { backup } from './commands/backup';
import { demo } from './commands/demo';
import { restore } from './commands/restore';
import { serve } from './commands/serve';
import { SetupError } from './errors';
import { describeError } from './http/logging';
import { readSettings } from './settings';

// Whatever the server writes is for its owner alone.
process.umask(0o077);

const program = new Command('marea')
  .description(
    `The ${APP_NAME} server. Its settings are environment variables, such as PORT and DATA_DIR.`,
  )
  .version(manifest.version)
  .showHelpAfterError();

program
  .command('serve')
  .description('serve the API and the browser app (the default)')
  .action(async () => void (await serve(readSettings(process.env))));

program
  .command('admin')
  .description('make an admin; a new account takes ADMIN_PASSWORD, or gets a random password')
  .argument('<email>')
  .action((email: string) => admin(email, process.env));

program
  .command('demo')
  .description('serve sample data from DATA_DIR/demo; the password is DEMO_PASSWORD, or random')
  .action(() => demo(process.env));

program
  .command('backup')
  .description('write the whole database to a new file; the server may keep running')
  .argument('<file>')
  .action((file: string) => backup(file, readSettings(process.env)));

program
  .command('restore')
  .description('fill an empty database, embedded or PostgreSQL, from a backup of either')
  .argument('<file>')
  .action((file: string) => restore(file, readSettings(process.env)));

try {
  // Commander's own default would take a mistyped command for an argument of `serve`.
  const args = process.argv.slice(2);
  await program.parseAsync(args.length > 0 ? args : ['serve'], { from: 'user' });
} catch (error) {
  // A query's error quotes its parameters; any other is the operator's to read.
  const isQueryError = error instanceof Error && 'params' in error;
  console.error(
    error instanceof SetupError ? error.message : isQueryError ? describeError(error) : error,
  );
  process.exit(1);
}
