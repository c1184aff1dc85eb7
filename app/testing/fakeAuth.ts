import { createHmac, randomUUID } from 'node:crypto';

/** The one account that the stand-in accepts. */
export const TEST_ACCOUNT = {
  id: '11111111-1111-4111-8111-111111111111',
  email: 'member@example.test',
  password: 'a test password',
};

const SECRET = 'signs test tokens only';
export const ACCESS_SECONDS = 900;

const encode = part => Buffer.from(JSON.stringify(part)).toString('base64url');
const signature = text => createHmac('sha256', SECRET).update(text).digest('base64url');

/** Issues and checks signed JWTs, and rotates refresh tokens, as the server does. */
export function createFakeAuth() {
  const signIns = new Map();
  const liveAccessTokens = new Set();

  function tokensFor(signIn) {
    const iat = Math.floor(Date.now() / 1000);
    const claims = { ...signIn, iat, exp: iat + ACCESS_SECONDS, jti: randomUUID() };
    const text = `${encode({ alg: 'HS256', typ: 'JWT' })}.${encode(claims)}`;
    const tokens = { access_token: `${text}.${signature(text)}`, refresh_token: randomUUID() };
    signIns.set(tokens.refresh_token, signIn);
    liveAccessTokens.add(tokens.access_token);
    return tokens;
  }

  return {
    /** Live sign-ins, by refresh token. */
    signIns,
    issue: ({ id = TEST_ACCOUNT.id, role = 'member' } = {}) =>
      tokensFor({ sub: id, role, sid: randomUUID() }),
    accepts: ({ email, password }) =>
      email === TEST_ACCOUNT.email && password === TEST_ACCOUNT.password,
    refresh(refreshToken) {
      const signIn = signIns.get(refreshToken);
      signIns.delete(refreshToken);
      return signIn ? tokensFor(signIn) : null;
    },
    /** The claims of a live access token, or null. */
    verify(token = '') {
      const [header, claims, signed] = token.split('.');
      if (signed !== signature(`${header}.${claims}`) || !liveAccessTokens.has(token)) return null;
      return JSON.parse(Buffer.from(claims, 'base64url').toString());
    },
    expireAccessTokens: () => liveAccessTokens.clear(),
    endEverySignIn() {
      signIns.clear();
      liveAccessTokens.clear();
    },
  };
}
