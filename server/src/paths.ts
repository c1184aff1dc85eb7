import { fileURLToPath } from 'node:url';

export const MIGRATIONS_DIR = fileURLToPath(new URL('../migrations', import.meta.url));
export const BROWSER_APP_DIR = fileURLToPath(new URL('../../app/dist', import.meta.url));
