import type { AccessClaims } from '@marea/core';
import { createSigner, createVerifier } from 'fast-jwt';

const ACCESS_TOKEN_MS = 15 * 60_000;

export interface AccessTokens {
  sign(claims: Pick<AccessClaims, 'sub' | 'role' | 'sid'>): string;
  /** Null for a token that is forged, malformed or expired. */
  verify(token: string): AccessClaims | null;
}

export function createAccessTokens(key: string): AccessTokens {
  const verify = createVerifier({
    key,
    algorithms: ['HS256'],
    requiredClaims: ['sub', 'sid', 'exp'],
    cache: 20_000,
  });
  return {
    sign: createSigner({ key, algorithm: 'HS256', expiresIn: ACCESS_TOKEN_MS }),
    verify(token) {
      try {
        return verify(token);
      } catch {
        return null;
      }
    },
  };
}
