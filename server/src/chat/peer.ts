import { randomUUID } from 'node:crypto';
import { SOCKET_SIGNED_OUT, type ServerFrame } from '@marea/core';
import type { WebSocket } from 'ws';
import type { Caller } from '../http/access';

const MAX_UNREAD_BYTES = 4 * 2 ** 20;
const CLOSE_GRACE_MS = 1_000;

/** One open socket, and who is on it. */
export class Peer {
  readonly id = randomUUID();
  private alive = true;

  constructor(
    readonly socket: WebSocket,
    readonly caller: Caller,
  ) {
    const heard = (): void => void (this.alive = true);
    socket.on('pong', heard).on('message', heard);
  }

  /** A peer that has stopped reading is dropped, and catches up when it returns. */
  send(frame: ServerFrame): void {
    if (this.socket.bufferedAmount > MAX_UNREAD_BYTES) this.socket.terminate();
    else this.socket.send(JSON.stringify(frame));
  }

  /** Drops a peer that has been silent since the last call. */
  checkPulse(): void {
    if (!this.alive) return this.socket.terminate();
    this.alive = false;
    this.socket.ping();
  }

  close(code: number, reason: string): void {
    this.socket.close(code, reason);
    setTimeout(() => this.socket.terminate(), CLOSE_GRACE_MS).unref();
  }

  signOut(): void {
    this.close(SOCKET_SIGNED_OUT, 'signed_out');
  }
}
