import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

export const root = fileURLToPath(new URL('../..', import.meta.url));
export const stopSignals = ['SIGINT', 'SIGTERM'];

/** Runs a program on this terminal, passing stop signals on. Rejects unless it exits with 0. */
export async function run(program, args, options = {}) {
  const child = spawn(program, args, { cwd: root, stdio: 'inherit', ...options });
  const passOn = signal => child.kill(signal);
  for (const signal of stopSignals) process.on(signal, passOn);
  try {
    const [code, signal] = await once(child, 'exit');
    if (code !== 0)
      throw new Error(`${[program, ...args].join(' ')} ended with ${code ?? signal}.`);
  } finally {
    for (const signal of stopSignals) process.off(signal, passOn);
  }
}

/** Runs the npm that started this script, which on Windows cannot be spawned by name. */
export function npm(args, options) {
  const cli = process.env.npm_execpath;
  return cli ? run(process.execPath, [cli, ...args], options) : run('npm', args, options);
}

/** Runs a script's work, and reports a failure in one line instead of a stack. */
export async function main(work) {
  try {
    await work();
  } catch (error) {
    console.error(error.message);
    process.exit(1);
  }
}
