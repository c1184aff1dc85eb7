// Builds each phone's release bundle into app/build, as Gradle and Xcode would, with no phone SDK.
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { main, root, run } from './lib/run.mjs';
import { findStandIns } from './lib/standIns.mjs';

const app = path.join(root, 'app');
const packageFolder = name =>
  path.dirname(createRequire(path.join(app, 'package.json')).resolve(`${name}/package.json`));

const hermesc = path.join(
  packageFolder('hermes-compiler'),
  'hermesc',
  { darwin: 'osx-bin/hermesc', win32: 'win64-bin/hermesc.exe' }[process.platform] ??
    'linux64-bin/hermesc',
);

// A release must name a server. Without one these bundles are only a check, and reach nobody.
const address = process.env.MAREA_SERVER_URL ?? 'https://marea.invalid';

async function bundle(platform) {
  const folder = path.join(app, 'build', platform);
  const [script, map, bytecode] = ['js', 'map', 'hbc'].map(end => path.join(folder, `main.${end}`));
  rmSync(folder, { recursive: true, force: true });
  mkdirSync(folder, { recursive: true });

  await run(
    process.execPath,
    [
      path.join(packageFolder('react-native'), 'cli.js'),
      'bundle',
      ...['--platform', platform, '--entry-file', 'index.js'],
      ...['--dev', 'false', '--minify', 'false'],
      ...['--bundle-output', script, '--sourcemap-output', map, '--assets-dest', folder],
      ...process.argv.slice(2),
    ],
    { cwd: app, env: { ...process.env, NODE_ENV: 'production', MAREA_SERVER_URL: address } },
  );

  const { sources } = JSON.parse(readFileSync(map, 'utf8'));
  const standIns = findStandIns(sources.map(source => path.relative(root, source)));
  if (standIns.length > 0) {
    throw new Error(`The ${platform} bundle holds test code:\n${standIns.join('\n')}`);
  }

  await run(hermesc, ['-emit-binary', '-O', '-w', '-out', bytecode, script]);
  const megabytes = (statSync(bytecode).size / 1e6).toFixed(1);
  console.log(`${path.relative(root, bytecode)}: ${megabytes} MB, for ${address}`);
}

await main(async () => {
  for (const platform of ['android', 'ios']) await bundle(platform);
});
