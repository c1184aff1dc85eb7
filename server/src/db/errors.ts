import { DrizzleQueryError } from 'drizzle-orm';

export const UNIQUE_VIOLATION = '23505';
export const POLICY_VIOLATION = '42501';
export const SIGN_IN_ENDED = 'MA401';

function driverError(error: unknown): { code?: string; message?: string } | undefined {
  return (error instanceof DrizzleQueryError ? error.cause : error) as Error | undefined;
}

/** The SQLSTATE of a failed query, or the system's code for a failed connection. */
export function sqlState(error: unknown): string | undefined {
  return driverError(error)?.code;
}

/** Lost connections, shutdowns, full resources, deadlocks: the same request may work later. */
export function isPassingFailure(error: unknown): boolean {
  const { code = '', message = '' } = driverError(error) ?? {};
  return (
    /^(08|40|53|55|57)...$|^E(CONN|PIPE|TIMEDOUT|HOSTUNREACH|NOTFOUND|AI_AGAIN)/.test(code) ||
    // node-postgres gives these no code.
    /^(Connection terminated|timeout exceeded when|Client has encountered a conn)/.test(message)
  );
}
