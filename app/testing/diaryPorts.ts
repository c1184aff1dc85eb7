import { localDate } from '@marea/core';
import { Mutex } from 'async-mutex';
import { v4 as uuid } from 'uuid';
import type { DiaryPorts, DiaryStorage, Tabs } from '../src/diary/ports';

export function memoryStorage(data = new Map<string, string>()) {
  const storage: DiaryStorage = {
    getMany: async keys => Object.fromEntries(keys.map(key => [key, data.get(key) ?? null])),
    setMany: async entries => Object.entries(entries).forEach(([k, text]) => data.set(k, text)),
    removeMany: async keys => keys.forEach(key => data.delete(key)),
    getAllKeys: async () => [...data.keys()],
  };
  return Object.assign(storage, { data });
}

/** Each call of the result opens another tab of one browser. */
export function memoryBrowser(): () => Tabs {
  const locks = new Map<string, Mutex>();
  const listeners = new Map<(keys: string[]) => void, Tabs>();
  return () => {
    const tab: Tabs = {
      exclusive(name, task) {
        if (!locks.has(name)) locks.set(name, new Mutex());
        return locks.get(name)!.runExclusive(task);
      },
      announce: keys => listeners.forEach((owner, listener) => owner !== tab && listener(keys)),
      listen(listener) {
        listeners.set(listener, tab);
        return () => listeners.delete(listener);
      },
    };
    return tab;
  };
}

/** A device with empty storage, the system clock, and no network. */
export function memoryPorts(overrides: Partial<DiaryPorts> = {}): DiaryPorts {
  const offline = () => Promise.reject({ code: 'offline', message: 'You are offline.' });
  return {
    storage: memoryStorage(),
    tabs: memoryBrowser()(),
    transport: { pull: offline, push: offline },
    clock: { now: () => Date.now(), today: () => localDate(new Date()) },
    newId: () => uuid(),
    ...overrides,
  };
}
