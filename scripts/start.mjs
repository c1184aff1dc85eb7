import { stopSignals } from './lib/run.mjs';

/**
 * npm passes a stop signal only to the shell that it started, and Debian's shell dies without
 * passing it on. Losing that parent therefore means "stop", or the server would outlive npm.
 */
function stopWithParent() {
  const parent = process.ppid;
  const watch = setInterval(() => {
    if (process.ppid !== parent) process.kill(process.pid, 'SIGTERM');
  }, 100).unref();

  for (const signal of stopSignals) {
    process.prependOnceListener(signal, () => {
      clearInterval(watch);
      // Listening cancelled the default of exiting, which is right until the server has started.
      if (process.listenerCount(signal) === 0) process.kill(process.pid, signal);
    });
  }
}

if (process.env.npm_lifecycle_event) stopWithParent();
await import('./build.mjs');
// The server runs in this process, so it gets signals directly and leaves nothing behind.
await import('tsx');
await import('../server/src/cli.ts');
