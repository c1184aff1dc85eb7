import fc from 'fast-check';
import { expect, test } from 'vitest';
import { assistantQuestionSchema, recentMessages } from './schemas';

test('the recent messages are the longest ending that a question accepts', () => {
  const accepted = earlier => assistantQuestionSchema.safeParse({ input: 'a', earlier }).success;
  fc.assert(
    fc.property(fc.array(fc.integer({ min: 1, max: 2000 })), lengths => {
      const messages = lengths.map(length => 'a'.repeat(length));
      const recent = recentMessages(messages);
      const first = messages.length - recent.length;
      expect(recent).toEqual(messages.slice(first));
      expect(accepted(recent)).toBe(true);
      expect(first === 0 || !accepted(messages.slice(first - 1))).toBe(true);
    }),
    { seed: 1 },
  );
});
