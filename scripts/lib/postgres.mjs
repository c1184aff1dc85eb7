import { execFileSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** Debian keeps the server's programs off the PATH, in a folder for each version. */
function programFolder() {
  const debian = '/usr/lib/postgresql';
  const versions = existsSync(debian) ? readdirSync(debian).sort((a, b) => b - a) : [];
  const folder = [
    ...(process.env.PATH ?? '').split(path.delimiter),
    ...versions.map(version => path.join(debian, version, 'bin')),
  ].find(candidate => existsSync(path.join(candidate, 'initdb')));
  if (!folder) throw new Error("PostgreSQL's initdb was not found. Install it, or add it to PATH.");
  return folder;
}

/** PostgreSQL refuses to run as root. */
function clusterUser() {
  if (process.getuid() !== 0) return { uid: process.getuid(), gid: process.getgid() };
  const id = flag => Number(execFileSync('id', [flag, 'nobody'], { encoding: 'utf8' }));
  return { uid: id('-u'), gid: id('-g') };
}

async function freePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

/**
 * Starts a throwaway cluster on loopback. `url` signs in as the owner of an empty database, who
 * has no other right; `administratorUrl` is for making more such databases. `settings` are server
 * settings, such as `{ shared_buffers: '1GB' }`. `stop` also deletes the data.
 */
export async function startPostgres(settings = {}) {
  const programs = programFolder();
  const user = clusterUser();
  const port = await freePort();
  const password = randomBytes(16).toString('hex');
  const folder = mkdtempSync(path.join(tmpdir(), 'marea-postgres-'));
  const data = path.join(folder, 'data');

  const call = (program, args, input) =>
    execFileSync(path.join(programs, program), args, {
      ...(process.getuid() === 0 ? user : {}),
      cwd: folder,
      env: {
        PATH: process.env.PATH,
        PGDATA: data,
        LC_ALL: process.platform === 'darwin' ? 'en_US.UTF-8' : 'C.UTF-8',
      },
      stdio: 'pipe',
      input,
    });
  const options = Object.entries({
    port,
    listen_addresses: '127.0.0.1',
    unix_socket_directories: '',
    ...settings,
  }).map(([name, value]) => `-c ${name}=${value}`);
  const control = action =>
    call('pg_ctl', [action, '-w', '-m', 'fast', '-l', 'log', '-o', options.join(' ')]);

  function stop() {
    process.off('exit', stop);
    if (existsSync(path.join(data, 'postmaster.pid'))) control('stop');
    rmSync(folder, { recursive: true, force: true });
  }
  process.on('exit', stop);

  chownSync(folder, user.uid, user.gid);
  call('initdb', ['-U', 'postgres', '--auth-host=scram-sha-256', '-E', 'UTF8', '--no-sync']);
  call(
    'postgres',
    ['--single', '-c', 'exit_on_error=on', 'postgres'],
    `ALTER ROLE postgres PASSWORD '${password}'\n` +
      `CREATE ROLE marea LOGIN PASSWORD '${password}'\n` +
      'CREATE DATABASE marea OWNER marea\n',
  );
  control('start');

  return {
    url: `postgres://marea:${password}@127.0.0.1:${port}/marea`,
    administratorUrl: `postgres://postgres:${password}@127.0.0.1:${port}/postgres`,
    restart: () => void control('restart'),
    stop,
  };
}
