import { expect, test } from 'vitest';
import { addDays } from '../common';
import { hasLowMoodRun } from './lowRun';

const today = '2026-03-03';

test.each([
  ['five low days of seven', [1, 2, 4, 2, null, 1, 2], true],
  ['four low days', [1, 2, 3, 2, null, 1, 5], false],
  ['a fifth low day eight days ago', [2, 2, 2, 2, 3, 3, 3, 1], false],
  ['days without a mood', [null, null, null, null, null, 1, 1], false],
  ['an empty diary', [], false],
])('%s', (_, moodsBackFromToday, expected) => {
  const logs = moodsBackFromToday.map((mood, i) => ({ date: addDays(today, -i), mood }));
  expect(hasLowMoodRun(logs, today)).toBe(expected);
});
