import { v4 as uuid } from 'uuid';
import { queryClient } from '@api/queryClient';
import { queryKeys } from '@api/queryKeys';
import { SEND_TIMEOUT_MS, type SendFrame, type ServerFrame } from '@marea/core';
import { useSession } from '@store/session';
import { openOutbox, type Outbox, type Unsent } from './outbox';
import { type ChatSocket, openChatSocket } from './socket';
import { catchUp, showMessage } from './threads';

/** Sends and receives for one account. Its socket is open while a screen or a send needs it. */
export class Messenger {
  readonly outbox: Outbox;
  private readonly waiting = new Map<
    string,
    { frame: SendFrame; timeout: ReturnType<typeof setTimeout> }
  >();
  private socket?: ChatSocket;
  private screens = 0;
  private stopped = false;

  constructor(readonly accountId: string) {
    this.outbox = openOutbox(accountId);
  }

  /** Keeps messages arriving until the returned function is called. */
  listen(): () => void {
    this.screens++;
    this.openOrClose();
    return () => {
      this.screens--;
      this.openOrClose();
    };
  }

  send(conversationId: string, body: string): void {
    const message = { tempId: uuid(), conversationId, body, writtenAt: Date.now() };
    this.outbox.add(message);
    this.transmit(message);
  }

  /** Under the same tempId, so that a message which did arrive is not stored twice. */
  retry(message: Unsent): void {
    this.outbox.mark(message.tempId, 'sending');
    this.transmit(message);
  }

  /** For a message that the server has, or that she gave up on. */
  forget(tempId: string): void {
    this.outbox.remove(tempId);
    this.stopWaiting(tempId);
  }

  stop(): void {
    this.stopped = true;
    for (const tempId of [...this.waiting.keys()]) this.stopWaiting(tempId);
    this.openOrClose();
  }

  private transmit({ tempId, conversationId, body }: Omit<SendFrame, 'type'>): void {
    if (this.stopped || this.waiting.has(tempId)) return;
    const frame: SendFrame = { type: 'message.send', tempId, conversationId, body };
    const timeout = setTimeout(() => {
      this.fail(tempId);
      this.socket?.restart();
    }, SEND_TIMEOUT_MS);
    this.waiting.set(tempId, { frame, timeout });
    this.openOrClose();
    this.socket?.hurry();
    this.socket?.send(frame);
  }

  private fail(tempId: string, reason?: string): void {
    this.outbox.mark(tempId, 'failed', reason);
    this.stopWaiting(tempId);
  }

  private stopWaiting(tempId: string): void {
    clearTimeout(this.waiting.get(tempId)?.timeout);
    this.waiting.delete(tempId);
    this.openOrClose();
  }

  private receive(frame: ServerFrame): void {
    if (frame.type === 'catch_up') return catchUp();
    if (frame.type === 'message.error') {
      if (frame.tempId) this.fail(frame.tempId, frame.message);
      if (frame.code === 'conversation_closed')
        void queryClient.invalidateQueries({ queryKey: queryKeys.conversations() });
      return;
    }
    showMessage(frame);
    if (frame.sender_id === this.accountId) this.forget(frame.temp_id);
  }

  private openOrClose(): void {
    if (this.stopped || this.screens + this.waiting.size === 0) {
      this.socket?.close();
      this.socket = undefined;
      return;
    }
    this.socket ??= openChatSocket(this.accountId, {
      onFrame: frame => this.receive(frame),
      onOpen: () => {
        for (const { frame } of this.waiting.values()) this.socket?.send(frame);
        catchUp();
      },
    });
  }
}

let current: Messenger | undefined;

/** It outlives the screens, so that a send finishes after she leaves, and ends with her sign-in. */
export function messengerOf(accountId: string): Messenger {
  if (current?.accountId === accountId) return current;
  const messenger = (current = new Messenger(accountId));
  const unsubscribe = useSession.subscribe(({ account }) => {
    if (account?.id === accountId) return;
    unsubscribe();
    messenger.stop();
    if (current === messenger) current = undefined;
  });
  return messenger;
}
