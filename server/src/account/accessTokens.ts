import type { AccessClaims } from '@marea/core';
import { createSigner, createVerifier } from 'fast-jwt';

const ACCESS_TOKEN_MS = 15 * 60_000;
const MAX_REMEMBERED = 20_000;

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
  });
  // The library's own cache hashes each token, which costs about as much as verifying it.
  const verified = new Map<string, AccessClaims>();

  return {
    sign: createSigner({ key, algorithm: 'HS256', expiresIn: ACCESS_TOKEN_MS }),
    verify(token) {
      const known = verified.get(token);
      if (known) return known.exp * 1000 > Date.now() ? known : null;
      try {
        const claims: AccessClaims = verify(token);
        if (verified.size >= MAX_REMEMBERED) verified.clear();
        verified.set(token, claims);
        return claims;
      } catch {
        return null;
      }
    },
  };
}
