import { createStore, type StoreApi } from 'zustand';
import type { MessageState } from '@marea/core';
import { storage } from '@platform/storage';
import { showFailure } from '@store/overlays';
import { signedInId } from '@store/session';
import { unsentPrefix } from '@store/unsynced';

interface Written {
  tempId: string;
  conversationId: string;
  body: string;
  writtenAt: number;
}

export interface Unsent extends Written {
  state: Exclude<MessageState, 'sent'>;
  /** The server's words, when it refused. */
  reason?: string;
}

export interface Outbox {
  /** In the order in which she wrote them. */
  store: StoreApi<Unsent[]>;
  add(message: Written): void;
  mark(tempId: string, state: Unsent['state'], reason?: string): void;
  remove(tempId: string): void;
}

/** Messages that the server has not confirmed. Each has a key of its own, so tabs cannot collide. */
export function openOutbox(accountId: string): Outbox {
  const prefix = unsentPrefix(accountId);
  const store = createStore<Unsent[]>(() => []);
  const change = (next: (all: Unsent[]) => Unsent[]): void => store.setState(next, true);

  async function load(): Promise<void> {
    const keys = (await storage.getAllKeys()).filter(key => key.startsWith(prefix));
    const texts = Object.values(await storage.getMany(keys));
    const kept = texts
      .flatMap((text): Unsent[] => (text ? [{ ...JSON.parse(text), state: 'failed' }] : []))
      .sort((a, b) => a.writtenAt - b.writtenAt);
    change(all => [...kept.filter(old => !all.some(each => each.tempId === old.tempId)), ...all]);
  }
  load().catch(showFailure);

  return {
    store,
    add(message) {
      if (signedInId() !== accountId) return;
      change(all => [...all, { ...message, state: 'sending' }]);
      storage.setItem(prefix + message.tempId, JSON.stringify(message)).catch(showFailure);
    },
    mark: (tempId, state, reason) =>
      change(all => all.map(each => (each.tempId === tempId ? { ...each, state, reason } : each))),
    remove(tempId) {
      if (!store.getState().some(each => each.tempId === tempId)) return;
      change(all => all.filter(each => each.tempId !== tempId));
      storage.removeItem(prefix + tempId).catch(showFailure);
    },
  };
}
