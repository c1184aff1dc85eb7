// Runs before anything is installed, so it may import only Node's own modules.
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { npm, root } from './run.mjs';

const readIfThere = file => (existsSync(file) ? readFileSync(file, 'utf8') : undefined);

/**
 * Whether npm's record of what it installed covers the lock file. File times would not do: a
 * checkout or a copy changes them without changing anything else.
 */
export function isInstalled(folder) {
  const record = readIfThere(path.join(folder, 'node_modules/.package-lock.json'));
  if (!record) return false;
  const installed = JSON.parse(record).packages;
  const locked = JSON.parse(readFileSync(path.join(folder, 'package-lock.json'), 'utf8')).packages;

  return Object.entries(locked)
    .filter(([place]) => place.includes('node_modules/'))
    .every(([place, { version, optional }]) =>
      // npm leaves out the optional packages that are for other systems.
      installed[place]
        ? installed[place].version === version && existsSync(path.join(folder, place))
        : optional === true,
    );
}

const notInTheBuild = /^(\..*|node_modules|android|ios|vendor|dist|build|coverage|testing)$/;

function filesUnder(folder, skipped) {
  return readdirSync(folder, { withFileTypes: true })
    .filter(({ name }) => !skipped?.test(name) && !/\.(test\.\w+|tsbuildinfo)$/.test(name))
    .flatMap(entry => {
      const file = path.join(folder, entry.name);
      return entry.isDirectory() ? filesUnder(file) : [file];
    });
}

/** A digest of everything that the browser app is built from. */
export function digestOfSources(folder) {
  const files = [
    path.join(folder, 'package-lock.json'),
    ...['app', 'core'].flatMap(name => filesUnder(path.join(folder, name), notInTheBuild)),
  ];
  const hash = createHash('sha256');
  for (const file of files.sort()) {
    hash.update(`\0${path.relative(folder, file)}\0`).update(readFileSync(file));
  }
  return hash.digest('hex');
}

/** npm hands its options down to scripts, such as those of `install -g` and `pack --dry-run`. */
const HERE = ['--no-global', '--location=project', '--no-dry-run'];

export async function install() {
  if (isInstalled(root)) return;
  console.log('Installing packages…');
  // The build tools are needed even where NODE_ENV is "production"; no install script is.
  await npm(['ci', '--include=dev', '--ignore-scripts', '--no-audit', '--no-fund', ...HERE]);
}

export async function buildBrowserApp() {
  const stamp = path.join(root, 'app/dist/.sources');
  const digest = digestOfSources(root);
  if (readIfThere(stamp) === digest) return;
  console.log('Building the browser app…');
  await npm(['run', '--silent', 'build:web', '-w', 'app', ...HERE], {
    env: { ...process.env, NODE_ENV: 'production' },
  });
  writeFileSync(stamp, digest);
}
