import { randomBytes } from 'node:crypto';
import { newPasswordSchema } from '@marea/core';
import { SetupError } from '../errors';

export const randomPassword = (): string => randomBytes(12).toString('base64url');

/** The password in an environment variable, held to the rules of sign-up. */
export function passwordFrom(env: NodeJS.ProcessEnv, name: string): string | undefined {
  if (!env[name]) return undefined;
  const parsed = newPasswordSchema.safeParse(env[name]);
  if (!parsed.success) throw new SetupError(`${name}: ${parsed.error.issues[0]!.message}`);
  return parsed.data;
}
