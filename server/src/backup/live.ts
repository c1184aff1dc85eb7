import type { Socket } from 'node:net';
import { pipeline } from 'node:stream/promises';
import type { Db } from '../db/database';
import { callHolder } from '../db/folderLock';
import { SetupError } from '../errors';
import { dump } from './dump';

// Only one process may open the embedded database, so a running server reads it for the command.

const REQUEST = 'backup\n';
/** Requests wait for the one connection meanwhile, so a command that stops reading is dropped. */
const PATIENCE_MS = 15_000;
/** The server says nothing while it finishes the queries ahead, or sizes a large table. */
const SERVER_PATIENCE_MS = 300_000;

/** Without `db`, the database is still opening or already closing. */
export function answerBackupCall(socket: Socket, db: Db | undefined): void {
  const hangUp = (): void => void socket.destroy();
  if (!db) return hangUp();
  socket.on('error', hangUp).setTimeout(PATIENCE_MS, hangUp);
  socket.once('data', request => {
    if (String(request) !== REQUEST) return hangUp();
    socket.setTimeout(0);
    dump(db, text => pipeline(watchReader(text, socket), socket)).then(hangUp, hangUp);
  });
}

/** Times only the waits for the reader, and not the database's own. */
async function* watchReader(text: AsyncIterable<string>, socket: Socket): AsyncGenerator<string> {
  for await (const piece of text) {
    socket.setTimeout(PATIENCE_MS);
    yield piece;
    socket.setTimeout(0);
  }
  socket.setTimeout(PATIENCE_MS);
}

export const holderFailed = (dataDir: string): SetupError =>
  new SetupError(
    `The Marea process that is using ${dataDir} did not hand over a whole backup. It may be ` +
      'starting, stopping or an older release. Try again, or stop it first. No file was written.',
  );

/** The text from the process that holds the folder. It ends early if that process fails. */
export async function* askHolder(dataDir: string): AsyncGenerator<Buffer> {
  const socket = await callHolder(dataDir);
  socket.setTimeout(SERVER_PATIENCE_MS, () => socket.destroy()).write(REQUEST);
  try {
    yield* socket;
  } catch {
    throw holderFailed(dataDir);
  }
}
