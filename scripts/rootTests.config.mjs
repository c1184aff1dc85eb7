// The Node tests that belong to no workspace. A folder's own vitest.config applies to it.
import { root } from './lib/run.mjs';

export default { root, test: { projects: ['{scripts,bench,e2e/sync}'] } };
