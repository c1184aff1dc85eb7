import fc from 'fast-check';
import { expect, test } from 'vitest';
import { completeUpTo, mergeMessages } from './thread';

const numbered = (numbers: number[]) => numbers.map(number => ({ number }));

test('an empty thread catches up from the start, and one with a gap from the gap', () => {
  expect(completeUpTo([])).toBe(0);
  expect(completeUpTo(numbered([4, 5, 8, 9]))).toBe(5);
});

test('whatever arrived, in whatever order, one catch-up leaves no gap and no repeat', () => {
  const batch = fc.array(fc.integer({ min: 1, max: 20 }));
  fc.assert(
    fc.property(fc.array(batch), batches => {
      const onServer = numbered(Array.from({ length: 20 }, (_, index) => index + 1));
      const known = batches.map(numbered).reduce((all, next) => mergeMessages(all, next), []);
      const thread = mergeMessages(known, onServer.slice(completeUpTo(known)));
      expect(thread).toEqual(onServer.slice((known[0]?.number ?? 1) - 1));
    }),
    { seed: 1 },
  );
});
