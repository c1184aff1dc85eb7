import fc from 'fast-check';
import { expect, test } from 'vitest';
import { newCareRequestSchema } from './schemas';
import { CARE_REQUEST_STATUSES, checkCareRequestMove } from './states';

const MOVERS = ['admin', 'professional'] as const;

test('allows these moves and no others', () => {
  const allowed = MOVERS.flatMap(by =>
    CARE_REQUEST_STATUSES.flatMap(from =>
      CARE_REQUEST_STATUSES.filter(to => !checkCareRequestMove(from, to, by)).map(
        to => `${by}: ${from} to ${to}`,
      ),
    ),
  );
  expect(allowed).toEqual([
    'admin: submitted to assigned',
    'admin: assigned to assigned',
    'admin: in_progress to assigned',
    'professional: assigned to in_progress',
    'professional: in_progress to closed',
  ]);
});

test.each([
  ['assigned', 'closed', 'professional', 'Accept this request before'],
  ['closed', 'assigned', 'admin', 'is closed'],
  ['in_progress', 'assigned', 'professional', 'Only an admin'],
  ['in_progress', 'closed', 'admin', 'Only its professional'],
] as const)('says why %s cannot become %s for the %s', (from, to, by, cause) => {
  expect(checkCareRequestMove(from, to, by)?.message).toContain(cause);
});

const valid = { kind: 'nutrition', concern: 'More iron', contact_pref: 'message', consent: true };

test('nothing but true counts as consent', () => {
  fc.assert(
    fc.property(fc.oneof(fc.anything(), fc.constantFrom(true, false, 'true', 1)), consent => {
      const { error } = newCareRequestSchema.safeParse({ ...valid, consent });
      expect(error?.issues[0]!.message).toBe(
        consent === true ? undefined : 'Your consent is needed to send this request.',
      );
    }),
    { seed: 9 },
  );
});

test.each([
  [' \n ', 'Describe your goal or concern.'],
  ['x'.repeat(2_001), 'Your goal or concern can have at most 2,000 characters.'],
])('refuses a blank or overlong concern', (concern, message) => {
  expect(newCareRequestSchema.safeParse({ ...valid, concern }).error?.issues[0]!.message).toBe(
    message,
  );
});
