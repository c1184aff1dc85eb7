import { sql } from 'drizzle-orm';
import { onSignInEnded } from '../account/signIns';
import { SIGN_IN_ENDED, sqlState } from '../db/errors';
import type { Services } from '../subject';
import { asMessage } from './messages';
import type { Peer } from './peer';
import { messages } from './tables';

/** Where the SQL function `store_messages` tells every instance of a new message, as JSON. */
const MESSAGE_CHANNEL = 'chat_message';
type Announcement = [messageId: string, fromSocketId: string, ...accountIds: string[]];

export const PULSE_MS = 30_000;
const BATCH_SIZE = 500;
const GOING_AWAY = 1001;
const TRY_AGAIN_LATER = 1013;

/** This instance's sockets. Every message reaches them through the database, wherever it was sent. */
export class Hub {
  private readonly byAccount = new Map<string, Set<Peer>>();
  private readonly due: { messageId: string; peers: Peer[] }[] = [];
  private delivering = false;
  private pulse?: NodeJS.Timeout;

  constructor(private readonly services: Services) {}

  async start(): Promise<void> {
    await onSignInEnded(this.services, {
      onMessage: signInId => {
        for (const peer of this.all()) if (peer.caller.signInId === signInId) peer.signOut();
      },
    });
    await this.services.database.listen(MESSAGE_CHANNEL, {
      onMessage: payload => this.hear(JSON.parse(payload)),
      // Both messages and sign-outs may have gone unheard.
      onGap: () => {
        for (const peer of this.all())
          void this.checkSignIn(peer).then(() => peer.send({ type: 'catch_up' }));
      },
    });
    this.pulse = setInterval(() => this.all().forEach(peer => peer.checkPulse()), PULSE_MS).unref();
  }

  stop(): void {
    clearInterval(this.pulse);
    for (const peer of this.all()) peer.close(GOING_AWAY, 'server_stopping');
  }

  add(peer: Peer): void {
    const { id } = peer.caller;
    const peers = this.byAccount.get(id) ?? new Set();
    this.byAccount.set(id, peers.add(peer));
    peer.socket.once('close', () => {
      peers.delete(peer);
      if (peers.size === 0) this.byAccount.delete(id);
    });
    // The sign-in may have ended during the handshake, when there was no socket to close.
    void this.checkSignIn(peer);
  }

  private all(): Peer[] {
    return [...this.byAccount.values()].flatMap(peers => [...peers]);
  }

  private async checkSignIn(peer: Peer): Promise<void> {
    await peer.caller.role().catch(error => {
      if (sqlState(error) === SIGN_IN_ENDED) peer.signOut();
      else peer.close(TRY_AGAIN_LATER, 'unavailable');
    });
  }

  private hear([messageId, fromSocketId, ...accountIds]: Announcement): void {
    const peers = accountIds
      .flatMap(id => [...(this.byAccount.get(id) ?? [])])
      .filter(peer => peer.id !== fromSocketId);
    if (peers.length === 0) return;
    this.due.push({ messageId, peers });
    if (!this.delivering) void this.deliver();
  }

  /** One batch at a time, so that pushes keep the order in which they were committed. */
  private async deliver(): Promise<void> {
    this.delivering = true;
    while (this.due.length > 0) {
      const batch = this.due.splice(0, BATCH_SIZE);
      try {
        const ids = batch.map(each => each.messageId);
        const rows = await this.services.database.asServer
          .select()
          .from(messages)
          .where(sql`${messages.id} = any(${sql.param(ids)})`);
        const byId = new Map(rows.map(row => [row.id, asMessage(row)]));
        for (const { messageId, peers } of batch) {
          const message = byId.get(messageId);
          if (message) for (const peer of peers) peer.send({ type: 'message.new', ...message });
        }
      } catch (err) {
        this.services.log.error({ err }, 'Messages could not be pushed');
        for (const peer of new Set(batch.flatMap(each => each.peers)))
          peer.close(TRY_AGAIN_LATER, 'unavailable');
      }
    }
    this.delivering = false;
  }
}
