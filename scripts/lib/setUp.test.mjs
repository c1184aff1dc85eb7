import { mkdirSync, mkdtempSync, rmSync, utimesSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import { digestOfSources, isInstalled } from './setUp.mjs';

let folder;
function write(file, content) {
  mkdirSync(path.dirname(path.join(folder, file)), { recursive: true });
  writeFileSync(path.join(folder, file), JSON.stringify(content));
}
const zod = version => ({ 'node_modules/zod': { version } });
const lock = packages => write('package-lock.json', { packages: { '': {}, ...packages } });

beforeEach(() => {
  folder = mkdtempSync(path.join(tmpdir(), 'marea-set-up-'));
  lock(zod('4.0.0'));
  write('node_modules/.package-lock.json', { packages: zod('4.0.0') });
  write('node_modules/zod/package.json', {});
  write('app/src/App.tsx', 'app');
  write('core/src/index.ts', 'core');
});
afterEach(() => rmSync(folder, { recursive: true }));

describe('isInstalled', () => {
  it('ignores file times, and packages for other systems', () => {
    lock({ ...zod('4.0.0'), 'node_modules/fsevents': { version: '2.0.0', optional: true } });
    utimesSync(path.join(folder, 'node_modules/.package-lock.json'), 0, 0);
    expect(isInstalled(folder)).toBe(true);
  });

  it.each([
    ['a fresh clone', () => rmSync(path.join(folder, 'node_modules'), { recursive: true })],
    ['a lost package', () => rmSync(path.join(folder, 'node_modules/zod'), { recursive: true })],
    ['a new version', () => lock(zod('4.1.0'))],
    ['a new package', () => lock({ 'app/node_modules/uuid': { version: '11.0.0' } })],
  ])('notices %s', (_name, change) => {
    change();
    expect(isInstalled(folder)).toBe(false);
  });
});

describe('digestOfSources', () => {
  it.each([
    ['app/src/App.tsx', true],
    ['app/src/build/new.ts', true],
    ['app/index.html', true],
    ['core/src/index.ts', true],
    ['package-lock.json', true],
    ['app/src/App.test.tsx', false],
    ['app/dist/index.html', false],
    ['app/android/build.gradle', false],
  ])('after a change to %s, differs: %s', (file, differs) => {
    const before = digestOfSources(folder);
    write(file, 'changed');
    expect(digestOfSources(folder) !== before).toBe(differs);
  });
});
