import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { chmod, realpath, rm } from 'node:fs/promises';
import { connect, createServer, type Socket } from 'node:net';
import { join } from 'node:path';
import lockfile from 'proper-lockfile';
import { SetupError } from '../errors';

const MAX_SOCKET_PATH = 100;

function socketPath(folder: string): string {
  const name = `marea-${createHash('sha256').update(folder).digest('hex').slice(0, 32)}`;
  if (process.platform === 'win32') return `\\\\.\\pipe\\${name}`;
  const inside = join(folder, 'lock.sock');
  return Buffer.byteLength(inside) <= MAX_SOCKET_PATH ? inside : `/tmp/${name}.sock`;
}

async function isHeld(path: string): Promise<boolean> {
  const socket = connect(path);
  try {
    await once(socket, 'connect');
    return true;
  } catch (error) {
    return !['ENOENT', 'ECONNREFUSED'].includes((error as NodeJS.ErrnoException).code ?? '');
  } finally {
    socket.destroy();
  }
}

export class FolderLockedError extends SetupError {}

/** Connects to the process that holds the folder. Only the user who runs that process may. */
export async function callHolder(folder: string): Promise<Socket> {
  return connect(socketPath(await realpath(folder)));
}

/**
 * Two processes on one embedded database lose data silently. The holder listens on a socket,
 * which the system keeps for as long as it lives, even suspended, and not a moment longer.
 * A lock that goes stale with time could promise neither, so one only guards the takeover.
 */
async function takeLock(
  folder: string,
  onCall: (socket: Socket) => void,
): Promise<() => Promise<void>> {
  const path = socketPath(await realpath(folder));
  const endTakeover = await lockfile.lock(folder, {
    lockfilePath: join(folder, 'takeover.lock'),
    stale: 5000,
    retries: { retries: 80, factor: 1, minTimeout: 100 },
  });
  try {
    if (await isHeld(path))
      throw new FolderLockedError(
        `The data folder ${folder} is locked: another Marea process is using it. ` +
          'Stop that one first, or set DATA_DIR to another folder.',
      );
    if (process.platform !== 'win32') await rm(path, { force: true });
    const holder = createServer(onCall).listen(path).unref();
    await once(holder, 'listening');
    if (process.platform !== 'win32') await chmod(path, 0o600);
    return async () => void (await once(holder.close(), 'close'));
  } finally {
    await endTakeover();
  }
}

export function lockFolder(
  folder: string,
  onCall: (socket: Socket) => void = socket => socket.destroy(),
): Promise<() => Promise<void>> {
  return takeLock(folder, onCall).catch((error: NodeJS.ErrnoException) => {
    if (!error.syscall) throw error;
    throw new SetupError(
      `Cannot write in the data folder ${folder} (${error.code}). ` +
        'Check that its disk is local, has room and is not read-only.',
    );
  });
}
