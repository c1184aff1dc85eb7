import { hash, verify } from '@node-rs/argon2';
import { ApiError } from '../errors';
import type { Services } from '../subject';
import { countAttempt, forgetAttempts, PASSWORD_TRIES } from './attempts';
import { randomToken } from './secrets';

/** Argon2id is the library's default. Keyboards differ in how they encode an accent. */
export const hashPassword = (password: string): Promise<string> => hash(password.normalize('NFKC'));

export const isPasswordOf = (storedHash: string, password: string): Promise<boolean> =>
  verify(storedHash, password.normalize('NFKC'));

let decoyHash: Promise<string> | undefined;

const lastInLine = new Map<string, Promise<unknown>>();

function inTurn<T>(key: string, work: () => Promise<T>): Promise<T> {
  const turn = (lastInLine.get(key) ?? Promise.resolve()).then(work, work).finally(() => {
    if (lastInLine.get(key) === turn) lastInLine.delete(key);
  });
  lastInLine.set(key, turn);
  return turn;
}

/**
 * Takes as long, and counts the same, with no account or no password as with one. A try is counted
 * before it is checked, so guesses sent together cannot pass the limit. An account's tries take
 * turns, so right passwords sent together never reach it.
 */
export function passwordMatches(
  services: Services,
  who: string,
  storedHash: string | null | undefined,
  password: string,
): Promise<boolean> {
  return inTurn(who, async () => {
    await countAttempt(services, PASSWORD_TRIES, who);
    const against = storedHash ?? (await (decoyHash ??= hashPassword(randomToken())));
    const matches = await isPasswordOf(against, password);
    if (matches) await forgetAttempts(services, PASSWORD_TRIES, who);
    return matches;
  });
}

/** Not a 401, which would make the app think that her sign-in had ended. */
export const wrongPassword = (message = 'That password is wrong.'): ApiError =>
  new ApiError(403, 'wrong_password', message);
