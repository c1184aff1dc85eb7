import { afterEach, expect, test, vi } from 'vitest';
import { createAccessTokens } from './accessTokens';

afterEach(() => vi.useRealTimers());

test('a token that was verified before still expires after 15 minutes', () => {
  vi.useFakeTimers({ now: new Date('2026-03-01T09:00:00Z') });
  const tokens = createAccessTokens('a sample secret');
  const token = tokens.sign({ sub: 'account', role: 'member', sid: 'sign-in' });
  vi.advanceTimersByTime(14 * 60_000);
  expect(tokens.verify(token)).toMatchObject({ sub: 'account' });
  expect(tokens.verify(`${token}A`)).toBeNull();
  vi.advanceTimersByTime(60_000);
  expect(tokens.verify(token)).toBeNull();
});
