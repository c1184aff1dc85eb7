import fs from 'node:fs';
import { chmod, mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { SetupError } from './errors';

export const embeddedFolder = (dataDir: string): string => join(dataDir, 'database');

/** Makes the folder if need be, and closes it to every other user of the machine. */
export async function makePrivateFolder(path: string): Promise<void> {
  try {
    await mkdir(path, { recursive: true, mode: 0o700 });
    await chmod(path, 0o700);
  } catch (error) {
    throw new SetupError(
      `Cannot use ${path} as a private data folder (${(error as NodeJS.ErrnoException).code}). ` +
        'Set DATA_DIR to a folder that you own.',
    );
  }
}

/** What root writes in another user's folder, that user's server can no longer open. */
export function refuseRootIn(path: string): void {
  const owner = fs.statSync(path, { throwIfNoEntry: false })?.uid;
  if (process.getuid?.() === 0 && owner)
    throw new SetupError(
      `${path} belongs to user ${owner}, whose server could not open what root writes there. ` +
        `Run this as that user, as with: sudo -u '#${owner}'`,
    );
}

/** Flushes a file, or a folder's list of names, to disk. */
export function syncPath(path: string): void {
  // Windows cannot open a folder, nor flush a file that is open only for reading.
  if (process.platform === 'win32') return;
  const descriptor = fs.openSync(path, 'r');
  try {
    fs.fsyncSync(descriptor);
  } finally {
    fs.closeSync(descriptor);
  }
}
