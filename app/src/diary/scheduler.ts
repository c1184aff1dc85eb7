import type { Diary } from './diary';
import type { SyncScope } from './sync';

/** Lets a run of taps travel together, and keeps the network out of the way of the screen. */
const AFTER_WRITE_MS = 600;
const FIRST_RETRY_MS = 2_000;
const LAST_RETRY_MS = 120_000;

export interface SyncScheduler {
  /** Syncs everything at once, and resolves to whether that worked. */
  syncNow(): Promise<boolean>;
  stop(): void;
}

/** Syncs shortly after each edit, and retries a failed sync at growing intervals. */
export function scheduleSync({ store, sync, onEdit }: Diary): SyncScheduler {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;
  let stopped = false;
  let running: Promise<unknown> = Promise.resolve();
  let waiting: Promise<boolean> | undefined;
  let wantsAll = false;

  function later(delay: number, scope: SyncScope): void {
    clearTimeout(timer);
    if (!stopped) timer = setTimeout(() => void request(scope), delay);
  }

  async function run(): Promise<boolean> {
    const all = wantsAll || failures > 0 || !store.state.getState().meta.complete;
    waiting = undefined;
    wantsAll = false;
    clearTimeout(timer);
    if (stopped) return false;
    const worked = await sync.run(all ? 'all' : 'pending');
    failures = worked ? 0 : failures + 1;
    if (!worked) {
      const delay = Math.min(FIRST_RETRY_MS * 2 ** (failures - 1), LAST_RETRY_MS);
      later(delay * (0.75 + Math.random() / 2), 'all');
    }
    return worked;
  }

  /** Requests made during a sync share the one sync that follows it. */
  function request(scope: SyncScope): Promise<boolean> {
    wantsAll ||= scope === 'all';
    waiting ??= running.then(run);
    running = waiting;
    return waiting;
  }

  const stopWatching = onEdit(() => later(AFTER_WRITE_MS, 'pending'));
  return {
    syncNow: () => request('all'),
    stop() {
      stopped = true;
      clearTimeout(timer);
      stopWatching();
    },
  };
}
