import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { request } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import { afterAll, afterEach, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import WebSocket from 'ws';
import manifest from '../../package.json';
import serverManifest from '../../server/package.json';
import { httpClient, httpSignIn } from '../../server/testing/http';
import { runCommand } from '../../server/testing/process';
import { startPostgres } from '../lib/postgres.mjs';
import { root } from '../lib/run.mjs';

const folder = mkdtempSync(path.join(tmpdir(), 'marea-package-'));
const at = (...parts) => path.join(folder, ...parts);
const tarball = at(`marea-${manifest.version}.tgz`);

// As from an operator's shell, and not from inside an npm script.
const env = Object.fromEntries(
  Object.entries(process.env).filter(
    ([name]) => !/^(NODE_ENV|npm_(package|lifecycle)_.*|npm_config_.*prefix)$/.test(name),
  ),
);
const sh = (cwd, program, ...args) => promisify(execFile)(program, args, { cwd, env });

const running = [];
function marea(settings, ...args) {
  const command = runCommand([at('local/node_modules/.bin/marea'), ...args], settings, folder);
  running.push(command);
  return command;
}
async function succeeds(settings, ...args) {
  const ended = await marea(settings, ...args).ended;
  expect(ended).toMatchObject({ code: 0 });
  return ended.output;
}
const day = (date, mood) => ({ items: [{ date, mood, edited_at: new Date() }] });

beforeAll(async () => {
  await sh(root, 'npm', 'pack', '--pack-destination', folder);
  mkdirSync(at('local'));
  writeFileSync(at('local/package.json'), '{}');
  await sh(at('local'), 'npm', 'install', tarball);
});
afterEach(() => Promise.all(running.splice(0).map(command => command.stop('SIGKILL'))));
afterAll(() => rmSync(folder, { recursive: true }));

test('brings only what the server loads, and the licences of what it bundles', () => {
  const { packages } = JSON.parse(readFileSync(at('local/package-lock.json'), 'utf8'));
  const names = Object.keys(packages).filter(name => name && !name.includes('/argon2-'));
  expect(names.sort()).toEqual(
    ['marea', ...Object.keys(manifest.dependencies)].map(name => `node_modules/${name}`).sort(),
  );
  const pglite = '@electric-sql/pglite';
  expect(manifest.dependencies[pglite]).toBe(serverManifest.dependencies[pglite]);

  const read = file => readFileSync(at('local/node_modules/marea', file), 'utf8');
  for (const name of ['## fastify ', 'SIL OPEN FONT LICENSE', 'Material Design Icons font'])
    expect(read('server/dist/licenses.md').includes(name), name).toBe(true);
  expect(read('app/dist/licenses.md').includes('## react-native-web ')).toBe(true);
});

test('has help and a version', async () => {
  expect(await succeeds({}, '--version')).toBe(`${manifest.version}\n`);
  expect(await succeeds({}, '--help')).toMatch(/serve.*admin.*demo.*backup.*restore/s);
});

test('serves people, is backed up as it runs, and comes back in a new folder', async () => {
  const settings = { DATA_DIR: at('data'), ADMIN_PASSWORD: 'a sample password' };
  await succeeds(settings, 'admin', 'admin@example.test');
  const server = marea(settings);
  const url = await server.url();

  const page = await (await fetch(url)).text();
  const script = await fetch(url + page.match(/src="(\/app\/assets\/[^"]+\.js)"/)[1]);
  expect([script.status, (await script.text()).length > 1000]).toEqual([200, true]);
  expect((await httpClient(url)('GET', '/openapi.json')).info.version).toBe(manifest.version);
  const admin = await httpSignIn(url, 'login', 'admin@example.test');
  expect((await admin('GET', '/admin/deletion-requests')).items).toEqual([]);
  const her = await httpSignIn(url, 'signup', 'member@example.test');
  await her('PUT', '/day-logs', day('2025-03-01', 4));
  expect((await her('GET', '/articles')).items.length).toBeGreaterThan(0);
  const reply = await her('POST', '/assistant/match', { input: 'very heavy bleding and dizzy' });
  expect(reply.red_flag).toBe(true);

  expect(await succeeds(settings, 'backup', 'nightly.marea')).toContain(at('nightly.marea'));
  expect(await marea(settings, 'backup', 'nightly.marea').ended).toEqual({
    code: 1,
    output: expect.stringMatching(/^\S+ already exists.*\n$/),
  });
  await her('PUT', '/day-logs', day('2025-03-02', 1));
  const { cursor } = await her('GET', '/day-logs');
  expect((await server.stop()).code).toBe(0);

  await succeeds({ DATA_DIR: at('restored') }, 'restore', 'nightly.marea');
  const again = httpClient(await marea({ DATA_DIR: at('restored') }, 'serve').url(), her.token);
  expect((await again('GET', '/day-logs')).items).toMatchObject([{ date: '2025-03-01', mood: 4 }]);
  await expect(again('GET', `/day-logs?cursor=${cursor}`)).rejects.toThrow('unknown_cursor');
});

test('the demo moves to PostgreSQL, where instances outlast a restart and then drain', async () => {
  const demo = marea({ DATA_DIR: at('sample'), DEMO_PASSWORD: 'a sample password' }, 'demo');
  await demo.url();
  expect((await demo.stop()).code).toBe(0);
  await succeeds({ DATA_DIR: at('sample/demo') }, 'backup', 'move.marea');

  const postgres = await startPostgres();
  onTestFinished(postgres.stop);
  const settings = { DATA_DIR: at('mail'), DATABASE_URL: postgres.url };
  await succeeds(settings, 'restore', 'move.marea');
  const servers = [marea(settings), marea(settings)];
  const [one, two] = await Promise.all(servers.map(server => server.url()));
  const her = await httpSignIn(one, 'login', 'member@example.test');
  expect((await her('GET', '/reels')).items).toHaveLength(3);

  postgres.restart();
  await vi.waitFor(() => her('PUT', '/day-logs', day('2020-01-01', 5)), 30_000);
  const days = await vi.waitFor(() => httpClient(two, her.token)('GET', '/day-logs'), 30_000);
  expect(days.items.at(-1)).toMatchObject({ date: '2020-01-01', mood: 5 });

  const chat = new WebSocket(`${one.replace('http', 'ws')}/ws?token=${her.token}`);
  await once(chat, 'open');
  const chatClosed = once(chat, 'close');
  const slow = request(`${one}/day-logs`, {
    method: 'PUT',
    headers: {
      authorization: `Bearer ${her.token}`,
      'content-type': 'application/json',
      expect: '100-continue',
    },
  });
  await once(slow, 'continue');
  const ended = servers[0].stop();
  await vi.waitFor(() => expect(fetch(`${one}/health`)).rejects.toThrow(), 15_000);
  const [reply] = await once(slow.end(JSON.stringify(day('2020-01-02', 3))), 'response');
  expect([reply.resume().statusCode, (await ended).code]).toEqual([200, 0]);
  await chatClosed;

  postgres.stop();
  expect(await servers[1].stop()).toMatchObject({ code: 0 });
});

async function expectGlobalInstall(prefix, source) {
  await sh(folder, 'npm', 'install', '--global', '--prefix', at(prefix), source);
  expect(readdirSync(at(prefix, 'lib/node_modules/marea/node_modules'))).not.toContain('react');
  const server = runCommand([at(prefix, 'bin/marea')], { DATA_DIR: at(prefix, 'data') }, folder);
  running.push(server);
  expect((await fetch(`${await server.url()}/app/`)).status).toBe(200);
}

test('installs globally from the tarball', () => expectGlobalInstall('from-tarball', tarball));

test('installs globally from git', { timeout: 1_200_000 }, async () => {
  // A repository of the files as they are now, committed or not.
  const git = (...args) =>
    sh(root, 'git', '--git-dir', at('repo.git'), '--work-tree', root, ...args);
  await sh(folder, 'git', 'init', '--bare', 'repo.git');
  await git('add', '--all');
  await git('-c', 'user.name=Test', '-c', 'user.email=test@example.test', 'commit', '-qm', 'Test');
  await expectGlobalInstall('from-git', `git+${pathToFileURL(at('repo.git'))}`);
});
