import { test as base, expect } from '@playwright/test';
import { ServerProcess } from './server';

export { expect };
export { checkScreen } from './checkScreen';
export { newMember, openTab, Person, setToday, signIn } from './people';

/** Collects what no journey may do: crash, or contact another origin. */
function watch(context, server, faults) {
  context.on('weberror', error => faults.push(String(error.error().stack)));
  context.on('request', request => {
    if (new URL(request.url()).origin !== server.url) faults.push(`Contacted ${request.url()}`);
  });
}

export const test = base.extend({
  /** One server for each worker. Tests keep apart by making their own accounts. */
  server: [
    async ({}, use) => {
      const server = new ServerProcess();
      await server.start();
      await use(server);
      await server.remove();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  faults: [
    async ({ context, server }, use) => {
      const faults = [];
      watch(context, server, faults);
      await use(faults);
      expect(faults).toEqual([]);
    },
    { auto: true },
  ],

  /** Opens a page in a browser profile of its own: a second device, or a second person. */
  newDevice: async ({ browser, server, faults }, use) => {
    const contexts = [];
    await use(async (options = {}) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      watch(context, server, faults);
      return context.newPage();
    });
    await Promise.all(contexts.map(context => context.close()));
  },
});
