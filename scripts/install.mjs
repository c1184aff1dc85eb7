import { main } from './lib/run.mjs';
import { install } from './lib/setUp.mjs';

await main(install);
