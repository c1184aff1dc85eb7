import type { Tabs } from '../diary/ports';

const channel = new BroadcastChannel('marea-storage');

export const tabs: Tabs = {
  exclusive: async (name, task) => navigator.locks.request(name, task),
  announce: keys => channel.postMessage(keys),
  listen(listener) {
    const onMessage = (event: MessageEvent<string[]>): void => listener(event.data);
    channel.addEventListener('message', onMessage);
    return () => channel.removeEventListener('message', onMessage);
  },
};
