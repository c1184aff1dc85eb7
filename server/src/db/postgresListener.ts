import pg from 'pg';
import type { Listener } from './database';

const RETRY_MS = 1000;

/** LISTEN on a connection of its own, which comes back after the database restarts. */
export class PostgresListener {
  private readonly listeners: [channel: string, listener: Listener][] = [];
  private connection?: Promise<pg.Client>;
  private retry?: NodeJS.Timeout;
  private closed = false;

  constructor(private readonly config: pg.ClientConfig) {}

  async listen(channel: string, listener: Listener): Promise<void> {
    this.listeners.push([channel, listener]);
    const client = await (this.connection ??= this.connect());
    await client.query(`listen ${pg.escapeIdentifier(channel)}`);
  }

  async close(): Promise<void> {
    this.closed = true;
    clearTimeout(this.retry);
    const client = await this.connection?.catch(() => undefined);
    await client?.end();
  }

  private async connect(): Promise<pg.Client> {
    const client = new pg.Client(this.config);
    // Every failure is followed by 'end'.
    client.on('error', () => {});
    client.once('end', () => {
      if (!this.closed) this.retry = setTimeout(() => this.reconnect().catch(() => {}), RETRY_MS);
    });
    client.on('notification', ({ channel, payload = '' }) => {
      for (const [name, listener] of this.listeners)
        if (name === channel) listener.onMessage(payload);
    });
    await client.connect();
    return client;
  }

  private async reconnect(): Promise<void> {
    const client = await (this.connection = this.connect());
    for (const [channel] of this.listeners)
      await client.query(`listen ${pg.escapeIdentifier(channel)}`);
    for (const [, listener] of this.listeners) listener.onGap?.();
  }
}
