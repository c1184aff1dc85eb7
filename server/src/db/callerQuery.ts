import pg from 'pg';
import { ENTER_AS_CALLER, type Identity } from './database';

/** The members of node-postgres's Query that its client calls, which its types leave out. */
interface ProtocolQuery extends pg.Submittable {
  name?: string;
  requiresPreparation(): boolean;
  prepare(connection: pg.Connection): void;
  handleDataRow(message: unknown): void;
  handleCommandComplete(message: unknown, connection: pg.Connection): void;
}
type Done = (error: Error | null, result: pg.QueryResult) => void;
const Query = pg.Query as unknown as new (
  config: object | string,
  values: unknown[],
  done: Done,
) => ProtocolQuery;

/**
 * Sends the caller's check and her statement in one packet, closed by one Sync. They thus share a
 * transaction and a round trip, and PostgreSQL skips the statement if the check fails.
 */
class CallerQuery extends Query {
  private entered = false;

  constructor(
    private readonly identity: Identity,
    config: pg.QueryConfig,
    values: unknown[],
    done: Done,
  ) {
    // An object is copied slowly, so a statement that needs no options goes as its text.
    super(config.types || 'rowMode' in config ? config : config.text, values, done);
    this.name = config.name;
  }

  override requiresPreparation(): boolean {
    return true;
  }

  override prepare(connection: pg.Connection): void {
    const values = [this.identity.id, this.identity.signInId];
    connection.bind({ statement: 'enter_as_caller', values }, true);
    connection.execute({}, true);
    super.prepare(connection);
  }

  override handleDataRow(message: unknown): void {
    if (this.entered) super.handleDataRow(message);
  }

  override handleCommandComplete(message: unknown, connection: pg.Connection): void {
    if (this.entered) super.handleCommandComplete(message, connection);
    this.entered = true;
  }
}

export function queryAsCaller(
  client: pg.ClientBase,
  identity: Identity,
  config: pg.QueryConfig,
  values: unknown[],
): Promise<pg.QueryResult> {
  return new Promise((resolve, reject) => {
    client.query(
      new CallerQuery(identity, config, values, (error, result) =>
        error ? reject(error) : resolve(result),
      ),
    );
  });
}

const readyClients = new WeakSet<pg.ClientBase>();

export const isReadyForCallers = (client: pg.ClientBase): boolean => readyClients.has(client);

/** Once for each connection, before its first `queryAsCaller`. */
export async function prepareForCallers(client: pg.ClientBase): Promise<void> {
  await client.query(`prepare enter_as_caller (uuid, uuid) as ${ENTER_AS_CALLER}`);
  readyClients.add(client);
}
