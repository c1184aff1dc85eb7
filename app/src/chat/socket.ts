import { AppState } from 'react-native';
import { dropAccessToken, freshAccessToken } from '@api/client';
import {
  type SendFrame,
  type ServerFrame,
  serverFrameSchema,
  SOCKET_SIGNED_OUT,
} from '@marea/core';
import { serverAddress } from '@platform/serverAddress';
import { checkConnection, useConnection } from '@store/connection';

const FIRST_WAIT_MS = 1_000;
const LONGEST_WAIT_MS = 30_000;

interface SocketEvents {
  onOpen(): void;
  onFrame(frame: ServerFrame): void;
}

export interface ChatSocket {
  /** Does nothing unless the socket is open. */
  send(frame: SendFrame): void;
  /** Connects now, unless there is a connection or an attempt at one. */
  hurry(): void;
  /** Replaces a connection that may be dead. */
  restart(): void;
  close(): void;
}

/** Undefined for a frame from a newer server, which this app can do without. */
function readFrame(data: unknown): ServerFrame | undefined {
  try {
    return serverFrameSchema.parse(JSON.parse(String(data)));
  } catch {
    return undefined;
  }
}

/** One account's connection, which comes back by itself until it is closed. */
export function openChatSocket(accountId: string, events: SocketEvents): ChatSocket {
  let attempt: { socket?: WebSocket; open?: boolean } | undefined;
  let retry: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;

  function disconnect(): void {
    clearTimeout(retry);
    const socket = attempt?.socket;
    attempt = undefined;
    socket?.close();
  }

  function retryLater(): void {
    disconnect();
    void checkConnection();
    const wait = Math.min(FIRST_WAIT_MS * 2 ** failures++, LONGEST_WAIT_MS);
    // Spread out, so that devices do not all return to a restarted server at once.
    retry = setTimeout(restart, wait * (0.5 + Math.random() / 2));
  }

  async function connect(): Promise<void> {
    const mine: typeof attempt = (attempt = {});
    const token = await freshAccessToken(accountId).catch(() => undefined);
    if (attempt !== mine) return;
    if (!token) return retryLater();

    const socket = new WebSocket(`${serverAddress.replace(/^http/i, 'ws')}/ws?token=${token}`);
    mine.socket = socket;
    socket.onopen = () => {
      if (attempt !== mine) return;
      mine.open = true;
      failures = 0;
      events.onOpen();
    };
    socket.onmessage = ({ data }) => {
      const frame = attempt === mine && readFrame(data);
      if (frame) events.onFrame(frame);
    };
    socket.onclose = ({ code }) => {
      // The next attempt then refreshes, and a refused refresh signs her out.
      if (code === SOCKET_SIGNED_OUT) dropAccessToken(token);
      if (attempt === mine) retryLater();
    };
  }

  function restart(): void {
    disconnect();
    if (useConnection.getState().online) void connect();
  }

  const stopWatching = useConnection.subscribe(({ online }, before) => {
    if (online !== before.online) restart();
  });
  // A phone cuts a sleeping app's connections without telling it.
  const foreground = AppState.addEventListener('change', state => {
    if (state === 'active') restart();
  });
  restart();

  return {
    send(frame) {
      if (attempt?.open) attempt.socket?.send(JSON.stringify(frame));
    },
    hurry() {
      if (!attempt) restart();
    },
    restart,
    close() {
      stopWatching();
      foreground.remove();
      disconnect();
    },
  };
}
