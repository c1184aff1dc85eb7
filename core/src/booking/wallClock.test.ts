import { afterEach, expect, test, vi } from 'vitest';
import { instantOnClock } from './wallClock';

afterEach(() => vi.unstubAllEnvs());

test.each([
  ['2027-03-13', '09:00', '2027-03-13T14:00:00.000Z'],
  ['2027-03-14', '09:00', '2027-03-14T13:00:00.000Z'],
  ['2027-03-14', '02:30', 'time_skipped'],
  ['2027-11-07', '01:30', 'time_repeated'],
  ['2027-11-07', '', 'invalid_input'],
])('%s %s in New York is %s', (date, time, expected) => {
  vi.stubEnv('TZ', 'America/New_York');
  const result = instantOnClock(date, time);
  expect(result.code ?? result).toBe(expected);
});
