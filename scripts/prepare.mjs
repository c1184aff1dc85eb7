import { existsSync, readdirSync, realpathSync, renameSync, unlinkSync } from 'node:fs';
import path from 'node:path';
import { main, root } from './lib/run.mjs';
import { buildBrowserApp, install } from './lib/setUp.mjs';

/**
 * For an install from git, npm first runs `npm install` in a temporary clone. Under `-g` that one
 * is global too: it moves the package's new folder aside, dependencies and all, and leaves a link
 * to the clone, which npm then deletes. Putting the folder back lets the install finish.
 */
function undoLinkToClone() {
  const modules = path.join(
    process.env.npm_config_global_prefix,
    process.platform === 'win32' ? 'node_modules' : 'lib/node_modules',
  );
  const place = path.join(modules, 'marea');
  if (!existsSync(place) || realpathSync(place) !== realpathSync(root)) return;
  const movedAside = readdirSync(modules).find(name => name.startsWith('.marea-'));
  if (!movedAside) return;
  unlinkSync(place);
  renameSync(path.join(modules, movedAside), place);
}

await main(async () => {
  if (process.env._PACOTE_NO_PREPARE_) return undoLinkToClone();
  // npm runs this after every install in a checkout too, where nothing needs building. It names
  // the package's source only when it is about to pack it: for a tarball, or an install from git.
  if (!process.env.npm_package_resolved) return;
  await install();
  await buildBrowserApp();
  await import('./package/buildCommand.mjs');
});
