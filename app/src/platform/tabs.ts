import { Mutex } from 'async-mutex';
import type { Tabs } from '../diary/ports';

const locks = new Map<string, Mutex>();

/** A phone runs one copy of the app, so there is nobody else to tell. */
export const tabs: Tabs = {
  exclusive(name, task) {
    const lock = locks.get(name) ?? new Mutex();
    locks.set(name, lock);
    return lock.runExclusive(task);
  },
  announce() {},
  listen: () => () => {},
};
