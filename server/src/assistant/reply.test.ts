import { expect, test } from 'vitest';
import { matchRules } from './match';
import { replyFor } from './reply';
import { rules } from './rules';

const replies = [[], ...rules.map(rule => [rule])].map(replyFor);

test.each(replies)('reply %# neither diagnoses nor reassures', ({ advice, topics }) => {
  const text = [advice, ...topics.flatMap(topic => [topic.title, topic.summary])].join(' ');
  expect(text).not.toMatch(/\byou(’ve| have| (may|might|could|probably) have| are suffering)/i);
  expect(text).not.toMatch(/\b[A-Z]\d\d(\.\d)?\b|sounds like|this is (a|an|probably|likely)\b/);
  expect(text).not.toMatch(/\bfine\b|(n’t|not|to) worry|nothing serious|harmless|is normal/i);
  expect(advice).toContain('local emergency services');
  for (const { source } of topics) expect(source.url).toMatch(/^https?:\/\//);
});

test.each(['i want to die', 'i was raped'])('"%s" is pointed to people who can help', input => {
  const { advice, red_flag } = replyFor(matchRules(input));
  expect(red_flag).toBe(true);
  expect(advice).toMatch(/sorry.*local crisis line.*someone you trust/);
});

test('everyday tips never stand beside a red flag', () => {
  const { topics } = replyFor(matchRules('cramps and i fainted'));
  expect(topics.map(topic => topic.key)).toEqual(['fainting']);
});

test.each(['low-mood', 'low-mood-after-birth', 'premenstrual-mood'])(
  'the reply on %s names a crisis line',
  key => expect(rules.find(rule => rule.key === key).summary).toContain('local crisis line'),
);

test('every symptom that she picks is answered', () => {
  const { topics } = replyFor(matchRules('Cramps, Bloating, Acne, Itching, Low mood, Anxiety'));
  expect(topics.map(topic => topic.key)).toEqual(
    expect.arrayContaining(['cramps', 'premenstrual', 'acne', 'itching', 'low-mood', 'anxiety']),
  );
});

test('a reply leads with what her words plainly say', () => {
  const input = 'passing clots like lemons one after another and the room spins when i get up';
  expect(replyFor(matchRules(input)).topics[0].key).toBe('heavy-bleeding');
});

test.each([
  ['Late period, Spotting', true],
  ['missed my period and now im spotting', true],
  ['my period is late, no spotting', false],
])('spotting when she may be pregnant: "%s"', (input, flag) => {
  expect(replyFor(matchRules(input)).red_flag).toBe(flag);
});
