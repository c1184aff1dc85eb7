import { main } from './lib/run.mjs';
import { buildBrowserApp, install } from './lib/setUp.mjs';

await main(async () => {
  await install();
  await buildBrowserApp();
});
